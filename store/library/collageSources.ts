import {getCaptureTime} from '../../domain/captureJob';
import {getInitialRenderParams} from '../../domain/itemDetails';
import type {MediaItem} from '../../domain/media';
import {getTemporaryPath, isTemporaryFile} from '../../domain/mediaFiles';
import {MEDIA_DIRECTORY} from '../../domain/storageLayout';
import {selectCaptureSettings} from '../captureSettings';
import {selectMediaItem} from '../media';
import type {AppThunk} from '../thunk';
import {tryForEach} from './batches';
import {createInternalDirectory, getInternalPath} from './files';
import {selectItemPath, selectSourceImagePath} from './selectors';

/** Renders `item` without its watermark to a temporary file, and resolves with that path. */
const writeUnmarkedCopy =
  (item: MediaItem, sourcePath: string): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {createUuid, fileStorage, photoRenderer}) => {
    const {jpegBase64} = await photoRenderer.renderPhoto({
      sourcePath,
      params: {...getInitialRenderParams(item, false), hasWatermark: false},
      captureTime: getCaptureTime(Date.parse(item.createdAt)),
    });
    const path = getTemporaryPath(
      getInternalPath(fileStorage, `${MEDIA_DIRECTORY}/${createUuid()}.jpg`),
    );
    await createInternalDirectory(fileStorage, MEDIA_DIRECTORY);
    await fileStorage.writeBase64(path, jpegBase64);
    return path;
  };

const resolveCellPath =
  (itemId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const state = getState();
    const item = selectMediaItem(state, itemId);
    if (!item) {
      return null;
    }
    const itemPath = selectItemPath(state, item);
    const sourcePath = selectSourceImagePath(state, item);
    const wouldRepeatMark =
      item.watermarked && selectCaptureSettings(state).hasWatermark;
    return wouldRepeatMark && sourcePath
      ? dispatch(writeUnmarkedCopy(item, sourcePath)).catch(() => itemPath)
      : itemPath;
  };

/**
 * Resolves with the file for each cell, or null for an unavailable item. A collage
 * draws its own watermark, so a watermarked photo is replaced by an unmarked copy.
 */
export const resolveCollagePaths =
  (itemIds: string[]): AppThunk<Promise<(string | null)[]>> =>
  dispatch =>
    Promise.all(itemIds.map(id => dispatch(resolveCellPath(id))));

/** Deletes the unmarked copies among `paths`. Launch deletes any that remain. */
export const releaseCollagePaths =
  (paths: (string | null)[]): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {fileStorage}) => {
    await tryForEach(
      paths.filter(path => path !== null).filter(isTemporaryFile),
      path => fileStorage.deleteFile(path),
    );
  };
