import {clamp, fitInside, type Point, type Size} from './geometry';

export const MAX_ZOOM_SCALE = 8;

const MIN_DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const OVERSCROLL_RESISTANCE = 0.3;

/** A released drag is treated as if it went on for this long. */
const PROJECTION_SECONDS = 0.2;

/** A picture's transform about the centre of the screen. `scale` 1 fits the screen. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = {x: 0, y: 0, scale: 1};

/** The heights of the bars that cover the screen. */
export interface BarHeights {
  top: number;
  bottom: number;
}

/** Returns the transform that fits a picture of `pictureSize` between the bars. */
export const getZoomBetweenBars = (
  pictureSize: Size,
  screenSize: Size,
  {top, bottom}: BarHeights,
): Zoom => {
  const height = Math.max(1, screenSize.height - top - bottom);
  return {
    x: 0,
    y: (top - bottom) / 2,
    scale:
      fitInside(pictureSize, {...screenSize, height}).width / pictureSize.width,
  };
};

/** Applies `fraction` (0–1) of `inset` to `zoom`. */
export const applyInset = (zoom: Zoom, inset: Zoom, fraction: number): Zoom => {
  'worklet';
  return {
    x: zoom.x,
    y: zoom.y + inset.y * fraction,
    scale: zoom.scale * (1 + (inset.scale - 1) * fraction),
  };
};

/** Multiplies the scale by `factor`, and keeps the screen point `focus` over the same pixel. */
export const scaleAboutPoint = (
  zoom: Zoom,
  factor: number,
  focus: Point,
  screenSize: Size,
): Zoom => {
  'worklet';
  const focusX = focus.x - screenSize.width / 2;
  const focusY = focus.y - screenSize.height / 2;
  return {
    x: focusX + (zoom.x - focusX) * factor,
    y: focusY + (zoom.y - focusY) * factor,
    scale: zoom.scale * factor,
  };
};

/** Returns the nearest zoom whose scale is in range and that leaves no avoidable gap at an edge. */
export const clampZoom = (
  zoom: Zoom,
  pictureSize: Size,
  screenSize: Size,
): Zoom => {
  'worklet';
  const scale = clamp(zoom.scale, 1, MAX_ZOOM_SCALE);
  const offsetFactor = scale / zoom.scale;
  const maxX = Math.max(0, (pictureSize.width * scale - screenSize.width) / 2);
  const maxY = Math.max(
    0,
    (pictureSize.height * scale - screenSize.height) / 2,
  );
  return {
    x: clamp(zoom.x * offsetFactor, -maxX, maxX),
    y: clamp(zoom.y * offsetFactor, -maxY, maxY),
    scale,
  };
};

/** Large enough to fill the screen. */
export const getDoubleTapScale = (
  pictureSize: Size,
  screenSize: Size,
): number => {
  'worklet';
  const fillScale = Math.max(
    screenSize.width / pictureSize.width,
    screenSize.height / pictureSize.height,
  );
  return clamp(fillScale, MIN_DOUBLE_TAP_SCALE, MAX_ZOOM_SCALE);
};

/** Returns where a drag released at `position` with `velocity` (per second) comes to rest. */
export const projectDrag = (position: number, velocity: number): number => {
  'worklet';
  return position + velocity * PROJECTION_SECONDS;
};

/** Returns the position, in pages, after a drag. It resists past the first and last page. */
export const dragPosition = (
  position: number,
  change: number,
  pageCount: number,
): number => {
  'worklet';
  const isOverscrolled =
    position + change < 0 || position + change > pageCount - 1;
  return position + change * (isOverscrolled ? OVERSCROLL_RESISTANCE : 1);
};

/** A swipe moves one page at most. `position` and `velocity` are in pages. */
export const getSwipeTargetIndex = (
  startIndex: number,
  position: number,
  velocity: number,
  pageCount: number,
): number => {
  'worklet';
  return clamp(
    Math.round(projectDrag(position, velocity)),
    Math.max(0, startIndex - 1),
    Math.min(pageCount - 1, startIndex + 1),
  );
};

export const shouldDismiss = (distance: number, velocity: number): boolean => {
  'worklet';
  return projectDrag(distance, velocity) > DISMISS_DISTANCE;
};
