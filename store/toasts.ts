import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {Message, MessageValues} from '../i18n/createMessages';

export interface Toast {
  id: string;
  message: Message;
  values: MessageValues;
}

/** Toasts are shown one at a time, oldest first. */
const initialState: Toast[] = [];

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    showToast: {
      prepare: (message: Message, values: MessageValues = {}) => ({
        payload: {id: nanoid(), message, values},
      }),
      reducer: (state, {payload: toast}: PayloadAction<Toast>) => {
        const index = state.findIndex(
          queued => queued.message.id === toast.message.id,
        );
        state[index === -1 ? state.length : index] = toast;
      },
    },
    dismissToast: (state, {payload: toastId}: PayloadAction<string>) =>
      state.filter(toast => toast.id !== toastId),
  },
  selectors: {
    selectCurrentToast: state => state[0],
  },
});

export const {showToast, dismissToast} = toastsSlice.actions;
export const {selectCurrentToast} = toastsSlice.selectors;
