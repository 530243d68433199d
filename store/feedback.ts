import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {FeedbackDraft} from '../domain/feedbackDraft';

const draftsAdapter = createEntityAdapter<FeedbackDraft>({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});
const {selectAll, selectById} = draftsAdapter.getSelectors();

const initialState = draftsAdapter.getInitialState({
  isOnline: false,
  /** The drafts with a request in flight or a retry scheduled. */
  deliveringIds: [] as string[],
});

/** Drafts are stored one per key by `feedbackStorage.ts`, not by redux-persist. */
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    addDrafts: draftsAdapter.addMany,
    setDraft: draftsAdapter.setOne,
    removeDraft: draftsAdapter.removeOne,
    setOnline: (state, {payload: isOnline}: PayloadAction<boolean>) => {
      state.isOnline = isOnline;
    },
    beginDelivery: (state, {payload: draftId}: PayloadAction<string>) => {
      state.deliveringIds.push(draftId);
    },
    endDelivery: (state, {payload: draftId}: PayloadAction<string>) => {
      state.deliveringIds = state.deliveringIds.filter(id => id !== draftId);
    },
  },
  selectors: {
    /** Newest first. */
    selectFeedbackDrafts: state => selectAll(state),
    selectFeedbackDraft: (state, draftId: string): FeedbackDraft | undefined =>
      selectById(state, draftId),
    selectQueuedFeedbackCount: state =>
      selectAll(state).filter(draft => draft.status === 'queued').length,
    selectIsOnline: state => state.isOnline,
    selectIsDelivering: (state, draftId: string) =>
      state.deliveringIds.includes(draftId),
  },
});

export const {
  addDrafts,
  setDraft,
  removeDraft,
  setOnline,
  beginDelivery,
  endDelivery,
} = feedbackSlice.actions;
export const {
  selectFeedbackDrafts,
  selectFeedbackDraft,
  selectQueuedFeedbackCount,
  selectIsOnline,
  selectIsDelivering,
} = feedbackSlice.selectors;
