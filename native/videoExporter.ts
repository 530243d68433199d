import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {type ColorSettings, isNeutralColor} from '../domain/color';
import {createArgbLut, createRgbaFloatLut, LUT_SIZE} from '../imaging/colorLut';
import type {FileStorage} from '../services/fileStorage';
import type {PhotoRenderer} from '../services/photoRenderer';
import type {VideoExporter, VideoInfo} from '../services/videoExporter';
import {toFilePath, toFileUri} from './fileUri';
import NativeSixprime from './specs/NativeSixprime';

const PROGRESS_INTERVAL_MS = 250;
const FRAME_MAX_SIDE_PX = 1024;

const probeVideo = async (path: string): Promise<VideoInfo> => {
  const {width, height, rotationDegrees, durationMs} =
    await NativeSixprime.probeVideo(path);
  if (!(width > 0 && height > 0 && durationMs > 0)) {
    throw new Error(
      `Video "${path}" is empty: ${width}×${height}, durationMs ${durationMs}`,
    );
  }
  const isSideways = rotationDegrees % 180 !== 0;
  return {
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    durationMs: Math.round(durationMs),
  };
};

const createLut = (color: ColorSettings) => {
  if (isNeutralColor(color)) {
    return {size: 0, values: []};
  }
  const createValues =
    Platform.OS === 'android' ? createArgbLut : createRgbaFloatLut;
  return {size: LUT_SIZE, values: createValues(color)};
};

/** Neither platform's exporter reports progress by event. Returns a function that stops the polling. */
const pollProgress = (onProgress: (fraction: number) => void) => {
  let isPolling = true;
  const intervalId = setInterval(async () => {
    const fraction = await NativeSixprime.getExportProgress();
    if (isPolling) {
      onProgress(fraction);
    }
  }, PROGRESS_INTERVAL_MS);
  return () => {
    isPolling = false;
    clearInterval(intervalId);
  };
};

const exportVideo: VideoExporter['exportVideo'] = async (
  {sourcePath, outputPath, outputSize, color},
  onProgress,
) => {
  const sourceInfo = await probeVideo(sourcePath);
  const lut = createLut(color);
  const stopPolling = pollProgress(onProgress);
  await NativeSixprime.exportVideo(
    sourcePath,
    outputPath,
    outputSize.width / sourceInfo.width,
    outputSize.height / sourceInfo.height,
    lut.size,
    lut.values,
  ).finally(stopPolling);
  onProgress(1);
};

const extractFirstFrame = async (videoPath: string) => {
  // On Android the library crashes the process when a file is not a video.
  await probeVideo(videoPath);
  const frame = await createThumbnail({
    // Android treats a bare path as a remote URL; iOS accepts only a bare path.
    url: Platform.OS === 'android' ? toFileUri(videoPath) : videoPath,
    maxWidth: FRAME_MAX_SIDE_PX,
    maxHeight: FRAME_MAX_SIDE_PX,
  });
  return toFilePath(frame.path);
};

export const createVideoExporter = (
  fileStorage: FileStorage,
  photoRenderer: PhotoRenderer,
): VideoExporter => ({
  probeVideo,
  exportVideo,
  createThumbnail: async videoPath => {
    const framePath = await extractFirstFrame(videoPath);
    // iOS ignores `maxWidth` for a local file and writes the whole frame at quality 100.
    const thumbnailBase64 = await photoRenderer.renderThumbnail(framePath);
    await fileStorage.writeBase64(framePath, thumbnailBase64);
    return framePath;
  },
});
