import type {MediaItem} from '../../domain/media';
import {addJob, selectJobs} from '../jobs';
import {
  addItems,
  selectLatestItem,
  selectMediaItems,
  setLibraryStatus,
  updateItems,
} from '../media';
import {
  addSourceImages,
  raiseSequenceNumber,
  selectMountedCardId,
} from '../storage';
import type {AppThunk} from '../thunk';
import {tryForEach} from './batches';
import {releaseItems} from './deleteThunks';
import {deleteLeftoverFiles} from './leftoverFiles';
import {itemRecords} from './records';
import {
  createMissingFileTest,
  type LibraryScan,
  type Listing,
  listMediaFiles,
  scanLibrary,
} from './scanLibrary';
import {selectIsItemAvailable} from './selectors';
import {deleteSourceImages} from './sourceImages';
import {refreshVolumes} from './storageThunks';

/** Removes the records whose file is missing, and resolves with the other items. */
const reconcileItems =
  (scan: LibraryScan): AppThunk<Promise<MediaItem[]>> =>
  async (_dispatch, getState, {keyValueStore}) => {
    const missingFileTests = {
      internal: createMissingFileTest(scan.mediaFiles.internal),
      sd: createMissingFileTest(scan.mediaFiles.sd),
    };
    const isFileMissing = (item: MediaItem) =>
      missingFileTests[item.storage](item.uri) &&
      selectIsItemAvailable(getState(), item);
    const isSourceMissing = createMissingFileTest(scan.sourceFiles);

    await tryForEach(scan.items.values.filter(isFileMissing), item =>
      itemRecords.remove(keyValueStore, item),
    );
    return scan.items.values
      .filter(item => !isFileMissing(item))
      .map(item =>
        item.sourceImageUri && isSourceMissing(item.sourceImageUri)
          ? {...item, sourceImageUri: null}
          : item,
      );
  };

/** Assigns to the mounted card the items of other cards whose files were copied to it. */
const assignItemsToCard =
  (cardFiles: Listing): AppThunk =>
  (dispatch, getState) => {
    const cardId = selectMountedCardId(getState());
    const uris = new Set(cardFiles?.map(file => file.uri));
    const ids = selectMediaItems(getState())
      .filter(
        item =>
          item.storage === 'sd' && item.cardId !== cardId && uris.has(item.uri),
      )
      .map(item => item.id);
    if (cardId !== null && ids.length > 0) {
      dispatch(updateItems({ids, changes: {cardId}}));
    }
  };

/** Registers the source images of saved photos, and deletes the unused ones. */
const reconcileSourceImages =
  (scan: LibraryScan): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // The source of a job is the only copy of its capture.
    const jobIds = selectJobs(getState())
      .map(job => job.id)
      .concat(scan.jobs.unreadableIds);
    const files = (scan.sourceFiles ?? []).filter(
      ({uri}) => !jobIds.some(id => uri.endsWith(`_${id}.jpg`)),
    );
    dispatch(addSourceImages(files));

    const usedUris = new Set(
      selectMediaItems(getState()).map(item => item.sourceImageUri),
    );
    // An unreadable record can refer to any source image.
    const isUnused = (uri: string) =>
      scan.items.unreadableIds.length === 0 && !usedUris.has(uri);
    await dispatch(
      deleteSourceImages(files.map(file => file.uri).filter(isUnused)),
    );
  };

/** Pass `isLaunch` only before the first save, whose files would look like leftovers. */
export const loadLibrary =
  ({isLaunch}: {isLaunch: boolean}): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(refreshVolumes());
    const scan = await dispatch(scanLibrary()).catch(() => null);
    if (scan === null) {
      dispatch(setLibraryStatus('failed'));
      return;
    }
    const items = await dispatch(reconcileItems(scan));
    if (isLaunch) {
      await dispatch(deleteLeftoverFiles(scan, items));
    }

    const isThumbnailMissing = createMissingFileTest(scan.thumbnailFiles);
    const idsWithoutThumbnail = items
      .filter(item => isThumbnailMissing(item.thumbUri))
      .map(item => item.id);
    dispatch(addItems({items, idsWithoutThumbnail}));
    dispatch(assignItemsToCard(scan.mediaFiles.sd));
    for (const job of scan.jobs.values) {
      dispatch(addJob({job, status: job.failure ? 'failed' : 'pending'}));
      dispatch(raiseSequenceNumber(job.sequenceNumber));
    }
    dispatch(
      raiseSequenceNumber(selectLatestItem(getState())?.sequenceNumber ?? 0),
    );
    await dispatch(reconcileSourceImages(scan));
    dispatch(setLibraryStatus('loaded'));
  };

/** Drops the records of the files that were deleted while the card was removed. */
export const reconcileCard =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {keyValueStore}) => {
    // Read before the listing, which would not include an item saved after it.
    const items = selectMediaItems(getState());
    const cardFiles = await dispatch(listMediaFiles('sd'));
    dispatch(assignItemsToCard(cardFiles));
    const isMissing = createMissingFileTest(cardFiles);
    const missingItems = items.filter(
      item =>
        item.storage === 'sd' &&
        isMissing(item.uri) &&
        selectIsItemAvailable(getState(), item),
    );
    await tryForEach(missingItems, item =>
      itemRecords.remove(keyValueStore, item),
    );
    await dispatch(releaseItems(missingItems));
  };
