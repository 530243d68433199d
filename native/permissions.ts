import {Platform} from 'react-native';
import {
  check,
  type PermissionStatus as LibraryStatus,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns null if the platform requires no permission for `name`. */
const getPlatformPermission = (name: PermissionName): Permission | null => {
  if (Platform.OS === 'android') {
    return {
      camera: PERMISSIONS.ANDROID.CAMERA,
      microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      deviceGallery:
        Platform.Version < SCOPED_STORAGE_API_LEVEL
          ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
          : null,
    }[name];
  }
  return {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    deviceGallery: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
  }[name];
};

const resolveStatus = async (
  name: PermissionName,
  getStatus: (permission: Permission) => Promise<LibraryStatus>,
): Promise<PermissionStatus> => {
  const permission = getPlatformPermission(name);
  const status = permission ? await getStatus(permission) : 'granted';
  // Limited photo access restricts only reading.
  return status === 'limited' ? 'granted' : status;
};

export const permissions: Permissions = {
  check: name => resolveStatus(name, check),
  request: name => resolveStatus(name, request),
  openSettings: () => openSettings('application'),
};
