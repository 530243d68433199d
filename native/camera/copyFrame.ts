import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type {CameraOrientation, Frame} from 'react-native-vision-camera';
import {rotateSize, type Rotation, type Size} from '../../domain/geometry';

const UPRIGHT_ROTATIONS: Record<CameraOrientation, Rotation> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};

/** Covers `size` with the texture, as the native preview covers its view. */
const drawUpright = (
  canvas: SkCanvas,
  size: Size,
  texture: SkImage,
  frame: Frame,
) => {
  'worklet';
  const rotation = UPRIGHT_ROTATIONS[frame.orientation];
  const width = texture.width();
  const height = texture.height();
  const uprightSize = rotateSize({width, height}, rotation);
  const scale = Math.max(
    size.width / uprightSize.width,
    size.height / uprightSize.height,
  );

  canvas.save();
  try {
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(frame.isMirrored ? -scale : scale, scale);
    canvas.rotate(rotation, 0, 0);
    canvas.drawImageOptions(
      texture,
      -width / 2,
      -height / 2,
      FilterMode.Linear,
      MipmapMode.None,
    );
  } finally {
    canvas.restore();
  }
};

/**
 * Returns the frame, upright and mirrored as displayed, at the size of `surface`. The copy is in
 * CPU memory, because GPU contexts are thread-local and the camera reuses its buffer.
 */
export const copyFrame = (frame: Frame, surface: SkSurface): SkImage => {
  'worklet';
  const buffer = frame.getNativeBuffer();
  let texture: SkImage | undefined;
  let snapshot: SkImage | undefined;
  try {
    texture = Skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
    const size = {width: surface.width(), height: surface.height()};
    drawUpright(surface.getCanvas(), size, texture, frame);
    snapshot = surface.makeImageSnapshot();
    const copy = snapshot.makeNonTextureImage();
    if (!copy) {
      throw new Error(`Cannot read back a ${size.width}×${size.height} frame`);
    }
    return copy;
  } finally {
    snapshot?.dispose();
    texture?.dispose();
    buffer.release();
  }
};
