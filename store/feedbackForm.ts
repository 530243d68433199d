import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedbackFormValues} from '../domain/feedback';

export const EMPTY_FEEDBACK_FORM: FeedbackFormValues = {
  category: 'bug',
  text: '',
  includeDiagnostics: false,
};

/** The unsubmitted form, persisted so that leaving the screen or the app loses no text. */
export const feedbackFormSlice = createSlice({
  name: 'feedbackForm',
  initialState: EMPTY_FEEDBACK_FORM,
  reducers: {
    saveFeedbackForm: (_state, action: PayloadAction<FeedbackFormValues>) =>
      action.payload,
  },
  selectors: {
    selectFeedbackForm: ({
      category,
      text,
      includeDiagnostics,
    }): FeedbackFormValues => ({
      category,
      text,
      includeDiagnostics,
    }),
  },
});

export const {saveFeedbackForm} = feedbackFormSlice.actions;
export const {selectFeedbackForm} = feedbackFormSlice.selectors;
