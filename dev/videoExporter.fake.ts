import type {ColorSettings} from '../domain/color';
import type {
  VideoExporter,
  VideoExportRequest,
  VideoInfo,
} from '../services/videoExporter';
import {createPlainJpeg} from './camera/createPlainJpeg';
import {FAKE_CACHE_PATH, type FakeFileStorage} from './fileStorage.fake';
import {createObservable} from './observable';

/** The content of a fake video file, stored as JSON so that a truncated file does not parse. */
export interface FakeVideo extends VideoInfo {
  hasAudio?: boolean;
  /** The color that an export applied. */
  color?: ColorSettings;
}

/** `slow` stays at half progress until the outcome changes. `fail` leaves a partial file. */
export type ExportOutcome = 'ok' | 'slow' | 'fail';

export const encodeFakeVideo = (video: FakeVideo): Uint8Array =>
  new TextEncoder().encode(JSON.stringify(video));

export const createFakeVideoExporter = (fileStorage: FakeFileStorage) => {
  const outcome = createObservable<ExportOutcome>('ok');
  const exportRequests: VideoExportRequest[] = [];
  let thumbnailCount = 0;

  const readVideo = async (path: string): Promise<FakeVideo> => {
    const text = new TextDecoder().decode(await fileStorage.readBytes(path));
    try {
      return JSON.parse(text);
    } catch {
      throw new Error(`"${path}" is not a playable video`);
    }
  };

  const waitForOutcomeChange = () =>
    new Promise<void>(resolve => {
      const unsubscribe = outcome.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });

  const videoExporter: VideoExporter = {
    probeVideo: async path => {
      const {width, height, durationMs} = await readVideo(path);
      return {width, height, durationMs};
    },
    exportVideo: async (request, onProgress) => {
      const {sourcePath, outputPath, outputSize, color} = request;
      exportRequests.push(request);
      if (await fileStorage.hasFile(outputPath)) {
        throw new Error(`outputPath "${outputPath}" exists`);
      }
      const source = await readVideo(sourcePath);
      const bytes = encodeFakeVideo({...source, ...outputSize, color});
      fileStorage.writeBytes(outputPath, bytes.subarray(0, bytes.length / 2));
      onProgress(0.5);
      while (outcome.get() === 'slow') {
        await waitForOutcomeChange();
      }
      if (outcome.get() === 'fail') {
        throw new Error(`The fake export of "${sourcePath}" failed`);
      }
      fileStorage.writeBytes(outputPath, bytes);
      onProgress(1);
    },
    createThumbnail: async videoPath => {
      await readVideo(videoPath);
      thumbnailCount++;
      const path = `${FAKE_CACHE_PATH}/thumbnail-${thumbnailCount}.jpg`;
      fileStorage.writeBytes(path, createPlainJpeg());
      return path;
    },
  };
  return {...videoExporter, outcome, exportRequests, readVideo};
};
