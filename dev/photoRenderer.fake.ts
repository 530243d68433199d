import {createSkiaPhotoRenderer} from '../imaging/photoRenderer';
import type {FileStorage} from '../services/fileStorage';
import type {PhotoRenderer} from '../services/photoRenderer';

/**
 * The phone's renderer, on the JS thread. It uses the CPU because each GPU
 * surface takes one of a page's 16 WebGL contexts and never returns it.
 */
export const createFakePhotoRenderer = (
  fileStorage: Pick<FileStorage, 'readBytes'>,
): PhotoRenderer =>
  createSkiaPhotoRenderer(
    path => fileStorage.readBytes(path),
    async (task, input) => task(input, 'cpu'),
  );
