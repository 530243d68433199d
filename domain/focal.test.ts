import {getGuideRect, isAdvancedFocalLength} from './focal';

describe('getGuideRect', () => {
  it('covers the whole frame at the focal length of the lens', () => {
    expect(getGuideRect(24, 24)).toEqual({x: 0, y: 0, w: 1, h: 1});
  });

  it('is a centred crop of 1/cropFactor', () => {
    expect(getGuideRect(50, 24)).toEqual({x: 0.26, y: 0.26, w: 0.48, h: 0.48});
  });

  it('never exceeds the frame of a longer lens', () => {
    expect(getGuideRect(50, 52)).toEqual({x: 0, y: 0, w: 1, h: 1});
  });
});

it('treats 50, 85 and 135 mm as advanced', () => {
  const focalLengths = [24, 28, 35, 50, 85, 135];

  expect(focalLengths.filter(isAdvancedFocalLength)).toEqual([50, 85, 135]);
});
