import {MOOD_IDS, NEUTRAL_COLOR} from '../domain/color';
import {getMaxError, readScene} from '../test/support/images';
import {createGrade, drawPixels} from '../test/support/rendering';
import {createArgbLut, createRgbaFloatLut, LUT_SIZE} from './colorLut';

const GRADE = createGrade({
  shadow: {hue: 210, amount: 50},
  highlight: {hue: 40, amount: 50},
});

const COLORS = [
  ...MOOD_IDS.map(moodId => [
    moodId,
    {moodId, moodIntensity: 100, grade: null},
  ]),
  ['a grade', {moodId: 'warmFilm', moodIntensity: 70, grade: GRADE}],
];

/** Android reads `cube[r][g][b]` as an ARGB integer. */
const createAndroidLookup = color => {
  const lut = createArgbLut(color);
  return ([red, green, blue], channel) => {
    const view = new DataView(new ArrayBuffer(4));
    view.setInt32(0, lut[(red * LUT_SIZE + green) * LUT_SIZE + blue]);
    return view.getUint8(1 + channel);
  };
};

/** iOS reads RGBA floats, with red varying fastest. */
const createIosLookup = color => {
  const lut = createRgbaFloatLut(color);
  return ([red, green, blue], channel) =>
    255 * lut[4 * ((blue * LUT_SIZE + green) * LUT_SIZE + red) + channel];
};

/** Interpolates linearly on each axis, as both platforms do. */
const interpolate = (lookup, color, channel, indexes = []) => {
  if (indexes.length === 3) {
    return lookup(indexes, channel);
  }
  const position = (color[indexes.length] / 255) * (LUT_SIZE - 1);
  const [lower, upper] = [Math.floor(position), Math.ceil(position)].map(
    index => interpolate(lookup, color, channel, [...indexes, index]),
  );
  return lower + (upper - lower) * (position % 1);
};

const applyLut = (lookup, {data}) =>
  data.map((_, index) => {
    const channel = index % 3;
    const color = data.subarray(index - channel);
    return Math.round(interpolate(lookup, color, channel));
  });

describe.each([
  ['Android', createAndroidLookup],
  ['iOS', createIosLookup],
])('the LUT for %s', (_platform, createLookup) => {
  it.each(COLORS)('is within 2/255 of the paint for %s', async (_, color) => {
    const scene = await readScene('paint_brushes', 60, 40);

    const data = applyLut(createLookup(color), scene);

    const expected = drawPixels(scene, {color});
    expect(getMaxError(data, expected.data)).toBeLessThanOrEqual(2);
  });
});

it('gives Android opaque colors that fit a signed 32-bit integer', () => {
  const lut = createArgbLut(NEUTRAL_COLOR);

  expect([lut[0], lut.at(-1)]).toEqual([-0x1000000, -1]);
});
