import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import sharp from 'sharp';
import {
  getMeanError,
  readExif,
  readPixels,
  readSharpPixels,
  resizePixels,
} from '../support/images';
import {launchPhotoApp} from '../support/photoCapture';

const COMPARISON_SIDE_PX = 256;

/** The centred crop of 24/`focalMm`, made upright and converted to sRGB by sharp. */
const cropWithSharp = async (jpeg, focalMm) => {
  const {autoOrient: upright} = await sharp(jpeg).metadata();
  const fraction = 24 / focalMm;
  const width = Math.round(upright.width * fraction);
  const height = Math.round(upright.height * fraction);
  const left = Math.round((upright.width * (1 - fraction)) / 2);
  const top = Math.round((upright.height * (1 - fraction)) / 2);
  return readSharpPixels(
    sharp(jpeg, {failOn: 'error'})
      .autoOrient()
      .extract({left, top, width, height}),
  );
};

const downsample = pixels =>
  resizePixels(pixels, COMPARISON_SIDE_PX, COMPARISON_SIDE_PX);

const cases = JSON.parse(process.env.PHOTO_PATHS).flatMap(path =>
  [24, 50, 135].map(focalMm => [basename(path), focalMm, path]),
);

it.each(cases)('%s at %i mm matches sharp', async (name, focalMm, path) => {
  const source = readFileSync(path);
  const app = await launchPhotoApp(source);

  const item = await app.takePhoto({focalMm});

  const jpeg = await app.readPhoto(item);
  const actual = await readPixels(jpeg);
  const expected = await cropWithSharp(source, focalMm);
  const exif = await readExif(jpeg);
  const meanError = getMeanError(
    await downsample(actual),
    await downsample(expected),
  );
  process.stdout.write(
    `${name} ${focalMm} mm: ${actual.width}×${actual.height} (sharp ${expected.width}×${expected.height}), mean error ${meanError.toFixed(2)}/255\n`,
  );
  expect(Math.abs(actual.width - expected.width)).toBeLessThanOrEqual(1);
  expect(Math.abs(actual.height - expected.height)).toBeLessThanOrEqual(1);
  expect(item).toMatchObject({width: actual.width, height: actual.height});
  expect(meanError).toBeLessThanOrEqual(3);
  expect(exif).toMatchObject({
    Orientation: 1,
    FocalLengthIn35mmFormat: focalMm,
  });
  expect(Object.keys(exif).filter(key => key.startsWith('GPS'))).toEqual([]);
});
