import {Skia} from '@shopify/react-native-skia';
import type {ColorSettings} from '../domain/color';
import {runWithDisposal} from './disposal';
import {drawColoredImage} from './drawPhoto';
import {getRgbaInfo, renderImage} from './surface';

/** Lattice points per axis: every fifth 8-bit level. The usual 33 is up to 4/255 off near clipping. */
export const LUT_SIZE = 52;

const LATTICE_SIZE = {width: LUT_SIZE ** 2, height: LUT_SIZE};

type Channel = 'red' | 'blue';

const createIdentityLattice = (fastestChannel: Channel): Uint8Array => {
  const pixels = new Uint8Array(4 * LUT_SIZE ** 3).fill(255);
  const getLevel = (index: number) =>
    (Math.floor(index) % LUT_SIZE) * (255 / (LUT_SIZE - 1));
  const fastestOffset = fastestChannel === 'red' ? 0 : 2;
  for (let index = 0; index < LUT_SIZE ** 3; index++) {
    pixels[4 * index + fastestOffset] = getLevel(index);
    pixels[4 * index + 1] = getLevel(index / LUT_SIZE);
    pixels[4 * index + 2 - fastestOffset] = getLevel(index / LUT_SIZE ** 2);
  }
  return pixels;
};

/** Returns the RGBA bytes of the identity lattice, drawn in `color`. */
const renderLattice = (color: ColorSettings, fastestChannel: Channel) =>
  runWithDisposal(own => {
    const info = getRgbaInfo(LATTICE_SIZE);
    const data = Skia.Data.fromBytes(createIdentityLattice(fastestChannel));
    const lattice = Skia.Image.MakeImage(info, own(data), 4 * info.width);
    if (!lattice) {
      throw new Error(`Cannot create a lattice of LUT_SIZE ${LUT_SIZE}`);
    }
    own(lattice);
    const image = renderImage(LATTICE_SIZE, 'cpu', canvas =>
      drawColoredImage(canvas, lattice, {x: 0, y: 0, ...LATTICE_SIZE}, color),
    );
    const pixels = own(image).readPixels(0, 0, info);
    if (!pixels) {
      throw new Error(`Cannot read a lattice of LUT_SIZE ${LUT_SIZE}`);
    }
    return pixels;
  });

/** For Android's `SingleColorLut`: signed 32-bit ARGB integers, with blue varying fastest. */
export const createArgbLut = (color: ColorSettings): number[] => {
  const pixels = renderLattice(color, 'blue');
  const view = new DataView(pixels.buffer, pixels.byteOffset);
  return Array.from(
    {length: LUT_SIZE ** 3},
    (_, index) => Math.floor(view.getUint32(4 * index) / 256) - 2 ** 24,
  );
};

/** For iOS's `CIColorCube`: RGBA values from 0 to 1, with red varying fastest. */
export const createRgbaFloatLut = (color: ColorSettings): number[] =>
  Array.from(renderLattice(color, 'red'), value => value / 255);
