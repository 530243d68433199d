import {createPromotionAds} from '../../native/promotionAds';
import {selectHasAdvancedAccess} from '../../store/access';
import {
  advanceTime,
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  relaunchApp,
  runAndSettle,
} from '../support/app';

const openGallery = async openCount => {
  for (let index = 0; index < openCount; index++) {
    await press('Open gallery');
    await press('Back');
  }
};

const watchAd = async () => {
  await press('85 mm');
  await press('Watch ad to unlock for 30 min');
};

describe('the interstitial', () => {
  it('acceptance check 10: appears once in five opens by a free user', async () => {
    const {services} = await launchToCamera();

    await openGallery(5);

    expect(services.ads.interstitialCount.get()).toBe(1);
  });

  it('acceptance check 10: never appears for a subscriber', async () => {
    const {services} = await launchAsSubscriber();

    await openGallery(5);

    expect(services.ads.interstitialCount.get()).toBe(0);
  });

  it('does not appear twice within 3 minutes, across a restart', async () => {
    const app = await launchToCamera();
    await openGallery(5);
    const {services} = await relaunchApp(app);

    await openGallery(5);

    expect(services.ads.interstitialCount.get()).toBe(0);
  });

  it('is skipped offline, and appears on the next open online', async () => {
    const {services} = await launchToCamera();
    services.networkStatus.connected.set(false);
    await openGallery(5);
    const offlineCount = services.ads.interstitialCount.get();
    services.networkStatus.connected.set(true);

    await openGallery(1);

    expect([offlineCount, services.ads.interstitialCount.get()]).toEqual([
      0, 1,
    ]);
  });

  it('stays due after it fails to load', async () => {
    const {services} = await launchToCamera();
    services.ads.outcome.set('failToLoad');
    await openGallery(5);
    services.ads.outcome.set('complete');

    await openGallery(1);

    expect(services.ads.interstitialCount.get()).toBe(1);
  });
});

describe('a rewarded ad', () => {
  it.each(['failToLoad', 'closeEarly', 'slow'])(
    'grants nothing after the outcome %s',
    async outcome => {
      const {services, store} = await launchToCamera();
      services.ads.outcome.set(outcome);

      await watchAd();
      await advanceTime(15_000);

      expect(
        getScreen().getByText('Ad unavailable, try again later'),
      ).toBeOnTheScreen();
      expect(selectHasAdvancedAccess(store.getState())).toBe(false);
    },
  );

  it('is not shown if the sheet closes while it loads', async () => {
    const {services} = await launchToCamera();
    services.ads.loadRewarded = () =>
      new Promise(resolve => setTimeout(resolve, 5000));
    services.ads.showRewarded = jest.fn();
    await watchAd();

    await press('Close');
    await advanceTime(5000);

    expect(services.ads.showRewarded).not.toHaveBeenCalled();
  });
});

describe('the promotion of a release build', () => {
  const launchWithPromotion = async () => {
    const {services, store} = await launchToCamera();
    Object.assign(services.ads, createPromotionAds(services.navigator));
    return {
      ...services,
      hasAccess: () => selectHasAdvancedAccess(store.getState()),
    };
  };

  it('grants the unlock after 15 s', async () => {
    const {hasAccess} = await launchWithPromotion();
    await watchAd();

    await advanceTime(15_000);
    await advanceTime();

    expect(hasAccess()).toBe(true);
  });

  it('grants nothing when closed after 14 s', async () => {
    const {hasAccess} = await launchWithPromotion();
    await watchAd();
    await advanceTime(14_000);

    await press('Close ad');

    expect(hasAccess()).toBe(false);
  });

  it('does not count down in the background', async () => {
    const {appLifecycle} = await launchWithPromotion();
    await watchAd();
    await runAndSettle(() => appLifecycle.foreground.set(false));

    await advanceTime(20_000);

    expect(getScreen().getByText('Unlocks in 15 s')).toBeOnTheScreen();
  });

  it('closes at once as an interstitial, onto the Gallery', async () => {
    await launchWithPromotion();
    await openGallery(4);
    await press('Open gallery');

    await press('Close ad');

    expect(getScreen().getByText('No captures yet')).toBeOnTheScreen();
  });
});
