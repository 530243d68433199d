import type {Ads} from '../services/ads';
import {createObservable} from './observable';

/** `slow` never finishes loading. */
export type AdOutcome = 'complete' | 'closeEarly' | 'failToLoad' | 'slow';

export const createFakeAds = () => {
  const outcome = createObservable<AdOutcome>('complete');
  const interstitialCount = createObservable(0);

  const loadAd = async () => {
    if (outcome.get() === 'slow') {
      await new Promise(() => {});
    }
    if (outcome.get() === 'failToLoad') {
      throw new Error('The fake ad failed to load');
    }
  };

  const ads: Ads = {
    loadRewarded: loadAd,
    showRewarded: async () => ({granted: outcome.get() === 'complete'}),
    showInterstitial: async () => {
      await loadAd();
      interstitialCount.set(interstitialCount.get() + 1);
    },
  };
  return {...ads, outcome, interstitialCount};
};
