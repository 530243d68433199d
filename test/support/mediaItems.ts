import {FAKE_SD_ROOT_PATH} from '../../dev/fileStorage.fake';
import {getMediaUri, getThumbUri} from '../../domain/mediaFiles';

const LATEST_CAPTURE_MS = Date.parse('2027-01-10T12:00:00Z');

/** Returns a record for each of `overrides`, newest first, with ids "item-0", "item-1" and so on. */
export const createItems = (overrides, intervalMs = 1000) =>
  overrides.map((fields, index) => {
    const capturedAtMs = LATEST_CAPTURE_MS - index * intervalMs;
    const item = {
      formatVersion: 1,
      id: `item-${index}`,
      sequenceNumber: capturedAtMs,
      type: 'photo',
      sourceImageUri: null,
      createdAt: new Date(capturedAtMs).toISOString(),
      width: 3000,
      height: 4000,
      durationMs: fields.type === 'video' ? 12_000 : null,
      focalMm: 35,
      lensFocalMm: 24,
      moodId: 'natural',
      moodIntensity: 0,
      grade: null,
      exposure: null,
      favorite: false,
      storage: 'internal',
      cardId: fields.storage === 'sd' ? FAKE_SD_ROOT_PATH : null,
      sourceId: null,
      edits: null,
      sizeBytes: 1_400_000,
      watermarked: false,
      ...fields,
    };
    return {...item, uri: getMediaUri(item), thumbUri: getThumbUri(item.id)};
  });

export const getIds = items => items.map(item => item.id);
