import {isNeutralColor} from '../../../domain/color';
import {createRgbaFloatLut} from '../../../imaging/colorLut';
import type {VideoExporter} from '../../../services/videoExporter';
import {FAKE_CACHE_PATH, type FakeFileStorage} from '../../fileStorage.fake';
import {toBlob} from '../browserStorage';
import {applyLut} from './applyLut';
import {createContext, encodeJpeg, recordCanvas} from './canvas';

/** Resolves when `subscribe` calls back, and rejects if the video fails first. */
const waitForCallback = (
  video: HTMLVideoElement,
  subscribe: (callback: () => void) => void,
) =>
  new Promise<void>((resolve, reject) => {
    subscribe(resolve);
    video.addEventListener('error', () =>
      reject(new Error(`The video is not playable: ${video.error?.message}`)),
    );
  });

// At 'loadeddata' the first frame can still draw as black.
const waitForFirstFrame = (video: HTMLVideoElement) =>
  waitForCallback(video, callback => video.requestVideoFrameCallback(callback));

const waitForEnd = (video: HTMLVideoElement) =>
  waitForCallback(video, callback => video.addEventListener('ended', callback));

const getVideoSize = (video: HTMLVideoElement) => ({
  width: video.videoWidth,
  height: video.videoHeight,
});

/** An export plays the source and records the result, so it lasts as long as the video. */
export const createPreviewVideoExporter = (
  fileStorage: FakeFileStorage,
): VideoExporter => {
  const withVideo = async <Result>(
    path: string,
    operation: (video: HTMLVideoElement) => Promise<Result>,
  ) => {
    const blob = toBlob(path, await fileStorage.readBytes(path));
    if (blob.size === 0) {
      throw new Error(`"${path}" is empty`);
    }
    const video = document.createElement('video');
    video.muted = true;
    const url = URL.createObjectURL(blob);
    video.src = url;
    try {
      await waitForFirstFrame(video);
      return await operation(video);
    } finally {
      // An element that is still loading would request the revoked URL.
      video.removeAttribute('src');
      video.load();
      URL.revokeObjectURL(url);
    }
  };

  return {
    probeVideo: path =>
      withVideo(path, async video => ({
        ...getVideoSize(video),
        durationMs: Math.round(video.duration * 1000),
      })),

    exportVideo: ({sourcePath, outputPath, outputSize, color}, onProgress) =>
      withVideo(sourcePath, async video => {
        const {width, height} = outputSize;
        const context = createContext(outputSize);
        const lut = isNeutralColor(color)
          ? null
          : Float32Array.from(createRgbaFloatLut(color));
        const stopRecording = recordCanvas(context, () => {
          context.drawImage(
            video,
            (width - video.videoWidth) / 2,
            (height - video.videoHeight) / 2,
          );
          if (lut) {
            const frame = context.getImageData(0, 0, width, height);
            applyLut(frame.data, lut);
            context.putImageData(frame, 0, 0);
          }
          onProgress(video.currentTime / video.duration);
        });
        try {
          await Promise.all([video.play(), waitForEnd(video)]);
        } finally {
          fileStorage.writeBytes(outputPath, await stopRecording());
        }
      }),

    createThumbnail: videoPath =>
      withVideo(videoPath, async video => {
        const context = createContext(getVideoSize(video));
        context.drawImage(video, 0, 0);
        const path = `${FAKE_CACHE_PATH}/thumbnail-${crypto.randomUUID()}.jpg`;
        fileStorage.writeBytes(path, await encodeJpeg(context));
        return path;
      }),
  };
};
