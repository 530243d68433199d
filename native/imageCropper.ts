import RNFS from 'react-native-fs';
import ImagePicker, {
  type CropRect as PixelCropRect,
} from 'react-native-image-crop-picker';
import {clamp, type CropRect, type Size} from '../domain/geometry';
import type {CropRequest, ImageCropper} from '../services/imageCropper';
import {fileStorage} from './fileStorage';
import {toFileUri} from './fileUri';

const CROPPER_CACHE_PATH = `${RNFS.TemporaryDirectoryPath}/react-native-image-crop-picker`;

/** Android 28 and 29 request storage access before the cropper opens. */
const DISMISSAL_CODES = ['E_PICKER_CANCELLED', 'E_NO_LIBRARY_PERMISSION'];

const APPEARANCE_OPTIONS = {
  cropperToolbarColor: '#000000',
  cropperToolbarWidgetColor: '#F5F3EF',
  cropperCancelColor: '#F5F3EF',
  cropperChooseColor: '#FFB224',
  cropperStatusBarLight: false,
  cropperNavigationBarLight: false,
};

const openCropper = ({path, cellSize, labels}: CropRequest) =>
  ImagePicker.openCropper({
    ...APPEARANCE_OPTIONS,
    mediaType: 'photo',
    path: toFileUri(path),
    width: cellSize.width,
    height: cellSize.height,
    cropperToolbarTitle: labels.title,
    cropperChooseText: labels.confirm,
    cropperCancelText: labels.cancel,
    // `cropRect` has no angle, so the user must not rotate.
    cropperRotateButtonsHidden: true,
    hideBottomControls: true,
  }).catch(error => {
    if (DISMISSAL_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  });

const toCropRect = (rect: PixelCropRect, imageSize: Size): CropRect => {
  const w = Math.min(1, rect.width / imageSize.width);
  const h = Math.min(1, rect.height / imageSize.height);
  return {
    x: clamp(rect.x / imageSize.width, 0, 1 - w),
    y: clamp(rect.y / imageSize.height, 0, 1 - h),
    w,
    h,
  };
};

export const imageCropper: ImageCropper = {
  pickCrop: async request => {
    const output = await openCropper(request);
    if (!output) {
      return null;
    }
    // A copy that cannot be deleted must not cost the user their crop.
    await ImagePicker.cleanSingle(output.path).catch(() => {});
    const {cropRect} = output;
    // Android reports −1 for a value that it lacks.
    return cropRect && cropRect.width > 0 && cropRect.height > 0
      ? toCropRect(cropRect, request.imageSize)
      : null;
  },
  // The library's `clean` would request storage access at launch on Android 28 and 29.
  clearCache: () => fileStorage.deleteFile(CROPPER_CACHE_PATH),
};
