/** Rejects if `promise` has not settled within `timeoutMs`. The operation itself continues. */
export const withTimeout = <Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
