import {Skia} from '@shopify/react-native-skia';
import {createFakePhotoRenderer} from '../../dev/photoRenderer.fake';
import {NEUTRAL_COLOR} from '../../domain/color';
import {ADJUSTMENT_NAMES, NEUTRAL_EDITS} from '../../domain/edits';
import {FULL_CROP} from '../../domain/geometry';
import {getOutputSize} from '../../domain/renderParams';
import {drawPhoto} from '../../imaging/drawPhoto';
import {getRgbaInfo, renderImage} from '../../imaging/surface';
import {createPixels, getColorAt} from './images';

const CAPTURE_TIME = {
  epochMs: Date.parse('2027-01-10T12:30:45.678Z'),
  utcOffsetMinutes: 60,
};

/** Neutral `RenderParams` at 24 mm. `color` and `edits` are merged with neutral values. */
export const createRenderParams = ({color, edits, ...overrides} = {}) => ({
  focalMm: 24,
  lensFocalMm: 24,
  hasWatermark: false,
  color: {...NEUTRAL_COLOR, ...color},
  edits: {...NEUTRAL_EDITS, ...edits},
  ...overrides,
});

/** A grade that is neutral except for `tints`. */
export const createGrade = tints => ({
  shadow: {hue: 0, amount: 0},
  mid: {hue: 0, amount: 0},
  highlight: {hue: 0, amount: 0},
  ...tints,
});

/** A renderer whose files are `bytesByPath`. */
export const createRenderer = bytesByPath =>
  createFakePhotoRenderer({readBytes: async path => bytesByPath[path]});

export const createPhotoRequest = overrides => ({
  sourcePath: 'source',
  params: createRenderParams(overrides),
  captureTime: CAPTURE_TIME,
});

/** Resolves with the `RenderedPhoto` of the JPEG bytes `source`. */
export const renderJpeg = (source, overrides) =>
  createRenderer({source}).renderPhoto(createPhotoRequest(overrides));

export const toSkiaImage = ({data, width, height}) => {
  const rgba = new Uint8Array(4 * width * height).fill(255);
  data.forEach((value, index) => {
    rgba[index + Math.floor(index / 3)] = value;
  });
  const info = getRgbaInfo({width, height});
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(rgba), 4 * width);
};

/** Returns the pixels of a Skia image, and disposes it. */
export const takePixels = image => {
  const size = {width: image.width(), height: image.height()};
  const rgba = image.readPixels(0, 0, getRgbaInfo(size));
  image.dispose();
  return {...size, data: rgba.filter((_, index) => index % 4 !== 3)};
};

/** Returns the pixels that `drawPhoto` makes of `pixels`, without JPEG loss. */
export const drawPixels = (pixels, overrides) => {
  const params = createRenderParams(overrides);
  const image = toSkiaImage(pixels);
  const output = renderImage(getOutputSize(pixels, params), 'cpu', canvas =>
    drawPhoto(canvas, image, params),
  );
  image.dispose();
  return takePixels(output);
};

/** Returns the color that `drawPhoto` makes of a flat `color`. */
export const drawColor = (color, overrides) =>
  getColorAt(
    drawPixels(
      createPixels(1, 1, () => color),
      overrides,
    ),
    0,
    0,
  );

/** Values that make every stage of the render path run. */
export const EVERY_STAGE = {
  hasWatermark: true,
  color: {
    moodId: 'tealOrange',
    moodIntensity: 70,
    grade: createGrade({mid: {hue: 200, amount: 40}}),
  },
  edits: Object.fromEntries(ADJUSTMENT_NAMES.map(name => [name, 30])),
};

/** A white collage of whole sources, each in the rectangle given for its path. */
export const createCollageRequest = (size, rectsByPath) => ({
  size,
  cells: Object.entries(rectsByPath).map(([sourcePath, rect]) => ({
    sourcePath,
    crop: FULL_CROP,
    rect,
  })),
  backgroundColor: '#ffffff',
  hasWatermark: false,
  captureTime: CAPTURE_TIME,
});
