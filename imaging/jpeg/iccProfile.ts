import {createView, decodeLatin1} from './bytes';

const TAG_TABLE_OFFSET = 132;
const TAG_BYTE_COUNT = 12;

/** The primaries of Display P3, adapted to D50. */
const DISPLAY_P3_COLORANTS = {
  rXYZ: [0.5151, 0.2412, -0.0011],
  gXYZ: [0.292, 0.6922, 0.0419],
  bXYZ: [0.1571, 0.0666, 0.7841],
};

/** Vendors round the primaries differently. Those of sRGB differ by up to 0.09. */
const COLORANT_TOLERANCE = 0.01;

/** Returns the XYZ values of a tag, or null if it is absent or out of bounds. */
const readColorant = (profile: Uint8Array, name: string): number[] | null => {
  const view = createView(profile);
  const tableEndOffset = Math.min(
    profile.length,
    TAG_TABLE_OFFSET + TAG_BYTE_COUNT * view.getUint32(TAG_TABLE_OFFSET - 4),
  );
  for (
    let offset = TAG_TABLE_OFFSET;
    offset + TAG_BYTE_COUNT <= tableEndOffset;
    offset += TAG_BYTE_COUNT
  ) {
    if (decodeLatin1(profile.subarray(offset, offset + 4)) === name) {
      const valueOffset = view.getUint32(offset + 4) + 8;
      return valueOffset + 12 <= profile.length
        ? [0, 4, 8].map(step => view.getInt32(valueOffset + step) / 0x10000)
        : null;
    }
  }
  return null;
};

export const isDisplayP3Profile = (profile: Uint8Array): boolean =>
  profile.length >= TAG_TABLE_OFFSET &&
  Object.entries(DISPLAY_P3_COLORANTS).every(([name, expectedValues]) =>
    readColorant(profile, name)?.every(
      (value, index) =>
        Math.abs(value - (expectedValues[index] ?? 0)) < COLORANT_TOLERANCE,
    ),
  );
