import {clamp} from '../../domain/geometry';
import type {CameraControls, RecordingEndReason} from '../../services/camera';
import {FAKE_CACHE_PATH, type FakeFileStorage} from '../fileStorage.fake';
import type {CameraState} from './cameraState';
import type {Sensor} from './sensor';

const MAX_EXPOSURE_EV = 2;

/** The state in which a recording leaves its file. */
export type RecordedFileState = 'whole' | 'truncated' | 'missing';

type EndRecording = (
  reason: RecordingEndReason,
  fileState: RecordedFileState,
) => void;

export const createSimulatedControls = (
  state: CameraState,
  sensor: Sensor,
  fileStorage: FakeFileStorage,
) => {
  let endActiveRecording: EndRecording | null = null;

  const requireCapture = (mode: 'photo' | 'video') => {
    const config = state.feedConfig.get();
    if (state.deviceState.get() !== 'ready' || config?.isActive === false) {
      throw new Error('The camera is not running');
    }
    if (config && config.mode !== mode) {
      throw new Error(`Cannot capture a ${mode} in mode "${config.mode}"`);
    }
    if (state.isCaptureFailing.get()) {
      throw new Error(`The simulated ${mode} capture failed`);
    }
  };

  const writeRecording = async (
    path: string,
    bytes: Uint8Array,
    fileState: RecordedFileState,
  ) => {
    if (fileState === 'missing') {
      await fileStorage.deleteFile(path);
    } else {
      const length = fileState === 'whole' ? bytes.length : bytes.length / 2;
      fileStorage.writeBytes(path, bytes.subarray(0, length));
    }
  };

  const controls: CameraControls = {
    capturePhoto: async flash => {
      requireCapture('photo');
      state.photoFlashModes.push(flash);
      const path = `${FAKE_CACHE_PATH}/capture-${state.photoFlashModes.length}.jpg`;
      fileStorage.writeBytes(path, await sensor.captureJpeg());
      return path;
    },
    startRecording: async ({outputPath}) => {
      requireCapture('video');
      if (endActiveRecording) {
        throw new Error('A recording is already in progress');
      }
      // As on a phone, the file exists from the start and is unplayable until closed.
      fileStorage.writeBytes(outputPath, new Uint8Array());
      const stopEncoder = sensor.startEncoder();
      let end: EndRecording;
      const ended = new Promise<Parameters<EndRecording>>(resolve => {
        end = (...outcome) => resolve(outcome);
        endActiveRecording = end;
      });
      state.isRecording.set(true);

      const finished = ended
        .then(async ([reason, fileState]) => {
          await writeRecording(outputPath, await stopEncoder(), fileState);
          return reason;
        })
        .catch(() => 'interrupted' as const)
        .finally(() => {
          endActiveRecording = null;
          state.isRecording.set(false);
        });
      return {finished, stop: () => end('stopped', 'whole')};
    },
    focusAt: point => {
      state.focusPoints.push(point);
    },
    setExposureEv: exposureEv =>
      state.exposureEv.set(
        clamp(exposureEv, -MAX_EXPOSURE_EV, MAX_EXPOSURE_EV),
      ),
  };

  return {
    controls,
    /** Ends the recording in progress as a phone call or a recorder error does. */
    interruptRecording: (fileState: RecordedFileState = 'whole') =>
      endActiveRecording?.('interrupted', fileState),
    /** Ends the recording in progress as if it had reached `maxFileSizeBytes`. */
    reachSizeLimit: () => endActiveRecording?.('sizeLimit', 'whole'),
  };
};
