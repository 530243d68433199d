export interface Ads {
  /** Rejects if no ad is available. */
  loadRewarded(): Promise<void>;
  /** Resolves when the ad closes. `granted` is false after an early close. */
  showRewarded(): Promise<{granted: boolean}>;
  /** Resolves when the ad closes. Rejects if no ad is available. */
  showInterstitial(): Promise<void>;
}
