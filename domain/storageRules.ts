import type {StorageLocation} from './media';
import {getSourceImageTimeMs} from './mediaFiles';

const MIN_FREE_BYTES = 200e6;

/** Above MIN_FREE_BYTES, so that a burst of captures does not reach the limit. */
const EVICTION_TARGET_FREE_BYTES = 250e6;

const SOURCE_IMAGE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** Left free by a recording and its export together. */
const RECORDING_RESERVE_BYTES = 100e6;

/** About a second of 4K video. */
export const MIN_RECORDING_BYTES = 10e6;

/** FAT32 limits a file to 4 GiB; the margin is for an export larger than its source. */
const MAX_SD_RECORDING_BYTES = 3.5e9;

export interface StoredFile {
  /** Relative to the root of its volume. */
  uri: string;
  sizeBytes: number;
}

export const isAlmostFull = (freeBytes: number): boolean =>
  freeBytes < MIN_FREE_BYTES;

const isSourceImageExpired = (uri: string, nowMs: number): boolean =>
  nowMs - getSourceImageTimeMs(uri) >= SOURCE_IMAGE_LIFETIME_MS;

/** Returns the expired `sourceImages`, and the next oldest until enough internal storage is free. */
export const getSourceImagesToEvict = (
  sourceImages: readonly StoredFile[],
  internalFreeBytes: number,
  nowMs: number,
): StoredFile[] => {
  if (internalFreeBytes >= EVICTION_TARGET_FREE_BYTES) {
    return sourceImages.filter(({uri}) => isSourceImageExpired(uri, nowMs));
  }
  const oldestFirst = [...sourceImages].sort(
    (a, b) => getSourceImageTimeMs(a.uri) - getSourceImageTimeMs(b.uri),
  );
  const evicted: StoredFile[] = [];
  let freeBytes = internalFreeBytes;
  for (const sourceImage of oldestFirst) {
    if (
      freeBytes < EVICTION_TARGET_FREE_BYTES ||
      isSourceImageExpired(sourceImage.uri, nowMs)
    ) {
      evicted.push(sourceImage);
      freeBytes += sourceImage.sizeBytes;
    }
  }
  return evicted;
};

interface RecordingSpace {
  destination: StorageLocation;
  internalFreeBytes: number;
  destinationFreeBytes: number;
  /** The size of the earlier recordings that still await their export. */
  queuedBytes: number;
}

/** A recording is written to internal storage, and coexists with its export on `destination`. */
export const getMaxRecordingBytes = ({
  destination,
  internalFreeBytes,
  destinationFreeBytes,
  queuedBytes,
}: RecordingSpace): number => {
  const usableBytes =
    destinationFreeBytes - queuedBytes - RECORDING_RESERVE_BYTES;
  return destination === 'internal'
    ? Math.floor(usableBytes / 2)
    : Math.min(
        usableBytes,
        internalFreeBytes - RECORDING_RESERVE_BYTES,
        MAX_SD_RECORDING_BYTES,
      );
};
