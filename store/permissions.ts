import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PermissionName, PermissionStatus} from '../services/permissions';

/** A name is absent until its first check. */
type PermissionsState = Partial<Record<PermissionName, PermissionStatus>>;

const initialState: PermissionsState = {};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    setPermissionStatus: (
      state,
      action: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) => {
      state[action.payload.name] = action.payload.status;
    },
  },
  selectors: {
    selectPermissionStatus: (state, name: PermissionName) => state[name],
  },
});

export const {setPermissionStatus} = permissionsSlice.actions;
export const {selectPermissionStatus} = permissionsSlice.selectors;
