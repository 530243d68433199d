import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AppState, type AppStateStatus, Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {version} from '../package.json';
import type {
  AppInfo,
  AppLifecycle,
  Clock,
  Haptics,
  NetworkStatus,
  WakeLock,
} from '../services/system';
import NativeSixprime from './specs/NativeSixprime';

export const clock: Clock = {getNowMs: () => Date.now()};

// iOS is `inactive` under a permission dialog or Control Centre, where the camera keeps running.
const isForegroundState = (state: AppStateStatus) => state !== 'background';

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe: listener => {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};

// Null means unknown, in which case a request is worth attempting.
const isConnectedState = (state: NetInfoState) => state.isConnected !== false;

export const createNetworkStatus = (): NetworkStatus => {
  // Otherwise iOS polls a Google URL to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    isConnected: async () => isConnectedState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isConnectedState(state))),
  };
};

export const haptics: Haptics = {
  triggerTick: () => trigger('selection'),
  triggerImpact: () => trigger('impactMedium'),
};

export const createWakeLock = (): WakeLock => {
  let acquisitionCount = 0;
  return {
    acquire: () => {
      const tag = `wakeLock-${++acquisitionCount}`;
      // Android rejects both calls while there is no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => {
        deactivateKeepAwake(tag).catch(() => {});
      };
    },
  };
};

export const getAppInfo = (): AppInfo => ({
  appVersion: version,
  osName: Platform.OS === 'android' ? 'Android' : 'iOS',
  osVersion:
    Platform.OS === 'android'
      ? Platform.constants.Release
      : String(Platform.Version),
  deviceModel: NativeSixprime.getDeviceModel(),
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
});
