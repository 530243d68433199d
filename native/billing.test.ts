import {Linking} from 'react-native';
import {simulateAndroid} from '../test/support/platform';
import {unavailableBilling} from './billing';

afterEach(() => jest.restoreAllMocks());

describe('unavailableBilling', () => {
  it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
    '%s rejects as unavailable',
    async method => {
      await expect(unavailableBilling[method]()).rejects.toMatchObject({
        code: 'unavailable',
      });
    },
  );

  it("opens the App Store's subscriptions on iOS", async () => {
    await unavailableBilling.openManage();

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });

  it("opens Google Play's subscriptions on Android", async () => {
    simulateAndroid();

    await unavailableBilling.openManage();

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
