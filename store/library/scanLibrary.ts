import type {CaptureJob} from '../../domain/captureJob';
import type {MediaItem, StorageLocation} from '../../domain/media';
import {
  MEDIA_DIRECTORY,
  SOURCE_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '../../domain/storageLayout';
import type {StoredFile} from '../../domain/storageRules';
import type {OrphanMarker} from '../../domain/storedRecords';
import {selectVolume} from '../storage';
import type {AppThunk} from '../thunk';
import {tryOperation} from './batches';
import {createInternalDirectory, listDirectory} from './files';
import {
  itemRecords,
  jobRecords,
  orphanMarkers,
  type ReadResult,
} from './records';

/** Null if the volume is not mounted or the listing failed. */
export type Listing = StoredFile[] | null;

export interface LibraryScan {
  items: ReadResult<MediaItem>;
  jobs: ReadResult<CaptureJob>;
  markers: OrphanMarker[];
  mediaFiles: Record<StorageLocation, Listing>;
  thumbnailFiles: Listing;
  sourceFiles: Listing;
}

/** Returns a test that is true only for a file that `listing` proves to be missing. */
export const createMissingFileTest = (listing: Listing) => {
  const uris = new Set(listing?.map(file => file.uri));
  return (uri: string) => listing !== null && !uris.has(uri);
};

export const listMediaFiles =
  (location: StorageLocation): AppThunk<Promise<Listing>> =>
  async (_dispatch, getState, {fileStorage}) => {
    const volume = selectVolume(getState(), location);
    return volume
      ? listDirectory(fileStorage, volume.rootPath, MEDIA_DIRECTORY)
      : null;
  };

/** Reads every record, then lists the files. Rejects if the keys cannot be read. */
export const scanLibrary =
  (): AppThunk<Promise<LibraryScan>> =>
  async (dispatch, _getState, {fileStorage, keyValueStore}) => {
    const listInternalFiles = async (directory: string) => {
      await tryOperation(createInternalDirectory(fileStorage, directory));
      return listDirectory(
        fileStorage,
        fileStorage.internalRootPath,
        directory,
      );
    };
    const keys = await keyValueStore
      .getAllKeys()
      .catch(() => keyValueStore.getAllKeys());
    return {
      items: await itemRecords.readAll(keyValueStore, keys),
      jobs: await jobRecords.readAll(keyValueStore, keys),
      markers: (await orphanMarkers.readAll(keyValueStore, keys)).values,
      mediaFiles: {
        internal: await dispatch(listMediaFiles('internal')),
        sd: await dispatch(listMediaFiles('sd')),
      },
      thumbnailFiles: await listInternalFiles(THUMBNAIL_DIRECTORY),
      sourceFiles: await listInternalFiles(SOURCE_DIRECTORY),
    };
  };
