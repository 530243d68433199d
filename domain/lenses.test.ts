import {
  findLargestPhotoSize,
  findTelephotoLens,
  toExposureBias,
} from './lenses';

describe('findTelephotoLens', () => {
  it.each([
    [45, 50],
    [55, 50],
    [77, 85],
    [125, 135],
  ])('selects a %i mm lens for %i mm', (lensFocalMm, focalMm) => {
    const lens = {focalMm: lensFocalMm};

    expect(findTelephotoLens([lens], focalMm)).toBe(lens);
  });

  it.each([
    [56, 50],
    [76, 85],
    [120, 135],
  ])('rejects a %i mm lens for %i mm', (lensFocalMm, focalMm) => {
    expect(
      findTelephotoLens([{focalMm: lensFocalMm}], focalMm),
    ).toBeUndefined();
  });

  it('selects the nearer of two matching lenses', () => {
    const lenses = [{focalMm: 77}, {focalMm: 88}];

    expect(findTelephotoLens(lenses, 85)).toEqual({focalMm: 88});
  });

  it('rejects a matching lens that is much shorter than 2×', () => {
    expect(findTelephotoLens([{focalMm: 28}], 28)).toBeUndefined();
  });
});

describe('findLargestPhotoSize', () => {
  it('prefers 4:3 to a larger size of another ratio', () => {
    const sizes = [
      {width: 5120, height: 2880},
      {width: 1600, height: 1200},
      {width: 4000, height: 3000},
    ];

    expect(findLargestPhotoSize(sizes)).toEqual({width: 3000, height: 4000});
  });

  it('ignores sizes above 8192 px', () => {
    const sizes = [
      {width: 16320, height: 12240},
      {width: 8192, height: 6144},
    ];

    expect(findLargestPhotoSize(sizes)).toEqual({width: 6144, height: 8192});
  });

  it('counts a sensor that is nearly 4:3', () => {
    const sizes = [
      {width: 4080, height: 3072},
      {width: 2048, height: 1536},
    ];

    expect(findLargestPhotoSize(sizes)).toEqual({width: 3072, height: 4080});
  });

  it('returns the largest size when none is 4:3', () => {
    const sizes = [
      {width: 1280, height: 720},
      {width: 1920, height: 1080},
    ];

    expect(findLargestPhotoSize(sizes)).toEqual({width: 1080, height: 1920});
  });
});

describe('toExposureBias', () => {
  it('rounds to the nearest index', () => {
    const range = {minBias: -6, maxBias: 6, stepEv: 1 / 3};

    expect(toExposureBias(-0.9, range)).toBe(-3);
  });

  it('clamps to the range of the lens', () => {
    const range = {minBias: -3, maxBias: 3, stepEv: 1 / 3};

    expect(toExposureBias(2, range)).toBe(3);
  });

  it('keeps fractions where the bias is in EV', () => {
    const range = {minBias: -8, maxBias: 8, stepEv: null};

    expect(toExposureBias(0.7, range)).toBe(0.7);
  });
});
