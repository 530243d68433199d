import type {MediaType} from '../domain/media';

export interface DeviceGallery {
  /** Adds a copy of the file. Each successful call adds another copy. */
  saveCopy(path: string, type: MediaType): Promise<void>;
}
