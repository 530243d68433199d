import {createPixels, getMaxError} from '../test/support/images';
import {drawPixels} from '../test/support/rendering';

const drawOnGray = (level, {width = 1000, height = 400, edits} = {}) =>
  drawPixels(
    createPixels(width, height, () => [level, level, level]),
    {hasWatermark: true, edits},
  );

/** Returns the bounds, in pixels, of what is lighter than black. */
const getBounds = ({data, width}) => {
  const indexes = [...data.keys()]
    .filter(index => data[index] > 40)
    .map(index => Math.floor(index / 3));
  const columns = indexes.map(index => index % width);
  return {
    left: Math.min(...columns),
    right: Math.max(...columns) + 1,
    top: Math.floor(indexes[0] / width),
    bottom: Math.floor(indexes.at(-1) / width) + 1,
  };
};

it('is 3% of the width of the photo in height', () => {
  const {top, bottom} = getBounds(drawOnGray(0));

  expect(bottom - top).toBe(30);
});

it('is in the bottom-right corner', () => {
  const {left, right, bottom} = getBounds(drawOnGray(0));

  expect(left).toBeGreaterThan(750);
  expect(1000 - right).toBe(400 - bottom);
  expect(1000 - right).toBeLessThan(30);
});

it('is white at 60% opacity', () => {
  const {data} = drawOnGray(0);

  expect(data.reduce((max, level) => Math.max(max, level))).toBe(0.6 * 255);
});

it('is visible on a white photo', () => {
  const {data} = drawOnGray(255);

  expect(data.reduce((min, level) => Math.min(min, level))).toBeLessThan(180);
});

it('stays upright and in the corner of a rotated photo', () => {
  const edits = {rotation: 90};

  const rotated = drawOnGray(0, {width: 400, height: 1000, edits});

  expect(getMaxError(rotated.data, drawOnGray(0).data)).toBe(0);
});

it('is drawn after the adjustments', () => {
  const adjusted = drawOnGray(0, {height: 100, edits: {vignette: 100}});

  expect(getMaxError(adjusted.data, drawOnGray(0, {height: 100}).data)).toBe(0);
});

it('stays whole in a narrow strip', () => {
  const {top, bottom} = getBounds(drawOnGray(0, {height: 40}));

  expect(bottom - top).toBe(30);
});
