import {Skia} from '@shopify/react-native-skia';
import {TINT_EFFECT} from '../../imaging/shaders';

/** Spies on Skia's decoder. `receivedBytes` holds the input of each call. */
export const spyOnDecoder = () => {
  const decode = CanvasKit.MakeImageFromEncoded;
  const receivedBytes = [];
  const spy = jest
    .spyOn(CanvasKit, 'MakeImageFromEncoded')
    .mockImplementation(bytes => {
      receivedBytes.push(Buffer.from(bytes));
      return decode(bytes);
    });
  return Object.assign(spy, {receivedBytes});
};

/** Returns every object whose methods create Skia objects. */
const getFactories = () => {
  const surface = Skia.Surface.Make(1, 1);
  const image = surface.makeImageSnapshot();
  image.dispose();
  surface.dispose();
  const members = Object.values(Skia).filter(
    value => typeof value === 'object',
  );
  return [
    Skia,
    ...[...members, surface, image, TINT_EFFECT].map(Object.getPrototypeOf),
  ].filter(factory => factory !== Object.prototype);
};

/** A canvas belongs to its surface, and a rectangle holds no native resource. */
const needsDisposal = value =>
  value?.__typename__ && !['Canvas', 'Rect'].includes(value.__typename__);

/**
 * Records the Skia objects created until `jest.restoreAllMocks()`. Each record has
 * the creating `method`, its `pixelCount`, and the records alive at its creation.
 */
export const trackSkiaObjects = () => {
  const records = [];
  const liveRecords = new Map();
  const track = (object, method) => {
    const pixelCount = object.width ? object.width() * object.height() : 0;
    const record = {method, pixelCount, siblings: [...liveRecords.values()]};
    records.push(record);
    liveRecords.set(object, record);
    const dispose = object.dispose.bind(object);
    object.dispose = () => {
      liveRecords.delete(object);
      dispose();
    };
  };
  for (const factory of getFactories()) {
    for (const method of Object.getOwnPropertyNames(factory)) {
      const create = factory[method];
      if (typeof create === 'function' && method !== 'constructor') {
        jest.spyOn(factory, method).mockImplementation(function (...args) {
          const result = create.apply(this, args);
          if (needsDisposal(result) && !liveRecords.has(result)) {
            track(result, method);
          }
          return result;
        });
      }
    }
  }
  return {
    records,
    getLeakedMethods: () => [...liveRecords.values()].map(({method}) => method),
    /** Returns the largest number of matching objects that were alive together. */
    getPeakCount: matches =>
      Math.max(
        0,
        ...records.map(
          record => [record, ...record.siblings].filter(matches).length,
        ),
      ),
  };
};

export const isDecodedSource = ({method}) => method === 'MakeImageFromEncoded';
