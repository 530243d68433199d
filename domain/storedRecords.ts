import {type CaptureJob, JOB_FAILURES, JOB_FORMAT_VERSION} from './captureJob';
import {
  type ColorSettings,
  type GradeValues,
  MOOD_IDS,
  type Tint,
} from './color';
import type {EditValues} from './edits';
import type {CropRect} from './geometry';
import {
  type Exposure,
  type FileLocation,
  MEDIA_FORMAT_VERSION,
  type MediaItem,
} from './media';
import type {CaptureSettings} from './renderParams';
import type {CaptureTime} from './renderRequests';

/** Names a media file that launch deletes unless the record of `id` refers to it. */
export type OrphanMarker = FileLocation & Pick<MediaItem, 'id'>;

// Plain predicates instead of yup, because launch validates every record in the library.
type Predicate = (value: unknown) => boolean;

const isString: Predicate = value => typeof value === 'string';
const isNumber: Predicate = value => typeof value === 'number';
const isBoolean: Predicate = value => typeof value === 'boolean';
const isPositive: Predicate = value => typeof value === 'number' && value > 0;

const isTimestamp: Predicate = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

const isRelativePath: Predicate = value =>
  typeof value === 'string' && /^\w+(\/\w[\w.-]*)+$/.test(value);

const isOneOf =
  (values: readonly unknown[]): Predicate =>
  value =>
    values.includes(value);

const isNullOr =
  (predicate: Predicate): Predicate =>
  value =>
    value === null || predicate(value);

const hasFields = <Shape>(predicates: Record<keyof Shape, Predicate>) => {
  const fields = Object.keys(predicates) as (keyof Shape)[];
  return (value: unknown): value is Shape =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(field => predicates[field]((value as Shape)[field]));
};

const isMediaType = isOneOf(['photo', 'video']);
const isStorageLocation = isOneOf(['internal', 'sd']);
const isMoodId = isOneOf(MOOD_IDS);
const isTint = hasFields<Tint>({hue: isNumber, amount: isNumber});

const isGrade = hasFields<GradeValues>({
  shadow: isTint,
  mid: isTint,
  highlight: isTint,
});

const isExposure = hasFields<Exposure>({
  exposureTimeSeconds: isNullOr(isNumber),
  fNumber: isNullOr(isNumber),
  iso: isNullOr(isNumber),
});

const isEditValues = hasFields<EditValues>({
  brightness: isNumber,
  contrast: isNumber,
  highlights: isNumber,
  shadows: isNumber,
  saturation: isNumber,
  warmth: isNumber,
  sharpness: isNumber,
  vignette: isNumber,
  crop: hasFields<CropRect>({
    x: isNumber,
    y: isNumber,
    w: isPositive,
    h: isPositive,
  }),
  rotation: isOneOf([0, 90, 180, 270]),
});

export const isMediaItem = hasFields<MediaItem>({
  formatVersion: isOneOf([MEDIA_FORMAT_VERSION]),
  id: isString,
  sequenceNumber: isNumber,
  type: isMediaType,
  uri: isRelativePath,
  thumbUri: isRelativePath,
  sourceImageUri: isNullOr(isRelativePath),
  createdAt: isTimestamp,
  width: isPositive,
  height: isPositive,
  durationMs: isNullOr(isNumber),
  focalMm: isNullOr(isPositive),
  lensFocalMm: isNullOr(isPositive),
  moodId: isNullOr(isMoodId),
  moodIntensity: isNullOr(isNumber),
  grade: isNullOr(isGrade),
  exposure: isNullOr(isExposure),
  favorite: isBoolean,
  storage: isStorageLocation,
  cardId: isNullOr(isString),
  sourceId: isNullOr(isString),
  edits: isNullOr(isEditValues),
  sizeBytes: isNumber,
  watermarked: isBoolean,
});

export const isCaptureJob = hasFields<CaptureJob>({
  formatVersion: isOneOf([JOB_FORMAT_VERSION]),
  id: isString,
  sequenceNumber: isNumber,
  type: isMediaType,
  sourceUri: isRelativePath,
  cameraFilePath: isNullOr(isString),
  captureTime: hasFields<CaptureTime>({
    epochMs: isNumber,
    utcOffsetMinutes: isNumber,
  }),
  settings: hasFields<CaptureSettings>({
    focalMm: isPositive,
    color: hasFields<ColorSettings>({
      moodId: isMoodId,
      moodIntensity: isNumber,
      grade: isNullOr(isGrade),
    }),
    hasWatermark: isBoolean,
  }),
  lensFocalMm: isPositive,
  storage: isStorageLocation,
  attemptCount: isNumber,
  failure: isNullOr(isOneOf(JOB_FAILURES)),
});

export const isOrphanMarker = hasFields<OrphanMarker>({
  id: isString,
  storage: isStorageLocation,
  cardId: isNullOr(isString),
  uri: isRelativePath,
});
