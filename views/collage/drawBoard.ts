import {PaintStyle, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {
  type CellLayout,
  findCell,
  MAX_COLLAGE_SIZE,
} from '../../domain/collage';
import {type Point, type Rect, toPixelRect} from '../../domain/geometry';
import {colors} from '../../helpers/theme';
import type {LoadedPreview} from '../../helpers/usePreviewImages';
import {runWithDisposal} from '../../imaging/disposal';
import {drawRegion} from '../../imaging/drawRegion';
import {wrapImage} from '../../imaging/sourceImage';
import {drawWatermark} from '../../imaging/watermark';

export const BACKGROUND_COLOR = colors.text;

export interface CellDrag {
  cell: CellLayout;
  /** The finger, in pixels of `MAX_COLLAGE_SIZE`. */
  point: Point;
}

export interface Board {
  previews: LoadedPreview[];
  /** At `MAX_COLLAGE_SIZE`. */
  layout: CellLayout[];
  /** Points per pixel of the layout, on each axis. */
  scale: Point;
  hasWatermark: boolean;
  drag: CellDrag | null;
}

/** In pixels of the layout. */
const LIFTED_MAX_SIDE = 1300;
const OUTLINE_WIDTH = 32;

const drawCell = (
  canvas: SkCanvas,
  previews: LoadedPreview[],
  cell: CellLayout,
  destination: Rect,
) => {
  'worklet';
  const preview = previews.find(
    ({sourcePath}) => sourcePath === cell.sourcePath,
  );
  if (preview) {
    const source = wrapImage(preview.image);
    const region = toPixelRect(cell.crop, source.storedSize);
    drawRegion(canvas, source, {region, destination, isScaled: true});
  }
};

const drawBox = (
  canvas: SkCanvas,
  rect: Rect,
  color: string,
  style: PaintStyle,
) => {
  'worklet';
  runWithDisposal(own => {
    const paint = own(Skia.Paint());
    paint.setColor(Skia.Color(color));
    paint.setStyle(style);
    paint.setStrokeWidth(OUTLINE_WIDTH);
    canvas.drawRect(rect, paint);
  });
};

/** Dims the cell that is dragged, outlines the cell under the finger, and lifts the photo. */
const drawDrag = (
  canvas: SkCanvas,
  {previews, layout}: Board,
  {cell, point}: CellDrag,
) => {
  'worklet';
  drawBox(canvas, cell.rect, colors.scrim, PaintStyle.Fill);
  const target = findCell(layout, point);
  if (target && target.sourcePath !== cell.sourcePath) {
    drawBox(canvas, target.rect, colors.accentTint, PaintStyle.Fill);
    drawBox(canvas, target.rect, colors.accent, PaintStyle.Stroke);
  }
  const scale = LIFTED_MAX_SIDE / Math.max(cell.rect.width, cell.rect.height);
  const width = cell.rect.width * scale;
  const height = cell.rect.height * scale;
  const liftedRect = {
    x: point.x - width / 2,
    y: point.y - height / 2,
    width,
    height,
  };
  drawCell(canvas, previews, cell, liftedRect);
  drawBox(canvas, liftedRect, BACKGROUND_COLOR, PaintStyle.Stroke);
};

export const drawBoard = (canvas: SkCanvas, board: Board): void => {
  'worklet';
  const {previews, layout, scale, hasWatermark, drag} = board;
  canvas.drawColor(Skia.Color(BACKGROUND_COLOR));
  canvas.scale(scale.x, scale.y);
  layout.forEach(cell => drawCell(canvas, previews, cell, cell.rect));
  if (hasWatermark) {
    drawWatermark(canvas, {x: 0, y: 0, ...MAX_COLLAGE_SIZE});
  }
  if (drag) {
    drawDrag(canvas, board, drag);
  }
};
