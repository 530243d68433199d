import {ADJUSTMENT_NAMES} from '../domain/edits';
import {
  createPixels,
  getChroma,
  getColorAt,
  getHue,
  getLuma,
  getMaxError,
  getMeanError,
  readScene,
  resizePixels,
} from '../test/support/images';
import {drawColor, drawPixels} from '../test/support/rendering';

const TONE_SLIDERS = ['brightness', 'contrast', 'highlights', 'shadows'];
const SKIN = [198, 140, 104];

const toGray = level => [level, level, level];

const getLevelChange = (level, edits) =>
  getLuma(drawColor(toGray(level), {edits})) - level;

const getRedChannel = ({data}) => data.filter((_, index) => index % 3 === 0);

const withBothExtremes = names =>
  names.flatMap(name => [-100, 100].map(value => [name, value]));

it('leaves every pixel unchanged with all sliders at 0', async () => {
  const scene = await readScene('paint_brushes', 120, 80);

  expect(getMaxError(drawPixels(scene).data, scene.data)).toBe(0);
});

describe('tone', () => {
  it.each([
    ['brightness', 50, 128],
    ['contrast', 50, 192],
    ['contrast', -50, 64],
    ['highlights', 50, 192],
    ['shadows', 50, 64],
  ])('%s %i lightens level %i', (name, value, level) => {
    expect(getLevelChange(level, {[name]: value})).toBeGreaterThan(8);
  });

  it.each([
    ['brightness', -50, 128],
    ['contrast', 50, 64],
    ['contrast', -50, 192],
    ['highlights', -50, 192],
    ['shadows', -50, 64],
  ])('%s %i darkens level %i', (name, value, level) => {
    expect(getLevelChange(level, {[name]: value})).toBeLessThan(-8);
  });

  it.each([
    ['highlights', -100, 30],
    ['highlights', 100, 30],
    ['shadows', -100, 225],
    ['shadows', 100, 225],
  ])('%s %i leaves level %i unchanged', (name, value, level) => {
    expect(Math.abs(getLevelChange(level, {[name]: value}))).toBeLessThan(2);
  });

  it.each(withBothExtremes(TONE_SLIDERS))(
    '%s %i keeps a gray ramp smooth and in order',
    (name, value) => {
      const ramp = createPixels(256, 1, x => toGray(256 * x - 0.5));

      const levels = getRedChannel(drawPixels(ramp, {edits: {[name]: value}}));

      // Dithering can lower a level by 1.
      const steps = Array.from(
        levels.slice(1),
        (level, i) => level - levels[i],
      );
      expect(Math.min(...steps)).toBeGreaterThanOrEqual(-1);
      expect(Math.max(...steps)).toBeLessThanOrEqual(4);
    },
  );
});

describe('color', () => {
  it.each([
    ...withBothExtremes(TONE_SLIDERS),
    ['saturation', -50],
    ['saturation', 100],
  ])('%s %i keeps the hue of skin', (name, value) => {
    const color = drawColor(SKIN, {edits: {[name]: value}});

    expect(Math.abs(getHue(color) - getHue(SKIN))).toBeLessThan(2);
  });

  it('saturation 50 makes a color more vivid', () => {
    const color = drawColor(SKIN, {edits: {saturation: 50}});

    expect(getChroma(color)).toBeGreaterThan(1.3 * getChroma(SKIN));
  });

  it('saturation −100 makes a color gray', () => {
    expect(getChroma(drawColor(SKIN, {edits: {saturation: -100}}))).toBe(0);
  });

  it('warmth 50 moves gray towards amber', () => {
    const [red, , blue] = drawColor(toGray(128), {edits: {warmth: 50}});

    expect(red - blue).toBeGreaterThan(12);
  });

  it('warmth −50 moves gray towards blue', () => {
    const [red, , blue] = drawColor(toGray(128), {edits: {warmth: -50}});

    expect(blue - red).toBeGreaterThan(12);
  });

  it.each(withBothExtremes(['saturation', 'warmth']))(
    '%s %i keeps the luma',
    (name, value) => {
      const color = drawColor(SKIN, {edits: {[name]: value}});

      expect(Math.abs(getLuma(color) - getLuma(SKIN))).toBeLessThan(1.5);
    },
  );
});

describe('sharpness', () => {
  // The radius follows the long side, so the image is as wide as a photo.
  const drawEdge = sharpness => {
    const edge = createPixels(4000, 1, x =>
      toGray(128 + 64 * Math.tanh(((x - 0.5) * 4000) / 3)),
    );
    return getRedChannel(drawPixels(edge, {edits: {sharpness}}));
  };
  const getSlope = levels => levels[2001] - levels[1998];

  it('at 100 steepens an edge', () => {
    expect(getSlope(drawEdge(100))).toBeGreaterThan(
      1.3 * getSlope(drawEdge(0)),
    );
  });

  it('at −100 softens an edge', () => {
    expect(getSlope(drawEdge(-100))).toBeLessThan(0.8 * getSlope(drawEdge(0)));
  });

  it('at 100 adds no halo beside an edge', () => {
    const levels = drawEdge(100);

    expect(Math.min(...levels)).toBeGreaterThanOrEqual(64 - 5);
    expect(Math.max(...levels)).toBeLessThanOrEqual(192 + 5);
  });
});

describe('vignette', () => {
  const drawGray = edits =>
    drawPixels(
      createPixels(80, 60, () => toGray(128)),
      {edits},
    );

  it('at 50 darkens the corners', () => {
    expect(getColorAt(drawGray({vignette: 50}), 0, 0)[0]).toBeLessThan(100);
  });

  it('at −50 lightens the corners', () => {
    expect(getColorAt(drawGray({vignette: -50}), 1, 1)[0]).toBeGreaterThan(156);
  });

  it('leaves the centre of an off-centre crop unchanged', () => {
    const crop = {x: 0, y: 0, w: 0.3, h: 0.3};

    const pixels = drawGray({vignette: 100, rotation: 90, crop});

    expect(getColorAt(pixels, 0.5, 0.5)).toEqual(toGray(128));
  });
});

describe('a half-size preview', () => {
  // A small crop of a wide image keeps the test fast at a real sharpness radius.
  const crop = {x: 0.45, y: 0.2, w: 0.05, h: 0.5};
  let fullSize;
  let halfSize;

  beforeAll(async () => {
    fullSize = await readScene('mountain_path', 4000, 200);
    halfSize = await resizePixels(fullSize, 2000, 100);
  });

  it.each(withBothExtremes(ADJUSTMENT_NAMES))(
    'is within 3/255 of the full-size drawing with %s %i',
    async (name, value) => {
      const params = {edits: {[name]: value, crop}};

      const preview = drawPixels(halfSize, params);

      const expected = await resizePixels(
        drawPixels(fullSize, params),
        100,
        50,
      );
      expect(getMeanError(preview, expected)).toBeLessThan(3);
    },
  );
});
