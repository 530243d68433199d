import type {MediaItem} from '../domain/media';
import {useAppSelector} from '../store/hooks';
import {selectItemPath, selectThumbnailPath} from '../store/library/selectors';
import {useServices} from './services';

const useUri = (item: MediaItem, selectPath: typeof selectThumbnailPath) => {
  const {fileStorage} = useServices();
  const path = useAppSelector(state => selectPath(state, item));
  return path === null ? null : fileStorage.toUri(path);
};

/** The URI of the item's file, or null while its SD card is removed. */
export const useItemUri = (item: MediaItem) => useUri(item, selectItemPath);

/** The URI of the item's thumbnail, or null while it has none. */
export const useThumbnailUri = (item: MediaItem) =>
  useUri(item, selectThumbnailPath);
