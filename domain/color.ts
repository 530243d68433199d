export const MOOD_IDS = [
  'natural',
  'warmFilm',
  'tealOrange',
  'mono',
  'faded',
  'coolNight',
] as const;

export type MoodId = (typeof MOOD_IDS)[number];

export interface Tint {
  /** Degrees, 0–360. */
  hue: number;
  /** 0–100. */
  amount: number;
}

export const TONE_RANGES = ['shadow', 'mid', 'highlight'] as const;

export type ToneRange = (typeof TONE_RANGES)[number];

export type GradeValues = Record<ToneRange, Tint>;

export interface ColorSettings {
  moodId: MoodId;
  /** 0–100. At 0 every mood is neutral. */
  moodIntensity: number;
  /** Applies whatever `moodIntensity` is. */
  grade: GradeValues | null;
}

export const NEUTRAL_COLOR: ColorSettings = {
  moodId: 'natural',
  moodIntensity: 0,
  grade: null,
};

export const isNeutralGrade = (grade: GradeValues | null): boolean => {
  'worklet';
  return (
    grade === null ||
    (grade.shadow.amount === 0 &&
      grade.mid.amount === 0 &&
      grade.highlight.amount === 0)
  );
};

export const isNeutralColor = (color: ColorSettings): boolean => {
  'worklet';
  return color.moodIntensity === 0 && isNeutralGrade(color.grade);
};
