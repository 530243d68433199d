import type {CaptureJob} from '../../domain/captureJob';
import {RECORDING_DIRECTORY} from '../../domain/storageLayout';
import {
  getMaxRecordingBytes,
  MIN_RECORDING_BYTES,
} from '../../domain/storageRules';
import type {
  ActiveLens,
  CameraControls,
  Recording,
} from '../../services/camera';
import {processJobs} from '../captureQueue';
import {addJob, removeJob, selectJobs, updateJob} from '../jobs';
import {tryOperation} from '../library/batches';
import {createInternalDirectory, getInternalPath} from '../library/files';
import {messages as libraryMessages} from '../library/messages';
import {jobRecords} from '../library/records';
import {selectDestination, selectFreeBytes} from '../library/selectors';
import {ensureFreeSpace} from '../library/storageThunks';
import {
  resetRecording,
  selectIsRecording,
  selectRecordingPhase,
  updateRecording,
} from '../recording';
import {selectVolume} from '../storage';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {messages} from './messages';
import {createJob, deleteJobAndSource} from './storedJobs';

/** Resolves with the size limit of a new recording, or with null after showing that storage is full. */
const resolveSizeLimit =
  (): AppThunk<Promise<number | null>> =>
  async (dispatch, getState, {fileStorage}) => {
    if (!(await dispatch(ensureFreeSpace()))) {
      return null;
    }
    const queuedSizes = await Promise.all(
      selectJobs(getState())
        .filter(job => job.type === 'video' && job.status === 'pending')
        .map(job =>
          fileStorage
            .getSizeBytes(getInternalPath(fileStorage, job.sourceUri))
            .catch(() => 0),
        ),
    );
    const state = getState();
    const maxBytes = getMaxRecordingBytes({
      destination: selectDestination(state),
      internalFreeBytes: selectVolume(state, 'internal')?.freeBytes ?? 0,
      destinationFreeBytes: selectFreeBytes(state) ?? 0,
      queuedBytes: queuedSizes.reduce((total, size) => total + size, 0),
    });
    if (maxBytes < MIN_RECORDING_BYTES) {
      dispatch(showToast(libraryMessages.storageAlmostFull));
      return null;
    }
    return maxBytes;
  };

const queueWhenFinished =
  (job: CaptureJob, recording: Recording): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {mediaRuntime}) => {
    const endReason = await recording.finished;
    mediaRuntime.activeRecording = null;
    dispatch(updateJob({id: job.id, status: 'pending'}));
    dispatch(resetRecording());
    if (endReason === 'interrupted') {
      dispatch(showToast(messages.recordingInterrupted));
    } else if (endReason === 'sizeLimit') {
      dispatch(showToast(messages.recordingSizeLimit));
    }
    await dispatch(processJobs());
  };

/** Resolves with true when recording has begun. A failure shows its own notice. */
export const startRecording =
  (controls: CameraControls, lens: ActiveLens): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    const {clock, fileStorage, keyValueStore, mediaRuntime} = services;
    if (selectIsRecording(getState())) {
      return false;
    }
    dispatch(updateRecording({phase: 'starting'}));
    const maxFileSizeBytes = await dispatch(resolveSizeLimit());
    if (maxFileSizeBytes === null) {
      dispatch(resetRecording());
      return false;
    }

    const job = dispatch(createJob('video', lens.lensFocalMm));
    dispatch(updateRecording({settings: job.settings}));
    dispatch(addJob({job, status: 'capturing'}));
    let recording: Recording;
    try {
      await createInternalDirectory(fileStorage, RECORDING_DIRECTORY);
      await jobRecords.write(keyValueStore, job);
      recording = await controls.startRecording({
        outputPath: getInternalPath(fileStorage, job.sourceUri),
        maxFileSizeBytes,
      });
    } catch {
      await tryOperation(dispatch(deleteJobAndSource(job)));
      dispatch(removeJob(job.id));
      dispatch(resetRecording());
      dispatch(showToast(messages.recordingFailed));
      return false;
    }

    mediaRuntime.activeRecording = recording;
    if (selectRecordingPhase(getState()) === 'stopping') {
      recording.stop();
    } else {
      dispatch(
        updateRecording({phase: 'recording', startedAtMs: clock.getNowMs()}),
      );
    }
    dispatch(queueWhenFinished(job, recording));
    return true;
  };

/** A recording that is still starting stops as soon as it has begun. */
export const stopRecording =
  (): AppThunk =>
  (dispatch, getState, {mediaRuntime}) => {
    const phase = selectRecordingPhase(getState());
    if (phase === 'starting' || phase === 'recording') {
      dispatch(updateRecording({phase: 'stopping'}));
      mediaRuntime.activeRecording?.stop();
    }
  };
