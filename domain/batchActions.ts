import {isItemAvailable, type MediaItem} from './media';

const MIN_COLLAGE_PHOTOS = 2;
const MAX_COLLAGE_PHOTOS = 6;

/** The reason that a batch action does not apply to a selection. */
export type BatchError =
  | 'emptySelection'
  | 'collageHasVideo'
  | 'collagePhotoCount'
  | 'slideshowHasNoPhoto'
  | 'cardRemoved';

export const getSlideshowPhotos = (
  items: readonly MediaItem[],
  mountedCardId: string | null,
): MediaItem[] =>
  items.filter(
    item => item.type === 'photo' && isItemAvailable(item, mountedCardId),
  );

export const getCollageError = (
  items: readonly MediaItem[],
  mountedCardId: string | null,
): BatchError | null => {
  if (items.length < MIN_COLLAGE_PHOTOS || items.length > MAX_COLLAGE_PHOTOS) {
    return 'collagePhotoCount';
  }
  if (items.some(item => item.type === 'video')) {
    return 'collageHasVideo';
  }
  return items.every(item => isItemAvailable(item, mountedCardId))
    ? null
    : 'cardRemoved';
};

export const getSlideshowError = (
  items: readonly MediaItem[],
  mountedCardId: string | null,
): BatchError | null => {
  if (!items.some(item => item.type === 'photo')) {
    return 'slideshowHasNoPhoto';
  }
  return getSlideshowPhotos(items, mountedCardId).length > 0
    ? null
    : 'cardRemoved';
};
