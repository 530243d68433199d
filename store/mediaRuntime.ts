import type {Recording} from '../services/camera';

/** The promises and handles that the media thunks of one store share. */
export interface MediaRuntime {
  /** Null until launch. Resolves when the library has loaded or failed to. */
  initialLoad: Promise<void> | null;
  activeRecording: Recording | null;
  /** Runs `task` after every task passed earlier has settled. */
  runSerially(task: () => Promise<void>): Promise<void>;
}

export const createMediaRuntime = (): MediaRuntime => {
  let lastTask = Promise.resolve();
  return {
    initialLoad: null,
    activeRecording: null,
    runSerially: task => {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
};
