import {createPromotionAds} from './promotionAds';

const createAds = () => {
  const push = jest.fn();
  const closePromotion = isCompleted =>
    push.mock.lastCall[1].onClose(isCompleted);
  return {ads: createPromotionAds({push}), push, closePromotion};
};

describe('promotionAds', () => {
  it.each([
    ['showRewarded', 'rewarded'],
    ['showInterstitial', 'interstitial'],
  ])('%s opens the Promotion screen as %s', (method, kind) => {
    const {ads, push} = createAds();

    ads[method]();

    expect(push).toHaveBeenCalledWith(
      'Promotion',
      expect.objectContaining({kind}),
    );
  });

  it.each([true, false])(
    'resolves with granted %s when isCompleted has that value',
    async isCompleted => {
      const {ads, closePromotion} = createAds();
      const reward = ads.showRewarded();

      closePromotion(isCompleted);

      expect(await reward).toEqual({granted: isCompleted});
    },
  );

  it('rejects while another promotion is open', async () => {
    const {ads} = createAds();
    ads.showInterstitial();

    await expect(ads.showRewarded()).rejects.toThrow('another promotion');
  });

  it('opens again after the previous promotion has closed', () => {
    const {ads, push, closePromotion} = createAds();
    ads.showInterstitial();
    closePromotion(false);

    ads.showRewarded();

    expect(push).toHaveBeenCalledTimes(2);
  });
});
