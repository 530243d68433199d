import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import type {ColorSettings} from '../domain/color';
import {getGuideRect} from '../domain/focal';
import {type Rect, rotateSize, toPixelRect} from '../domain/geometry';
import type {RenderParams} from '../domain/renderParams';
import {drawRegion} from './drawRegion';
import {unrotateRect} from './orientation';
import {getUprightSize, type SourceImage, wrapImage} from './sourceImage';
import {drawWatermark} from './watermark';

/** The one render path. Fills the rectangle from the origin to `getOutputSize`. */
export const drawSourcePhoto = (
  canvas: SkCanvas,
  source: SourceImage,
  {focalMm, lensFocalMm, color, edits, hasWatermark}: RenderParams,
): void => {
  'worklet';
  const focalRect = toPixelRect(
    getGuideRect(focalMm, lensFocalMm),
    getUprightSize(source),
  );
  const cropRect = toPixelRect(
    edits.crop,
    rotateSize(focalRect, edits.rotation),
  );
  const {x, y, ...size} = unrotateRect(cropRect, focalRect, edits.rotation);
  const region = {x: focalRect.x + x, y: focalRect.y + y, ...size};
  const destination = {...cropRect, x: 0, y: 0};
  drawRegion(canvas, source, {region, destination, color, edits});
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
  drawSourcePhoto(canvas, wrapImage(image), params);
};

/** Stretches the whole of an upright sRGB `image` over `destination`, in `color`. */
export const drawColoredImage = (
  canvas: SkCanvas,
  image: SkImage,
  destination: Rect,
  color: ColorSettings,
): void => {
  'worklet';
  drawRegion(canvas, wrapImage(image), {destination, color});
};
