import {selectMediaItem} from '../media';
import {setPermissionStatus} from '../permissions';
import {requestPermission} from '../permissionThunks';
import {selectIsRecording} from '../recording';
import {selectSettings} from '../settings';
import {markDeviceGalleryRequested, selectStorage} from '../storage';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {tryOperation} from './batches';
import {messages} from './messages';
import {selectIsCopyingToDeviceGallery, selectItemPath} from './selectors';

/** Checks the permission, and prompts for it after the first save only. */
export const resolveDeviceGalleryAccess =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {appLifecycle, permissions}) => {
    if (!selectSettings(getState()).copyToDeviceGallery) {
      return;
    }
    const status = await permissions.check('deviceGallery');
    dispatch(setPermissionStatus({name: 'deviceGallery', status}));
    // The system prompt would interrupt a recording.
    const canPrompt =
      appLifecycle.isForeground() && !selectIsRecording(getState());
    if (
      status === 'denied' &&
      canPrompt &&
      !selectStorage(getState()).hasRequestedDeviceGallery
    ) {
      dispatch(markDeviceGalleryRequested());
      await dispatch(requestPermission('deviceGallery'));
    }
  };

/** Never retried, because a call that reports a failure can still have added a copy. */
export const copyToDeviceGallery =
  (itemId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {deviceGallery}) => {
    const item = selectMediaItem(getState(), itemId);
    const path = item && selectItemPath(getState(), item);
    if (
      path &&
      selectIsCopyingToDeviceGallery(getState()) &&
      !(await tryOperation(deviceGallery.saveCopy(path, item.type)))
    ) {
      dispatch(showToast(messages.deviceGalleryFailed));
    }
  };
