import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createMessages} from '../i18n/createMessages';
import type {Services} from '../services/services';
import {createMediaRuntime} from './mediaRuntime';
import type {PersistFailure, PersistOptions} from './persistSlice';
import {createRootReducer} from './rootReducer';
import type {ThunkExtra} from './thunk';
import {showToast} from './toasts';

const messages = createMessages('persistence', {
  readFailed: 'Couldn’t load your settings. Restart Sixprime to try again.',
  writeFailed: 'Couldn’t save your settings. Check your free storage.',
});

const createStore = (
  persistOptions: PersistOptions,
  extraArgument: ThunkExtra,
) =>
  configureStore({
    reducer: createRootReducer(persistOptions),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks traverse the whole media library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type AppStore = ReturnType<typeof createStore>;

/** Resolves once the persisted slices are rehydrated. Media records load separately. */
export const loadStore = (services: Services): Promise<AppStore> =>
  new Promise(resolve => {
    let hasReportedFailure = false;
    const reportFirstFailure = (failure: PersistFailure) => {
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        store.dispatch(showToast(messages[failure]));
      }
    };
    const store: AppStore = createStore(
      {keyValueStore: services.keyValueStore, onFailure: reportFirstFailure},
      {
        ...services,
        mediaRuntime: createMediaRuntime(),
        flushPersistor: () => persistor.flush(),
      },
    );
    const persistor = persistStore(store, null, () => resolve(store));
  });
