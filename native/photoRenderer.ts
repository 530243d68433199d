import {AppState, Platform} from 'react-native';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import {createSkiaPhotoRenderer, type RunTask} from '../imaging/photoRenderer';
import type {RenderTask} from '../imaging/renderTasks';
import type {Backend} from '../imaging/surface';
import type {FileStorage} from '../services/fileStorage';
import type {PhotoRenderer} from '../services/photoRenderer';

/** An `Error` arrives empty on another runtime, so a failure is returned as text. */
type TaskResult<Output> = {output: Output} | {errorMessage: string};

/** Falls back to the next of `backends` when a task fails on one. */
const runOnBackends = <Input, Output>(
  task: RenderTask<Input, Output>,
  input: Input,
  backends: Backend[],
): TaskResult<Output> => {
  'worklet';
  let errorMessage = '';
  for (const backend of backends) {
    try {
      return {output: task(input, backend)};
    } catch (error) {
      errorMessage = String(error);
    }
  }
  return {errorMessage};
};

/**
 * A Skia canvas has no `dispose` and keeps its surface alive until it is collected.
 * The render runtime allocates too little for that to happen between two photos.
 */
const runAndCollect = <Input, Output>(
  task: RenderTask<Input, Output>,
  input: Input,
  backends: Backend[],
): TaskResult<Output> => {
  'worklet';
  const result = runOnBackends(task, input, backends);
  (globalThis as {gc?: () => void}).gc?.();
  return result;
};

/** iOS rejects GPU work from an app in the background. */
const getBackends = (): Backend[] =>
  Platform.OS === 'ios' && AppState.currentState !== 'active'
    ? ['cpu']
    : ['gpu', 'cpu'];

export const createPhotoRenderer = (
  fileStorage: Pick<FileStorage, 'readBytes'>,
): PhotoRenderer => {
  // Created by the first request, so that it does not delay the launch.
  let runtime: WorkletRuntime | undefined;

  const runOnRuntime = async <Input, Output>(
    task: RenderTask<Input, Output>,
    input: Input,
  ): Promise<TaskResult<Output>> => {
    try {
      runtime ??= createWorkletRuntime({name: 'photoRenderer'});
      return await runOnRuntimeAsync(
        runtime,
        runAndCollect<Input, Output>,
        task,
        input,
        getBackends(),
      );
    } catch (error) {
      return {errorMessage: String(error)};
    }
  };

  const runTask: RunTask = async (task, input) => {
    const runtimeResult = await runOnRuntime(task, input);
    // Blocking the JS thread is better than losing the photo.
    const result =
      'output' in runtimeResult
        ? runtimeResult
        : runOnBackends(task, input, getBackends());
    if ('errorMessage' in result) {
      throw new Error(`Rendering failed: ${result.errorMessage}`);
    }
    return result.output;
  };

  return createSkiaPhotoRenderer(path => fileStorage.readBytes(path), runTask);
};
