export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in pixels or points. */
export type Rect = Point & Size;

/** A rectangle in fractions (0–1) of the image that contains it. */
export interface CropRect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export const FULL_CROP: CropRect = {x: 0, y: 0, w: 1, h: 1};

export const clamp = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};

export const rotateSize = (size: Size, rotation: Rotation): Size => {
  'worklet';
  return rotation % 180 === 0 ? size : {width: size.height, height: size.width};
};

/** Returns the largest rectangle with the aspect ratio of `content`, centred in `container`. */
export const fitInside = (content: Size, container: Size): Rect => {
  'worklet';
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: (container.width - width) / 2,
    y: (container.height - height) / 2,
    width,
    height,
  };
};

/** Like `fitInside`, with `margin` free on each side, and rounded so that its edges are sharp. */
export const fitWithMargin = (
  content: Size,
  container: Size,
  margin: Size,
): Rect => {
  const rect = fitInside(content, {
    width: container.width - 2 * margin.width,
    height: container.height - 2 * margin.height,
  });
  return {
    x: Math.round(rect.x + margin.width),
    y: Math.round(rect.y + margin.height),
    width: Math.round(rect.width),
    height: Math.round(rect.height),
  };
};

/** Converts `crop` to whole pixels: at least 1×1, and inside `imageSize`. */
export const toPixelRect = (crop: CropRect, imageSize: Size): Rect => {
  'worklet';
  const width = clamp(Math.round(crop.w * imageSize.width), 1, imageSize.width);
  const height = clamp(
    Math.round(crop.h * imageSize.height),
    1,
    imageSize.height,
  );
  return {
    x: clamp(Math.round(crop.x * imageSize.width), 0, imageSize.width - width),
    y: clamp(
      Math.round(crop.y * imageSize.height),
      0,
      imageSize.height - height,
    ),
    width,
    height,
  };
};
