import {useMemo, useState} from 'react';
import type {AdvancedFeature} from '../../domain/access';
import type {MoodId} from '../../domain/color';
import {
  BASE_FOCAL_MM,
  getGuideRect,
  isAdvancedFocalLength,
} from '../../domain/focal';
import {applyMood, isAdvancedMood} from '../../domain/moods';
import {selectHasAdvancedAccess} from '../../store/access';
import {selectCaptureSettings} from '../../store/captureSettings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRecordingSettings} from '../../store/recording';
import {updateSettings} from '../../store/settings';

export type ColorTab = 'mood' | 'grade';

/** The focal length and color on screen, and the choices that change them. A locked choice is previewed. */
export const useLook = (lensFocalMm = BASE_FOCAL_MM) => {
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasAdvancedAccess);
  const settings = useAppSelector(
    state => selectRecordingSettings(state) ?? selectCaptureSettings(state),
  );
  const [unlockFeature, setUnlockFeature] = useState<AdvancedFeature | null>(
    null,
  );
  const [magnifiedFocalMm, setMagnifiedFocalMm] = useState<number | null>(null);
  const [colorTab, setColorTab] = useState<ColorTab | null>(null);

  const previewedFeature = hasAccess ? null : unlockFeature;
  const focalMm =
    previewedFeature?.kind === 'focal'
      ? previewedFeature.focalMm
      : settings.focalMm;
  const color = useMemo(
    () =>
      previewedFeature?.kind === 'mood'
        ? applyMood(settings.color, previewedFeature.moodId)
        : settings.color,
    [previewedFeature, settings.color],
  );

  const isFocalLocked = (mm: number) => !hasAccess && isAdvancedFocalLength(mm);
  const isMoodLocked = (moodId: MoodId) => !hasAccess && isAdvancedMood(moodId);

  const applyFeature = (feature: AdvancedFeature) => {
    if (feature.kind === 'focal') {
      dispatch(updateSettings({focalMm: feature.focalMm}));
    } else if (feature.kind === 'mood') {
      dispatch(updateSettings(applyMood(settings.color, feature.moodId)));
    } else if (feature.kind === 'grade') {
      setColorTab('grade');
    }
  };
  const chooseFeature = (feature: AdvancedFeature, isLocked: boolean) =>
    isLocked ? setUnlockFeature(feature) : applyFeature(feature);

  const isMagnified = magnifiedFocalMm === focalMm;
  return {
    focalMm,
    /** Unlike `focalMm`, never a preview, so that a locked chip does not switch lenses. */
    captureFocalMm: settings.focalMm,
    guideRect: getGuideRect(focalMm, lensFocalMm),
    color,
    isMagnified,
    /** Null while the Colour panel is closed. */
    colorTab: colorTab === 'grade' && !hasAccess ? 'mood' : colorTab,
    /** Null while the Unlock sheet is closed. */
    unlockFeature,
    isFocalLocked,
    isMoodLocked,
    isGradeLocked: !hasAccess,
    applyFeature,
    setUnlockFeature,
    selectFocalLength: (mm: number) => {
      setMagnifiedFocalMm(mm === focalMm && !isMagnified ? mm : null);
      if (mm !== focalMm) {
        chooseFeature({kind: 'focal', focalMm: mm}, isFocalLocked(mm));
      }
    },
    selectMood: (moodId: MoodId) =>
      chooseFeature({kind: 'mood', moodId}, isMoodLocked(moodId)),
    selectColorTab: (tab: ColorTab | null) =>
      tab === 'grade'
        ? chooseFeature({kind: 'grade'}, !hasAccess)
        : setColorTab(tab),
  };
};

export type Look = ReturnType<typeof useLook>;
