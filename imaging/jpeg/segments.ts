import type {Size} from '../../domain/geometry';
import {createView, decodeLatin1} from './bytes';

export const MARKER_PREFIX = 0xff;
export const SOI_MARKER = 0xd8;
export const APP1_MARKER = 0xe1;
export const APP2_MARKER = 0xe2;
const EOI_MARKER = 0xd9;
const SOS_MARKER = 0xda;

/** Baseline, extended and progressive: the frame types that Skia decodes. */
const SOF_MARKERS = [0xc0, 0xc1, 0xc2];
const FRAME_HEIGHT_OFFSET = 1;
const FRAME_WIDTH_OFFSET = 3;

interface Segment {
  marker: number;
  /** A view of the file's bytes, after the length field. */
  payload: Uint8Array;
}

const hasEndMarker = (scanBytes: Uint8Array): boolean => {
  // Gain maps and motion videos follow the marker, so it need not be last.
  let index = scanBytes.lastIndexOf(EOI_MARKER);
  while (index > 0 && scanBytes[index - 1] !== MARKER_PREFIX) {
    index = scanBytes.lastIndexOf(EOI_MARKER, index - 1);
  }
  return index > 0;
};

/** Returns the segments before the first scan. Throws unless `bytes` is a complete JPEG. */
export const readSegments = (bytes: Uint8Array): Segment[] => {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== SOI_MARKER) {
    throw new Error(`File of ${bytes.length} bytes is not a JPEG`);
  }
  const view = createView(bytes);
  const segments: Segment[] = [];
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (bytes[offset] !== MARKER_PREFIX || marker === MARKER_PREFIX) {
      // Decoders skip padding between segments.
      offset += 1;
    } else if (marker !== SOS_MARKER) {
      const endOffset = offset + 2 + view.getUint16(offset + 2);
      segments.push({marker, payload: bytes.subarray(offset + 4, endOffset)});
      offset = endOffset;
    } else if (hasEndMarker(bytes.subarray(offset))) {
      return segments;
    } else {
      break;
    }
  }
  throw new Error(`JPEG of ${bytes.length} bytes is truncated`);
};

/** Returns the payloads of the `marker` segments that start with `identifier`. */
export const findPayloads = (
  segments: Segment[],
  marker: number,
  identifier: string,
): Uint8Array[] =>
  segments
    .filter(segment => segment.marker === marker)
    .map(segment => segment.payload)
    .filter(
      payload =>
        decodeLatin1(payload.subarray(0, identifier.length)) === identifier,
    );

const getFrameHeader = (segments: Segment[]): DataView => {
  const frame = segments.find(({marker}) => SOF_MARKERS.includes(marker));
  if (!frame || frame.payload.length < FRAME_WIDTH_OFFSET + 2) {
    throw new Error('JPEG has no baseline or progressive frame header');
  }
  return createView(frame.payload);
};

export const readStoredSize = (segments: Segment[]): Size => {
  const header = getFrameHeader(segments);
  return {
    width: header.getUint16(FRAME_WIDTH_OFFSET),
    height: header.getUint16(FRAME_HEIGHT_OFFSET),
  };
};

export const writeStoredHeight = (segments: Segment[], height: number): void =>
  getFrameHeader(segments).setUint16(FRAME_HEIGHT_OFFSET, height);
