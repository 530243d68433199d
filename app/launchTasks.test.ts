import {selectSettings, updateSettings} from '../store/settings';
import {loadStore} from '../store/store';
import {createDevice} from '../test/support/mediaDevice';
import {runLaunchTasks} from './launchTasks';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('stores a changed setting when the app moves to the background, where no timer runs', async () => {
  const device = createDevice();
  device.billing.outcome.set('slow');
  const store = await loadStore(device);
  runLaunchTasks(store, device);
  store.dispatch(updateSettings({grid: true}));

  device.appLifecycle.foreground.set(false);

  const nextStore = await loadStore(device);
  expect(selectSettings(nextStore.getState()).grid).toBe(true);
});
