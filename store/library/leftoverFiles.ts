import type {MediaItem} from '../../domain/media';
import {getThumbUri, isTemporaryFile} from '../../domain/mediaFiles';
import {selectVolumes} from '../storage';
import type {AppThunk} from '../thunk';
import {tryForEach} from './batches';
import {deleteInternalFile} from './files';
import {orphanMarkers} from './records';
import type {LibraryScan} from './scanLibrary';
import {requireItemPath} from './selectors';

/**
 * Deletes what an interrupted save or deletion left. It must not run during a
 * save. A media file is deleted only if a marker names it: the absence of a
 * record is no proof, because the database can be lost or the card swapped.
 */
export const deleteLeftoverFiles =
  (scan: LibraryScan, items: MediaItem[]): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {fileStorage, keyValueStore}) => {
    const {unreadableIds} = scan.items;

    for (const {location, rootPath} of selectVolumes(getState())) {
      await tryForEach(
        scan.mediaFiles[location]?.filter(({uri}) => isTemporaryFile(uri)) ??
          [],
        ({uri}) => fileStorage.deleteFile(`${rootPath}/${uri}`),
      );
    }

    await tryForEach(
      scan.markers.filter(({id}) => !unreadableIds.includes(id)),
      async marker => {
        const {id, storage} = marker;
        if (!items.some(item => item.id === id && item.storage === storage)) {
          await fileStorage.deleteFile(requireItemPath(getState(), marker));
        }
        await orphanMarkers.remove(keyValueStore, marker);
      },
    );

    const usedThumbUris = new Set(
      items.map(item => item.thumbUri).concat(unreadableIds.map(getThumbUri)),
    );
    await tryForEach(
      scan.thumbnailFiles?.filter(({uri}) => !usedThumbUris.has(uri)) ?? [],
      ({uri}) => deleteInternalFile(fileStorage, uri),
    );
  };
