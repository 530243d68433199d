import type {StorageLocation} from '../domain/media';

export interface Volume {
  location: StorageLocation;
  /** The app's directory on the volume. It can change between launches. */
  rootPath: string;
  freeBytes: number;
}

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Paths are absolute and have no scheme. Each operation rejects on an I/O error. */
export interface FileStorage {
  /** The `rootPath` of the internal volume. */
  internalRootPath: string;
  /** Returns the mounted volumes. The internal volume is always among them. */
  getVolumes(): Promise<Volume[]>;
  /** Creates `path` and its parents. Succeeds if it exists. */
  createDirectory(
    path: string,
    options?: {isExcludedFromBackup: boolean},
  ): Promise<void>;
  /** Rejects if the directory does not exist. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  hasFile(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic: a failure can leave a partial file. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Not atomic. Rejects if `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Atomic within one volume only. Rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the URI from which an image or video view loads `path`. */
  toUri(path: string): string;
}
