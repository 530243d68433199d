import {type CropRect, FULL_CROP, type Rotation} from './geometry';

export const ADJUSTMENT_NAMES = [
  'brightness',
  'contrast',
  'highlights',
  'shadows',
  'saturation',
  'warmth',
  'sharpness',
  'vignette',
] as const;

export type AdjustmentName = (typeof ADJUSTMENT_NAMES)[number];

/** Integers from −100 to 100; 0 is neutral. */
export type Adjustments = Record<AdjustmentName, number>;

export interface EditValues extends Adjustments {
  /** Relative to the focal crop after `rotation`. */
  crop: CropRect;
  rotation: Rotation;
}

export const NEUTRAL_EDITS: EditValues = {
  brightness: 0,
  contrast: 0,
  highlights: 0,
  shadows: 0,
  saturation: 0,
  warmth: 0,
  sharpness: 0,
  vignette: 0,
  crop: FULL_CROP,
  rotation: 0,
};
