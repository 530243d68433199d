import {createDevice} from '../test/support/mediaDevice';
import {selectIsSubscriber, selectUnlock} from './access';
import {openGallery, watchRewardedAd} from './adThunks';
import {purchasePlan, refreshEntitlement} from './billingThunks';
import {updateSettings} from './settings';
import {loadStore} from './store';

let device;
let store;

// Android runs no timer while an ad or the store's purchase sheet covers the app.
beforeEach(async () => {
  jest.useFakeTimers();
  device = {...createDevice(), navigator: {push: jest.fn()}};
  store = await loadStore(device);
});

afterEach(() => jest.useRealTimers());

const loadStoredState = async () => (await loadStore(device)).getState();

it('stores an earned unlock without waiting for a timer', async () => {
  device.ads.showRewarded = async () => ({granted: true});
  device.ads.loadRewarded = async () => {};

  await store.dispatch(watchRewardedAd(new AbortController().signal));

  expect(selectUnlock(await loadStoredState())).not.toBeNull();
});

it('stores a purchase without waiting for a timer', async () => {
  await store.dispatch(purchasePlan('monthly'));

  expect(selectIsSubscriber(await loadStoredState())).toBe(true);
});

it('keeps a purchase when an earlier refresh answers after it', async () => {
  const staleEntitlement = await device.billing.getEntitlement();
  let resolveRefresh;
  device.billing.getEntitlement = () =>
    new Promise(resolve => (resolveRefresh = resolve));
  const refresh = store.dispatch(refreshEntitlement());
  await store.dispatch(purchasePlan('monthly'));

  resolveRefresh(staleEntitlement);
  await refresh;

  expect(selectIsSubscriber(store.getState())).toBe(true);
});

it('shows one interstitial for two Gallery opens that overlap', async () => {
  device.ads.showInterstitial = jest.fn(async () => {});
  store.dispatch(updateSettings({galleryOpensSinceAd: 4}));

  await Promise.all([
    store.dispatch(openGallery()),
    store.dispatch(openGallery()),
  ]);

  expect(device.ads.showInterstitial).toHaveBeenCalledTimes(1);
});
