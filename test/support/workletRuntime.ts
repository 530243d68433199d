import vm from 'node:vm';
import {Skia} from '@shopify/react-native-skia';

const isSkiaObject = value => value === Skia || '__typename__' in value;

const mapValues = (object, transform) =>
  Array.isArray(object)
    ? Array.from(object, transform)
    : Object.fromEntries(
        Object.entries(object).map(([key, value]) => [key, transform(value)]),
      );

/** As on a phone, bytes become an object with a key for each, and an `Error` arrives empty. */
const copyOut = value =>
  typeof value !== 'object' || value === null || isSkiaObject(value)
    ? value
    : mapValues(value, copyOut);

/**
 * Stands in for `runOnRuntimeAsync`. It evaluates the code that the Babel plugin
 * extracted, in a context that has nothing but each worklet's captured values.
 */
export const runOnIsolatedRuntime = async (_runtime, worklet, ...args) => {
  const context = vm.createContext({});
  const copyIn = value => {
    if (typeof value === 'function') {
      return value.__workletHash
        ? vm
            .runInContext(`(${value.__initData.code})`, context)
            .bind({__closure: copyIn(value.__closure)})
        : () => {
            throw new Error(`${value.name} is not a worklet`);
          };
    }
    if (typeof value !== 'object' || value === null || isSkiaObject(value)) {
      return value;
    }
    return ArrayBuffer.isView(value)
      ? new Uint8Array(value.buffer.slice(0))
      : mapValues(value, copyIn);
  };
  try {
    return copyOut(copyIn(worklet)(...copyIn(args)));
  } catch (error) {
    throw copyOut(error);
  }
};
