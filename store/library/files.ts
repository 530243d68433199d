import {getDirectoryPath, getTemporaryPath} from '../../domain/mediaFiles';
import {
  RECORDING_DIRECTORY,
  SOURCE_DIRECTORY,
} from '../../domain/storageLayout';
import type {StoredFile} from '../../domain/storageRules';
import type {FileStorage} from '../../services/fileStorage';
import {tryOperation} from './batches';

export const getInternalPath = (fileStorage: FileStorage, uri: string) =>
  `${fileStorage.internalRootPath}/${uri}`;

export const createInternalDirectory = (
  fileStorage: FileStorage,
  directory: string,
) =>
  fileStorage.createDirectory(getInternalPath(fileStorage, directory), {
    isExcludedFromBackup:
      directory === SOURCE_DIRECTORY || directory === RECORDING_DIRECTORY,
  });

export const deleteInternalFile = (fileStorage: FileStorage, uri: string) =>
  fileStorage.deleteFile(getInternalPath(fileStorage, uri));

/** Resolves with null if the listing fails, which says nothing about the files. */
export const listDirectory = (
  fileStorage: FileStorage,
  rootPath: string,
  directory: string,
): Promise<StoredFile[] | null> =>
  fileStorage.listFiles(`${rootPath}/${directory}`).then(
    entries =>
      entries.map(({name, sizeBytes}) => ({
        uri: `${directory}/${name}`,
        sizeBytes,
      })),
    () => null,
  );

/** Writes under a temporary name and renames, so `path` never holds a partial file. */
export const writeFileAtomically = async <Result>(
  fileStorage: FileStorage,
  path: string,
  writeFile: (temporaryPath: string) => Promise<Result>,
): Promise<Result> => {
  const temporaryPath = getTemporaryPath(path);
  await fileStorage.createDirectory(getDirectoryPath(path));
  try {
    // An earlier attempt can have left either file.
    await fileStorage.deleteFile(temporaryPath);
    const result = await writeFile(temporaryPath);
    await fileStorage.deleteFile(path);
    await fileStorage.moveFile(temporaryPath, path);
    return result;
  } catch (error) {
    await tryOperation(fileStorage.deleteFile(temporaryPath));
    throw error;
  }
};
