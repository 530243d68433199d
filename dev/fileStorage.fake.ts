import {toByteArray} from 'base64-js';
import type {StorageLocation} from '../domain/media';
import type {FileStorage, Volume} from '../services/fileStorage';
import {createObservable} from './observable';

const DEFAULT_FREE_BYTES = 41.2e9;

/** Files by path. A directory is an entry whose value is null. */
export type FileMap = Map<string, Uint8Array | null>;

export const FAKE_CACHE_PATH = '/cache';
export const FAKE_SD_ROOT_PATH = '/sd';

const getParentPath = (path: string) => path.slice(0, path.lastIndexOf('/'));

/** Pass the same `files` to a second fake to simulate a relaunch. */
export const createFakeFileStorage = ({
  files = new Map() as FileMap,
  internalRootPath = '/internal',
} = {}) => {
  const isSdMounted = createObservable(false);
  const freeBytes = {
    internal: createObservable(DEFAULT_FREE_BYTES),
    sd: createObservable(DEFAULT_FREE_BYTES),
  };
  [internalRootPath, FAKE_SD_ROOT_PATH, FAKE_CACHE_PATH].forEach(path =>
    files.set(path, null),
  );

  const getLocation = (path: string): StorageLocation =>
    path.startsWith(FAKE_SD_ROOT_PATH) ? 'sd' : 'internal';
  const isMounted = (path: string) =>
    getLocation(path) === 'internal' || isSdMounted.get();
  const hasEntry = (path: string) => isMounted(path) && files.has(path);
  const requireEntry = (path: string) => {
    if (!hasEntry(path)) {
      throw new Error(`ENOENT: "${path}" does not exist`);
    }
  };
  const rejectExisting = (path: string) => {
    if (hasEntry(path)) {
      throw new Error(`EEXIST: "${path}" exists`);
    }
  };
  const readFile = (path: string) => {
    requireEntry(path);
    return files.get(path) ?? new Uint8Array();
  };
  const removeFile = (path: string) => {
    if (hasEntry(path)) {
      const free = freeBytes[getLocation(path)];
      free.set(free.get() + readFile(path).length);
      files.delete(path);
    }
  };
  /** When the volume is full, writes the bytes that fit and throws. */
  const writeBytes = (path: string, bytes: Uint8Array) => {
    requireEntry(getParentPath(path));
    removeFile(path);
    const free = freeBytes[getLocation(path)];
    const writtenBytes = bytes.subarray(0, free.get());
    files.set(path, writtenBytes);
    free.set(free.get() - writtenBytes.length);
    if (writtenBytes.length < bytes.length) {
      throw new Error(`ENOSPC: no space for "${path}"`);
    }
  };
  const createVolume = (location: StorageLocation, rootPath: string) => ({
    location,
    rootPath,
    freeBytes: freeBytes[location].get(),
  });

  const fileStorage: FileStorage = {
    internalRootPath,
    getVolumes: async (): Promise<Volume[]> =>
      [
        createVolume('internal', internalRootPath),
        createVolume('sd', FAKE_SD_ROOT_PATH),
      ].filter(volume => isMounted(volume.rootPath)),
    createDirectory: async path => {
      if (!isMounted(path)) {
        throw new Error(`ENOENT: the volume of "${path}" is not mounted`);
      }
      for (let next = path; next !== ''; next = getParentPath(next)) {
        files.set(next, null);
      }
    },
    listFiles: async directoryPath => {
      requireEntry(directoryPath);
      return [...files].flatMap(([path, bytes]) =>
        bytes && getParentPath(path) === directoryPath
          ? {
              name: path.slice(directoryPath.length + 1),
              sizeBytes: bytes.length,
            }
          : [],
      );
    },
    hasFile: async path => hasEntry(path),
    getSizeBytes: async path => readFile(path).length,
    readBytes: async path => readFile(path).slice(),
    writeBase64: async (path, base64) => writeBytes(path, toByteArray(base64)),
    copyFile: async (sourcePath, destinationPath) => {
      rejectExisting(destinationPath);
      writeBytes(destinationPath, readFile(sourcePath));
    },
    moveFile: async (sourcePath, destinationPath) => {
      rejectExisting(destinationPath);
      requireEntry(getParentPath(destinationPath));
      const bytes = readFile(sourcePath);
      if (getLocation(sourcePath) === getLocation(destinationPath)) {
        files.set(destinationPath, bytes);
        files.delete(sourcePath);
      } else {
        writeBytes(destinationPath, bytes);
        removeFile(sourcePath);
      }
    },
    deleteFile: async path => removeFile(path),
    toUri: path => `file://${path}`,
  };
  return {...fileStorage, files, isSdMounted, freeBytes, writeBytes};
};

export type FakeFileStorage = ReturnType<typeof createFakeFileStorage>;
