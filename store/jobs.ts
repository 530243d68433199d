import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {CaptureJob} from '../domain/captureJob';

/** `capturing`: the source file is incomplete. `saved`: the item is in the library. */
type JobStatus = 'capturing' | 'pending' | 'saved' | 'failed';

export interface QueuedJob extends CaptureJob {
  status: JobStatus;
  /** The fraction (0–1) of a video's export. Null until the export reports one. */
  progress: number | null;
}

/** In capture order, oldest first. */
const initialState: QueuedJob[] = [];

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    /** Ignores a job that is already queued. */
    addJob: (
      state,
      {payload}: PayloadAction<{job: CaptureJob; status: JobStatus}>,
    ) => {
      if (!state.some(job => job.id === payload.job.id)) {
        state.push({...payload.job, status: payload.status, progress: null});
        state.sort((a, b) => a.sequenceNumber - b.sequenceNumber);
      }
    },
    updateJob: (
      state,
      {payload}: PayloadAction<Partial<QueuedJob> & {id: string}>,
    ) => {
      const job = state.find(({id}) => id === payload.id);
      if (job) {
        Object.assign(job, payload);
      }
    },
    removeJob: (state, {payload: id}: PayloadAction<string>) =>
      state.filter(job => job.id !== id),
  },
  selectors: {
    selectJobs: state => state,
    selectJob: (state, id: string) => state.find(job => job.id === id),
    /** The jobs to show: pending and failed. */
    selectUnsavedJobs: createSelector([(state: QueuedJob[]) => state], jobs =>
      jobs.filter(job => job.status === 'pending' || job.status === 'failed'),
    ),
    selectHasPendingJobs: state => state.some(job => job.status === 'pending'),
    selectHasFailedJobs: state => state.some(job => job.status === 'failed'),
  },
});

export const {addJob, updateJob, removeJob} = jobsSlice.actions;
export const {
  selectJobs,
  selectJob,
  selectUnsavedJobs,
  selectHasPendingJobs,
  selectHasFailedJobs,
} = jobsSlice.selectors;
