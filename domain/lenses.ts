const TELEPHOTO_TOLERANCE_FRACTION = 0.1;

/** Returns the lens nearest to `focalMm`, if it is within 10% of it. */
export const findMatchingLens = <Lens extends {focalMm: number}>(
  lenses: Lens[],
  focalMm: number,
): Lens | undefined => {
  const getDistanceMm = (lens: Lens) => Math.abs(lens.focalMm - focalMm);
  return lenses
    .filter(
      lens => getDistanceMm(lens) <= focalMm * TELEPHOTO_TOLERANCE_FRACTION,
    )
    .sort((first, second) => getDistanceMm(first) - getDistanceMm(second))[0];
};
