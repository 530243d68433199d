import {
  clamp,
  type CropRect,
  fitInside,
  type Point,
  type Rect,
  type Size,
} from './geometry';

/** The long side divided by the short side. */
const CROP_RATIOS = {square: 1, standard: 4 / 3, wide: 16 / 9} as const;

type CropRatioId = keyof typeof CROP_RATIOS;

export const CROP_RATIO_IDS = Object.keys(CROP_RATIOS) as CropRatioId[];

export interface CropRatio {
  id: CropRatioId;
  isPortrait: boolean;
}

/** −1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
type Edge = -1 | 0 | 1;

/** The edges that a drag moves. With neither, it moves the whole crop. */
export interface CropHandle {
  x: Edge;
  y: Edge;
}

export interface CropBounds {
  imageSize: Size;
  /** Width divided by height, or null for a free crop. */
  aspectRatio: number | null;
}

/** Of the image's short side. It keeps opposite handles apart. */
const MIN_SIDE_FRACTION = 0.15;

export const getAspectRatio = ({id, isPortrait}: CropRatio): number =>
  isPortrait ? 1 / CROP_RATIOS[id] : CROP_RATIOS[id];

/** Returns the ratio that `size` has to within a pixel, or null. */
export const findCropRatio = ({width, height}: Size): CropRatio | null => {
  const id = CROP_RATIO_IDS.find(
    ratioId =>
      Math.abs(
        Math.max(width, height) / CROP_RATIOS[ratioId] -
          Math.min(width, height),
      ) < 1,
  );
  return id ? {id, isPortrait: height > width} : null;
};

/** Converts `crop` to the units of `size`, without rounding. */
export const scaleCrop = (crop: CropRect, size: Size): Rect => {
  'worklet';
  return {
    x: crop.x * size.width,
    y: crop.y * size.height,
    width: crop.w * size.width,
    height: crop.h * size.height,
  };
};

/** Rounds the size to whole pixels, so that a square stays exact, and shifts `rect` inside the image. */
const toCropRect = (rect: Rect, imageSize: Size): CropRect => {
  'worklet';
  const w = clamp(Math.round(rect.width), 1, imageSize.width) / imageSize.width;
  const h =
    clamp(Math.round(rect.height), 1, imageSize.height) / imageSize.height;
  return {
    x: clamp(rect.x / imageSize.width, 0, 1 - w),
    y: clamp(rect.y / imageSize.height, 0, 1 - h),
    w,
    h,
  };
};

/** Gives `crop` the aspect ratio of `bounds`, keeping its centre and its zoom. */
export const reshapeCrop = (
  crop: CropRect,
  {imageSize, aspectRatio}: CropBounds,
): CropRect => {
  'worklet';
  if (aspectRatio === null) {
    return crop;
  }
  const largestRect = fitInside({width: aspectRatio, height: 1}, imageSize);
  const scale = Math.max(crop.w, crop.h);
  const height = largestRect.height * scale;
  const width = height * aspectRatio;
  const rect = scaleCrop(crop, imageSize);
  const x = rect.x + (rect.width - width) / 2;
  const y = rect.y + (rect.height - height) / 2;
  return toCropRect({x, y, width, height}, imageSize);
};

/** Returns the crop that holds the same content once the image has turned 90° clockwise. */
export const rotateCrop = ({x, y, w, h}: CropRect): CropRect => ({
  x: Math.max(0, 1 - y - h),
  y: x,
  w: h,
  h: w,
});

/** The largest length that a span can reach by moving `edge`, while its other edge stays. */
const getMaxLength = (
  start: number,
  length: number,
  edge: Edge,
  imageLength: number,
) => {
  'worklet';
  if (edge === 0) {
    return imageLength;
  }
  return edge === 1 ? imageLength - start : start + length;
};

/** A span grows away from its fixed edge, or around its centre when `edge` is 0. */
const getResizedStart = (start: number, growth: number, edge: Edge) => {
  'worklet';
  return start - (growth * (1 - edge)) / 2;
};

const getResizedSize = (
  rect: Rect,
  handle: CropHandle,
  offsetPx: Point,
  {imageSize, aspectRatio}: CropBounds,
): Size => {
  'worklet';
  const minSide =
    MIN_SIDE_FRACTION * Math.min(imageSize.width, imageSize.height);
  const maxWidth = getMaxLength(rect.x, rect.width, handle.x, imageSize.width);
  const maxHeight = getMaxLength(
    rect.y,
    rect.height,
    handle.y,
    imageSize.height,
  );
  if (aspectRatio === null) {
    return {
      width: clamp(rect.width + handle.x * offsetPx.x, minSide, maxWidth),
      height: clamp(rect.height + handle.y * offsetPx.y, minSide, maxHeight),
    };
  }
  // The offset is projected on the line along which the handle moves at this ratio.
  const direction = {x: handle.x * aspectRatio, y: handle.y};
  const growth =
    (offsetPx.x * direction.x + offsetPx.y * direction.y) /
    (direction.x ** 2 + direction.y ** 2);
  const height = clamp(
    rect.height + growth,
    Math.max(minSide, minSide / aspectRatio),
    Math.min(maxHeight, maxWidth / aspectRatio),
  );
  return {width: height * aspectRatio, height};
};

/** Returns `crop` after `handle` has moved by `offset`, in fractions of the image. */
export const dragCrop = (
  crop: CropRect,
  handle: CropHandle,
  offset: Point,
  bounds: CropBounds,
): CropRect => {
  'worklet';
  if (handle.x === 0 && handle.y === 0) {
    return {
      ...crop,
      x: clamp(crop.x + offset.x, 0, 1 - crop.w),
      y: clamp(crop.y + offset.y, 0, 1 - crop.h),
    };
  }
  const {imageSize} = bounds;
  const rect = scaleCrop(crop, imageSize);
  const offsetPx = {
    x: offset.x * imageSize.width,
    y: offset.y * imageSize.height,
  };
  const {width, height} = getResizedSize(rect, handle, offsetPx, bounds);
  const x = getResizedStart(rect.x, width - rect.width, handle.x);
  const y = getResizedStart(rect.y, height - rect.height, handle.y);
  return toCropRect({x, y, width, height}, imageSize);
};

const findEdge = (
  position: number,
  length: number,
  hitSlop: number,
): Edge | null => {
  'worklet';
  if (position < -hitSlop || position > length + hitSlop) {
    return null;
  }
  // The middle half of a small crop still moves it.
  const innerSlop = Math.min(hitSlop, length / 4);
  if (position < innerSlop) {
    return -1;
  }
  return position > length - innerSlop ? 1 : 0;
};

/** Returns the handle of `rect` under `point`, or null if it is more than `hitSlop` outside. */
export const findCropHandle = (
  point: Point,
  rect: Rect,
  hitSlop: number,
): CropHandle | null => {
  'worklet';
  const x = findEdge(point.x - rect.x, rect.width, hitSlop);
  const y = findEdge(point.y - rect.y, rect.height, hitSlop);
  return x === null || y === null ? null : {x, y};
};
