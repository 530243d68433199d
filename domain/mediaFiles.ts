import type {MediaItem} from './media';
import {
  MEDIA_DIRECTORY,
  RECORDING_DIRECTORY,
  SOURCE_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from './storageLayout';

/** A prefix, because the video exporter requires the ".mp4" extension. */
const TEMPORARY_PREFIX = 'partial_';

/** Milliseconds since the Unix epoch have 13 digits until the year 2286. */
const padTimestamp = (value: number) => String(value).padStart(13, '0');

/**
 * Follows the clock but never decreases. The clock keeps the order even if
 * `lastSequenceNumber` was not stored before the process died.
 */
export const getNextSequenceNumber = (
  lastSequenceNumber: number,
  nowMs: number,
): number => Math.max(lastSequenceNumber + 1, Math.floor(nowMs));

export const getMediaUri = ({
  id,
  sequenceNumber,
  type,
}: Pick<MediaItem, 'id' | 'sequenceNumber' | 'type'>): string => {
  const name = `Sixprime_${padTimestamp(sequenceNumber)}_${id.slice(-8)}`;
  return `${MEDIA_DIRECTORY}/${name}.${type === 'photo' ? 'jpg' : 'mp4'}`;
};

export const getThumbUri = (id: string): string =>
  `${THUMBNAIL_DIRECTORY}/${id}.jpg`;

export const getRecordingUri = (id: string): string =>
  `${RECORDING_DIRECTORY}/${id}.mp4`;

/** The name holds the capture time, so expiry does not depend on any record. */
export const getSourceImageUri = (id: string, capturedAtMs: number): string =>
  `${SOURCE_DIRECTORY}/${padTimestamp(capturedAtMs)}_${id}.jpg`;

const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const getDirectoryPath = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export const getSourceImageTimeMs = (sourceImageUri: string): number =>
  Number.parseInt(getFileName(sourceImageUri), 10);

export const getTemporaryPath = (path: string): string =>
  `${getDirectoryPath(path)}/${TEMPORARY_PREFIX}${getFileName(path)}`;

export const isTemporaryFile = (path: string): boolean =>
  getFileName(path).startsWith(TEMPORARY_PREFIX);
