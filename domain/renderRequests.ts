import type {CropRect, Rect, Size} from './geometry';
import type {Exposure} from './media';
import type {RenderParams} from './renderParams';

export interface CaptureTime {
  epochMs: number;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
}

export interface PhotoRequest {
  sourcePath: string;
  params: RenderParams;
  /** Written to EXIF when the source has no capture time of its own. */
  captureTime: CaptureTime;
}

export interface CollageCell {
  sourcePath: string;
  /** The part of the source that fills `rect`. It has the aspect ratio of `rect`. */
  crop: CropRect;
  /** Output pixels. */
  rect: Rect;
}

export interface CollageRequest {
  size: Size;
  cells: CollageCell[];
  /** A CSS hex color, visible between the cells. */
  backgroundColor: string;
  hasWatermark: boolean;
  captureTime: CaptureTime;
}

export interface RenderedPhoto extends Size {
  /** An upright sRGB JPEG with EXIF. */
  jpegBase64: string;
  thumbnailBase64: string;
  exposure: Exposure | null;
}
