import {Skia} from '@shopify/react-native-skia';
import {MOOD_IDS} from '../domain/color';
import {
  getChroma,
  getHue,
  getLuma,
  getMaxError,
  getMeanError,
  readScene,
} from '../test/support/images';
import {
  createGrade,
  drawColor,
  drawPixels,
  EVERY_STAGE,
} from '../test/support/rendering';
import {trackSkiaObjects} from '../test/support/skiaObjects';

const GRAYS = {
  shadow: [50, 50, 50],
  mid: [128, 128, 128],
  highlight: [205, 205, 205],
};

const SKIN_TONES = [
  [241, 194, 167],
  [198, 140, 104],
  [125, 82, 55],
  [92, 58, 40],
];

let scene;

beforeAll(async () => {
  scene = await readScene('mountain_path', 90, 60);
});

afterEach(() => jest.restoreAllMocks());

const drawMood = (moodId, moodIntensity) =>
  drawPixels(scene, {color: {moodId, moodIntensity}});

describe('a mood', () => {
  it.each(MOOD_IDS)('%s at intensity 0 equals neutral exactly', moodId => {
    expect(getMaxError(drawMood(moodId, 0).data, scene.data)).toBe(0);
  });

  it.each(MOOD_IDS)('%s at intensity 50 has half its effect', moodId => {
    const fraction =
      getMeanError(drawMood(moodId, 50), scene) /
      getMeanError(drawMood(moodId, 100), scene);

    expect(fraction).toBeCloseTo(0.5, 1);
  });

  it.each(MOOD_IDS)('%s differs visibly from every other mood', moodId => {
    const errors = MOOD_IDS.filter(otherId => otherId !== moodId).map(otherId =>
      getMeanError(drawMood(moodId, 100), drawMood(otherId, 100)),
    );

    expect(Math.min(...errors)).toBeGreaterThan(5);
  });

  it.each(MOOD_IDS.filter(moodId => moodId !== 'mono'))(
    '%s at its default intensity keeps light and dark skin within 15° of its hue',
    moodId => {
      const color = {moodId, moodIntensity: 70};

      const hues = SKIN_TONES.map(skin => getHue(drawColor(skin, {color})));

      expect(getMaxError(hues, SKIN_TONES.map(getHue))).toBeLessThan(15);
    },
  );

  it('mono at 100 leaves no color', () => {
    const color = {moodId: 'mono', moodIntensity: 100};

    expect(getChroma(drawColor([220, 40, 90], {color}))).toBe(0);
  });

  it('looks the same when a shader stage follows it', () => {
    const color = {moodId: 'warmFilm', moodIntensity: 100};

    const shaded = drawPixels(scene, {color, edits: {vignette: 0.001}});

    const filtered = drawPixels(scene, {color});
    expect(getMaxError(shaded.data, filtered.data)).toBeLessThanOrEqual(1);
  });
});

describe('the grade', () => {
  const drawTint = (color, range, hue) =>
    drawColor(color, {
      color: {grade: createGrade({[range]: {hue, amount: 100}})},
    });

  it.each([
    ['shadow', 240],
    ['shadow', 20],
    ['mid', 120],
    ['mid', 300],
    ['highlight', 60],
    ['highlight', 190],
  ])('tints the %s range towards hue %i', (range, hue) => {
    const color = drawTint(GRAYS[range], range, hue);

    expect(getChroma(color)).toBeGreaterThan(30);
    expect(Math.abs(getHue(color) - hue)).toBeLessThan(4);
  });

  it.each([
    ['shadow', 'highlight'],
    ['highlight', 'shadow'],
  ])('with a %s tint leaves the %s range neutral', (range, otherRange) => {
    expect(getChroma(drawTint(GRAYS[otherRange], range, 0))).toBeLessThan(3);
  });

  it('keeps the luma', () => {
    const luma = getLuma(drawTint(GRAYS.mid, 'mid', 240));

    expect(Math.abs(luma - 128)).toBeLessThan(1.5);
  });

  it('applies after the mood, so it tones a mono photo', () => {
    const grade = createGrade({mid: {hue: 35, amount: 60}});

    const color = drawColor([40, 160, 200], {
      color: {moodId: 'mono', moodIntensity: 100, grade},
    });

    expect(Math.abs(getHue(color) - 35)).toBeLessThan(4);
  });
});

it('runs no runtime shader for a matrix mood, a neutral grade and neutral sliders', () => {
  const {records} = trackSkiaObjects();

  drawPixels(scene, {color: {moodIntensity: 70, grade: createGrade()}});

  const methods = records.map(({method}) => method);
  expect(methods).toContain('MakeMatrix');
  expect(methods).not.toContain('makeShaderWithChildren');
});

it('compiles no shader while drawing', () => {
  const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');

  drawPixels(scene, EVERY_STAGE);

  expect(compile).not.toHaveBeenCalled();
});
