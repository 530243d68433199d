import {randomUUID} from 'node:crypto';
import {getCollageDetails} from '../../domain/itemDetails';
import {getMediaUri, getThumbUri} from '../../domain/mediaFiles';
import {createTestServices} from './services';

export const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

const toBase64Json = value =>
  Buffer.from(JSON.stringify(value)).toString('base64');

/** Renders a photo as JSON that records its request, so a truncated file does not parse. */
const createJsonRenderer = fileStorage => {
  const render = async (sourcePaths, request) => {
    await Promise.all(sourcePaths.map(path => fileStorage.readBytes(path)));
    return {
      width: 400,
      height: 300,
      exposure: null,
      jpegBase64: toBase64Json(request),
      thumbnailBase64: toBase64Json('thumbnail'),
    };
  };
  return {
    renderPhoto: request => render([request.sourcePath], request),
    renderCollage: request =>
      render(
        request.cells.map(cell => cell.sourcePath),
        request,
      ),
    renderThumbnail: async path => (await render([path], null)).thumbnailBase64,
  };
};

/** Advances only when told to. */
const createManualClock = () => {
  let nowMs = START_TIME_MS;
  return {
    getNowMs: () => nowMs,
    advanceByMs: durationMs => {
      nowMs += durationMs;
    },
  };
};

/** Returns services that outlive the app processes that `startApp` runs on them. */
export const createDevice = ({hasRealRenderer = false, ...storedData} = {}) => {
  const services = createTestServices(storedData);
  Object.assign(services.clock, createManualClock());
  if (!hasRealRenderer) {
    services.photoRenderer = createJsonRenderer(services.fileStorage);
  }
  return services;
};

/** Returns the paths of the files under `directoryPath`, sorted. */
export const listPaths = ({fileStorage}, directoryPath) =>
  [...fileStorage.files]
    .filter(([path, bytes]) => bytes && path.startsWith(`${directoryPath}/`))
    .map(([path]) => path)
    .sort();

export const listKeys = ({keyValueStore}, prefix) =>
  [...keyValueStore.values.keys()].filter(key => key.startsWith(prefix));

/** Parses a photo from the JSON renderer, or a fake video. */
export const readJsonFile = ({fileStorage}, path) =>
  JSON.parse(Buffer.from(fileStorage.files.get(path)).toString());

/** Makes the calls of `service[method]` wait until the returned function is called. */
export const suspendCalls = (service, method) => {
  const callMethod = service[method];
  let resume;
  const resumed = new Promise(resolve => {
    resume = resolve;
  });
  service[method] = async (...args) => {
    await resumed;
    return callMethod(...args);
  };
  return resume;
};

/** Rejects the calls of `service[method]` that match, until the returned function is called. */
export const failCalls = (service, method, matches = () => true) => {
  const callMethod = service[method];
  service[method] = (...args) =>
    matches(...args)
      ? Promise.reject(new Error(`Injected failure of ${method}`))
      : callMethod(...args);
  return () => {
    service[method] = callMethod;
  };
};

/** Stores `itemCount` photos with their thumbnails, in an order other than capture order. */
export const seedItems = ({fileStorage, keyValueStore}, itemCount) => {
  const bytes = new Uint8Array(1);
  fileStorage.files.set('/internal/media', null);
  fileStorage.files.set('/internal/thumbnails', null);
  for (let index = 0; index < itemCount; index++) {
    // 7919 is prime, so this visits every minute once.
    const sequenceNumber =
      START_TIME_MS - ((index * 7919) % itemCount) * 60_000;
    const identity = {id: randomUUID(), sequenceNumber, type: 'photo'};
    const item = {
      ...getCollageDetails(false, sequenceNumber),
      ...identity,
      formatVersion: 1,
      uri: getMediaUri(identity),
      thumbUri: getThumbUri(identity.id),
      width: 4032,
      height: 3024,
      durationMs: null,
      exposure: {exposureTimeSeconds: 0.01, fNumber: 1.8, iso: 100},
      favorite: false,
      storage: 'internal',
      cardId: null,
      sizeBytes: bytes.length,
    };
    keyValueStore.values.set(`media:${item.id}`, JSON.stringify(item));
    fileStorage.files.set(`/internal/${item.uri}`, bytes);
    fileStorage.files.set(`/internal/${item.thumbUri}`, bytes);
  }
};
