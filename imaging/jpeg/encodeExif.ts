import {fromByteArray} from 'base64-js';
import {encodeLatin1} from './bytes';
import {
  ENTRY_BYTE_COUNT,
  type Exif,
  EXIF_IDENTIFIER,
  type ExifField,
  FIELD_TYPE,
  isRationalType,
  TAG,
  VALUE_BYTE_COUNTS,
} from './exif';
import {APP1_MARKER, MARKER_PREFIX, SOI_MARKER} from './segments';

/** Big-endian, with IFD0 directly after the header. */
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];

const encodeInteger = (value: number, byteCount: number): number[] => {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, value);
  return Array.from(new Uint8Array(view.buffer, 4 - byteCount));
};

const padWithZeros = (bytes: number[], multiple: number): number[] =>
  Array.from(
    {length: Math.ceil(bytes.length / multiple) * multiple},
    (_, index) => bytes[index] ?? 0,
  );

/** Returns a directory that starts at `offset`, followed by the values that exceed an entry. */
const encodeDirectory = (fields: ExifField[], offset: number): number[] => {
  const dataOffset = offset + 2 + fields.length * ENTRY_BYTE_COUNT + 4;
  const entries: number[] = [];
  const data: number[] = [];
  const sortedFields = [...fields].sort((a, b) => a.tag - b.tag);
  for (const {tag, type, values} of sortedFields) {
    const count = isRationalType(type) ? values.length / 2 : values.length;
    const integerByteCount = Math.min(4, VALUE_BYTE_COUNTS[type] ?? 1);
    const bytes = values.flatMap(value =>
      encodeInteger(value, integerByteCount),
    );
    entries.push(
      ...encodeInteger(tag, 2),
      ...encodeInteger(type, 2),
      ...encodeInteger(count, 4),
    );
    if (bytes.length <= 4) {
      entries.push(...padWithZeros(bytes, 4));
    } else {
      entries.push(...encodeInteger(dataOffset + data.length, 4));
      data.push(...padWithZeros(bytes, 2));
    }
  }
  const nextDirectoryOffset = encodeInteger(0, 4);
  const entryCount = encodeInteger(fields.length, 2);
  return [...entryCount, ...entries, ...nextDirectoryOffset, ...data];
};

const encodeTiff = ({imageFields, photoFields}: Exif): number[] => {
  const encodeImageDirectory = (pointer: number) =>
    encodeDirectory(
      [
        ...imageFields,
        {tag: TAG.exifDirectory, type: FIELD_TYPE.long, values: [pointer]},
      ],
      TIFF_HEADER.length,
    );
  const photoOffset = TIFF_HEADER.length + encodeImageDirectory(0).length;
  return [
    ...TIFF_HEADER,
    ...encodeImageDirectory(photoOffset),
    ...encodeDirectory(photoFields, photoOffset),
  ];
};

/** Inserts an APP1 segment after the SOI marker of `jpegBase64`, without decoding the text. */
export const insertExif = (jpegBase64: string, exif: Exif): string => {
  // Four base64 characters are three bytes: SOI and the next marker's prefix.
  // Their replacement must also be a multiple of three bytes.
  const segment = padWithZeros(
    [0, 0, 0, 0, ...encodeLatin1(EXIF_IDENTIFIER), ...encodeTiff(exif)],
    3,
  );
  const segmentLength = encodeInteger(segment.length - 2, 2);
  segment.splice(0, 4, MARKER_PREFIX, APP1_MARKER, ...segmentLength);
  const bytes = [MARKER_PREFIX, SOI_MARKER, ...segment, MARKER_PREFIX];
  return fromByteArray(Uint8Array.from(bytes)) + jpegBase64.slice(4);
};
