import {getSourceImagesToEvict} from '../../domain/storageRules';
import {selectMediaItems, updateItems} from '../media';
import {removeSourceImages, selectStorage, selectVolume} from '../storage';
import type {AppThunk} from '../thunk';
import {tryForEach} from './batches';
import {deleteInternalFile} from './files';

/**
 * Resolves with the number of files deleted. No record is rewritten: loading
 * clears a `sourceImageUri` whose file is gone.
 */
export const deleteSourceImages =
  (uris: string[]): AppThunk<Promise<number>> =>
  async (dispatch, getState, {fileStorage}) => {
    const deletedUris = new Set(
      await tryForEach(uris, uri => deleteInternalFile(fileStorage, uri)),
    );
    if (deletedUris.size > 0) {
      const ids = selectMediaItems(getState())
        .filter(item => deletedUris.has(item.sourceImageUri ?? ''))
        .map(item => item.id);
      dispatch(updateItems({ids, changes: {sourceImageUri: null}}));
      dispatch(removeSourceImages([...deletedUris]));
    }
    return deletedUris.size;
  };

/** Deletes the expired source images, and more if internal storage is low. Resolves with their number. */
export const evictSourceImages =
  (): AppThunk<Promise<number>> =>
  (dispatch, getState, {clock}) => {
    const {sourceImages, retainedSourceUri} = selectStorage(getState());
    const evicted = getSourceImagesToEvict(
      sourceImages.filter(file => file.uri !== retainedSourceUri),
      selectVolume(getState(), 'internal')?.freeBytes ?? Infinity,
      clock.getNowMs(),
    );
    return dispatch(deleteSourceImages(evicted.map(file => file.uri)));
  };
