import type {SkRuntimeEffect} from '@shopify/react-native-skia';
import {
  type ColorSettings,
  type GradeValues,
  isNeutralGrade,
  type Tint,
} from '../domain/color';
import type {Adjustments} from '../domain/edits';
import {clamp, type Rect, type Size} from '../domain/geometry';
import {MOODS} from '../domain/moods';
import {
  CHROMA_EFFECT,
  LINEAR_MATRIX_EFFECT,
  MATRIX_EFFECT,
  SHARPNESS_EFFECT,
  TINT_EFFECT,
  TONE_EFFECT,
  VIGNETTE_EFFECT,
} from './shaders';

/** One step of the color pipeline. The functions here return none for a neutral value. */
export interface Stage {
  effect: SkRuntimeEffect;
  uniforms: number[];
  /** Set when `uniforms` is a 4×5 color matrix, to the encoding that it applies in. */
  matrixEncoding?: 'gamma' | 'linear';
  /** A vignette or a steep curve would show bands in a clear sky. */
  needsDither?: boolean;
}

// prettier-ignore
const DISPLAY_P3_TO_SRGB_MATRIX = [
  1.2249, -0.2249, 0, 0, 0,
  -0.0421, 1.0421, 0, 0, 0,
  -0.0196, -0.0786, 1.0982, 0, 0,
  0, 0, 0, 1, 0,
];

/** The length of the RGB offset of a tint at amount 100. */
const MAX_TINT_OFFSET = 0.17;

/** Relative to the long side of the image, so that a downscaled preview matches the file. */
const SHARPNESS_RADIUS_FRACTION = 1 / 1000;

export const getConversionStages = (isDisplayP3: boolean): Stage[] => {
  'worklet';
  const stage: Stage = {
    effect: LINEAR_MATRIX_EFFECT,
    uniforms: DISPLAY_P3_TO_SRGB_MATRIX,
    matrixEncoding: 'linear',
  };
  return isDisplayP3 ? [stage] : [];
};

/** Returns an RGB offset towards the HSV `hue` that does not change the luma. */
const getTintOffset = ({hue, amount}: Tint, strength: number): number[] => {
  'worklet';
  const getChannel = (channelHue: number) =>
    clamp(Math.abs(((hue - channelHue + 360) % 360) - 180) / 60 - 1, 0, 1);
  const red = getChannel(0);
  const green = getChannel(120);
  const blue = getChannel(240);
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const chroma = [red - luma, green - luma, blue - luma];
  const length = (MAX_TINT_OFFSET * strength * amount) / 100;
  return chroma.map(value => (value * length) / Math.hypot(...chroma));
};

const getTintStages = (
  tints: GradeValues | null,
  strength: number,
): Stage[] => {
  'worklet';
  if (tints === null || isNeutralGrade(tints)) {
    return [];
  }
  const uniforms = [tints.shadow, tints.mid, tints.highlight].flatMap(tint =>
    getTintOffset(tint, strength),
  );
  return [{effect: TINT_EFFECT, uniforms}];
};

const getMoodStages = ({moodId, moodIntensity}: ColorSettings): Stage[] => {
  'worklet';
  if (moodIntensity === 0) {
    return [];
  }
  const {matrix, tints} = MOODS[moodId];
  const strength = moodIntensity / 100;
  const uniforms = matrix.map((value, index) => {
    const identityValue = index % 6 === 0 ? 1 : 0;
    return identityValue + (value - identityValue) * strength;
  });
  return [
    {effect: MATRIX_EFFECT, uniforms, matrixEncoding: 'gamma'},
    ...getTintStages(tints, strength),
  ];
};

export const getColorStages = (color: ColorSettings): Stage[] => {
  'worklet';
  return [...getMoodStages(color), ...getTintStages(color.grade, 1)];
};

/** The uniforms are `sliderValues`, scaled to ±1, followed by `geometry`. */
const getSliderStages = (
  effect: SkRuntimeEffect,
  sliderValues: number[],
  geometry: number[],
): Stage[] => {
  'worklet';
  const uniforms = [...sliderValues.map(value => value / 100), ...geometry];
  return sliderValues.some(value => value !== 0)
    ? [{effect, uniforms, needsDither: true}]
    : [];
};

export const getSharpnessStages = (
  sharpness: number,
  imageSize: Size,
): Stage[] => {
  'worklet';
  const radiusPx =
    Math.max(imageSize.width, imageSize.height) * SHARPNESS_RADIUS_FRACTION;
  return getSliderStages(SHARPNESS_EFFECT, [sharpness], [radiusPx]);
};

/** Every adjustment except sharpness. The vignette is centred on `region`, in image pixels. */
export const getAdjustmentStages = (
  adjustments: Adjustments,
  region: Rect,
): Stage[] => {
  'worklet';
  const {brightness, contrast, highlights, shadows} = adjustments;
  const {saturation, warmth, vignette} = adjustments;
  const {x, y, width, height} = region;
  const toneValues = [brightness, contrast, highlights, shadows];
  return [
    ...getSliderStages(TONE_EFFECT, toneValues, []),
    ...getSliderStages(CHROMA_EFFECT, [saturation, warmth], []),
    ...getSliderStages(VIGNETTE_EFFECT, [vignette], [x, y, width, height]),
  ];
};
