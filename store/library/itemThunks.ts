import type {MediaItem} from '../../domain/media';
import type {SharedFile} from '../../services/sharing';
import {selectMediaItem, updateItems} from '../media';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {tryForEach, tryOperation} from './batches';
import {copyToDeviceGallery} from './deviceGallery';
import {messages} from './messages';
import {itemRecords} from './records';
import {allocateIdentity, saveItem} from './saveItem';
import {
  requireItemPath,
  selectDestination,
  selectItemPath,
  selectItemsByIds,
} from './selectors';
import {ensureFreeSpace, refreshVolumes} from './storageThunks';

/** Writes one record for each item that changes. */
export const setFavorite =
  (ids: readonly string[], favorite: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, {keyValueStore}) => {
    const items = selectItemsByIds(getState(), ids).filter(
      item => item.favorite !== favorite,
    );
    const writtenItems = await tryForEach(items, item =>
      itemRecords.write(keyValueStore, {...item, favorite}),
    );
    const writtenIds = writtenItems.map(item => item.id);
    dispatch(updateItems({ids: writtenIds, changes: {favorite}}));
    const count = items.length - writtenIds.length;
    if (count > 0) {
      dispatch(showToast(messages.favoriteFailed, {count}));
    }
  };

const duplicateItem =
  (id: string): AppThunk<Promise<MediaItem>> =>
  async (dispatch, getState, {fileStorage}) => {
    const original = selectMediaItem(getState(), id);
    if (!original) {
      throw new Error(`Item ${id} is not in the library`);
    }
    const {width, height, durationMs, exposure} = original;
    const originalPath = requireItemPath(getState(), original);
    const newItem = {
      ...original,
      ...dispatch(allocateIdentity()),
      sourceId: original.id,
      storage: selectDestination(getState()),
    };
    const writeFile = async (path: string) => {
      await fileStorage.copyFile(originalPath, path);
      return {width, height, durationMs, exposure};
    };
    const item = await dispatch(saveItem(newItem, {writeFile}));
    if (!selectMediaItem(getState(), id)?.sourceImageUri) {
      // The source image can be evicted, or deleted with the original, during the copy.
      dispatch(updateItems({ids: [item.id], changes: {sourceImageUri: null}}));
    }
    await dispatch(copyToDeviceGallery(item.id));
    return item;
  };

/** Resolves with the new items, after showing how many could not be made. */
export const duplicateItems =
  (ids: readonly string[]): AppThunk<Promise<MediaItem[]>> =>
  async dispatch => {
    const duplicates: MediaItem[] = [];
    let count = 0;
    for (const id of ids) {
      if (!(await dispatch(ensureFreeSpace()))) {
        break;
      }
      try {
        duplicates.push(await dispatch(duplicateItem(id)));
      } catch {
        count++;
      }
    }
    if (count > 0) {
      dispatch(showToast(messages.duplicateFailed, {count}));
    }
    return duplicates;
  };

/** Shares the items that are available, and says how many are on a removed card. */
export const shareItems =
  (ids: readonly string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {sharing}) => {
    await dispatch(refreshVolumes());
    const items = selectItemsByIds(getState(), ids);
    const files = items.flatMap((item): SharedFile[] => {
      const path = selectItemPath(getState(), item);
      return path === null ? [] : [{path, type: item.type}];
    });
    const count = items.length - files.length;
    if (count > 0) {
      dispatch(showToast(messages.shareNeedsCard, {count}));
    }
    if (files.length > 0 && !(await tryOperation(sharing.shareFiles(files)))) {
      dispatch(showToast(messages.shareFailed));
    }
  };
