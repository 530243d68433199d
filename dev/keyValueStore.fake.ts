import type {KeyValueStore} from '../services/keyValueStore';

/** Android's limit for one row. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** Pass the same `values` to a second fake to simulate a relaunch. */
export const createFakeKeyValueStore = (values = new Map<string, string>()) => {
  const readValue = (key: string) => {
    const value = values.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_LENGTH) {
      throw new Error(
        `Value of "${key}" exceeds MAX_READABLE_LENGTH ${MAX_READABLE_LENGTH}`,
      );
    }
    return value;
  };

  const keyValueStore: KeyValueStore = {
    getItem: async key => readValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
  return {...keyValueStore, values};
};
