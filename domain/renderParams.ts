import type {ColorSettings} from './color';
import type {EditValues} from './edits';
import {getGuideRect} from './focal';
import {rotateSize, type Size, toPixelRect} from './geometry';

/** The values that a capture takes from the Camera. */
export interface CaptureSettings {
  focalMm: number;
  color: ColorSettings;
  hasWatermark: boolean;
}

/** Everything that determines the pixels of a photo, given its source image. */
export interface RenderParams extends CaptureSettings {
  /** The focal length of the whole source image. */
  lensFocalMm: number;
  edits: EditValues;
}

/** Returns the size in pixels of the photo that `params` produce from an upright source. */
export const getOutputSize = (
  sourceSize: Size,
  params: Pick<RenderParams, 'focalMm' | 'lensFocalMm' | 'edits'>,
): Size => {
  'worklet';
  const focalRect = toPixelRect(
    getGuideRect(params.focalMm, params.lensFocalMm),
    sourceSize,
  );
  const {width, height} = toPixelRect(
    params.edits.crop,
    rotateSize(focalRect, params.edits.rotation),
  );
  return {width, height};
};

/** Returns the size of an exported video. Encoders require even dimensions. */
export const getVideoOutputSize = (
  sourceSize: Size,
  focalMm: number,
  lensFocalMm: number,
): Size => {
  const {w, h} = getGuideRect(focalMm, lensFocalMm);
  return {
    width: 2 * Math.round((sourceSize.width * w) / 2),
    height: 2 * Math.round((sourceSize.height * h) / 2),
  };
};
