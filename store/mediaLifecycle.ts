import {processJobs} from './captureQueue';
import {tryOperation} from './library/batches';
import {loadLibrary, reconcileCard} from './library/loadLibrary';
import {refreshStorage} from './library/storageThunks';
import {restoreThumbnails} from './library/thumbnails';
import {selectLibraryStatus} from './media';
import {selectMountedCardId} from './storage';
import type {AppThunk} from './thunk';

/**
 * Loads and repairs the library, then resumes the stored jobs. Captures do not
 * wait for it: their jobs are stored at once and rendered after the load.
 */
export const launchMedia =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {imageCropper, mediaRuntime, sharing}) => {
    // Android launches again in the same process when it recreates the activity.
    if (mediaRuntime.initialLoad) {
      return;
    }
    mediaRuntime.initialLoad = mediaRuntime.runSerially(() =>
      dispatch(loadLibrary({isLaunch: true})),
    );
    await Promise.all([
      mediaRuntime.initialLoad,
      tryOperation(sharing.clearCache()),
      tryOperation(imageCropper.clearCache()),
    ]);
    await dispatch(refreshStorage());
    await dispatch(processJobs());
    await dispatch(restoreThumbnails());
  };

/** Retries a load that failed. */
export const reloadLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {mediaRuntime}) => {
    await mediaRuntime.runSerially(async () => {
      if (selectLibraryStatus(getState()) === 'failed') {
        await dispatch(loadLibrary({isLaunch: false}));
      }
    });
    await dispatch(processJobs());
  };

/** Catches up with what changed in the background: the card, the free space and suspended jobs. */
export const resumeMedia =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {mediaRuntime}) => {
    await mediaRuntime.initialLoad;
    const previousCardId = selectMountedCardId(getState());
    await dispatch(refreshStorage());
    const cardId = selectMountedCardId(getState());
    if (cardId !== null && cardId !== previousCardId) {
      await dispatch(reconcileCard());
      await dispatch(restoreThumbnails());
    }
    await dispatch(reloadLibrary());
  };
