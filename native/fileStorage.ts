import {File} from 'expo-file-system';
import RNFS from 'react-native-fs';
import type {FileStorage, Volume} from '../services/fileStorage';
import {toFileUri} from './fileUri';
import NativeSixprime from './specs/NativeSixprime';

// Android would overwrite the destination, whereas iOS rejects.
const assertAbsent = async (path: string) => {
  if (await RNFS.exists(path)) {
    throw new Error(`destinationPath "${path}" exists`);
  }
};

// react-native-fs cannot measure a removable volume.
const getVolumes = async (): Promise<Volume[]> => {
  const descriptions = await NativeSixprime.getVolumes();
  // Records distinguish only `internal` and `sd`, so a second removable volume is unused.
  return descriptions.slice(0, 2).map(({isRemovable, rootPath, freeBytes}) => ({
    location: isRemovable ? 'sd' : 'internal',
    rootPath: isRemovable ? rootPath : RNFS.DocumentDirectoryPath,
    freeBytes,
  }));
};

export const fileStorage: FileStorage = {
  internalRootPath: RNFS.DocumentDirectoryPath,
  getVolumes,
  // The option affects only iOS. Android's backup rules name the directories.
  createDirectory: (path, options) =>
    RNFS.mkdir(
      path,
      options?.isExcludedFromBackup ? {NSURLIsExcludedFromBackupKey: true} : {},
    ),
  listFiles: async directoryPath =>
    (await RNFS.readDir(directoryPath))
      .filter(entry => entry.isFile())
      .map(({name, size}) => ({name, sizeBytes: size})),
  hasFile: path => RNFS.exists(path),
  getSizeBytes: async path => (await RNFS.stat(path)).size,
  // react-native-fs reads binary data only as base64.
  readBytes: async path => new File(toFileUri(path)).bytes(),
  writeBase64: (path, base64) => RNFS.writeFile(path, base64, 'base64'),
  copyFile: async (sourcePath, destinationPath) => {
    await assertAbsent(destinationPath);
    await RNFS.copyFile(sourcePath, destinationPath);
  },
  moveFile: async (sourcePath, destinationPath) => {
    await assertAbsent(destinationPath);
    await RNFS.moveFile(sourcePath, destinationPath);
  },
  deleteFile: async path => {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
  toUri: toFileUri,
};
