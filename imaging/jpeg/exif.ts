export const EXIF_IDENTIFIER = 'Exif\0\0';

export const FIELD_TYPE = {
  ascii: 2,
  short: 3,
  long: 4,
  rational: 5,
  undefined: 7,
  signedRational: 10,
};

export const VALUE_BYTE_COUNTS: Partial<Record<number, number>> = {
  [FIELD_TYPE.ascii]: 1,
  [FIELD_TYPE.short]: 2,
  [FIELD_TYPE.long]: 4,
  [FIELD_TYPE.rational]: 8,
  [FIELD_TYPE.undefined]: 1,
  [FIELD_TYPE.signedRational]: 8,
};

export const TAG = {
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  software: 0x0131,
  exifDirectory: 0x8769,
  exposureTime: 0x829a,
  fNumber: 0x829d,
  iso: 0x8827,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  exposureBias: 0x9204,
  flash: 0x9209,
  focalLength: 0x920a,
  subSecTimeOriginal: 0x9291,
  colorSpace: 0xa001,
  pixelXDimension: 0xa002,
  pixelYDimension: 0xa003,
  focalLengthIn35mmFilm: 0xa405,
};

export const ENTRY_BYTE_COUNT = 12;

export interface ExifField {
  tag: number;
  type: number;
  /** Integers. A rational takes two: its numerator and its denominator. */
  values: number[];
}

/** The fields of IFD0 and of the Exif IFD. GPS and thumbnail directories are never read. */
export interface Exif {
  imageFields: ExifField[];
  photoFields: ExifField[];
}

export const EMPTY_EXIF: Exif = {imageFields: [], photoFields: []};

export const isRationalType = (type: number): boolean =>
  type === FIELD_TYPE.rational || type === FIELD_TYPE.signedRational;

export const findField = (fields: ExifField[], tag: number) =>
  fields.find(field => field.tag === tag);

/** Returns the first value of a numeric field, or null if it is absent or not finite. */
export const getFieldNumber = (
  fields: ExifField[],
  tag: number,
): number | null => {
  const field = findField(fields, tag);
  if (!field || field.type === FIELD_TYPE.ascii) {
    return null;
  }
  const [first = NaN, second = NaN] = field.values;
  const value = isRationalType(field.type) ? first / second : first;
  return Number.isFinite(value) ? value : null;
};
