import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import type {ColorSettings} from '../domain/color';
import {getGuideRect} from '../domain/focal';
import {
  type Rect,
  rotateSize,
  type Size,
  toPixelRect,
} from '../domain/geometry';
import type {RenderParams} from '../domain/renderParams';
import {drawRegion} from './drawRegion';
import {unrotateRect} from './orientation';
import {getUprightSize, type SourceImage, wrapImage} from './sourceImage';
import {drawWatermark} from './watermark';

/** Returns the pixels of the upright source that the focal crop and the edit crop keep. */
export const getPhotoRegion = (
  uprightSize: Size,
  {focalMm, lensFocalMm, edits}: RenderParams,
): Rect => {
  'worklet';
  const focalRect = toPixelRect(
    getGuideRect(focalMm, lensFocalMm),
    uprightSize,
  );
  const cropRect = toPixelRect(
    edits.crop,
    rotateSize(focalRect, edits.rotation),
  );
  const rect = unrotateRect(cropRect, focalRect, edits.rotation);
  return {...rect, x: focalRect.x + rect.x, y: focalRect.y + rect.y};
};

/** The one render path. Fills the rectangle from the origin to `getOutputSize`. */
export const drawSourcePhoto = (
  canvas: SkCanvas,
  source: SourceImage,
  params: RenderParams,
  {isScaled}: {isScaled: boolean},
): void => {
  'worklet';
  const {color, edits, hasWatermark} = params;
  const region = getPhotoRegion(getUprightSize(source), params);
  const destination = {...rotateSize(region, edits.rotation), x: 0, y: 0};
  drawRegion(canvas, source, {region, destination, isScaled, color, edits});
  if (hasWatermark) {
    drawWatermark(canvas, destination);
  }
};

/**
 * Draws an upright sRGB `image` as its saved file will look. Fills the rectangle
 * from the origin to the `getOutputSize` of `image`: scale the canvas to fit.
 */
export const drawPhoto = (
  canvas: SkCanvas,
  image: SkImage,
  params: RenderParams,
): void => {
  'worklet';
  drawSourcePhoto(canvas, wrapImage(image), params, {isScaled: true});
};

/** Stretches the whole of an upright sRGB `image` over `destination`, in `color`. */
export const drawColoredImage = (
  canvas: SkCanvas,
  image: SkImage,
  destination: Rect,
  color: ColorSettings,
): void => {
  'worklet';
  drawRegion(canvas, wrapImage(image), {destination, isScaled: true, color});
};
