import type {Services} from '../services/services';
import {setEvaluationTime} from '../store/access';
import {refreshEntitlement} from '../store/billingThunks';
import {startFeedbackQueue} from '../store/feedbackQueue';
import {launchMedia, resumeMedia} from '../store/mediaLifecycle';
import {refreshPermissions} from '../store/permissionThunks';
import {flushPersistedState} from '../store/persistThunks';
import type {AppStore} from '../store/store';
import {watchAccessExpiry} from '../store/watchAccessExpiry';

/** Starts the background work. No screen waits for it. */
export const runLaunchTasks = (
  store: AppStore,
  {appLifecycle, clock, networkStatus}: Services,
) => {
  const {dispatch} = store;
  const refreshDeviceState = () => {
    dispatch(setEvaluationTime(clock.getNowMs()));
    dispatch(refreshPermissions());
    dispatch(refreshEntitlement());
  };

  refreshDeviceState();
  watchAccessExpiry(store, clock);
  dispatch(launchMedia());
  dispatch(startFeedbackQueue());

  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      refreshDeviceState();
      dispatch(resumeMedia());
    } else {
      dispatch(flushPersistedState());
    }
  });
  networkStatus.subscribe(isConnected => {
    if (isConnected) {
      dispatch(refreshEntitlement());
    }
  });
};
