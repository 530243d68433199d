import {
  type CaptureJob,
  type JobFailure,
  MAX_JOB_ATTEMPTS,
} from '../domain/captureJob';
import {messages} from './capture/messages';
import {saveCapture} from './capture/saveCapture';
import {deleteJobAndSource, storeJobChanges} from './capture/storedJobs';
import {removeJob, selectJob, selectJobs, updateJob} from './jobs';
import {tryOperation} from './library/batches';
import {
  copyToDeviceGallery,
  resolveDeviceGalleryAccess,
} from './library/deviceGallery';
import {deleteInternalFile, getInternalPath} from './library/files';
import {jobRecords} from './library/records';
import {selectIsStorageAlmostFull} from './library/selectors';
import {refreshStorage} from './library/storageThunks';
import {selectLibraryStatus, selectMediaItem} from './media';
import {addSourceImages} from './storage';
import type {AppThunk} from './thunk';
import {showToast} from './toasts';

const failJob =
  ({id, type}: CaptureJob, failure: JobFailure): AppThunk<Promise<void>> =>
  async dispatch => {
    const message =
      failure === 'damaged' ? messages.damaged : messages.saveFailed;
    dispatch(showToast(message, {type}));
    await dispatch(
      storeJobChanges(id, {status: 'failed', failure, progress: null}),
    );
  };

const copyAndRemoveJob =
  (job: CaptureJob): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {keyValueStore}) => {
    await tryOperation(dispatch(resolveDeviceGalleryAccess()));
    // Removed before the copy is made, so that no relaunch makes a second one.
    await jobRecords.remove(keyValueStore, job);
    await dispatch(copyToDeviceGallery(job.id));
    dispatch(removeJob(job.id));
  };

/** The steps after the record is written. If one rejects, the next launch repeats them. */
const finishJob =
  (job: CaptureJob): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {fileStorage, mediaRuntime}) => {
    const {id, sourceUri: uri} = job;
    dispatch(updateJob({id, status: 'saved'}));
    if (job.type === 'video') {
      await deleteInternalFile(fileStorage, uri);
    } else {
      await tryOperation(
        fileStorage
          .getSizeBytes(getInternalPath(fileStorage, uri))
          .then(sizeBytes => dispatch(addSourceImages([{uri, sizeBytes}]))),
      );
    }
    // Not awaited, so that the next capture is saved meanwhile.
    tryOperation(
      mediaRuntime.runDeviceGalleryCopy(() => dispatch(copyAndRemoveJob(job))),
    );
  };

/** Makes one attempt. Rejects, leaving the job pending, if another one might succeed. */
const runJob =
  (job: CaptureJob): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectMediaItem(getState(), job.id)) {
      return dispatch(finishJob(job));
    }
    if (job.attemptCount >= MAX_JOB_ATTEMPTS) {
      const isFull = selectIsStorageAlmostFull(getState());
      return dispatch(failJob(job, isFull ? 'storageFull' : 'error'));
    }
    // Counted first, because an attempt that kills the process cannot report it.
    const attemptCount = job.attemptCount + 1;
    await dispatch(storeJobChanges(job.id, {attemptCount, progress: null}));
    switch (await dispatch(saveCapture(job))) {
      case 'saved':
        return dispatch(finishJob(job));
      case 'damaged':
        return dispatch(failJob(job, 'damaged'));
      case 'nothingRecorded':
        dispatch(showToast(messages.recordingEmpty));
        return dispatch(deleteJobAndSource(job));
    }
  };

/** Saves the pending jobs one at a time, oldest first, and resolves when none is left to run. */
export const processJobs =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {appLifecycle, mediaRuntime}) =>
    mediaRuntime.runSerially(async () => {
      const getNextJob = () =>
        selectLibraryStatus(getState()) === 'loading'
          ? undefined
          : selectJobs(getState()).find(job => job.status === 'pending');

      for (let job = getNextJob(); job; job = getNextJob()) {
        const hasSucceeded = await tryOperation(dispatch(runJob(job)));
        await dispatch(refreshStorage());
        if (!hasSucceeded && !appLifecycle.isForeground()) {
          // iOS ends exports in the background. The attempt is repeated in the foreground.
          const {id, attemptCount} = job;
          return dispatch(storeJobChanges(id, {attemptCount}));
        }
      }
    });

/** Resolves when the job has been saved or has failed again. */
export const retryJob =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectJob(getState(), id)?.status === 'failed') {
      await dispatch(
        storeJobChanges(id, {
          status: 'pending',
          failure: null,
          attemptCount: 0,
        }),
      );
      await dispatch(processJobs());
    }
  };

/** Deletes a failed job with its source file, which is the only copy of the capture. */
export const discardJob =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const job = selectJob(getState(), id);
    if (job?.status !== 'failed') {
      return;
    }
    if (!(await tryOperation(dispatch(deleteJobAndSource(job))))) {
      dispatch(showToast(messages.discardFailed));
    }
    await dispatch(refreshStorage());
  };
