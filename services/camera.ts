import type {SkImage} from '@shopify/react-native-skia';
import type {ComponentType, Ref} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Point, Rotation, Size} from '../domain/geometry';
import type {MediaType} from '../domain/media';
import type {FlashMode, LensPosition} from '../domain/settings';

export interface ActiveLens {
  /** 24 for the main lens, or the focal length of the telephoto lens in use. */
  lensFocalMm: number;
  /** Pixels of the photo or video in the current mode, with the phone in portrait. */
  frameSize: Size;
  hasFlash: boolean;
  hasTorch: boolean;
  /** Whether the device has a camera at the other `LensPosition`. */
  canFlip: boolean;
}

export type CameraStatus =
  | {state: 'starting'}
  | {state: 'ready'; lens: ActiveLens}
  | {state: 'noCamera'}
  | {state: 'error'};

export interface RecordingOptions {
  /** Must end in ".mp4". Its directory must exist. */
  outputPath: string;
  maxFileSizeBytes: number;
}

/** After `interrupted` the file can be whole, damaged or missing. */
export type RecordingEndReason = 'stopped' | 'sizeLimit' | 'interrupted';

export interface Recording {
  /** Resolves once the file is closed, whatever ended the recording. Never rejects. */
  finished: Promise<RecordingEndReason>;
  stop(): void;
}

export interface CameraControls {
  /** Resolves with the path of a temporary JPEG of the whole frame, never mirrored. */
  capturePhoto(flash: Exclude<FlashMode, 'torch'>): Promise<string>;
  /** Resolves when recording has begun. */
  startRecording(options: RecordingOptions): Promise<Recording>;
  /** `point` is in fractions (0–1) of the feed as displayed. */
  focusAt(point: Point): void;
  /** Clamped to the lens's range, and kept when the camera is reconfigured. */
  setExposureEv(exposureEv: number): void;
}

/** Changing `position`, `mode`, `hasAudio` or the lens in use ends a recording. */
export interface CameraFeedProps {
  ref: Ref<CameraControls>;
  isActive: boolean;
  position: LensPosition;
  /** Selects a telephoto lens when one is within 10% of this length. */
  focalMm: number;
  mode: MediaType;
  hasAudio: boolean;
  isTorchOn: boolean;
  /**
   * While non-null, receives each frame, upright and mirrored as displayed. The
   * feed disposes the frames. While null, no frame is processed.
   */
  liveFrame: SharedValue<SkImage | null> | null;
  onStatusChange(status: CameraStatus): void;
  /** Frames of the lens last reported cannot be delivered to `liveFrame`. The plain preview continues. */
  onLiveFrameError(): void;
}

export interface Camera {
  /** Fills its parent, which must have the aspect ratio of `frameSize`. Remount it to retry after an error. */
  Feed: ComponentType<CameraFeedProps>;
  /** The clockwise rotation that keeps a glyph upright for the phone's physical orientation. */
  useGlyphRotation(): Rotation;
}
