import {createSelector} from '@reduxjs/toolkit';
import {restrictToFreeTier, usesAdvancedFeature} from '../domain/access';
import {isAdvancedFocalLength} from '../domain/focal';
import type {CaptureSettings} from '../domain/renderParams';
import {createMessages} from '../i18n/createMessages';
import {
  markExpiryAnnounced,
  selectHasAdvancedAccess,
  setEvaluationTime,
} from './access';
import type {RootState} from './rootReducer';
import {selectSettings} from './settings';
import type {AppThunk} from './thunk';
import {showToast} from './toasts';

const messages = createMessages('captureSettings', {
  focalFallback: 'Your unlock ended, so this was shot at {focalMm}\u00A0mm',
  lookFallback: 'Your unlock ended, so this was shot without advanced looks',
});

const selectChosenCaptureSettings = createSelector(
  [
    (state: RootState) => selectSettings(state).focalMm,
    (state: RootState) => selectSettings(state).moodId,
    (state: RootState) => selectSettings(state).moodIntensity,
    (state: RootState) => selectSettings(state).grade,
    (state: RootState) => selectSettings(state).watermark,
  ],
  (focalMm, moodId, moodIntensity, grade, hasWatermark): CaptureSettings => ({
    focalMm,
    color: {moodId, moodIntensity, grade},
    hasWatermark,
  }),
);

/** The stored choices, limited to what the current access allows. */
export const selectCaptureSettings = createSelector(
  [selectChosenCaptureSettings, selectHasAdvancedAccess],
  (chosen, hasAccess) => (hasAccess ? chosen : restrictToFreeTier(chosen)),
);

/** Returns the settings for a capture that starts now. The first capture after access ends says so. */
export const resolveCaptureSettings =
  (): AppThunk<CaptureSettings> =>
  (dispatch, getState, {clock}) => {
    dispatch(setEvaluationTime(clock.getNowMs()));
    const state = getState();
    const chosen = selectChosenCaptureSettings(state);
    const effective = selectCaptureSettings(state);
    const isRestricted =
      !selectHasAdvancedAccess(state) && usesAdvancedFeature(chosen);
    if (isRestricted && !state.access.hasAnnouncedExpiry) {
      const message = isAdvancedFocalLength(chosen.focalMm)
        ? messages.focalFallback
        : messages.lookFallback;
      dispatch(showToast(message, {focalMm: effective.focalMm}));
      dispatch(markExpiryAnnounced());
    }
    return effective;
  };
