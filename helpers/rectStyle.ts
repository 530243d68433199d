import type {Rect} from '../domain/geometry';

/** Returns the style that positions a view at `rect` in its parent. */
export const getRectStyle = ({x, y, width, height}: Rect) => {
  'worklet';
  return {position: 'absolute', left: x, top: y, width, height} as const;
};
