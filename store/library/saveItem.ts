import type {ItemDetails} from '../../domain/itemDetails';
import {MEDIA_FORMAT_VERSION, type MediaItem} from '../../domain/media';
import {
  getMediaUri,
  getNextSequenceNumber,
  getThumbUri,
} from '../../domain/mediaFiles';
import type {RenderedPhoto} from '../../domain/renderRequests';
import type {OrphanMarker} from '../../domain/storedRecords';
import {addItems} from '../media';
import {
  raiseSequenceNumber,
  selectIsCardPresent,
  selectMountedCardId,
  selectStorage,
} from '../storage';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {tryOperation} from './batches';
import {deleteInternalFile, writeFileAtomically} from './files';
import {messages} from './messages';
import {itemRecords, orphanMarkers} from './records';
import {requireItemPath} from './selectors';
import {refreshVolumes} from './storageThunks';
import {writeThumbnail} from './thumbnails';

type ItemIdentity = Pick<MediaItem, 'id' | 'sequenceNumber'>;

/** `storage` is the preferred volume. */
export type NewItem = ItemDetails &
  ItemIdentity &
  Pick<MediaItem, 'type' | 'storage'>;

type ContentInfo = Pick<
  MediaItem,
  'width' | 'height' | 'durationMs' | 'exposure'
>;

interface ItemContent {
  /** Writes the whole file at `path`, which does not exist, and describes it. */
  writeFile(path: string): Promise<ContentInfo>;
  thumbnailBase64?: string;
}

export const allocateIdentity =
  (): AppThunk<ItemIdentity> =>
  (dispatch, getState, {clock, createUuid}) => {
    const sequenceNumber = getNextSequenceNumber(
      selectStorage(getState()).lastSequenceNumber,
      clock.getNowMs(),
    );
    dispatch(raiseSequenceNumber(sequenceNumber));
    return {id: createUuid(), sequenceNumber};
  };

/** Writes the file, the thumbnail and then the record, which commits the item. */
const saveToVolume =
  (newItem: NewItem, content: ItemContent): AppThunk<Promise<MediaItem>> =>
  async (dispatch, getState, {fileStorage, keyValueStore}) => {
    const {id, storage} = newItem;
    const uri = getMediaUri(newItem);
    const thumbUri = getThumbUri(id);
    const cardId = storage === 'sd' ? selectMountedCardId(getState()) : null;
    const marker: OrphanMarker = {id, storage, cardId, uri};
    const path = requireItemPath(getState(), marker);
    await orphanMarkers.write(keyValueStore, marker);
    try {
      const contentInfo = await writeFileAtomically(
        fileStorage,
        path,
        content.writeFile,
      );
      const item: MediaItem = {
        ...newItem,
        ...contentInfo,
        formatVersion: MEDIA_FORMAT_VERSION,
        cardId,
        uri,
        thumbUri,
        favorite: false,
        sizeBytes: await fileStorage.getSizeBytes(path),
      };
      const hasThumbnail = await tryOperation(
        dispatch(writeThumbnail(item, content.thumbnailBase64)),
      );
      await itemRecords.write(keyValueStore, item);
      await tryOperation(orphanMarkers.remove(keyValueStore, marker));
      const idsWithoutThumbnail = hasThumbnail ? [] : [id];
      dispatch(addItems({items: [item], idsWithoutThumbnail}));
      return item;
    } catch (error) {
      // The marker stays, so launch deletes the file if this fails too.
      await tryOperation(fileStorage.deleteFile(path));
      await tryOperation(deleteInternalFile(fileStorage, thumbUri));
      throw error;
    }
  };

/** Adds an item to the library, on internal storage if its SD card is removed or fails. */
export const saveItem =
  (newItem: NewItem, content: ItemContent): AppThunk<Promise<MediaItem>> =>
  async (dispatch, getState) => {
    await dispatch(refreshVolumes());
    const saveInternally = () =>
      dispatch(saveToVolume({...newItem, storage: 'internal'}, content));
    if (newItem.storage === 'internal' || !selectIsCardPresent(getState())) {
      return saveInternally();
    }
    try {
      return await dispatch(saveToVolume(newItem, content));
    } catch {
      const item = await saveInternally();
      await dispatch(refreshVolumes());
      // For a removed card, refreshVolumes has shown the notice.
      if (selectIsCardPresent(getState())) {
        dispatch(showToast(messages.cardWriteFailed));
      }
      return item;
    }
  };

export const saveRenderedPhoto =
  (
    newItem: Omit<NewItem, 'type'>,
    {jpegBase64, thumbnailBase64, width, height, exposure}: RenderedPhoto,
  ): AppThunk<Promise<MediaItem>> =>
  (dispatch, _getState, {fileStorage}) => {
    const writeFile = async (path: string) => {
      await fileStorage.writeBase64(path, jpegBase64);
      return {width, height, exposure, durationMs: null};
    };
    return dispatch(
      saveItem({...newItem, type: 'photo'}, {writeFile, thumbnailBase64}),
    );
  };
