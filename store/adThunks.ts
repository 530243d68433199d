import {shouldShowInterstitial} from '../domain/interstitial';
import {grantUnlock, selectIsSubscriber} from './access';
import {flushPersistedState} from './persistThunks';
import {selectIsRecording} from './recording';
import {selectSettings, updateSettings} from './settings';
import type {AppThunk} from './thunk';
import {withTimeout} from './withTimeout';

const AD_LOAD_TIMEOUT_MS = 15_000;

/**
 * Resolves with whether the user earned an unlock. If `signal` is aborted while
 * the ad loads, the ad is not shown.
 */
export const watchRewardedAd =
  (signal: AbortSignal): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {ads, clock}) => {
    try {
      await withTimeout(ads.loadRewarded(), AD_LOAD_TIMEOUT_MS);
      if (signal.aborted) {
        return false;
      }
      const {granted} = await ads.showRewarded();
      if (granted) {
        dispatch(grantUnlock(clock.getNowMs()));
        dispatch(flushPersistedState());
      }
      return granted;
    } catch {
      return false;
    }
  };

/** Opens the Gallery from the Camera, with an interstitial over it when one is due. */
export const openGallery =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {ads, clock, navigator, networkStatus}) => {
    navigator.push('Gallery', {});
    // Nothing is awaited between the read and the update of the count, so opens may overlap.
    const isOnline = await networkStatus.isConnected();
    if (selectIsSubscriber(getState())) {
      return;
    }
    const {galleryOpensSinceAd: previousCount, lastInterstitialAt} =
      selectSettings(getState());
    const galleryOpensSinceAd = previousCount + 1;
    dispatch(updateSettings({galleryOpensSinceAd}));

    const nowMs = clock.getNowMs();
    const isRecording = selectIsRecording(getState());
    if (
      !shouldShowInterstitial({
        galleryOpensSinceAd,
        lastInterstitialAt,
        nowMs,
        isOnline,
        isRecording,
      })
    ) {
      return;
    }
    dispatch(
      updateSettings({
        galleryOpensSinceAd: 0,
        lastInterstitialAt: new Date(nowMs).toISOString(),
      }),
    );
    await ads.showInterstitial().catch(() =>
      // No ad was shown, so it stays due.
      dispatch(updateSettings({galleryOpensSinceAd, lastInterstitialAt})),
    );
  };
