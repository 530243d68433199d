import type {Rect, Size} from '../../domain/geometry';
import {MAX_IMAGE_SIDE_PX} from '../../domain/imageLimits';
import {parseExifOrientation, toStoredRect} from '../orientation';
import type {EncodedSource} from '../sourceImage';
import {decodeExif} from './decodeExif';
import {
  EMPTY_EXIF,
  type Exif,
  EXIF_IDENTIFIER,
  getFieldNumber,
  TAG,
} from './exif';
import {isDisplayP3Profile} from './iccProfile';
import {
  APP1_MARKER,
  APP2_MARKER,
  findPayloads,
  readSegments,
  readStoredSize,
  writeStoredHeight,
} from './segments';

const ICC_IDENTIFIER = 'ICC_PROFILE\0';

/** The identifier, the chunk's index and the chunk count. */
const ICC_HEADER_BYTE_COUNT = ICC_IDENTIFIER.length + 2;

/** Covers the reach of chroma upsampling and of the sharpness kernel. */
const ROW_MARGIN_PX = 32;

const assertSupportedSize = ({width, height}: Size) => {
  if (width === 0 || height === 0) {
    throw new Error(`Image size ${width}×${height} is empty`);
  }
  if (Math.max(width, height) > MAX_IMAGE_SIDE_PX) {
    throw new Error(
      `Image size ${width}×${height} exceeds MAX_IMAGE_SIDE_PX ${MAX_IMAGE_SIDE_PX}`,
    );
  }
};

/** Reads the headers of a JPEG without decoding it. Throws if it cannot be rendered. */
export const openJpeg = (
  fileBytes: Uint8Array,
): {source: EncodedSource; exif: Exif} => {
  // A copy, because it is changed below and Skia ignores the offset of a view.
  const bytes = new Uint8Array(fileBytes);
  const segments = readSegments(bytes);
  const storedSize = readStoredSize(segments);
  assertSupportedSize(storedSize);

  const exifPayloads = findPayloads(segments, APP1_MARKER, 'Exif\0');
  const exif = exifPayloads[0]
    ? decodeExif(exifPayloads[0].subarray(EXIF_IDENTIFIER.length))
    : EMPTY_EXIF;
  const orientation = parseExifOrientation(
    getFieldNumber(exif.imageFields, TAG.orientation),
  );
  const iccPayloads = findPayloads(segments, APP2_MARKER, ICC_IDENTIFIER);
  const isDisplayP3 = iccPayloads.some(payload =>
    isDisplayP3Profile(payload.subarray(ICC_HEADER_BYTE_COUNT)),
  );

  // Drawing applies both. Skia would rotate a second copy of the whole image,
  // and it converts no color on a phone, whose surfaces are untagged.
  [...exifPayloads, ...iccPayloads].forEach(payload => payload.fill(0, 0, 1));

  return {source: {bytes, storedSize, orientation, isDisplayP3}, exif};
};

/**
 * Shortens the image in `source.bytes` to the rows that `uprightRegion` needs.
 * Skia cannot decode a region, but it stops at the height in the frame header.
 */
export const omitRowsBelow = (
  source: EncodedSource,
  uprightRegion: Rect,
): void => {
  const {bytes, storedSize, orientation} = source;
  const {y, height} = toStoredRect(uprightRegion, storedSize, orientation);
  const rowCount = Math.min(storedSize.height, y + height + ROW_MARGIN_PX);
  writeStoredHeight(readSegments(bytes), rowCount);
};
