import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';
import {createObservable} from './observable';

/** A request grants a `denied` permission, as if the user accepted; `blocked` stays blocked. */
export const createFakePermissions = () => {
  const statuses = {
    camera: createObservable<PermissionStatus>('granted'),
    microphone: createObservable<PermissionStatus>('granted'),
    deviceGallery: createObservable<PermissionStatus>('granted'),
  };
  const requestedNames: PermissionName[] = [];
  const settingsOpenCount = createObservable(0);

  const permissions: Permissions = {
    check: async name => statuses[name].get(),
    request: async name => {
      requestedNames.push(name);
      if (statuses[name].get() === 'denied') {
        statuses[name].set('granted');
      }
      return statuses[name].get();
    },
    openSettings: async () =>
      settingsOpenCount.set(settingsOpenCount.get() + 1),
  };
  return {...permissions, statuses, requestedNames, settingsOpenCount};
};
