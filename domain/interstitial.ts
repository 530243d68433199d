const GALLERY_OPENS_PER_INTERSTITIAL = 5;
const MIN_INTERSTITIAL_INTERVAL_MS = 3 * 60 * 1000;

interface InterstitialConditions {
  /** Includes the current open. */
  galleryOpensSinceAd: number;
  lastInterstitialAt: string | null;
  nowMs: number;
  isOnline: boolean;
  isRecording: boolean;
}

/** The rule for a free user. A skipped interstitial stays due, because the count is not reset. */
export const shouldShowInterstitial = ({
  galleryOpensSinceAd,
  lastInterstitialAt,
  nowMs,
  isOnline,
  isRecording,
}: InterstitialConditions): boolean => {
  // The absolute difference keeps a clock set far backwards from suppressing ads.
  const isRecent =
    lastInterstitialAt !== null &&
    Math.abs(nowMs - Date.parse(lastInterstitialAt)) <
      MIN_INTERSTITIAL_INTERVAL_MS;
  return (
    galleryOpensSinceAd >= GALLERY_OPENS_PER_INTERSTITIAL &&
    !isRecent &&
    isOnline &&
    !isRecording
  );
};
