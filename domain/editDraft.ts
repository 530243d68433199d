import type {AdvancedFeature} from './access';
import {
  type CropBounds,
  type CropRatio,
  findCropRatio,
  getAspectRatio,
  reshapeCrop,
  rotateCrop,
} from './crop';
import {ADJUSTMENT_NAMES, type EditValues, NEUTRAL_EDITS} from './edits';
import {isAdvancedFocalLength} from './focal';
import {FULL_CROP, type Rotation, type Size} from './geometry';
import {applyMood, isAdvancedMood} from './moods';
import {getOutputSize, type RenderParams} from './renderParams';

/** An edit that has not been saved. */
export interface EditDraft {
  params: RenderParams;
  /** Null for a free crop. */
  cropRatio: CropRatio | null;
  /** The upright size of the source, in pixels. */
  sourceSize: Size;
}

export type LensChoice = Extract<AdvancedFeature, {kind: 'focal' | 'mood'}>;

const CROP_TOLERANCE = 1e-6;

/** A saved crop that has one of the ratios is locked to it again. */
export const createEditDraft = (
  params: RenderParams,
  sourceSize: Size,
): EditDraft => {
  const {w, h} = params.edits.crop;
  const cropRatio =
    w < 1 || h < 1 ? findCropRatio(getOutputSize(sourceSize, params)) : null;
  return {params, cropRatio, sourceSize};
};

export const applyEdits = (
  draft: EditDraft,
  edits: Partial<EditValues>,
): EditDraft => {
  'worklet';
  return {
    ...draft,
    params: {...draft.params, edits: {...draft.params.edits, ...edits}},
  };
};

export const applyColor = (
  draft: EditDraft,
  color: Partial<RenderParams['color']>,
): EditDraft => {
  'worklet';
  return {
    ...draft,
    params: {...draft.params, color: {...draft.params.color, ...color}},
  };
};

export const getCropBounds = (draft: EditDraft): CropBounds => ({
  imageSize: getOutputSize(
    draft.sourceSize,
    applyEdits(draft, {crop: FULL_CROP}).params,
  ),
  aspectRatio: draft.cropRatio && getAspectRatio(draft.cropRatio),
});

const enforceCropRatio = (draft: EditDraft): EditDraft =>
  applyEdits(draft, {
    crop: reshapeCrop(draft.params.edits.crop, getCropBounds(draft)),
  });

export const applyCropRatio = (
  draft: EditDraft,
  cropRatio: CropRatio | null,
): EditDraft => enforceCropRatio({...draft, cropRatio});

export const applyLensChoice = (
  draft: EditDraft,
  choice: LensChoice,
): EditDraft => {
  const {params} = draft;
  if (choice.kind === 'mood') {
    return applyColor(draft, applyMood(params.color, choice.moodId));
  }
  // Each focal crop rounds to whole pixels differently, so the ratio is applied again.
  return enforceCropRatio({
    ...draft,
    params: {...params, focalMm: choice.focalMm},
  });
};

/** An advanced choice is free if one of `usedParams` already has it. */
export const requiresAccess = (
  choice: LensChoice,
  usedParams: RenderParams[],
): boolean =>
  choice.kind === 'focal'
    ? isAdvancedFocalLength(choice.focalMm) &&
      usedParams.every(({focalMm}) => focalMm !== choice.focalMm)
    : isAdvancedMood(choice.moodId) &&
      usedParams.every(({color}) => color.moodId !== choice.moodId);

/** A telephoto lens can be up to 10% longer than the length that it was chosen for. */
export const isFocalLengthAvailable = (
  focalMm: number,
  initialParams: RenderParams,
): boolean =>
  focalMm >= Math.min(initialParams.lensFocalMm, initialParams.focalMm);

/** Turns the photo 90° clockwise, with its crop. */
export const rotateDraft = (draft: EditDraft): EditDraft => {
  const {crop, rotation} = draft.params.edits;
  const cropRatio = draft.cropRatio && {
    ...draft.cropRatio,
    isPortrait: !draft.cropRatio.isPortrait,
  };
  return applyEdits(
    {...draft, cropRatio},
    {crop: rotateCrop(crop), rotation: ((rotation + 90) % 360) as Rotation},
  );
};

export const resetCrop = (draft: EditDraft): EditDraft =>
  applyEdits({...draft, cropRatio: null}, {crop: FULL_CROP, rotation: 0});

/** The photo before any adjustment, in the crop of `params`, so that a comparison lines up. */
export const getOriginalParams = (
  initialParams: RenderParams,
  params: RenderParams,
): RenderParams => {
  'worklet';
  const {crop, rotation} = params.edits;
  return {...initialParams, edits: {...NEUTRAL_EDITS, crop, rotation}};
};

/** The whole focal crop, without the effects whose position depends on the edit crop. */
export const getUncroppedParams = (params: RenderParams): RenderParams => {
  'worklet';
  return {
    ...params,
    hasWatermark: false,
    edits: {...params.edits, crop: FULL_CROP, vignette: 0},
  };
};

export const hasEditChanges = (
  initial: RenderParams,
  current: RenderParams,
): boolean =>
  initial.focalMm !== current.focalMm ||
  initial.color.moodId !== current.color.moodId ||
  initial.color.moodIntensity !== current.color.moodIntensity ||
  initial.edits.rotation !== current.edits.rotation ||
  ADJUSTMENT_NAMES.some(name => initial.edits[name] !== current.edits[name]) ||
  (['x', 'y', 'w', 'h'] as const).some(
    key =>
      Math.abs(initial.edits.crop[key] - current.edits.crop[key]) >
      CROP_TOLERANCE,
  );
