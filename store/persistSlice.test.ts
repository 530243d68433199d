import {createFakeKeyValueStore} from '../dev/keyValueStore.fake';
import {flushPersistedState} from './persistThunks';
import {selectSettings, updateSettings} from './settings';
import {loadStore} from './store';

const SETTINGS_KEY = 'persist:settings';

const waitForWrites = () => new Promise(resolve => setTimeout(resolve, 150));

const createStoreWithSettings = async settings => {
  const keyValueStore = createFakeKeyValueStore();
  const store = await loadStore({keyValueStore});
  store.dispatch(updateSettings(settings));
  while (!keyValueStore.values.has(SETTINGS_KEY)) {
    await waitForWrites();
  }
  return keyValueStore;
};

const loadSettings = async keyValueStore =>
  selectSettings((await loadStore({keyValueStore})).getState());

const getToastIds = store =>
  store.getState().toasts.map(toast => toast.message.id);

const replaceStoredField = ({values}, field, text) =>
  values.set(
    SETTINGS_KEY,
    JSON.stringify({...JSON.parse(values.get(SETTINGS_KEY)), [field]: text}),
  );

it('restores settings after a relaunch', async () => {
  const keyValueStore = await createStoreWithSettings({focalMm: 28});

  expect(await loadSettings(keyValueStore)).toMatchObject({focalMm: 28});
});

it('never restores the torch', async () => {
  const keyValueStore = await createStoreWithSettings({flash: 'torch'});

  expect(await loadSettings(keyValueStore)).toMatchObject({flash: 'off'});
});

it.each(['{"truncated', '"wide"', '31', 'null'])(
  'resets only the field whose stored value is %s',
  async text => {
    const keyValueStore = await createStoreWithSettings({grid: true});
    replaceStoredField(keyValueStore, 'focalMm', text);

    expect(await loadSettings(keyValueStore)).toMatchObject({
      focalMm: 35,
      grid: true,
    });
  },
);

it('reports the first write that fails', async () => {
  const setItem = () => Promise.reject(new Error('ENOSPC'));
  const keyValueStore = {...createFakeKeyValueStore(), setItem};
  const store = await loadStore({keyValueStore});

  store.dispatch(flushPersistedState());
  await waitForWrites();

  expect(getToastIds(store)).toEqual(['persistence.writeFailed']);
});

describe('failure case 14: the store fails to read at launch', () => {
  it('loads the stored settings after one failed read', async () => {
    const keyValueStore = await createStoreWithSettings({focalMm: 28});
    const readItem = keyValueStore.getItem;
    const failedKeys = new Set();
    keyValueStore.getItem = async key => {
      if (!failedKeys.has(key)) {
        failedKeys.add(key);
        throw new Error('I/O error');
      }
      return readItem(key);
    };

    expect(await loadSettings(keyValueStore)).toMatchObject({focalMm: 28});
  });

  it('reports settings that it could not read', async () => {
    const getItem = () => Promise.reject(new Error('I/O error'));
    const keyValueStore = {...createFakeKeyValueStore(), getItem};

    const store = await loadStore({keyValueStore});

    expect(getToastIds(store)).toEqual(['persistence.readFailed']);
  });

  it('does not overwrite settings that it could not read', async () => {
    const keyValueStore = await createStoreWithSettings({focalMm: 28});
    const storedText = keyValueStore.values.get(SETTINGS_KEY);
    const getItem = () => Promise.reject(new Error('I/O error'));

    const store = await loadStore({keyValueStore: {...keyValueStore, getItem}});
    store.dispatch(updateSettings({grid: true}));
    await waitForWrites();

    expect(keyValueStore.values.get(SETTINGS_KEY)).toBe(storedText);
  });
});
