import type {ComponentType} from 'react';
import type {Size} from '../../domain/geometry';
import type {MediaType} from '../../domain/media';
import type {CameraFeedProps} from '../../services/camera';
import type {Observable} from '../observable';

export type PictureProps = Pick<CameraFeedProps, 'liveFrame'>;

/** The source of a simulated camera's pixels: memory in Jest, a canvas in the preview. */
export interface Sensor {
  frameSizes: Record<MediaType, Observable<Size>>;
  /** Mounted while the camera runs. */
  Picture: ComponentType<PictureProps>;
  captureJpeg(): Promise<Uint8Array>;
  /** The returned function stops the encoder and resolves with the file's bytes. */
  startEncoder(): () => Promise<Uint8Array>;
}
