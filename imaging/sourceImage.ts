import {Skia, type SkImage} from '@shopify/react-native-skia';
import {rotateSize, type Size} from '../domain/geometry';
import {runWithDisposal} from './disposal';
import {type Orientation, UPRIGHT} from './orientation';

/** How a file stores its pixels. Drawing applies the orientation and the conversion to sRGB. */
interface PixelLayout {
  storedSize: Size;
  orientation: Orientation;
  isDisplayP3: boolean;
}

export interface EncodedSource extends PixelLayout {
  /** A JPEG in which the decoder finds neither an orientation nor a color profile. */
  bytes: Uint8Array;
}

export interface SourceImage extends PixelLayout {
  /** Can lack the last rows of `storedSize`: see `omitRowsBelow`. */
  image: SkImage;
}

export const getUprightSize = (layout: PixelLayout): Size => {
  'worklet';
  return rotateSize(layout.storedSize, layout.orientation.rotation);
};

/** `image` is upright and sRGB. */
export const wrapImage = (image: SkImage): SourceImage => {
  'worklet';
  const storedSize = {width: image.width(), height: image.height()};
  return {image, storedSize, orientation: UPRIGHT, isDisplayP3: false};
};

/** Calls `draw` with the decoded `source`, and frees its pixels afterwards. */
export const drawDecoded = (
  {bytes, ...layout}: EncodedSource,
  draw: (source: SourceImage) => void,
): void => {
  'worklet';
  runWithDisposal(own => {
    const data = own(Skia.Data.fromBytes(bytes));
    const image = Skia.Image.MakeImageFromEncoded(data);
    if (!image) {
      throw new Error(`JPEG of ${bytes.length} bytes cannot be decoded`);
    }
    draw({...layout, image: own(image)});
  });
};
