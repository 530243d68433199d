import type {Ads} from '../services/ads';
import type {Navigator} from '../services/navigator';
import type {ScreenParams} from '../services/screens';

/** Shows the app's own Promotion screen where an ad network would show an ad. */
export const createPromotionAds = (navigator: Navigator): Ads => {
  let isShowing = false;

  const showPromotion = (kind: ScreenParams['Promotion']['kind']) =>
    new Promise<boolean>((resolve, reject) => {
      // The navigator would ignore the push, and `onClose` would never be called.
      if (isShowing) {
        reject(new Error(`Cannot show kind "${kind}" over another promotion`));
        return;
      }
      isShowing = true;
      navigator.push('Promotion', {
        kind,
        onClose: isCompleted => {
          isShowing = false;
          resolve(isCompleted);
        },
      });
    });

  return {
    // The promotion is part of the bundle.
    loadRewarded: async () => {},
    showRewarded: async () => ({granted: await showPromotion('rewarded')}),
    showInterstitial: async () => {
      await showPromotion('interstitial');
    },
  };
};
