import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import type {MediaRuntime} from './mediaRuntime';
import type {RootState} from './rootReducer';

export type ThunkExtra = Services & {
  mediaRuntime: MediaRuntime;
  flushPersistor(): void;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
