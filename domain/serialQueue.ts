/** Runs `task` after every task passed earlier has settled, and settles with its result. */
export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export const createSerialQueue = (): SerialQueue => {
  let lastTask: Promise<void> = Promise.resolve();
  const ignoreOutcome = () => {};
  return task => {
    const result = lastTask.then(task);
    // The queue must not retain a result, which can be a whole JPEG.
    lastTask = result.then(ignoreOutcome, ignoreOutcome);
    return result;
  };
};
