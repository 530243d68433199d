import {combineReducers} from '@reduxjs/toolkit';
import {accessSlice} from './access';
import {feedbackSlice} from './feedback';
import {feedbackFormSlice} from './feedbackForm';
import {gallerySlice} from './gallery';
import {jobsSlice} from './jobs';
import {mediaSlice} from './media';
import {permissionsSlice} from './permissions';
import {
  ACCESS_FIELD_SCHEMAS,
  FEEDBACK_FORM_FIELD_SCHEMAS,
  SETTINGS_FIELD_SCHEMAS,
  STORAGE_FIELD_SCHEMAS,
} from './persistedFields';
import {type PersistOptions, persistSlice} from './persistSlice';
import {recordingSlice} from './recording';
import {settingsSlice} from './settings';
import {storageSlice} from './storage';
import {toastsSlice} from './toasts';

export const createRootReducer = (persistOptions: PersistOptions) =>
  combineReducers({
    access: persistSlice(accessSlice, ACCESS_FIELD_SCHEMAS, persistOptions),
    feedback: feedbackSlice.reducer,
    feedbackForm: persistSlice(
      feedbackFormSlice,
      FEEDBACK_FORM_FIELD_SCHEMAS,
      persistOptions,
    ),
    gallery: gallerySlice.reducer,
    jobs: jobsSlice.reducer,
    media: mediaSlice.reducer,
    permissions: permissionsSlice.reducer,
    recording: recordingSlice.reducer,
    settings: persistSlice(
      settingsSlice,
      SETTINGS_FIELD_SCHEMAS,
      persistOptions,
    ),
    storage: persistSlice(storageSlice, STORAGE_FIELD_SCHEMAS, persistOptions),
    toasts: toastsSlice.reducer,
  });

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
