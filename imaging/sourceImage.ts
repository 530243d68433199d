import {MipmapMode, Skia, type SkImage} from '@shopify/react-native-skia';
import {rotateSize, type Size} from '../domain/geometry';
import type {EncodedSource} from './jpeg/openJpeg';
import {type Orientation, UPRIGHT} from './orientation';

/** Pixels as they are stored. Drawing applies the orientation and the conversion to sRGB. */
export interface SourceImage {
  image: SkImage;
  orientation: Orientation;
  isDisplayP3: boolean;
  /** `None` for an image that is not scaled down: mipmaps take a third more memory. */
  mipmapMode: MipmapMode;
}

export const getImageSize = (image: SkImage): Size => {
  'worklet';
  return {width: image.width(), height: image.height()};
};

export const getUprightSize = ({image, orientation}: SourceImage): Size => {
  'worklet';
  return rotateSize(getImageSize(image), orientation.rotation);
};

/** `image` is upright and sRGB, and can be drawn at any scale. */
export const wrapImage = (image: SkImage): SourceImage => {
  'worklet';
  return {
    image,
    orientation: UPRIGHT,
    isDisplayP3: false,
    mipmapMode: MipmapMode.Linear,
  };
};

/** The caller disposes `image`. */
export const decodeSource = (
  {bytes, orientation, isDisplayP3}: EncodedSource,
  mipmapMode: MipmapMode,
): SourceImage => {
  'worklet';
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(`JPEG of ${bytes.length} bytes cannot be decoded`);
  }
  return {image, orientation, isDisplayP3, mipmapMode};
};
