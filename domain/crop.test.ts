import {
  dragCrop,
  findCropHandle,
  findCropRatio,
  reshapeCrop,
  rotateCrop,
} from './crop';
import {FULL_CROP, toPixelRect} from './geometry';

const imageSize = {width: 4000, height: 3000};
const FREE = {imageSize, aspectRatio: null};
const SQUARE = {imageSize, aspectRatio: 1};
const MIDDLE_CROP = {x: 0.25, y: 0.25, w: 0.5, h: 0.5};
const SQUARE_CROP = {x: 0.25, y: 0.25, w: 0.375, h: 0.5};

const toPixels = crop => toPixelRect(crop, imageSize);

describe('dragCrop', () => {
  it('moves a corner and keeps the opposite one', () => {
    const crop = dragCrop(MIDDLE_CROP, {x: -1, y: -1}, {x: 0.1, y: -0.1}, FREE);

    expect(toPixels(crop)).toEqual({
      x: 1400,
      y: 450,
      width: 1600,
      height: 1800,
    });
  });

  it('moves an edge along one axis only', () => {
    const crop = dragCrop(MIDDLE_CROP, {x: 1, y: 0}, {x: 0.1, y: 0.2}, FREE);

    expect(toPixels(crop)).toEqual({
      x: 1000,
      y: 750,
      width: 2400,
      height: 1500,
    });
  });

  it('stops the frame at the edge of the image without resizing it', () => {
    const crop = dragCrop(MIDDLE_CROP, {x: 0, y: 0}, {x: 0.9, y: -0.9}, FREE);

    expect(crop).toEqual({x: 0.5, y: 0, w: 0.5, h: 0.5});
  });

  it('stops a corner before it crosses the opposite one', () => {
    const crop = dragCrop(MIDDLE_CROP, {x: 1, y: 1}, {x: -1, y: -1}, FREE);

    expect(toPixels(crop)).toEqual({x: 1000, y: 750, width: 450, height: 450});
  });

  it('stops a locked corner at the first edge that it reaches', () => {
    const crop = dragCrop(SQUARE_CROP, {x: 1, y: 1}, {x: 1, y: 1}, SQUARE);

    expect(toPixels(crop)).toEqual({
      x: 1000,
      y: 750,
      width: 2250,
      height: 2250,
    });
  });

  it('grows a locked edge around the centre of the other axis', () => {
    const crop = dragCrop(SQUARE_CROP, {x: 1, y: 0}, {x: 0.1, y: 0}, SQUARE);

    expect(toPixels(crop)).toEqual({
      x: 1000,
      y: 550,
      width: 1900,
      height: 1900,
    });
  });
});

describe('reshapeCrop', () => {
  it('turns the whole image into the largest centred crop', () => {
    expect(toPixels(reshapeCrop(FULL_CROP, SQUARE))).toEqual({
      x: 500,
      y: 0,
      width: 3000,
      height: 3000,
    });
  });

  it('keeps the centre and the zoom of a smaller crop', () => {
    expect(toPixels(reshapeCrop(MIDDLE_CROP, SQUARE))).toEqual({
      x: 1250,
      y: 750,
      width: 1500,
      height: 1500,
    });
  });

  it('leaves a crop that has the ratio', () => {
    expect(reshapeCrop(SQUARE_CROP, SQUARE)).toEqual(SQUARE_CROP);
  });
});

it('rotates a crop in the top-left corner into the top-right corner', () => {
  expect(rotateCrop({x: 0, y: 0, w: 0.5, h: 0.25})).toEqual({
    x: 0.75,
    y: 0,
    w: 0.25,
    h: 0.5,
  });
});

it.each([
  [1080, 1920, {id: 'wide', isPortrait: true}],
  [1001, 751, {id: 'standard', isPortrait: false}],
  [1500, 1000, null],
])('finds the ratio of %i×%i', (width, height, expectedRatio) => {
  expect(findCropRatio({width, height})).toEqual(expectedRatio);
});

it.each([
  ['a corner from outside', {x: 85, y: 85}, {x: -1, y: -1}],
  ['an edge from inside', {x: 290, y: 200}, {x: 1, y: 0}],
  ['the frame in the middle', {x: 200, y: 200}, {x: 0, y: 0}],
  ['nothing beyond the hit slop', {x: 70, y: 200}, null],
])('findCropHandle finds %s', (_name, point, expectedHandle) => {
  const rect = {x: 100, y: 100, width: 200, height: 200};

  expect(findCropHandle(point, rect, 22)).toEqual(expectedHandle);
});
