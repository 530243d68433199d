import {
  act,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {startApp} from '../../app/startApp';
import {createNavigator} from '../../native/navigator';
import {emitLayouts} from './layout';
import {createTestServices} from './services';

const LAUNCH_TIME = '2027-01-10T12:00:00Z';

let backListeners = [];

beforeEach(() => {
  jest.useFakeTimers({now: new Date(LAUNCH_TIME), doNotFake: ['performance']});
  backListeners = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.unshift(listener);
      return {
        remove: () => {
          backListeners = backListeners.filter(other => other !== listener);
        },
      };
    });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Runs the timers and promises due within `durationMs`, and lays out new views. */
export const advanceTime = async (durationMs = 50) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  while (emitLayouts() > 0) {
    await act(async () => {});
  }
};

/** Runs `action`, which changes a fake or the store, and waits for the screens to update. */
export const runAndSettle = async action => {
  await act(async () => {
    action();
  });
  await advanceTime();
};

/** Returns the queries of the screen on top of the stack. */
export const getScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

export const pressElement = async element => {
  await userEvent
    .setup({advanceTimers: jest.advanceTimersByTime})
    .press(element);
  await advanceTime();
};

/** Presses the control with that accessible name on the visible screen. */
export const press = (name, role = 'button') =>
  pressElement(getScreen().getByRole(role, {name}));

/** Resolves with whether the app consumed Android's Back. */
export const pressAndroidBack = async () => {
  let isConsumed;
  await runAndSettle(() => {
    isConsumed = backListeners.some(listener => listener());
  });
  return isConsumed;
};

/** Starts the app on the phone's navigator. */
export const launchApp = async (fakes = createTestServices()) => {
  mockNativeComponents();
  const services = {...fakes, navigator: createNavigator()};
  const storePromise = startApp(services);
  // The mock keeps the previous test's layout, so the new root is set before rendering.
  await jest.advanceTimersByTimeAsync(50);
  render(<ApplicationMock entryPoint={() => {}} />);
  await advanceTime();
  return {services, store: await storePromise};
};

/** Ends the running app, and starts it again on the same stored data and store account. */
export const relaunchApp = async ({services}) => {
  await advanceTime();
  screen.unmount();
  // Clearing the timers also rewinds Jest's clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  const fakes = createTestServices({
    files: services.fileStorage.files,
    values: services.keyValueStore.values,
  });
  fakes.billing.subscription.set(services.billing.subscription.get());
  fakes.clock.offsetMs.set(services.clock.offsetMs.get());
  fakes.networkStatus.connected.set(services.networkStatus.connected.get());
  fakes.fileStorage.isSdMounted.set(services.fileStorage.isSdMounted.get());
  return launchApp(fakes);
};

/** Launches a fresh install and passes the Welcome screen. */
export const launchToCamera = async (fakes = createTestServices()) => {
  const app = await launchApp(fakes);
  await press('Start');
  return app;
};

export const launchAsSubscriber = (fakes = createTestServices()) => {
  fakes.billing.startSubscription('yearly');
  return launchToCamera(fakes);
};
