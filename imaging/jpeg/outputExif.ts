import type {Size} from '../../domain/geometry';
import type {Exposure} from '../../domain/media';
import type {CaptureTime} from '../../domain/renderRequests';
import {decodeLatin1, encodeLatin1} from './bytes';
import {
  type Exif,
  type ExifField,
  FIELD_TYPE,
  findField,
  getFieldNumber,
  TAG,
} from './exif';

// Only these tags are copied, so no location, serial number or maker note is.
const COPIED_IMAGE_TAGS = [TAG.make, TAG.model];
const COPIED_PHOTO_TAGS = [
  TAG.exposureTime,
  TAG.fNumber,
  TAG.iso,
  TAG.exposureBias,
  TAG.flash,
  TAG.focalLength,
];

const SOFTWARE_NAME = 'Sixprime';
const UPRIGHT_ORIENTATION = 1;
const SRGB_COLOR_SPACE = 1;
const DATE_TIME_PATTERN = /^[1-9]\d{3}:\d\d:\d\d \d\d:\d\d:\d\d/;
const OFFSET_PATTERN = /^[+-]\d\d:\d\d/;

interface OutputDescription {
  size: Size;
  /** Null for a collage. */
  focalMm: number | null;
  captureTime: CaptureTime;
}

const createTextField = (tag: number, text: string): ExifField => ({
  tag,
  type: FIELD_TYPE.ascii,
  values: encodeLatin1(`${text}\0`),
});

const createShortField = (tag: number, value: number): ExifField => ({
  tag,
  type: FIELD_TYPE.short,
  values: [value],
});

const copyFields = (fields: ExifField[], tags: number[]): ExifField[] =>
  tags.flatMap(tag => findField(fields, tag) ?? []);

const matchText = (fields: ExifField[], tag: number, pattern: RegExp) => {
  const bytes = Uint8Array.from(findField(fields, tag)?.values ?? []);
  return decodeLatin1(bytes).match(pattern)?.[0];
};

const formatCaptureTime = ({epochMs, utcOffsetMinutes}: CaptureTime) => {
  const localIso = new Date(epochMs + utcOffsetMinutes * 60_000).toISOString();
  const offsetIso = new Date(Math.abs(utcOffsetMinutes) * 60_000).toISOString();
  return {
    dateTime: localIso.slice(0, 19).replace(/-/g, ':').replace('T', ' '),
    subseconds: localIso.slice(20, 23),
    offset: `${utcOffsetMinutes < 0 ? '-' : '+'}${offsetIso.slice(11, 16)}`,
  };
};

/** The source's time has priority. Many Android cameras write it without an offset. */
const createTimeFields = (fields: ExifField[], captureTime: CaptureTime) => {
  const fallback = formatCaptureTime(captureTime);
  const dateTime = matchText(fields, TAG.dateTimeOriginal, DATE_TIME_PATTERN);
  const offset = matchText(fields, TAG.offsetTimeOriginal, OFFSET_PATTERN);
  const subseconds = matchText(fields, TAG.subSecTimeOriginal, /^\d+/);
  const time = dateTime
    ? {dateTime, offset: offset ?? fallback.offset, subseconds}
    : fallback;
  return [
    createTextField(TAG.dateTimeOriginal, time.dateTime),
    createTextField(TAG.offsetTimeOriginal, time.offset),
    createTextField(TAG.subSecTimeOriginal, time.subseconds ?? '000'),
  ];
};

/** A collage has no focal length, and neither has an edit of one. */
const isCollage = ({imageFields, photoFields}: Exif): boolean =>
  matchText(imageFields, TAG.software, /^\w+/) === SOFTWARE_NAME &&
  !findField(photoFields, TAG.focalLengthIn35mmFilm);

/** Returns the EXIF of a saved photo whose source has `sourceExif`. */
export const createOutputExif = (
  sourceExif: Exif,
  {size, focalMm, captureTime}: OutputDescription,
): Exif => ({
  imageFields: [
    ...copyFields(sourceExif.imageFields, COPIED_IMAGE_TAGS),
    createShortField(TAG.orientation, UPRIGHT_ORIENTATION),
    createTextField(TAG.software, SOFTWARE_NAME),
  ],
  photoFields: [
    ...copyFields(sourceExif.photoFields, COPIED_PHOTO_TAGS),
    ...createTimeFields(sourceExif.photoFields, captureTime),
    {
      tag: TAG.exifVersion,
      type: FIELD_TYPE.undefined,
      values: encodeLatin1('0232'),
    },
    createShortField(TAG.colorSpace, SRGB_COLOR_SPACE),
    createShortField(TAG.pixelXDimension, size.width),
    createShortField(TAG.pixelYDimension, size.height),
    ...(focalMm && !isCollage(sourceExif)
      ? [createShortField(TAG.focalLengthIn35mmFilm, focalMm)]
      : []),
  ],
});

/** Returns null when the camera wrote none of the values. */
export const getExposure = ({photoFields}: Exif): Exposure | null => {
  // Cameras write 0 for a value that they do not know.
  const getValue = (tag: number) => getFieldNumber(photoFields, tag) || null;
  const exposure = {
    exposureTimeSeconds: getValue(TAG.exposureTime),
    fNumber: getValue(TAG.fNumber),
    iso: getValue(TAG.iso),
  };
  return Object.values(exposure).some(Boolean) ? exposure : null;
};
