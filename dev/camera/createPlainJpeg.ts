import {ImageFormat, Skia} from '@shopify/react-native-skia';

// Small, because Skia draws on the CPU in Jest.
const WIDTH = 120;
const HEIGHT = 160;

/** Returns a portrait 3:4 JPEG of one color. */
export const createPlainJpeg = (): Uint8Array => {
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  if (!surface) {
    throw new Error(`Cannot create a ${WIDTH}×${HEIGHT} surface`);
  }
  surface.getCanvas().drawColor(Skia.Color('#6b8f71'));
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 90);
  image.dispose();
  surface.dispose();
  return bytes;
};
