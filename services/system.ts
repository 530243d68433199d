import type {Unsubscribe} from './unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkStatus {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Haptics {
  /** A detent: a focal stop, a knob step, a slider crossing 0. */
  triggerTick(): void;
  /** The shutter. */
  triggerImpact(): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface AppInfo {
  appVersion: string;
  osName: string;
  osVersion: string;
  deviceModel: string;
  /** A BCP 47 tag, such as "en-GB". */
  locale: string;
}
