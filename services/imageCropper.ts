import type {CropRect, Size} from '../domain/geometry';

export interface CropRequest {
  /** An upright JPEG. */
  path: string;
  imageSize: Size;
  /** Whole pixels. The crop is locked to this aspect ratio. */
  cellSize: Size;
  labels: {title: string; confirm: string; cancel: string};
}

export interface ImageCropper {
  /** Opens a crop screen. Resolves with null if the user cancels or no crop is reported. */
  pickCrop(request: CropRequest): Promise<CropRect | null>;
  clearCache(): Promise<void>;
}
