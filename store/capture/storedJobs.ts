import {
  type CaptureJob,
  getCaptureTime,
  JOB_FORMAT_VERSION,
} from '../../domain/captureJob';
import type {MediaType} from '../../domain/media';
import {getRecordingUri, getSourceImageUri} from '../../domain/mediaFiles';
import {resolveCaptureSettings} from '../captureSettings';
import {type QueuedJob, removeJob, selectJob, updateJob} from '../jobs';
import {tryOperation} from '../library/batches';
import {deleteInternalFile} from '../library/files';
import {jobRecords} from '../library/records';
import {allocateIdentity} from '../library/saveItem';
import {selectSettings} from '../settings';
import type {AppThunk} from '../thunk';

/** Snapshots the settings and the time of a shutter press. */
export const createJob =
  (type: MediaType, lensFocalMm: number): AppThunk<CaptureJob> =>
  (dispatch, getState, {clock}) => {
    const identity = dispatch(allocateIdentity());
    const nowMs = clock.getNowMs();
    return {
      formatVersion: JOB_FORMAT_VERSION,
      ...identity,
      type,
      sourceUri:
        type === 'photo'
          ? getSourceImageUri(identity.id, nowMs)
          : getRecordingUri(identity.id),
      cameraFilePath: null,
      captureTime: getCaptureTime(nowMs),
      settings: dispatch(resolveCaptureSettings()),
      lensFocalMm,
      storage: selectSettings(getState()).storage,
      attemptCount: 0,
      failure: null,
    };
  };

/** Changes a job and stores it. If the write fails, the job continues from the state. */
export const storeJobChanges =
  (id: string, changes: Partial<QueuedJob>): AppThunk<Promise<void>> =>
  async (dispatch, getState, {keyValueStore}) => {
    dispatch(updateJob({id, ...changes}));
    const queuedJob = selectJob(getState(), id);
    if (queuedJob) {
      // JSON omits the undefined fields, which describe this process only.
      const job = {...queuedJob, status: undefined, progress: undefined};
      await tryOperation(jobRecords.write(keyValueStore, job));
    }
  };

export const deleteJobAndSource =
  (job: CaptureJob): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {fileStorage, keyValueStore}) => {
    await deleteInternalFile(fileStorage, job.sourceUri);
    await jobRecords.remove(keyValueStore, job);
    dispatch(removeJob(job.id));
  };
