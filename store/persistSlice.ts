import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
  type Storage,
} from 'redux-persist';
import type {Schema} from 'yup';
import type {KeyValueStore} from '../services/keyValueStore';
import {parseJson} from './parseJson';

export type PersistFailure = 'readFailed' | 'writeFailed';

export interface PersistOptions {
  keyValueStore: KeyValueStore;
  onFailure(failure: PersistFailure): void;
}

const PERSIST_VERSION = 1;
const MAX_READ_ATTEMPTS = 3;

/** By slice name, then by the version that each migration produces. */
const MIGRATIONS: Record<string, MigrationManifest> = {};

/** The fields to persist, each with the schema that its stored value must match. */
export type FieldSchemas<State> = Partial<Record<keyof State & string, Schema>>;

/**
 * After a failed read, redux-persist starts from the initial state and writes it
 * back. This storage retries the read, and never writes a key it could not read.
 */
const createGuardedStorage = ({
  keyValueStore,
  onFailure,
}: PersistOptions): Storage => {
  let isWritable = false;
  return {
    getItem: async (key: string) => {
      for (let attempt = 1; ; attempt++) {
        try {
          const value = await keyValueStore.getItem(key);
          isWritable = true;
          return value;
        } catch (error) {
          if (attempt === MAX_READ_ATTEMPTS) {
            onFailure('readFailed');
            throw error;
          }
        }
      }
    },
    setItem: async (key: string, value: string) => {
      if (isWritable) {
        // The next change writes the whole slice again.
        await keyValueStore
          .setItem(key, value)
          .catch(() => onFailure('writeFailed'));
      }
    },
    removeItem: (key: string) => keyValueStore.removeItem(key),
  };
};

/** Persists the fields in `fieldSchemas`. A stored field that is invalid keeps its initial value. */
export const persistSlice = <State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  fieldSchemas: FieldSchemas<State>,
  options: PersistOptions,
): Reducer<State> => {
  const selectValidFields = (stored: Partial<State>) =>
    Object.fromEntries(
      Object.entries(stored).filter(
        ([field, value]) =>
          value !== undefined &&
          fieldSchemas[field as keyof State & string]?.isValidSync(value, {
            strict: true,
          }),
      ),
    );

  const config = {
    key: slice.name,
    version: PERSIST_VERSION,
    storage: createGuardedStorage(options),
    whitelist: Object.keys(fieldSchemas),
    migrate: createMigrate(MIGRATIONS[slice.name] ?? {}),
    deserialize: parseJson,
    // A timeout would rehydrate the initial state over a slow read.
    timeout: 0,
    stateReconciler: (stored: State, _original: State, current: State) => ({
      ...current,
      ...selectValidFields(stored),
    }),
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
};
