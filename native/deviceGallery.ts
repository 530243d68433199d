import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import type {DeviceGallery} from '../services/deviceGallery';
import {toFileUri} from './fileUri';

const ANDROID_ALBUM = 'Sixprime';

/**
 * The library reads each asset back after saving it, which add-only access
 * forbids. A failure to save has the same code, but Photos' own error domain.
 */
const isReadBackError = (error: {code?: string; domain?: string}) =>
  error.code === 'E_UNABLE_TO_SAVE' &&
  (error.domain === undefined || error.domain === 'RCTErrorDomain');

export const deviceGallery: DeviceGallery = {
  saveCopy: async (path, type) => {
    // An iOS album requires full access to the library.
    const album = Platform.OS === 'android' ? ANDROID_ALBUM : undefined;
    await CameraRoll.saveAsset(toFileUri(path), {type, album}).catch(error => {
      if (!isReadBackError(error)) {
        throw error;
      }
    });
  },
};
