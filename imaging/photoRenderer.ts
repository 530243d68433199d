import type {
  CollageRequest,
  PhotoRequest,
  RenderedPhoto,
} from '../domain/renderRequests';
import {createSerialQueue} from '../domain/serialQueue';
import {getPhotoRegion} from './drawPhoto';
import {insertExif} from './jpeg/encodeExif';
import {EMPTY_EXIF} from './jpeg/exif';
import {omitRowsBelow, openJpeg} from './jpeg/openJpeg';
import {createOutputExif, getExposure} from './jpeg/outputExif';
import {
  renderCollage,
  renderPhoto,
  renderPreview,
  type RenderTask,
  renderThumbnail,
} from './renderTasks';
import {getUprightSize} from './sourceImage';

/** Chooses the runtime and the backend of a task. */
export type RunTask = <Input, Output>(
  task: RenderTask<Input, Output>,
  input: Input,
) => Promise<Output>;

/** Implements the `PhotoRenderer` service. Headers and EXIF stay on the JS thread; pixels go to `runTask`. */
export const createSkiaPhotoRenderer = (
  readBytes: (path: string) => Promise<Uint8Array>,
  runTask: RunTask,
) => {
  // One decoded 48 MP source takes 195 MB, so requests never overlap.
  const enqueue = createSerialQueue();
  const readJpeg = async (path: string) => openJpeg(await readBytes(path));

  return {
    renderPhoto: ({sourcePath, params, captureTime}: PhotoRequest) =>
      enqueue<RenderedPhoto>(async () => {
        const {source, exif} = await readJpeg(sourcePath);
        omitRowsBelow(source, getPhotoRegion(getUprightSize(source), params));
        const photo = await runTask(renderPhoto, {source, params});
        const outputExif = createOutputExif(exif, {
          size: photo,
          focalMm: params.focalMm,
          captureTime,
        });
        const jpegBase64 = insertExif(photo.jpegBase64, outputExif);
        return {...photo, jpegBase64, exposure: getExposure(exif)};
      }),

    renderCollage: (request: CollageRequest) =>
      enqueue<RenderedPhoto>(async () => {
        const cells = [];
        for (const cell of request.cells) {
          const {source} = await readJpeg(cell.sourcePath);
          cells.push({...cell, source});
        }
        const photo = await runTask(renderCollage, {...request, cells});
        const outputExif = createOutputExif(EMPTY_EXIF, {
          size: photo,
          focalMm: null,
          captureTime: request.captureTime,
        });
        const jpegBase64 = insertExif(photo.jpegBase64, outputExif);
        return {...photo, jpegBase64, exposure: null};
      }),

    renderThumbnail: (sourcePath: string) =>
      enqueue(async () => {
        const {source} = await readJpeg(sourcePath);
        return runTask(renderThumbnail, source);
      }),

    loadPreviewImage: (sourcePath: string, maxSidePx: number) =>
      enqueue(async () => {
        const {source} = await readJpeg(sourcePath);
        const image = await runTask(renderPreview, {source, maxSidePx});
        return {image, sourceSize: getUprightSize(source)};
      }),
  };
};
