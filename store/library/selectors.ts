import {getInitialRenderParams} from '../../domain/itemDetails';
import {
  type FileLocation,
  isItemAvailable,
  type MediaItem,
  type StorageLocation,
} from '../../domain/media';
import type {RenderParams} from '../../domain/renderParams';
import {isAlmostFull} from '../../domain/storageRules';
import {selectCaptureSettings} from '../captureSettings';
import {selectHasThumbnail, selectMediaItem} from '../media';
import {selectPermissionStatus} from '../permissions';
import type {RootState} from '../rootReducer';
import {selectSettings} from '../settings';
import {
  selectIsCardPresent,
  selectMountedCardId,
  selectStorage,
  selectVolume,
} from '../storage';

/** Returns the absolute path of `uri`, or null if the volume is not mounted. */
const selectPath = (
  state: RootState,
  location: StorageLocation,
  uri: string,
): string | null => {
  const volume = selectVolume(state, location);
  return volume ? `${volume.rootPath}/${uri}` : null;
};

/** Skips the ids that are not in the library. Returns a new array on each call. */
export const selectItemsByIds = (
  state: RootState,
  ids: readonly string[],
): MediaItem[] => ids.flatMap(id => selectMediaItem(state, id) ?? []);

/** False while the item's SD card is removed. */
export const selectIsItemAvailable = (
  state: RootState,
  item: FileLocation,
): boolean => isItemAvailable(item, selectMountedCardId(state));

/** Null while the item's SD card is removed. */
export const selectItemPath = (state: RootState, item: FileLocation) =>
  selectIsItemAvailable(state, item)
    ? selectPath(state, item.storage, item.uri)
    : null;

export const requireItemPath = (
  state: RootState,
  item: FileLocation,
): string => {
  const path = selectItemPath(state, item);
  if (path === null) {
    throw new Error(`Volume "${item.storage}" of "${item.uri}" is not mounted`);
  }
  return path;
};

/** Null while the item has no thumbnail. */
export const selectThumbnailPath = (state: RootState, item: MediaItem) =>
  selectHasThumbnail(state, item.id)
    ? selectPath(state, 'internal', item.thumbUri)
    : null;

/** Null when no source image is kept. */
export const selectSourceImagePath = (state: RootState, item: MediaItem) =>
  item.sourceImageUri && selectPath(state, 'internal', item.sourceImageUri);

export interface EditorSource {
  item: MediaItem;
  sourcePath: string;
  /** False when `sourcePath` is the item's own file, whose lens and mood are fixed. */
  hasSourceImage: boolean;
  initialParams: RenderParams;
}

/**
 * Returns null unless `itemId` is a photo with a readable source. The result is
 * a snapshot: read it once when the Editor opens, and pass it to `saveEdit`.
 */
export const selectEditorSource = (
  state: RootState,
  itemId: string,
): EditorSource | null => {
  const item = selectMediaItem(state, itemId);
  if (item?.type !== 'photo') {
    return null;
  }
  const sourcePath =
    selectSourceImagePath(state, item) ?? selectItemPath(state, item);
  const {hasWatermark} = selectCaptureSettings(state);
  return sourcePath === null
    ? null
    : {
        item,
        sourcePath,
        hasSourceImage: item.sourceImageUri !== null,
        initialParams: getInitialRenderParams(item, hasWatermark),
      };
};

/** The volume for new items: the chosen one, or internal storage while the card is removed. */
export const selectDestination = (state: RootState): StorageLocation =>
  selectIsCardPresent(state) ? selectSettings(state).storage : 'internal';

/** The free space on the destination volume. Null until it has been measured. */
export const selectFreeBytes = (state: RootState): number | null =>
  selectVolume(state, selectDestination(state))?.freeBytes ?? null;

export const selectIsStorageAlmostFull = (state: RootState): boolean =>
  isAlmostFull(selectFreeBytes(state) ?? Infinity);

/** Whether saved items get a copy in the device gallery, which deleting them leaves. */
export const selectIsCopyingToDeviceGallery = (state: RootState): boolean =>
  selectSettings(state).copyToDeviceGallery &&
  selectPermissionStatus(state, 'deviceGallery') === 'granted';

export const selectIsMediaAccessBannerVisible = (state: RootState): boolean => {
  const status = selectPermissionStatus(state, 'deviceGallery');
  return (
    selectSettings(state).copyToDeviceGallery &&
    (status === 'blocked' ||
      (status === 'denied' && selectStorage(state).hasRequestedDeviceGallery))
  );
};
