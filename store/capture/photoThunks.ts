import type {FlashMode} from '../../domain/settings';
import type {ActiveLens, CameraControls} from '../../services/camera';
import {processJobs} from '../captureQueue';
import {addJob, updateJob} from '../jobs';
import {tryOperation} from '../library/batches';
import {jobRecords} from '../library/records';
import {selectIsStorageAlmostFull} from '../library/selectors';
import {ensureFreeSpace} from '../library/storageThunks';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {messages} from './messages';
import {storeSourceImage} from './saveCapture';
import {createJob} from './storedJobs';

/**
 * Resolves with true once the camera's file and the job are stored, before any
 * rendering, or with false after showing why no photo was taken. Calls may overlap.
 */
export const capturePhoto =
  (
    controls: CameraControls,
    lens: ActiveLens,
    flash: FlashMode,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {fileStorage, keyValueStore}) => {
    // The shutter waits for a new measurement only if the last one would block it.
    if (
      selectIsStorageAlmostFull(getState()) &&
      !(await dispatch(ensureFreeSpace()))
    ) {
      return false;
    }
    const newJob = dispatch(createJob('photo', lens.lensFocalMm));
    const cameraFilePath = await controls
      .capturePhoto(lens.hasFlash && flash !== 'torch' ? flash : 'off')
      .catch(() => null);
    if (cameraFilePath === null) {
      dispatch(showToast(messages.photoFailed));
      return false;
    }

    const job = {...newJob, cameraFilePath};
    dispatch(addJob({job, status: 'capturing'}));
    // The queue repeats either step if it fails here.
    await tryOperation(jobRecords.write(keyValueStore, job));
    await tryOperation(storeSourceImage(fileStorage, job));
    dispatch(updateJob({id: job.id, status: 'pending'}));
    dispatch(processJobs());
    return true;
  };
