import type {Point, Rotation} from '../../domain/geometry';
import type {MediaType} from '../../domain/media';
import type {FlashMode, LensPosition} from '../../domain/settings';
import type {CameraStatus} from '../../services/camera';
import {createObservable} from '../observable';

/** What the mounted feed has asked of the camera. */
export interface FeedConfig {
  isActive: boolean;
  position: LensPosition;
  lensFocalMm: number;
  mode: MediaType;
  hasAudio: boolean;
  isTorchOn: boolean;
}

export const createCameraState = () => ({
  // Inputs, set by a test or the Device controls.
  deviceState: createObservable<CameraStatus['state']>('ready'),
  hasFrontCamera: createObservable(true),
  /** Null for a phone without a telephoto lens. */
  telephotoFocalMm: createObservable<number | null>(null),
  /** The phone's physical orientation, as the rotation of an upright glyph. */
  glyphRotation: createObservable<Rotation>(0),
  isLiveFrameFailing: createObservable(false),
  isCaptureFailing: createObservable(false),

  // Outputs.
  /** Null while no feed is mounted. */
  feedConfig: createObservable<FeedConfig | null>(null),
  exposureEv: createObservable(0),
  isRecording: createObservable(false),
  focusPoints: [] as Point[],
  /** The flash mode of each photo, in capture order. */
  photoFlashModes: [] as FlashMode[],
});

export type CameraState = ReturnType<typeof createCameraState>;
