import {
  clear,
  createStore,
  del,
  entries,
  get,
  set,
  type UseStore,
} from 'idb-keyval';
import type {KeyValueStore} from '../../services/keyValueStore';
import type {FakeFileStorage, FileMap} from '../fileStorage.fake';
import type {Observable} from '../observable';

const fileDatabase = createStore('sixprime-files', 'entries');
const valueDatabase = createStore('sixprime-values', 'entries');

/** Returns a map that writes each change through to IndexedDB. */
const loadPersistentMap = async <Value>(database: UseStore) => {
  const map = new Map(await entries<string, Value>(database));
  const setEntry = map.set.bind(map);
  const deleteEntry = map.delete.bind(map);
  map.set = (key, value) => {
    set(key, value, database);
    return setEntry(key, value);
  };
  map.delete = key => {
    del(key, database);
    return deleteEntry(key);
  };
  return map;
};

export const loadBrowserStorage = async () => ({
  files: (await loadPersistentMap(fileDatabase)) as FileMap,
  values: await loadPersistentMap<string>(valueDatabase),
});

// IndexedDB starts a read only after every earlier write has committed.
const waitForWrites = (database: UseStore) => get('', database);

const writeDurably = async (writeValue: () => Promise<void>) => {
  await waitForWrites(fileDatabase);
  await writeValue();
  await waitForWrites(valueDatabase);
};

/** As on a phone, a write that has resolved survives a reload, and so do the files written before it. */
export const createDurableStore = (store: KeyValueStore): KeyValueStore => ({
  ...store,
  setItem: (key, value) => writeDurably(() => store.setItem(key, value)),
  removeItem: key => writeDurably(() => store.removeItem(key)),
});

export const clearBrowserStorage = async () => {
  localStorage.clear();
  await Promise.all([clear(fileDatabase), clear(valueDatabase)]);
};

/** Keeps the state of the simulated device across a reload. */
export const persistObservables = (
  observables: Record<string, Observable<unknown>>,
) =>
  Object.entries(observables).forEach(([key, observable]) => {
    const storedText = localStorage.getItem(key);
    if (storedText !== null) {
      observable.set(JSON.parse(storedText));
    }
    observable.subscribe(value =>
      localStorage.setItem(key, JSON.stringify(value)),
    );
  });

export const toBlob = (path: string, bytes: Uint8Array) =>
  new Blob([bytes as BlobPart], {
    type: path.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg',
  });

/** Returns a `toUri` that gives each file one object URL. */
export const createUriResolver = ({files}: FakeFileStorage) => {
  const urls = new WeakMap<Uint8Array, string>();
  return (path: string): string => {
    const bytes = files.get(path) ?? new Uint8Array();
    const url = urls.get(bytes) ?? URL.createObjectURL(toBlob(path, bytes));
    urls.set(bytes, url);
    return url;
  };
};

export const downloadFile = (path: string, bytes: Uint8Array) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(toBlob(path, bytes));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
};
