import type {MediaItem} from '../../domain/media';
import {removeJob, selectJob} from '../jobs';
import {removeItems, selectMediaItems} from '../media';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {tryForEach, tryOperation} from './batches';
import {deleteInternalFile} from './files';
import {messages} from './messages';
import {itemRecords, jobRecords, orphanMarkers} from './records';
import {selectItemPath, selectItemsByIds} from './selectors';
import {deleteSourceImages} from './sourceImages';
import {refreshVolumes} from './storageThunks';

/** Removes `items` from the state, with their thumbnails and the source images that no other item uses. */
export const releaseItems =
  (items: MediaItem[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {fileStorage}) => {
    dispatch(removeItems(items.map(item => item.id)));
    const unusedUris = new Set(
      items.flatMap(item => item.sourceImageUri ?? []),
    );
    selectMediaItems(getState()).forEach(item =>
      unusedUris.delete(item.sourceImageUri ?? ''),
    );
    await dispatch(deleteSourceImages([...unusedUris]));
    await tryForEach(items, item =>
      deleteInternalFile(fileStorage, item.thumbUri),
    );
  };

const deleteFileAndRecord =
  (item: MediaItem): AppThunk<Promise<void>> =>
  async (dispatch, getState, {fileStorage, keyValueStore}) => {
    const {id, storage, cardId, uri} = item;
    const job = selectJob(getState(), id);
    if (job?.type === 'video') {
      // Nothing but its job refers to the uncropped recording.
      await deleteInternalFile(fileStorage, job.sourceUri);
    }
    if (job) {
      // A job that outlived its save would restore the item at the next launch.
      await jobRecords.remove(keyValueStore, job);
      dispatch(removeJob(id));
    }
    if (storage === 'sd') {
      // `deleteFile` also succeeds if the card is gone. A launch with the card repeats it.
      await orphanMarkers.write(keyValueStore, {id, storage, cardId, uri});
    }
    const path = selectItemPath(getState(), item);
    if (path === null) {
      await itemRecords.remove(keyValueStore, item);
    } else {
      await fileStorage.deleteFile(path);
      // Launch drops a record that has no file.
      await tryOperation(itemRecords.remove(keyValueStore, item));
    }
  };

/** Resolves with the ids that were deleted, after showing how many were not. */
export const deleteItems =
  (ids: readonly string[]): AppThunk<Promise<string[]>> =>
  async (dispatch, getState) => {
    await dispatch(refreshVolumes());
    const items = selectItemsByIds(getState(), ids);
    const deletedItems = await tryForEach(items, item =>
      dispatch(deleteFileAndRecord(item)),
    );
    await dispatch(releaseItems(deletedItems));
    const count = items.length - deletedItems.length;
    if (count > 0) {
      dispatch(showToast(messages.deleteFailed, {count}));
    }
    await dispatch(refreshVolumes());
    return deletedItems.map(item => item.id);
  };
