import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import type {Services} from '../services/services';
import {unavailableBilling} from './billing';
import {createNativeCamera} from './camera/createNativeCamera';
import {deviceGallery} from './deviceGallery';
import {createNativeFeedbackClient} from './feedbackClient';
import {fileStorage} from './fileStorage';
import {Gradient} from './Gradient';
import {imageCropper} from './imageCropper';
import {createNavigator} from './navigator';
import {permissions} from './permissions';
import {createPhotoRenderer} from './photoRenderer';
import {createPromotionAds} from './promotionAds';
import {SafeAreaProvider} from './SafeAreaProvider';
import {sharing} from './sharing';
import {
  appLifecycle,
  clock,
  createNetworkStatus,
  createWakeLock,
  getAppInfo,
  haptics,
} from './system';
import {createVideoExporter} from './videoExporter';
import {VideoPlayer} from './VideoPlayer';

/** Names the database file. Changing it would orphan every stored record. */
const DATABASE_NAME = 'sixprime';

export const createNativeServices = (): Services => {
  const navigator = createNavigator();
  const photoRenderer = createPhotoRenderer(fileStorage);
  return {
    ads: createPromotionAds(navigator),
    appInfo: getAppInfo(),
    appLifecycle,
    billing: unavailableBilling,
    camera: createNativeCamera(),
    clock,
    createUuid: randomUUID,
    deviceGallery,
    feedbackClient: createNativeFeedbackClient(),
    fileStorage,
    Gradient,
    haptics,
    imageCropper,
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    navigator,
    networkStatus: createNetworkStatus(),
    permissions,
    photoRenderer,
    SafeAreaProvider,
    sharing,
    videoExporter: createVideoExporter(fileStorage, photoRenderer),
    VideoPlayer,
    wakeLock: createWakeLock(),
  };
};
