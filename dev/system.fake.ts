import type {
  AppInfo,
  AppLifecycle,
  Clock,
  Haptics,
  NetworkStatus,
  WakeLock,
} from '../services/system';
import {createObservable} from './observable';

export const FAKE_APP_INFO: AppInfo = {
  appVersion: '1.0.0',
  osName: 'Preview',
  osVersion: '1',
  deviceModel: 'Simulated phone',
  locale: 'en-GB',
};

/** Runs at the speed of the system clock, shifted by `offsetMs`. */
export const createFakeClock = () => {
  const offsetMs = createObservable(0);
  const clock: Clock = {getNowMs: () => Date.now() + offsetMs.get()};
  return {
    ...clock,
    offsetMs,
    advanceByMs: (durationMs: number) =>
      offsetMs.set(offsetMs.get() + durationMs),
  };
};

export const createFakeAppLifecycle = () => {
  const foreground = createObservable(true);
  const appLifecycle: AppLifecycle = {
    isForeground: foreground.get,
    subscribe: foreground.subscribe,
  };
  return {...appLifecycle, foreground};
};

export const createFakeNetworkStatus = () => {
  const connected = createObservable(true);
  const networkStatus: NetworkStatus = {
    isConnected: async () => connected.get(),
    subscribe: connected.subscribe,
  };
  return {...networkStatus, connected};
};

export const createFakeHaptics = () => {
  const events: ('tick' | 'impact')[] = [];
  const haptics: Haptics = {
    triggerTick: () => events.push('tick'),
    triggerImpact: () => events.push('impact'),
  };
  return {...haptics, events};
};

export const createFakeWakeLock = () => {
  let holderCount = 0;
  const wakeLock: WakeLock = {
    acquire: () => {
      holderCount++;
      return () => {
        holderCount--;
      };
    },
  };
  return {...wakeLock, isHeld: () => holderCount > 0};
};
