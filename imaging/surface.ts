import {
  AlphaType,
  ColorType,
  type ImageInfo,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Rect, Size} from '../domain/geometry';
import {runWithDisposal} from './disposal';

export type Backend = 'gpu' | 'cpu';

export const getRgbaInfo = ({width, height}: Size): ImageInfo => {
  'worklet';
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
};

/**
 * Throws if the centre of `rect` is still transparent. On a phone, Skia decodes
 * during the draw and skips it silently when the decode or the upload fails.
 */
export const assertDrawn = (canvas: SkCanvas, rect: Rect): void => {
  'worklet';
  const x = Math.floor(rect.x + rect.width / 2);
  const y = Math.floor(rect.y + rect.height / 2);
  const pixel = canvas.readPixels(x, y, getRgbaInfo({width: 1, height: 1}));
  if (!pixel?.[3]) {
    throw new Error(`Skia drew no pixel at (${x}, ${y})`);
  }
};

/** Returns what `draw` paints on a transparent surface, in CPU memory. The caller disposes it. */
export const renderImage = (
  {width, height}: Size,
  backend: Backend,
  draw: (canvas: SkCanvas) => void,
): SkImage => {
  'worklet';
  const surface =
    backend === 'gpu'
      ? Skia.Surface.MakeOffscreen(width, height)
      : Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot create a ${width}×${height} ${backend} surface`);
  }
  return runWithDisposal(own => {
    const canvas = own(surface).getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    surface.flush();
    const snapshot = surface.makeImageSnapshot();
    // A texture is valid only on the thread that created it.
    const image =
      backend === 'gpu' ? own(snapshot).makeNonTextureImage() : snapshot;
    if (!image) {
      throw new Error(`Cannot read back a ${width}×${height} texture`);
    }
    return image;
  });
};
