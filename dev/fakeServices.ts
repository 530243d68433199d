import {createFakeAds} from './ads.fake';
import {createFakeBilling} from './billing.fake';
import {createFakeDeviceGallery} from './deviceGallery.fake';
import {createFakeDisplay} from './display.fake';
import {createFakeFileStorage, type FileMap} from './fileStorage.fake';
import {FakeGradient} from './gradient.fake';
import {createFakeKeyValueStore} from './keyValueStore.fake';
import {createFakePermissions} from './permissions.fake';
import {createFakePhotoRenderer} from './photoRenderer.fake';
import {createFakeSharing} from './sharing.fake';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeHaptics,
  createFakeNetworkStatus,
  createFakeWakeLock,
  FAKE_APP_INFO,
} from './system.fake';

interface StoredData {
  files?: FileMap;
  values?: Map<string, string>;
  internalRootPath?: string;
}

/** Returns the fakes that Jest and the browser preview have in common. */
export const createCommonFakes = ({
  values,
  ...fileOptions
}: StoredData = {}) => {
  const clock = createFakeClock();
  const display = createFakeDisplay();
  const fileStorage = createFakeFileStorage(fileOptions);
  const networkStatus = createFakeNetworkStatus();
  return {
    ads: createFakeAds(),
    appInfo: FAKE_APP_INFO,
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling(clock, networkStatus),
    clock,
    createUuid: (): string => crypto.randomUUID(),
    deviceGallery: createFakeDeviceGallery(fileStorage),
    display,
    fileStorage,
    Gradient: FakeGradient,
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(values),
    networkStatus,
    permissions: createFakePermissions(),
    photoRenderer: createFakePhotoRenderer(fileStorage),
    SafeAreaProvider: display.SafeAreaProvider,
    sharing: createFakeSharing(fileStorage),
    wakeLock: createFakeWakeLock(),
  };
};
