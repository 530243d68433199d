/** `deviceGallery` allows adding to the device gallery, never reading it. */
export type PermissionName = 'camera' | 'microphone' | 'deviceGallery';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** On Android this reports `denied` in place of `blocked`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
