import type {AppThunk} from './thunk';

/**
 * Starts the pending writes of the persisted slices now. redux-persist writes on
 * a timer, and Android runs none while another app or activity is in front.
 */
export const flushPersistedState =
  (): AppThunk =>
  (_dispatch, _getState, {flushPersistor}) =>
    flushPersistor();
