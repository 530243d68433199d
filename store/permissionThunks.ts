import type {PermissionName, PermissionStatus} from '../services/permissions';
import {setPermissionStatus} from './permissions';
import type {AppThunk} from './thunk';

const PERMISSION_NAMES: PermissionName[] = [
  'camera',
  'microphone',
  'deviceGallery',
];

export const refreshPermissions =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {permissions}) => {
    await Promise.all(
      PERMISSION_NAMES.map(async name => {
        const status = await permissions.check(name);
        dispatch(setPermissionStatus({name, status}));
      }),
    );
  };

export const requestPermission =
  (name: PermissionName): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, _getState, {permissions}) => {
    const status = await permissions.request(name);
    dispatch(setPermissionStatus({name, status}));
    return status;
  };

/** Requests the permission, and opens the system settings if the OS no longer prompts for it. */
export const requestPermissionOrOpenSettings =
  (name: PermissionName): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {permissions}) => {
    if ((await dispatch(requestPermission(name))) === 'blocked') {
      await permissions.openSettings();
    }
  };
