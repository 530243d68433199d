import type {CaptureJob} from '../../domain/captureJob';
import type {MediaItem} from '../../domain/media';
import {
  isCaptureJob,
  isMediaItem,
  isOrphanMarker,
  type OrphanMarker,
} from '../../domain/storedRecords';
import type {KeyValueStore} from '../../services/keyValueStore';
import {parseJson} from '../parseJson';
import {splitIntoBatches} from './batches';

/** Below SQLite's limit of 999 variables in one statement. */
const READ_BATCH_SIZE = 500;

export interface ReadResult<Value> {
  values: Value[];
  /** The records that failed to read, are corrupt, or have a newer format. */
  unreadableIds: string[];
}

/** After a failed batch, reads each key alone, so that one bad value affects only itself. */
const readBatch = (keyValueStore: KeyValueStore, keys: string[]) =>
  keyValueStore.getMany(keys).catch(async () => {
    const texts: Record<string, string | null> = {};
    for (const key of keys) {
      texts[key] = await keyValueStore.getItem(key).catch(() => null);
    }
    return texts;
  });

/** Stores each value as JSON under its own key, `<keyPrefix><id>`. */
const createCollection = <Value>(
  keyPrefix: string,
  getId: (value: Value) => string,
  isValid: (value: unknown) => value is Value,
) => ({
  write: (keyValueStore: KeyValueStore, value: Value) =>
    keyValueStore.setItem(keyPrefix + getId(value), JSON.stringify(value)),

  remove: (keyValueStore: KeyValueStore, value: Value) =>
    keyValueStore.removeItem(keyPrefix + getId(value)),

  /** Never rejects. */
  readAll: async (keyValueStore: KeyValueStore, allKeys: string[]) => {
    const result: ReadResult<Value> = {values: [], unreadableIds: []};
    const keys = allKeys.filter(key => key.startsWith(keyPrefix));
    for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
      const texts = await readBatch(keyValueStore, batch);
      for (const key of batch) {
        const id = key.slice(keyPrefix.length);
        const value = parseJson(texts[key] ?? '');
        if (isValid(value) && getId(value) === id) {
          result.values.push(value);
        } else {
          result.unreadableIds.push(id);
        }
      }
    }
    return result;
  },
});

export const itemRecords = createCollection<MediaItem>(
  'media:',
  item => item.id,
  isMediaItem,
);

export const jobRecords = createCollection<CaptureJob>(
  'job:',
  job => job.id,
  isCaptureJob,
);

export const orphanMarkers = createCollection<OrphanMarker>(
  'orphan:',
  marker => `${marker.storage}:${marker.id}`,
  isOrphanMarker,
);
