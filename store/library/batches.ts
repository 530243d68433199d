const MAX_CONCURRENT_OPERATIONS = 16;

export const splitIntoBatches = <Value>(
  values: readonly Value[],
  batchSize: number,
): Value[][] =>
  Array.from({length: Math.ceil(values.length / batchSize)}, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );

/** Resolves with whether `operation` succeeded, and never rejects. */
export const tryOperation = (operation: Promise<unknown>): Promise<boolean> =>
  operation.then(
    () => true,
    () => false,
  );

/** Runs `operation` on every value, and resolves with those for which it succeeded. */
export const tryForEach = async <Value>(
  values: readonly Value[],
  operation: (value: Value) => Promise<unknown>,
): Promise<Value[]> => {
  const succeeded: Value[] = [];
  for (const batch of splitIntoBatches(values, MAX_CONCURRENT_OPERATIONS)) {
    const outcomes = await Promise.all(
      batch.map(value => tryOperation(operation(value))),
    );
    succeeded.push(...batch.filter((_, index) => outcomes[index]));
  }
  return succeeded;
};
