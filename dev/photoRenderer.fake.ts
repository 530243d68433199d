import {createSkiaPhotoRenderer} from '../imaging/photoRenderer';
import type {Backend} from '../imaging/surface';
import type {FileStorage} from '../services/fileStorage';
import type {PhotoRenderer} from '../services/photoRenderer';

/** The phone's renderer, on the JS thread. */
export const createFakePhotoRenderer = (
  fileStorage: Pick<FileStorage, 'readBytes'>,
  backend: Backend = 'cpu',
): PhotoRenderer =>
  createSkiaPhotoRenderer(
    path => fileStorage.readBytes(path),
    async (task, input) => task(input, backend),
  );
