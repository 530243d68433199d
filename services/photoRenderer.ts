import type {SkImage} from '@shopify/react-native-skia';
import type {Size} from '../domain/geometry';
import type {
  CollageRequest,
  PhotoRequest,
  RenderedPhoto,
} from '../domain/renderRequests';

export interface PreviewImage {
  /** Upright and sRGB. The caller disposes it. */
  image: SkImage;
  /** The upright size of the file, before downscaling. */
  sourceSize: Size;
}

/**
 * Decodes, draws and encodes off the JS thread, one request at a time. Each
 * method rejects if a source is unreadable, not a JPEG, or too large.
 */
export interface PhotoRenderer {
  renderPhoto(request: PhotoRequest): Promise<RenderedPhoto>;
  renderCollage(request: CollageRequest): Promise<RenderedPhoto>;
  /** Resolves with a JPEG in base64. */
  renderThumbnail(sourcePath: string): Promise<string>;
  /** Decodes a photo for display, with at most `maxSidePx` on its long side. */
  loadPreviewImage(
    sourcePath: string,
    maxSidePx: number,
  ): Promise<PreviewImage>;
}
