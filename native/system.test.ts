import NetInfo from '@react-native-community/netinfo';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AppState} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {
  appLifecycle,
  createNetworkStatus,
  createWakeLock,
  getAppInfo,
  haptics,
} from './system';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('./specs/NativeSixprime', () => ({
  getDeviceModel: () => 'iPhone17,1',
}));

const collectLifecycleEvents = appStates => {
  const events = [];
  appLifecycle.subscribe(isForeground => events.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(state => handleChange(state));
  return events;
};

describe('appLifecycle', () => {
  it('stays in the foreground under a system dialog', () => {
    expect(collectLifecycleEvents(['inactive', 'active'])).toEqual([]);
  });

  it('reports leaving and returning once each', () => {
    const events = collectLifecycleEvents([
      'inactive',
      'background',
      'inactive',
      'active',
    ]);

    expect(events).toEqual([false, true]);
  });
});

describe('networkStatus', () => {
  it("disables the library's reachability requests", () => {
    createNetworkStatus();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', async (isConnected, expected) => {
    NetInfo.fetch.mockResolvedValue({isConnected, isInternetReachable: false});

    expect(await createNetworkStatus().isConnected()).toBe(expected);
  });
});

describe('wakeLock', () => {
  it('releases only the acquisition that ends', () => {
    const wakeLock = createWakeLock();
    const releaseFirst = wakeLock.acquire();
    wakeLock.acquire();

    releaseFirst();

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(firstTag).not.toBe(secondTag);
    expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  });
});

describe('haptics', () => {
  it('ticks with the selection feedback and default options', () => {
    haptics.triggerTick();

    expect(trigger).toHaveBeenCalledWith('selection');
  });
});

describe('getAppInfo', () => {
  it('describes the app and the device', () => {
    expect(getAppInfo()).toMatchObject({
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      osName: 'iOS',
      deviceModel: 'iPhone17,1',
    });
  });
});
