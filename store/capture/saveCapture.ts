import {type CaptureJob, isExportComplete} from '../../domain/captureJob';
import {isNeutralColor} from '../../domain/color';
import {NEUTRAL_EDITS} from '../../domain/edits';
import {getCaptureDetails} from '../../domain/itemDetails';
import {getVideoOutputSize} from '../../domain/renderParams';
import {SOURCE_DIRECTORY} from '../../domain/storageLayout';
import type {FileStorage} from '../../services/fileStorage';
import {updateJob} from '../jobs';
import {createInternalDirectory, getInternalPath} from '../library/files';
import {type NewItem, saveItem, saveRenderedPhoto} from '../library/saveItem';
import type {AppThunk} from '../thunk';

/** The outcomes other than `saved` are final: another attempt would not change them. */
type SaveOutcome = 'saved' | 'damaged' | 'nothingRecorded';

const getNewItem = (job: CaptureJob): NewItem => ({
  id: job.id,
  sequenceNumber: job.sequenceNumber,
  type: job.type,
  storage: job.storage,
  ...getCaptureDetails(job),
});

/** Moves the camera's file out of the cache if it is still there. Resolves with whether the source exists. */
export const storeSourceImage = async (
  fileStorage: FileStorage,
  {sourceUri, cameraFilePath}: CaptureJob,
): Promise<boolean> => {
  const sourcePath = getInternalPath(fileStorage, sourceUri);
  if (await fileStorage.hasFile(sourcePath)) {
    return true;
  }
  if (cameraFilePath === null || !(await fileStorage.hasFile(cameraFilePath))) {
    return false;
  }
  await createInternalDirectory(fileStorage, SOURCE_DIRECTORY);
  await fileStorage.moveFile(cameraFilePath, sourcePath);
  return true;
};

const savePhoto =
  (job: CaptureJob): AppThunk<Promise<SaveOutcome>> =>
  async (dispatch, _getState, {fileStorage, photoRenderer}) => {
    if (!(await storeSourceImage(fileStorage, job))) {
      return 'damaged';
    }
    const {settings, lensFocalMm, captureTime} = job;
    const photo = await photoRenderer.renderPhoto({
      sourcePath: getInternalPath(fileStorage, job.sourceUri),
      params: {...settings, lensFocalMm, edits: NEUTRAL_EDITS},
      captureTime,
    });
    await dispatch(saveRenderedPhoto(getNewItem(job), photo));
    return 'saved';
  };

const saveVideo =
  (job: CaptureJob): AppThunk<Promise<SaveOutcome>> =>
  async (dispatch, _getState, {fileStorage, videoExporter}) => {
    const sourcePath = getInternalPath(fileStorage, job.sourceUri);
    if (!(await fileStorage.hasFile(sourcePath))) {
      return 'nothingRecorded';
    }
    const source = await videoExporter.probeVideo(sourcePath).catch(() => null);
    if (source === null) {
      return 'damaged';
    }
    const {focalMm, color} = job.settings;

    const writeFile = async (outputPath: string) => {
      if (focalMm <= job.lensFocalMm && isNeutralColor(color)) {
        // Not a move: the source must exist until the record does.
        await fileStorage.copyFile(sourcePath, outputPath);
      } else {
        const outputSize = getVideoOutputSize(source, focalMm, job.lensFocalMm);
        await videoExporter.exportVideo(
          {sourcePath, outputPath, outputSize, color},
          progress => dispatch(updateJob({id: job.id, progress})),
        );
      }
      const {width, height, durationMs} =
        await videoExporter.probeVideo(outputPath);
      if (!isExportComplete(source.durationMs, durationMs)) {
        throw new Error(
          `Output durationMs ${durationMs} is below source durationMs ${source.durationMs}`,
        );
      }
      return {
        width,
        height,
        durationMs: Math.round(durationMs),
        exposure: null,
      };
    };

    await dispatch(saveItem(getNewItem(job), {writeFile}));
    return 'saved';
  };

/** Rejects on an error that another attempt might not meet. */
export const saveCapture = (job: CaptureJob) =>
  job.type === 'photo' ? savePhoto(job) : saveVideo(job);
