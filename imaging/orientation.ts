import {
  type Rect,
  rotateSize,
  type Rotation,
  type Size,
} from '../domain/geometry';

/** Makes stored pixels upright: first the horizontal mirror, then the clockwise rotation. */
export interface Orientation {
  isMirrored: boolean;
  rotation: Rotation;
}

export const UPRIGHT: Orientation = {isMirrored: false, rotation: 0};

const EXIF_ORIENTATIONS: Record<number, Orientation> = {
  2: {isMirrored: true, rotation: 0},
  3: {isMirrored: false, rotation: 180},
  4: {isMirrored: true, rotation: 180},
  5: {isMirrored: true, rotation: 270},
  6: {isMirrored: false, rotation: 90},
  7: {isMirrored: true, rotation: 90},
  8: {isMirrored: false, rotation: 270},
};

export const parseExifOrientation = (value: number | null): Orientation =>
  EXIF_ORIENTATIONS[value ?? 1] ?? UPRIGHT;

/** Returns the rectangle of an image of `size` that `rotation` moves to `rect`. */
export const unrotateRect = (
  rect: Rect,
  size: Size,
  rotation: Rotation,
): Rect => {
  'worklet';
  const rotatedSize = rotateSize(size, rotation);
  const right = rotatedSize.width - rect.x - rect.width;
  const bottom = rotatedSize.height - rect.y - rect.height;
  const origins = {
    0: {x: rect.x, y: rect.y},
    90: {x: rect.y, y: right},
    180: {x: right, y: bottom},
    270: {x: bottom, y: rect.x},
  };
  const {width, height} = rotateSize(rect, rotation);
  return {...origins[rotation], width, height};
};

export const toStoredRect = (
  uprightRect: Rect,
  storedSize: Size,
  {isMirrored, rotation}: Orientation,
): Rect => {
  'worklet';
  const rect = unrotateRect(uprightRect, storedSize, rotation);
  return isMirrored
    ? {...rect, x: storedSize.width - rect.x - rect.width}
    : rect;
};
