import {isNeutralGrade, type MoodId, NEUTRAL_COLOR} from './color';
import {FALLBACK_FOCAL_MM, isAdvancedFocalLength} from './focal';
import {isAdvancedMood} from './moods';
import type {CaptureSettings} from './renderParams';

export const UNLOCK_DURATION_MS = 30 * 60 * 1000;
const ENTITLEMENT_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export const PLAN_IDS = ['monthly', 'sixMonth', 'yearly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = {
  monthly: 1,
  sixMonth: 6,
  yearly: 12,
};

export type AdvancedFeature =
  | {kind: 'focal'; focalMm: number}
  | {kind: 'mood'; moodId: MoodId}
  | {kind: 'grade' | 'watermark' | 'all'};

export interface Unlock {
  /** One unlock covers every advanced feature. */
  featureKey: 'advanced';
  expiresAt: string;
}

export interface Entitlement {
  active: boolean;
  plan: PlanId | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

export const createUnlock = (nowMs: number): Unlock => ({
  featureKey: 'advanced',
  expiresAt: new Date(nowMs + UNLOCK_DURATION_MS).toISOString(),
});

export const getUnlockRemainingMs = (
  unlock: Unlock | null,
  nowMs: number,
): number => (unlock ? Math.max(0, Date.parse(unlock.expiresAt) - nowMs) : 0);

/** Drops an expired unlock, and shortens one that a clock set backwards has extended. */
export const normalizeUnlock = (
  unlock: Unlock | null,
  nowMs: number,
): Unlock | null => {
  const remainingMs = getUnlockRemainingMs(unlock, nowMs);
  if (remainingMs === 0) {
    return null;
  }
  return remainingMs > UNLOCK_DURATION_MS ? createUnlock(nowMs) : unlock;
};

/**
 * A reachable store reports an ended subscription as inactive, so the grace
 * period takes effect only while the cached `entitlement` cannot be refreshed.
 */
export const isEntitlementValid = (
  entitlement: Entitlement | null,
  nowMs: number,
): boolean =>
  entitlement !== null &&
  entitlement.active &&
  (entitlement.expiresAt === null ||
    nowMs < Date.parse(entitlement.expiresAt) + ENTITLEMENT_GRACE_MS);

/** Returns the next time after `nowMs` at which access can end, or null if there is none. */
export const getNextExpiryMs = (
  unlock: Unlock | null,
  entitlement: Entitlement | null,
  nowMs: number,
): number | null => {
  const expiryTimesMs = [
    unlock ? Date.parse(unlock.expiresAt) : 0,
    entitlement?.expiresAt
      ? Date.parse(entitlement.expiresAt) + ENTITLEMENT_GRACE_MS
      : 0,
  ].filter(timeMs => timeMs > nowMs);
  return expiryTimesMs.length > 0 ? Math.min(...expiryTimesMs) : null;
};

export const usesAdvancedFeature = ({
  focalMm,
  color,
  hasWatermark,
}: CaptureSettings): boolean =>
  isAdvancedFocalLength(focalMm) ||
  isAdvancedMood(color.moodId) ||
  !isNeutralGrade(color.grade) ||
  hasWatermark;

/** Replaces each advanced choice in `settings` with its free equivalent. */
export const restrictToFreeTier = ({
  focalMm,
  color,
}: CaptureSettings): CaptureSettings => ({
  focalMm: isAdvancedFocalLength(focalMm) ? FALLBACK_FOCAL_MM : focalMm,
  color: isAdvancedMood(color.moodId) ? NEUTRAL_COLOR : {...color, grade: null},
  hasWatermark: false,
});
