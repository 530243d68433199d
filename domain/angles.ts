/** Returns `degrees` in the range from 0 up to 360. */
export const normalizeDegrees = (degrees: number): number => {
  'worklet';
  return ((degrees % 360) + 360) % 360;
};

/** Returns the shorter rotation, from −180 up to 180, that turns `startDegrees` into `endDegrees`. */
export const getAngleDelta = (
  startDegrees: number,
  endDegrees: number,
): number => {
  'worklet';
  return normalizeDegrees(endDegrees - startDegrees + 180) - 180;
};

export const toRadians = (degrees: number): number => {
  'worklet';
  return (degrees * Math.PI) / 180;
};

export const toDegrees = (radians: number): number => {
  'worklet';
  return (radians * 180) / Math.PI;
};
