import type {Size} from '../../../domain/geometry';

const JPEG_QUALITY = 0.95;
const FRAME_INTERVAL_MS = 1000 / 30;
const VIDEO_BITS_PER_SECOND = 8e6;

export const createContext = (size: Size): CanvasRenderingContext2D => {
  const canvas = document.createElement('canvas');
  canvas.width = size.width;
  canvas.height = size.height;
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`Cannot create a ${size.width}×${size.height} canvas`);
  }
  return context;
};

export const encodeJpeg = async ({canvas}: CanvasRenderingContext2D) => {
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!blob) {
    throw new Error(`Cannot encode a ${canvas.width}×${canvas.height} JPEG`);
  }
  return new Uint8Array(await blob.arrayBuffer());
};

/** Calls `drawFrame` for each frame until the returned function is called, which resolves with an MP4. */
export const recordCanvas = (
  {canvas}: CanvasRenderingContext2D,
  drawFrame: () => void,
) => {
  drawFrame();
  const stream = canvas.captureStream();
  const recorder = new MediaRecorder(stream, {
    mimeType: 'video/mp4;codecs=avc1',
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
  });
  const file = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();
  const intervalId = setInterval(drawFrame, FRAME_INTERVAL_MS);

  return async () => {
    clearInterval(intervalId);
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    return new Uint8Array(await (await file).arrayBuffer());
  };
};
