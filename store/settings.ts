import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
