import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPath,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type {Rect} from '../domain/geometry';
import {runWithDisposal} from './disposal';
import {WORDMARK_SIZE, WORDMARK_SVG_PATH} from './wordmark';

/** Fractions of the width of the photo. */
const HEIGHT_FRACTION = 0.03;
const MARGIN_FRACTION = 0.025;

const OPACITY = 0.6;

// The signature's own units: the corner mark is a square, and the wordmark follows it.
const MARK_SIDE = 1200;
const MARK_SVG_PATH = [
  'M0 0H420V120H120V420H0Z',
  'M1200 0V420H1080V120H780V0Z',
  'M1200 1200H780V1080H1080V780H1200Z',
  'M0 1200V780H120V1080H420V1200Z',
  'M370 600A230 230 0 0 1 830 600A230 230 0 0 1 370 600Z',
  'M480 600A120 120 0 0 0 720 600A120 120 0 0 0 480 600Z',
].join('');
const WORDMARK_X = 1600;
const SIGNATURE_WIDTH = WORDMARK_X + WORDMARK_SIZE.width;

/** A dark outline keeps the white signature legible on a white photo. */
const OUTLINE_WIDTH = 70;
const OUTLINE_OPACITY = 0.75;

const parsePath = (svgPath: string): SkPath => {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) {
    throw new Error(`Invalid SVG path "${svgPath}"`);
  }
  return path;
};

const MARK_PATH = parsePath(MARK_SVG_PATH);
const WORDMARK_PATH = parsePath(WORDMARK_SVG_PATH);

const drawOutlinedPath = (canvas: SkCanvas, path: SkPath) => {
  'worklet';
  runWithDisposal(own => {
    const outlinePaint = own(Skia.Paint());
    outlinePaint.setColor(Skia.Color('black'));
    outlinePaint.setAlphaf(OUTLINE_OPACITY);
    outlinePaint.setStyle(PaintStyle.Stroke);
    outlinePaint.setStrokeWidth(OUTLINE_WIDTH);
    outlinePaint.setStrokeJoin(StrokeJoin.Round);
    canvas.drawPath(path, outlinePaint);

    const fillPaint = own(Skia.Paint());
    fillPaint.setColor(Skia.Color('white'));
    canvas.drawPath(path, fillPaint);
  });
};

/** Draws the signature in the bottom-right corner of a photo that fills `photoRect`. */
export const drawWatermark = (canvas: SkCanvas, photoRect: Rect): void => {
  'worklet';
  const scale = (HEIGHT_FRACTION * photoRect.width) / MARK_SIDE;
  // In a narrow strip, the full margin would push the signature off the top.
  const margin = Math.min(
    MARGIN_FRACTION * photoRect.width,
    Math.max(0, (photoRect.height - MARK_SIDE * scale) / 2),
  );
  canvas.save();
  canvas.translate(
    photoRect.x + photoRect.width - margin,
    photoRect.y + photoRect.height - margin,
  );
  canvas.scale(scale, scale);
  canvas.translate(-SIGNATURE_WIDTH, -MARK_SIDE);

  runWithDisposal(own => {
    const layerPaint = own(Skia.Paint());
    layerPaint.setAlphaf(OPACITY);
    // On a phone, saveLayer reads freed memory if its bounds are a plain object.
    const bounds = Skia.XYWHRect(
      -OUTLINE_WIDTH,
      -OUTLINE_WIDTH,
      SIGNATURE_WIDTH + 2 * OUTLINE_WIDTH,
      MARK_SIDE + 2 * OUTLINE_WIDTH,
    );
    canvas.saveLayer(layerPaint, bounds);
  });
  drawOutlinedPath(canvas, MARK_PATH);
  canvas.translate(WORDMARK_X, (MARK_SIDE - WORDMARK_SIZE.height) / 2);
  drawOutlinedPath(canvas, WORDMARK_PATH);
  canvas.restore();
  canvas.restore();
};
