import {ClipOp, type SkCanvas, type SkImage} from '@shopify/react-native-skia';
import type {MoodId} from '../domain/color';
import {
  type CropRect,
  fitInside,
  type Rect,
  toPixelRect,
} from '../domain/geometry';
import {drawRegion} from './drawRegion';
import {getUprightSize, wrapImage} from './sourceImage';

interface SwatchOptions {
  moodId: MoodId;
  /** The swatch shows the center of this part of the image. */
  crop: CropRect;
  destination: Rect;
  cornerRadius: number;
}

/** Draws an upright sRGB `image` in a mood at full intensity. */
export const drawSwatch = (
  canvas: SkCanvas,
  image: SkImage,
  {moodId, crop, destination, cornerRadius}: SwatchOptions,
): void => {
  'worklet';
  const source = wrapImage(image);
  const cropRect = toPixelRect(crop, getUprightSize(source));
  const fitted = fitInside(destination, cropRect);
  canvas.save();
  canvas.clipRRect(
    {rect: destination, rx: cornerRadius, ry: cornerRadius},
    ClipOp.Intersect,
    true,
  );
  drawRegion(canvas, source, {
    region: {...fitted, x: cropRect.x + fitted.x, y: cropRect.y + fitted.y},
    destination,
    isScaled: true,
    color: {moodId, moodIntensity: 100, grade: null},
  });
  canvas.restore();
};
