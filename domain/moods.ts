import type {ColorSettings, GradeValues, MoodId} from './color';
import type {Tier} from './tier';

export interface Mood {
  id: MoodId;
  tier: Tier;
  /** Applied when the mood is chosen while the intensity is 0. */
  defaultIntensity: number;
  /** Row-major 4×5 color matrix at intensity 100, on sRGB values in 0–1. */
  matrix: readonly number[];
  /** Tone tints at intensity 100. They use the shader of the grade. */
  tints: GradeValues | null;
}

// prettier-ignore
export const MOODS: Record<MoodId, Mood> = {
  natural: {
    id: 'natural', tier: 'free', defaultIntensity: 70, tints: null,
    matrix: [
      1.171, -0.136, 0.025, 0, -0.025,
      -0.034, 1.114, -0.02, 0, -0.025,
      0.011, -0.136, 1.185, 0, -0.025,
      0, 0, 0, 1, 0,
    ],
  },
  warmFilm: {
    id: 'warmFilm', tier: 'free', defaultIntensity: 70, tints: null,
    matrix: [
      0.936, 0.278, -0.156, 0, 0.035,
      0.031, 0.89, 0.04, 0, 0.03,
      0.014, -0.035, 0.824, 0, 0.03,
      0, 0, 0, 1, 0,
    ],
  },
  tealOrange: {
    id: 'tealOrange', tier: 'advanced', defaultIntensity: 70,
    tints: {
      shadow: {hue: 196, amount: 15},
      mid: {hue: 0, amount: 0},
      highlight: {hue: 28, amount: 30},
    },
    matrix: [
      1.181, 0.271, -0.383, 0, -0.065,
      0.014, 0.916, 0.14, 0, -0.019,
      -0.464, 0.721, 0.812, 0, -0.013,
      0, 0, 0, 1, 0,
    ],
  },
  mono: {
    id: 'mono', tier: 'free', defaultIntensity: 100, tints: null,
    matrix: [
      0.39, 0.66, 0.07, 0, -0.055,
      0.39, 0.66, 0.07, 0, -0.055,
      0.39, 0.66, 0.07, 0, -0.055,
      0, 0, 0, 1, 0,
    ],
  },
  faded: {
    id: 'faded', tier: 'advanced', defaultIntensity: 70, tints: null,
    matrix: [
      0.559, 0.181, 0.001, 0, 0.179,
      0.05, 0.659, 0.021, 0, 0.185,
      0.029, 0.173, 0.503, 0, 0.201,
      0, 0, 0, 1, 0,
    ],
  },
  coolNight: {
    id: 'coolNight', tier: 'advanced', defaultIntensity: 70, tints: null,
    matrix: [
      0.684, 0.117, -0.014, 0, -0.04,
      0.036, 0.822, 0.026, 0, -0.03,
      -0.016, 0.243, 0.733, 0, 0.01,
      0, 0, 0, 1, 0,
    ],
  },
};

export const isAdvancedMood = (moodId: MoodId): boolean =>
  MOODS[moodId].tier === 'advanced';

/** Returns `color` with `moodId` chosen. An intensity of 0 becomes the mood's default. */
export const applyMood = (
  color: ColorSettings,
  moodId: MoodId,
): ColorSettings => ({
  ...color,
  moodId,
  moodIntensity: color.moodIntensity || MOODS[moodId].defaultIntensity,
});
