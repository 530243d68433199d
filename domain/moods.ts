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
      1.12, -0.06, -0.01, 0, -0.025,
      -0.02, 1.08, -0.01, 0, -0.025,
      -0.02, -0.06, 1.13, 0, -0.025,
      0, 0, 0, 1, 0,
    ],
  },
  warmFilm: {
    id: 'warmFilm', tier: 'free', defaultIntensity: 70, tints: null,
    matrix: [
      1.04, 0.04, 0, 0, 0.02,
      0.02, 0.97, 0.01, 0, 0.015,
      0, 0.06, 0.8, 0, 0.01,
      0, 0, 0, 1, 0,
    ],
  },
  tealOrange: {
    id: 'tealOrange', tier: 'advanced', defaultIntensity: 70, tints: null,
    matrix: [
      1.25, -0.1, -0.12, 0, -0.02,
      0, 0.82, 0.18, 0, 0,
      -0.15, 0.35, 0.75, 0, 0.02,
      0, 0, 0, 1, 0,
    ],
  },
  mono: {
    id: 'mono', tier: 'free', defaultIntensity: 100, tints: null,
    matrix: [
      0.36, 0.64, 0.1, 0, -0.05,
      0.36, 0.64, 0.1, 0, -0.05,
      0.36, 0.64, 0.1, 0, -0.05,
      0, 0, 0, 1, 0,
    ],
  },
  faded: {
    id: 'faded', tier: 'advanced', defaultIntensity: 70, tints: null,
    matrix: [
      0.62, 0.16, 0.02, 0, 0.13,
      0.05, 0.72, 0.02, 0, 0.125,
      0.05, 0.16, 0.57, 0, 0.125,
      0, 0, 0, 1, 0,
    ],
  },
  coolNight: {
    id: 'coolNight', tier: 'advanced', defaultIntensity: 70, tints: null,
    matrix: [
      0.76, 0.1, 0.01, 0, -0.03,
      0.04, 0.88, 0.02, 0, -0.015,
      0.04, 0.1, 0.9, 0, 0.03,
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
