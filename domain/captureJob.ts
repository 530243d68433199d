import type {MediaType, StorageLocation} from './media';
import type {CaptureSettings} from './renderParams';
import type {CaptureTime} from './renderRequests';

export const JOB_FORMAT_VERSION = 1;

/** An attempt during which the process died counts too. */
export const MAX_JOB_ATTEMPTS = 2;

export const JOB_FAILURES = ['damaged', 'storageFull', 'error'] as const;

export type JobFailure = (typeof JOB_FAILURES)[number];

/** A capture that is not in the library yet. Its item takes the same `id`. */
export interface CaptureJob {
  formatVersion: typeof JOB_FORMAT_VERSION;
  id: string;
  sequenceNumber: number;
  type: MediaType;
  /** The uncropped photo or video, relative to the internal root. */
  sourceUri: string;
  /** The camera's temporary file, which is moved to `sourceUri`. Null for a video. */
  cameraFilePath: string | null;
  captureTime: CaptureTime;
  settings: CaptureSettings;
  lensFocalMm: number;
  storage: StorageLocation;
  attemptCount: number;
  /** Non-null while the job waits for the user to retry or discard it. */
  failure: JobFailure | null;
}

export const getCaptureTime = (epochMs: number): CaptureTime => ({
  epochMs,
  utcOffsetMinutes: 0 - new Date(epochMs).getTimezoneOffset(),
});

const EXPORT_DURATION_TOLERANCE_MS = 500;

/** An export may lose a few frames at its end, but no more. */
export const isExportComplete = (
  sourceDurationMs: number,
  outputDurationMs: number,
): boolean =>
  outputDurationMs >= sourceDurationMs - EXPORT_DURATION_TOLERANCE_MS;
