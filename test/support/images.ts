import exifr from 'exifr';
import sharp from 'sharp';

// "Pixels" are `{data, width, height}`, with three bytes (RGB) per pixel.

export const RED = [220, 40, 40];
export const GREEN = [40, 180, 60];
export const BLUE = [40, 60, 220];
export const YELLOW = [230, 210, 50];

/** `getColor` receives the centre of each pixel, as fractions (0–1) of the image. */
export const createPixels = (width, height, getColor) => {
  const data = new Uint8Array(3 * width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = getColor((x + 0.5) / width, (y + 0.5) / height);
      data.set(color.map(Math.round), 3 * (y * width + x));
    }
  }
  return {data, width, height};
};

/** Red and green above blue and yellow: every rotation and mirror differs. */
export const getQuadrantColor = (x, y) =>
  [RED, GREEN, BLUE, YELLOW][2 * Math.round(y) + Math.round(x)];

/** Red encodes x and green encodes y, so a pixel shows its position in the source. */
export const getPositionColor = (x, y) => [255 * x, 255 * y, 128];

export const toSharp = ({data, width, height}) =>
  sharp(Buffer.from(data), {raw: {width, height, channels: 3}});

/** Resolves with the pixels of a sharp pipeline. */
export const readSharpPixels = async pipeline => {
  const {data, info} = await pipeline
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data: new Uint8Array(data), width: info.width, height: info.height};
};

/** The steps from an upright image to the pixels stored with each EXIF orientation. */
const STORAGE_STEPS = {
  1: image => image,
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flip().rotate(90),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
};

/**
 * Resolves with the bytes of a JPEG that is `width`×`height` when upright.
 * `exif` has sharp's form, such as `{IFD2: {ISOSpeedRatings: '400'}}`.
 */
export const createTestJpeg = async ({
  width = 400,
  height = 300,
  getColor = getQuadrantColor,
  orientation = 1,
  exif = {},
} = {}) => {
  const upright = toSharp(createPixels(width, height, getColor));
  const stored = await readSharpPixels(STORAGE_STEPS[orientation](upright));
  const jpeg = await toSharp(stored)
    .withMetadata({orientation})
    .withExifMerge(exif)
    .jpeg({quality: 95, chromaSubsampling: '4:4:4'})
    .toBuffer();
  return new Uint8Array(jpeg);
};

const toBuffer = jpeg =>
  typeof jpeg === 'string' ? Buffer.from(jpeg, 'base64') : Buffer.from(jpeg);

/** Decodes bytes or base64 with sharp, into sRGB. The EXIF orientation is not applied. */
export const readPixels = jpeg => readSharpPixels(sharp(toBuffer(jpeg)));

/** Reads every EXIF directory of bytes or base64 with exifr, as raw values. */
export const readExif = jpeg =>
  exifr.parse(new Uint8Array(toBuffer(jpeg)), {
    ifd1: true,
    reviveValues: false,
    translateValues: false,
  });

export const resizePixels = (pixels, width, height) =>
  readSharpPixels(toSharp(pixels).resize(width, height, {fit: 'fill'}));

/** Returns the `[red, green, blue]` at `x` and `y`, which are fractions (0–1). */
export const getColorAt = ({data, width, height}, x, y) => {
  const column = Math.min(width - 1, Math.floor(x * width));
  const row = Math.min(height - 1, Math.floor(y * height));
  const offset = 3 * (row * width + column);
  return Array.from(data.subarray(offset, offset + 3));
};

/** Returns the largest difference between two colors, or two arrays of channel values. */
export const getMaxError = (actual, expected) =>
  actual.reduce(
    (max, value, index) => Math.max(max, Math.abs(value - expected[index])),
    0,
  );

/** Returns the mean absolute difference per channel (0–255) of two images of equal size. */
export const getMeanError = (actual, expected) => {
  if (actual.width !== expected.width || actual.height !== expected.height) {
    throw new Error(
      `Size ${actual.width}×${actual.height} differs from ${expected.width}×${expected.height}`,
    );
  }
  const sum = actual.data.reduce(
    (total, value, index) => total + Math.abs(value - expected.data[index]),
    0,
  );
  return sum / actual.data.length;
};

/** Resolves with a photograph from dev/scenes, resized to fill `width`×`height`. */
export const readScene = (name, width, height) =>
  readSharpPixels(
    sharp(`${__dirname}/../../dev/scenes/${name}.jpg`).resize(width, height),
  );

export const getLuma = ([red, green, blue]) =>
  0.2126 * red + 0.7152 * green + 0.0722 * blue;

/** Returns the HSV hue in degrees. */
export const getHue = ([red, green, blue]) => {
  const radians = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  return ((radians * 180) / Math.PI + 360) % 360;
};

export const getChroma = color => Math.max(...color) - Math.min(...color);
