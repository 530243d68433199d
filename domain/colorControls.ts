import {getAngleDelta, normalizeDegrees, toDegrees, toRadians} from './angles';
import {
  type GradeValues,
  isNeutralGrade,
  type Tint,
  type ToneRange,
} from './color';
import {clamp, type Point} from './geometry';

/** The knob's travel from intensity 0 to 100. */
export const KNOB_SWEEP_DEGREES = 270;
export const INTENSITY_STEP = 10;

export const NEUTRAL_TINT: Tint = {hue: 0, amount: 0};

/** A wheel snaps to neutral below this amount. */
const MIN_TINT_AMOUNT = 5;

export const clampPercent = (value: number): number => {
  'worklet';
  return clamp(value, 0, 100);
};

/** Returns the change of intensity for a move between two offsets from the knob's center. Clockwise is positive. */
export const getKnobTurn = (start: Point, end: Point): number => {
  'worklet';
  const degrees = getAngleDelta(
    toDegrees(Math.atan2(start.y, start.x)),
    toDegrees(Math.atan2(end.y, end.x)),
  );
  return (degrees / KNOB_SWEEP_DEGREES) * 100;
};

/** Whether the intensity arrives at or passes a multiple of `INTENSITY_STEP`. */
export const reachesIntensityStep = (
  previous: number,
  next: number,
): boolean => {
  'worklet';
  const round = next > previous ? Math.floor : Math.ceil;
  return round(previous / INTENSITY_STEP) !== round(next / INTENSITY_STEP);
};

/** Returns the tint at `offset` from the center of a wheel. Red is on the right, and the hue runs counterclockwise. */
export const getTintAtOffset = (offset: Point, radius: number): Tint => {
  'worklet';
  const amount = Math.round(
    clampPercent((Math.hypot(offset.x, offset.y) / radius) * 100),
  );
  const hue = normalizeDegrees(
    Math.round(toDegrees(Math.atan2(-offset.y, offset.x))),
  );
  return amount < MIN_TINT_AMOUNT ? NEUTRAL_TINT : {hue, amount};
};

export const getWheelOffset = ({hue, amount}: Tint, radius: number): Point => {
  'worklet';
  const distance = (amount / 100) * radius;
  return {
    x: distance * Math.cos(toRadians(hue)),
    y: -distance * Math.sin(toRadians(hue)),
  };
};

/** Returns `grade` with one tint replaced, or null if the result is neutral. */
export const applyTint = (
  grade: GradeValues | null,
  range: ToneRange,
  tint: Tint,
): GradeValues | null => {
  'worklet';
  const nextGrade = {
    shadow: NEUTRAL_TINT,
    mid: NEUTRAL_TINT,
    highlight: NEUTRAL_TINT,
    ...grade,
    [range]: tint,
  };
  return isNeutralGrade(nextGrade) ? null : nextGrade;
};
