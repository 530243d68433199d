import type {MediaItem} from '../../domain/media';
import {
  markThumbnailsRestored,
  selectHasThumbnail,
  selectMediaItem,
  selectMediaItems,
} from '../media';
import type {AppThunk} from '../thunk';
import {splitIntoBatches, tryOperation} from './batches';
import {getInternalPath, writeFileAtomically} from './files';
import {requireItemPath} from './selectors';

/** Thumbnails restored between two updates of the state. */
const RESTORE_BATCH_SIZE = 12;

/** Renders the thumbnail from the item's file unless `thumbnailBase64` is given. */
export const writeThumbnail =
  (item: MediaItem, thumbnailBase64?: string): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {fileStorage, photoRenderer, videoExporter}) => {
    const itemPath = requireItemPath(getState(), item);
    await writeFileAtomically(
      fileStorage,
      getInternalPath(fileStorage, item.thumbUri),
      async path =>
        item.type === 'video'
          ? fileStorage.moveFile(
              await videoExporter.createThumbnail(itemPath),
              path,
            )
          : fileStorage.writeBase64(
              path,
              thumbnailBase64 ??
                (await photoRenderer.renderThumbnail(itemPath)),
            ),
    );
  };

/** Newest first, and one at a time, so that a new capture waits for one thumbnail at most. */
export const restoreThumbnails =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const items = selectMediaItems(getState())
      .filter(item => !selectHasThumbnail(getState(), item.id))
      .reverse();
    for (const batch of splitIntoBatches(items, RESTORE_BATCH_SIZE)) {
      const restoredIds: string[] = [];
      for (const item of batch) {
        if (
          selectMediaItem(getState(), item.id) &&
          (await tryOperation(dispatch(writeThumbnail(item))))
        ) {
          restoredIds.push(item.id);
        }
      }
      dispatch(markThumbnailsRestored(restoredIds));
    }
  };
