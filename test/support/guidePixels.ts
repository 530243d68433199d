import sharp from 'sharp';
import {readSharpPixels} from './images';

const COMPARISON_SIZE = {width: 48, height: 64};

/** Leaves out the guide's own line and corners. */
const INSET_FRACTION = 0.04;

export const readInnerPixels = async image => {
  const {width, height} = await sharp(image).metadata();
  const left = Math.round(width * INSET_FRACTION);
  const top = Math.round(height * INSET_FRACTION);
  return readSharpPixels(
    sharp(image)
      .extract({left, top, width: width - 2 * left, height: height - 2 * top})
      .resize({...COMPARISON_SIZE, fit: 'fill'}),
  );
};

export const readGuidePixels = async ({page}) =>
  readInnerPixels(await page.getByTestId('guide').screenshot());
