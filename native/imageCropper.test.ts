import RNFS from 'react-native-fs';
import ImagePicker from 'react-native-image-crop-picker';
import {imageCropper} from './imageCropper';

jest.mock('react-native-fs', () =>
  require('../test/support/reactNativeFs').createReactNativeFsMock(),
);
jest.mock('./specs/NativeSixprime', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  cleanSingle: jest.fn(async () => {}),
}));

const REQUEST = {
  path: '/media/a.jpg',
  imageSize: {width: 4000, height: 3000},
  cellSize: {width: 600, height: 900},
  labels: {title: 'Crop', confirm: 'Done', cancel: 'Cancel'},
};
const CROP_RECT = {x: 1000, y: 750, width: 1000, height: 1500};

const pickCrop = cropRect => {
  ImagePicker.openCropper.mockResolvedValue({path: '/output.jpg', cropRect});
  return imageCropper.pickCrop(REQUEST);
};

describe('imageCropper', () => {
  it('locks the crop to the cell and disables rotation', async () => {
    await pickCrop(CROP_RECT);

    expect(ImagePicker.openCropper.mock.lastCall[0]).toMatchObject({
      path: 'file:///media/a.jpg',
      width: 600,
      height: 900,
      cropperRotateButtonsHidden: true,
      hideBottomControls: true,
    });
  });

  it('converts pixels to fractions of the image', async () => {
    expect(await pickCrop(CROP_RECT)).toEqual({
      x: 0.25,
      y: 0.25,
      w: 0.25,
      h: 0.5,
    });
  });

  it('clamps a crop that exceeds the image', async () => {
    const crop = await pickCrop({x: 2001, y: -1, width: 2000, height: 3001});

    expect(crop).toEqual({x: 0.5, y: 0, w: 0.5, h: 1});
  });

  it.each([null, {x: -1, y: -1, width: -1, height: -1}])(
    'resolves with null for cropRect %j',
    async cropRect => {
      expect(await pickCrop(cropRect)).toBeNull();
    },
  );

  it('deletes the re-encoded output', async () => {
    await pickCrop(CROP_RECT);

    expect(ImagePicker.cleanSingle).toHaveBeenCalledWith('/output.jpg');
  });

  it.each(['E_PICKER_CANCELLED', 'E_NO_LIBRARY_PERMISSION'])(
    'resolves with null after %s',
    async code => {
      ImagePicker.openCropper.mockRejectedValue({code});

      expect(await imageCropper.pickCrop(REQUEST)).toBeNull();
    },
  );

  it('rejects after any other error', async () => {
    const error = {code: 'E_CROPPER_IMAGE_NOT_FOUND'};
    ImagePicker.openCropper.mockRejectedValue(error);

    await expect(imageCropper.pickCrop(REQUEST)).rejects.toBe(error);
  });

  it("clears the library's cache directory", async () => {
    RNFS.paths.add('/tmp/react-native-image-crop-picker');

    await imageCropper.clearCache();

    expect([...RNFS.paths]).toEqual([]);
  });
});
