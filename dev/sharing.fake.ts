import type {FileStorage} from '../services/fileStorage';
import type {Sharing} from '../services/sharing';
import {createObservable} from './observable';

export interface ReceivedFile {
  path: string;
  bytes: Uint8Array;
}

/** `receivedFiles` holds what the last share sheet passed to the other app. */
export const createFakeSharing = (fileStorage: FileStorage) => {
  const receivedFiles = createObservable<ReceivedFile[]>([]);
  const sharing: Sharing = {
    shareFiles: async files =>
      receivedFiles.set(
        await Promise.all(
          files.map(async ({path}) => ({
            path,
            bytes: await fileStorage.readBytes(path),
          })),
        ),
      ),
    clearCache: async () => {},
  };
  return {...sharing, receivedFiles};
};
