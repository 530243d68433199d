import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type {Sharing} from '../services/sharing';
import {fileStorage} from './fileStorage';
import {toFileUri} from './fileUri';

const SHARE_CACHE_PATH = `${RNFS.CachesDirectoryPath}/shared`;

const copyToCache = async (path: string) => {
  const copyPath = SHARE_CACHE_PATH + path.slice(path.lastIndexOf('/'));
  await fileStorage.createDirectory(SHARE_CACHE_PATH);
  await fileStorage.deleteFile(copyPath);
  await fileStorage.copyFile(path, copyPath);
  return copyPath;
};

export const sharing: Sharing = {
  shareFiles: async files => {
    const paths = files.map(file => file.path);
    // The library's Android file provider serves only the cache directory.
    const sharedPaths =
      Platform.OS === 'android'
        ? await Promise.all(paths.map(copyToCache))
        : paths;
    const urls = sharedPaths.map(toFileUri);
    // `urls` sends Android's SEND_MULTIPLE, which fewer apps accept than SEND.
    const content = urls.length === 1 ? {url: urls[0]} : {urls};
    await Share.open({...content, failOnCancel: false});
  },
  clearCache: () => fileStorage.deleteFile(SHARE_CACHE_PATH),
};
