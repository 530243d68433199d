interface SkiaObject {
  dispose(): void;
}

/** Registers `object` for disposal at the end of the scope, and returns it. */
export type Own = <T extends SkiaObject>(object: T) => T;

/** Runs `operation`, then disposes each object that it passed to `own`, also after an error. */
export const runWithDisposal = <T>(operation: (own: Own) => T): T => {
  'worklet';
  const objects: SkiaObject[] = [];
  try {
    return operation(object => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach(object => object.dispose());
  }
};
