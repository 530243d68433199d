import {LUT_SIZE} from '../../../imaging/colorLut';

const RED_STRIDE = 4;
const GREEN_STRIDE = RED_STRIDE * LUT_SIZE;
const BLUE_STRIDE = GREEN_STRIDE * LUT_SIZE;

// Dividing by slightly more than 255 keeps white inside the last cell.
const LEVEL_TO_LATTICE = (LUT_SIZE - 1) / 255.001;

const mix = (from: number, to: number, fraction: number) =>
  from + (to - from) * fraction;

/** Maps RGBA `pixels` in place through the result of `createRgbaFloatLut`, interpolating trilinearly. */
export const applyLut = (pixels: Uint8ClampedArray, lut: Float32Array) => {
  const sampleRow = (index: number, red: number) =>
    mix(lut[index]!, lut[index + RED_STRIDE]!, red);
  const samplePlane = (index: number, red: number, green: number) =>
    mix(sampleRow(index, red), sampleRow(index + GREEN_STRIDE, red), green);

  for (let offset = 0; offset < pixels.length; offset += 4) {
    const red = pixels[offset]! * LEVEL_TO_LATTICE;
    const green = pixels[offset + 1]! * LEVEL_TO_LATTICE;
    const blue = pixels[offset + 2]! * LEVEL_TO_LATTICE;
    const cellIndex =
      Math.floor(red) * RED_STRIDE +
      Math.floor(green) * GREEN_STRIDE +
      Math.floor(blue) * BLUE_STRIDE;
    const redFraction = red - Math.floor(red);
    const greenFraction = green - Math.floor(green);
    const blueFraction = blue - Math.floor(blue);
    for (let channel = 0; channel < 3; channel++) {
      const index = cellIndex + channel;
      const lower = samplePlane(index, redFraction, greenFraction);
      const upper = samplePlane(
        index + BLUE_STRIDE,
        redFraction,
        greenFraction,
      );
      pixels[offset + channel] = 255 * mix(lower, upper, blueFraction);
    }
  }
};
