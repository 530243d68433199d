import {combineReducers} from '@reduxjs/toolkit';
import type {KeyValueStore} from '../services/keyValueStore';
import {accessSlice} from './access';
import {feedbackSlice} from './feedback';
import {permissionsSlice} from './permissions';
import {ACCESS_FIELD_SCHEMAS, SETTINGS_FIELD_SCHEMAS} from './persistedFields';
import {persistSlice} from './persistSlice';
import {settingsSlice} from './settings';
import {toastsSlice} from './toasts';

export const createRootReducer = (keyValueStore: KeyValueStore) =>
  combineReducers({
    access: persistSlice(accessSlice, ACCESS_FIELD_SCHEMAS, keyValueStore),

    feedback: feedbackSlice.reducer,
    permissions: permissionsSlice.reducer,
    settings: persistSlice(
      settingsSlice,
      SETTINGS_FIELD_SCHEMAS,
      keyValueStore,
    ),
    toasts: toastsSlice.reducer,
  });

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
