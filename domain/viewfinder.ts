import {clamp, type Point, type Size} from './geometry';

export const MAX_EXPOSURE_EV = 2;

/** The fraction of the viewfinder that the guide fills in the magnified view. */
const MAGNIFIED_GUIDE_FRACTION = 0.8;

/** Returns the scale of the magnified view. It is 1 for a guide that is already large enough. */
export const getMagnification = (guideFraction: number): number =>
  Math.max(1, MAGNIFIED_GUIDE_FRACTION / guideFraction);

/** Converts a point in the viewfinder to fractions (0–1) of the whole feed. */
export const toFeedPoint = (
  viewPoint: Point,
  viewSize: Size,
  magnification: number,
): Point => ({
  x: 0.5 + (viewPoint.x / viewSize.width - 0.5) / magnification,
  y: 0.5 + (viewPoint.y / viewSize.height - 0.5) / magnification,
});

export const toViewPoint = (
  feedPoint: Point,
  viewSize: Size,
  magnification: number,
): Point => ({
  x: (0.5 + (feedPoint.x - 0.5) * magnification) * viewSize.width,
  y: (0.5 + (feedPoint.y - 0.5) * magnification) * viewSize.height,
});

/** Limits `exposureEv` to the slider's range, in steps of 0.1 EV. */
export const roundExposureEv = (exposureEv: number): number => {
  'worklet';
  // Adding 0 turns −0 into 0.
  return (
    Math.round(clamp(exposureEv, -MAX_EXPOSURE_EV, MAX_EXPOSURE_EV) * 10) / 10 +
    0
  );
};
