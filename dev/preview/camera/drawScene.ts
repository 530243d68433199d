import {rotateSize, type Rotation} from '../../../domain/geometry';

const DISPLAY_GAMMA = 2.2;

export interface SceneView {
  /** The lens's magnification relative to the main lens. */
  zoom: number;
  exposureEv: number;
  rotation?: Rotation;
  isMirrored?: boolean;
  offsetXPx?: number;
}

/** Covers the canvas with the centre of `scene`. */
export const drawScene = (
  context: CanvasRenderingContext2D,
  scene: ImageBitmap,
  {zoom, exposureEv, rotation = 0, isMirrored, offsetXPx = 0}: SceneView,
) => {
  const {width, height} = context.canvas;
  const uprightSize = rotateSize({width, height}, rotation);
  const scale =
    zoom *
    Math.max(
      uprightSize.width / scene.width,
      uprightSize.height / scene.height,
    );

  context.save();
  if (exposureEv !== 0) {
    context.filter = `brightness(${2 ** (exposureEv / DISPLAY_GAMMA)})`;
  }
  context.translate(width / 2 + offsetXPx, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.scale(isMirrored ? -scale : scale, scale);
  context.drawImage(scene, -scene.width / 2, -scene.height / 2);
  context.restore();
};
