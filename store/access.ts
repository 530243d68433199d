import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  createUnlock,
  type Entitlement,
  isEntitlementValid,
  normalizeUnlock,
  type Unlock,
} from '../domain/access';

export interface AccessState {
  unlock: Unlock | null;
  entitlement: Entitlement | null;
  /** The clock time at which the selectors evaluate expiry. Not persisted. */
  evaluatedAtMs: number;
  /** Whether a capture has told the user that their last period of access ended. */
  hasAnnouncedExpiry: boolean;
}

const initialState: AccessState = {
  unlock: null,
  entitlement: null,
  evaluatedAtMs: 0,
  hasAnnouncedExpiry: false,
};

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    setEvaluationTime: (state, {payload: nowMs}: PayloadAction<number>) => {
      state.evaluatedAtMs = nowMs;
      state.unlock = normalizeUnlock(state.unlock, nowMs);
    },
    grantUnlock: (state, {payload: nowMs}: PayloadAction<number>) => {
      state.evaluatedAtMs = nowMs;
      state.unlock = createUnlock(nowMs);
      state.hasAnnouncedExpiry = false;
    },
    setEntitlement: (state, action: PayloadAction<Entitlement>) => {
      state.entitlement = action.payload;
      if (action.payload.active) {
        state.hasAnnouncedExpiry = false;
      }
    },
    markExpiryAnnounced: state => {
      state.hasAnnouncedExpiry = true;
    },
  },
  selectors: {
    selectUnlock: state => state.unlock,
    selectEntitlement: state => state.entitlement,
    selectIsSubscriber: state =>
      isEntitlementValid(state.entitlement, state.evaluatedAtMs),
    selectHasAdvancedAccess: state =>
      state.unlock !== null ||
      isEntitlementValid(state.entitlement, state.evaluatedAtMs),
  },
});

export const {
  setEvaluationTime,
  grantUnlock,
  setEntitlement,
  markExpiryAnnounced,
} = accessSlice.actions;
export const {
  selectUnlock,
  selectEntitlement,
  selectIsSubscriber,
  selectHasAdvancedAccess,
} = accessSlice.selectors;
