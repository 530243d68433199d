import type {CropRect} from '../domain/geometry';
import type {CropRequest, ImageCropper} from '../services/imageCropper';
import {createObservable} from './observable';

/** `pickCrop` resolves at once with `result`; null is a cancel. */
export const createFakeImageCropper = () => {
  const result = createObservable<CropRect | null>(null);
  const requests: CropRequest[] = [];
  const imageCropper: ImageCropper = {
    pickCrop: async request => {
      requests.push(request);
      return result.get();
    },
    clearCache: async () => {},
  };
  return {...imageCropper, result, requests};
};
