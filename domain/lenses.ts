import {clamp, type Size} from './geometry';
import {MAX_IMAGE_SIDE_PX} from './imageLimits';

const TELEPHOTO_TOLERANCE_FRACTION = 0.1;
const ASPECT_RATIO_TOLERANCE = 0.02;
const PHOTO_ASPECT_RATIO = 4 / 3;

// Just under 2×. Android also calls a depth sensor "telephoto" if it is slightly longer than the main lens.
const MIN_TELEPHOTO_FOCAL_MM = 45;

export interface ExposureRange {
  minBias: number;
  maxBias: number;
  /** EV per unit where the bias is an integer index. Null where the bias is in EV. */
  stepEv: number | null;
}

/** Returns the 2× or telephoto lens nearest to `focalMm`, if one is within 10% of it. */
export const findTelephotoLens = <Lens extends {focalMm: number}>(
  lenses: Lens[],
  focalMm: number,
): Lens | undefined => {
  const getDistanceMm = (lens: Lens) => Math.abs(lens.focalMm - focalMm);
  return lenses
    .filter(
      lens =>
        lens.focalMm >= MIN_TELEPHOTO_FOCAL_MM &&
        getDistanceMm(lens) <= focalMm * TELEPHOTO_TOLERANCE_FRACTION,
    )
    .sort((first, second) => getDistanceMm(first) - getDistanceMm(second))[0];
};

export const toPortraitSize = ({width, height}: Size): Size => ({
  width: Math.min(width, height),
  height: Math.max(width, height),
});

/** Returns, in portrait, the largest 4:3 size that can be decoded; without one, the largest of any ratio. */
export const findLargestPhotoSize = (sizes: Size[]): Size | undefined => {
  const decodableSizes = sizes
    .map(toPortraitSize)
    .filter(size => size.height <= MAX_IMAGE_SIDE_PX)
    .sort(
      (first, second) =>
        second.width * second.height - first.width * first.height,
    );
  const isFourByThree = ({width, height}: Size) =>
    Math.abs(height / width - PHOTO_ASPECT_RATIO) < ASPECT_RATIO_TOLERANCE;
  return decodableSizes.find(isFourByThree) ?? decodableSizes[0];
};

export const toExposureBias = (
  exposureEv: number,
  {minBias, maxBias, stepEv}: ExposureRange,
): number =>
  clamp(
    stepEv ? Math.round(exposureEv / stepEv) : exposureEv,
    minBias,
    maxBias,
  );
