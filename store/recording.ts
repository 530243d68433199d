import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CaptureSettings} from '../domain/renderParams';

type RecordingPhase = 'idle' | 'starting' | 'recording' | 'stopping';

interface RecordingState {
  phase: RecordingPhase;
  /** The clock time of the first frame. */
  startedAtMs: number | null;
  /** Fixed for the whole recording, even if access ends during it. */
  settings: CaptureSettings | null;
}

const initialState: RecordingState = {
  phase: 'idle',
  startedAtMs: null,
  settings: null,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    updateRecording: (
      state,
      action: PayloadAction<Partial<RecordingState>>,
    ) => {
      Object.assign(state, action.payload);
    },
    resetRecording: () => initialState,
  },
  selectors: {
    selectRecordingPhase: state => state.phase,
    /** True from the press that starts a recording until its file is closed. */
    selectIsRecording: state => state.phase !== 'idle',
    selectRecordingStartedAtMs: state => state.startedAtMs,
    selectRecordingSettings: state => state.settings,
  },
});

export const {updateRecording, resetRecording} = recordingSlice.actions;
export const {
  selectRecordingPhase,
  selectIsRecording,
  selectRecordingStartedAtMs,
  selectRecordingSettings,
} = recordingSlice.selectors;
