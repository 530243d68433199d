import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {Services} from '../services/services';
import {createMediaRuntime} from './mediaRuntime';
import {createRootReducer} from './rootReducer';

const createStore = (services: Services) =>
  configureStore({
    reducer: createRootReducer(services.keyValueStore),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {...services, mediaRuntime: createMediaRuntime()},
        },
        // Both checks traverse the whole media library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type AppStore = ReturnType<typeof createStore>;

/** Resolves once the persisted slices are rehydrated. Media records load separately. */
export const loadStore = (services: Services): Promise<AppStore> =>
  new Promise(resolve => {
    const store = createStore(services);
    persistStore(store, null, () => resolve(store));
  });
