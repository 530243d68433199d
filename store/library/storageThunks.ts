import {selectSettings} from '../settings';
import {
  selectIsCardPresent,
  selectStorage,
  selectVolumes,
  setVolumes,
} from '../storage';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {messages} from './messages';
import {selectIsStorageAlmostFull} from './selectors';
import {deleteSourceImages, evictSourceImages} from './sourceImages';

/** Used until a measurement succeeds. Finite, because it sets the size limit of a recording. */
const ASSUMED_FREE_BYTES = 2e9;

/** Measures the volumes and announces a removed or inserted card. Never rejects. */
export const refreshVolumes =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {fileStorage}) => {
    const volumes = await fileStorage.getVolumes().catch(() => null);
    if (volumes === null) {
      if (selectVolumes(getState()).length === 0) {
        // Paths must resolve, and unknown free space must not block a capture.
        const rootPath = fileStorage.internalRootPath;
        dispatch(
          setVolumes([
            {location: 'internal', rootPath, freeBytes: ASSUMED_FREE_BYTES},
          ]),
        );
      }
      return;
    }
    const {wasCardMounted} = selectStorage(getState());
    dispatch(setVolumes(volumes));
    const isCardPresent = selectIsCardPresent(getState());
    if (
      isCardPresent !== wasCardMounted &&
      selectSettings(getState()).storage === 'sd'
    ) {
      dispatch(
        showToast(isCardPresent ? messages.cardInserted : messages.cardRemoved),
      );
    }
  };

/** Measures the volumes, and evicts the source images that are expired or take needed space. */
export const refreshStorage = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(refreshVolumes());
  if ((await dispatch(evictSourceImages())) > 0) {
    await dispatch(refreshVolumes());
  }
};

/** Applies the 200 MB rule to a new measurement. Shows its notice and resolves with false if it blocks. */
export const ensureFreeSpace =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {mediaRuntime}) => {
    await dispatch(refreshStorage());
    if (selectIsStorageAlmostFull(getState())) {
      // The source images to evict are known only once the library has loaded.
      await mediaRuntime.initialLoad;
      await dispatch(refreshStorage());
    }
    const isBlocked = selectIsStorageAlmostFull(getState());
    if (isBlocked) {
      dispatch(showToast(messages.storageAlmostFull));
    }
    return !isBlocked;
  };

/** Removes the uncropped originals of all saved photos. */
export const removeAllSourceImages =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const uris = selectStorage(getState()).sourceImages.map(file => file.uri);
    const count = uris.length - (await dispatch(deleteSourceImages(uris)));
    if (count > 0) {
      dispatch(showToast(messages.sourceRemovalFailed, {count}));
    }
    await dispatch(refreshVolumes());
  };
