import {Linking, Platform} from 'react-native';
import {type Billing, BillingError} from '../services/billing';

const PLAY_STORE_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';
const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';

const rejectAsUnavailable = () =>
  Promise.reject(new BillingError('unavailable'));

/** The billing of a build that is not connected to an app store. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openManage: () =>
    Linking.openURL(
      Platform.OS === 'android'
        ? PLAY_STORE_SUBSCRIPTIONS_URL
        : APP_STORE_SUBSCRIPTIONS_URL,
    ),
};
