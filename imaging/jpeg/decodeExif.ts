import {createView} from './bytes';
import {
  EMPTY_EXIF,
  ENTRY_BYTE_COUNT,
  type Exif,
  type ExifField,
  FIELD_TYPE,
  getFieldNumber,
  isRationalType,
  TAG,
  VALUE_BYTE_COUNTS,
} from './exif';

const LITTLE_ENDIAN_MARK = 0x4949;
const BIG_ENDIAN_MARK = 0x4d4d;

/** Larger values, such as maker notes, are skipped. This also bounds the segment that we write. */
const MAX_VALUE_BYTE_COUNT = 256;

interface Tiff {
  view: DataView;
  isLittleEndian: boolean;
}

const readInteger = (
  {view, isLittleEndian}: Tiff,
  type: number,
  offset: number,
): number => {
  switch (type) {
    case FIELD_TYPE.short:
      return view.getUint16(offset, isLittleEndian);
    case FIELD_TYPE.long:
    case FIELD_TYPE.rational:
      return view.getUint32(offset, isLittleEndian);
    case FIELD_TYPE.signedRational:
      return view.getInt32(offset, isLittleEndian);
    default:
      return view.getUint8(offset);
  }
};

/** Returns null for an entry of an unsupported type, or whose value is out of bounds. */
const readField = (tiff: Tiff, entryOffset: number): ExifField | null => {
  const tag = readInteger(tiff, FIELD_TYPE.short, entryOffset);
  const type = readInteger(tiff, FIELD_TYPE.short, entryOffset + 2);
  const count = readInteger(tiff, FIELD_TYPE.long, entryOffset + 4);
  const byteCount = count * (VALUE_BYTE_COUNTS[type] ?? 0);
  const valueOffset =
    byteCount <= 4
      ? entryOffset + 8
      : readInteger(tiff, FIELD_TYPE.long, entryOffset + 8);
  if (
    byteCount === 0 ||
    byteCount > MAX_VALUE_BYTE_COUNT ||
    valueOffset + byteCount > tiff.view.byteLength
  ) {
    return null;
  }
  const length = isRationalType(type) ? 2 * count : count;
  const values = Array.from({length}, (_, index) =>
    readInteger(tiff, type, valueOffset + (index * byteCount) / length),
  );
  return {tag, type, values};
};

const readDirectory = (tiff: Tiff, offset: number | null): ExifField[] => {
  if (offset === null || offset < 0 || offset + 2 > tiff.view.byteLength) {
    return [];
  }
  const length = Math.min(
    readInteger(tiff, FIELD_TYPE.short, offset),
    Math.floor((tiff.view.byteLength - offset - 2) / ENTRY_BYTE_COUNT),
  );
  return Array.from({length}).flatMap(
    (_, index) => readField(tiff, offset + 2 + index * ENTRY_BYTE_COUNT) ?? [],
  );
};

/** Returns the readable fields of the TIFF structure in an EXIF segment. Never throws. */
export const decodeExif = (tiffBytes: Uint8Array): Exif => {
  const view = createView(tiffBytes);
  const byteOrderMark = view.byteLength >= 8 ? view.getUint16(0) : 0;
  if (![LITTLE_ENDIAN_MARK, BIG_ENDIAN_MARK].includes(byteOrderMark)) {
    return EMPTY_EXIF;
  }
  const tiff = {view, isLittleEndian: byteOrderMark === LITTLE_ENDIAN_MARK};
  const imageFields = readDirectory(
    tiff,
    readInteger(tiff, FIELD_TYPE.long, 4),
  );
  const photoFields = readDirectory(
    tiff,
    getFieldNumber(imageFields, TAG.exifDirectory),
  );
  return {imageFields, photoFields};
};
