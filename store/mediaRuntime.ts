import {createSerialQueue, type SerialQueue} from '../domain/serialQueue';
import type {Recording} from '../services/camera';

/** The promises and handles that the media thunks of one store share. */
export interface MediaRuntime {
  /** Null until launch. Resolves when the library has loaded or failed to. */
  initialLoad: Promise<void> | null;
  activeRecording: Recording | null;
  /** Loads the library and saves captures. */
  runSerially: SerialQueue;
  /** A separate queue, because a copy can wait for the user to answer a permission prompt. */
  runDeviceGalleryCopy: SerialQueue;
}

export const createMediaRuntime = (): MediaRuntime => ({
  initialLoad: null,
  activeRecording: null,
  runSerially: createSerialQueue(),
  runDeviceGalleryCopy: createSerialQueue(),
});
