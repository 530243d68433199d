import {
  BlendMode,
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {type Size, toPixelRect} from '../domain/geometry';
import {getOutputSize, type RenderParams} from '../domain/renderParams';
import type {CollageCell, CollageRequest} from '../domain/renderRequests';
import {runWithDisposal} from './disposal';
import {drawSourcePhoto} from './drawPhoto';
import {drawRegion} from './drawRegion';
import {
  drawDecoded,
  type EncodedSource,
  getUprightSize,
  wrapImage,
} from './sourceImage';
import {assertDrawn, type Backend, renderImage} from './surface';
import {drawWatermark} from './watermark';

const PHOTO_QUALITY = 95;
const THUMBNAIL_QUALITY = 82;

/** A 4:3 thumbnail fills a third of a 430 pt screen at 3×. */
const THUMBNAIL_MAX_SIDE_PX = 576;

/** A worklet that can run on any runtime. */
export type RenderTask<Input, Output> = (
  input: Input,
  backend: Backend,
) => Output;

interface EncodedPhoto extends Size {
  /** Without EXIF. */
  jpegBase64: string;
  thumbnailBase64: string;
}

type CollageInput = Omit<CollageRequest, 'cells'> & {
  cells: (CollageCell & {source: EncodedSource})[];
};

const limitSize = ({width, height}: Size, maxSidePx: number): Size => {
  'worklet';
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

const encodeJpeg = (image: SkImage, quality: number): string => {
  'worklet';
  const base64 = image.encodeToBase64(ImageFormat.JPEG, quality);
  if (!base64) {
    throw new Error(`Cannot encode a ${image.width()}×${image.height()} JPEG`);
  }
  return base64;
};

const renderAndEncode = (
  size: Size,
  backend: Backend,
  draw: (canvas: SkCanvas) => void,
): EncodedPhoto => {
  'worklet';
  return runWithDisposal(own => {
    const image = own(renderImage(size, backend, draw));
    const jpegBase64 = encodeJpeg(image, PHOTO_QUALITY);
    const thumbnailSize = limitSize(size, THUMBNAIL_MAX_SIDE_PX);
    const destination = {x: 0, y: 0, ...thumbnailSize};
    const thumbnail = renderImage(thumbnailSize, 'cpu', canvas =>
      drawRegion(canvas, wrapImage(image), {destination, isScaled: true}),
    );
    const thumbnailBase64 = encodeJpeg(own(thumbnail), THUMBNAIL_QUALITY);
    return {...size, jpegBase64, thumbnailBase64};
  });
};

export const renderPhoto: RenderTask<
  {source: EncodedSource; params: RenderParams},
  EncodedPhoto
> = ({source, params}, backend) => {
  'worklet';
  const size = getOutputSize(getUprightSize(source), params);
  return renderAndEncode(size, backend, canvas => {
    drawDecoded(source, decodedSource =>
      drawSourcePhoto(canvas, decodedSource, params, {isScaled: false}),
    );
    assertDrawn(canvas, {x: 0, y: 0, ...size});
  });
};

export const renderCollage: RenderTask<CollageInput, EncodedPhoto> = (
  {size, cells, backgroundColor, hasWatermark},
  backend,
) => {
  'worklet';
  return renderAndEncode(size, backend, canvas => {
    cells.forEach(({source, crop, rect}) => {
      const region = toPixelRect(crop, getUprightSize(source));
      drawDecoded(source, decodedSource =>
        drawRegion(canvas, decodedSource, {
          region,
          destination: rect,
          isScaled: true,
        }),
      );
      // Reading a pixel also flushes the GPU, which releases the source's texture.
      assertDrawn(canvas, rect);
    });
    canvas.drawColor(Skia.Color(backgroundColor), BlendMode.DstOver);
    if (hasWatermark) {
      drawWatermark(canvas, {x: 0, y: 0, ...size});
    }
  });
};

export const renderPreview: RenderTask<
  {source: EncodedSource; maxSidePx: number},
  SkImage
> = ({source, maxSidePx}, backend) => {
  'worklet';
  const size = limitSize(getUprightSize(source), maxSidePx);
  const destination = {x: 0, y: 0, ...size};
  return renderImage(size, backend, canvas => {
    drawDecoded(source, decodedSource =>
      drawRegion(canvas, decodedSource, {destination, isScaled: true}),
    );
    assertDrawn(canvas, destination);
  });
};

/** Returns a JPEG in base64. */
export const renderThumbnail: RenderTask<EncodedSource, string> = (
  source,
  backend,
) => {
  'worklet';
  const maxSidePx = THUMBNAIL_MAX_SIDE_PX;
  return runWithDisposal(own =>
    encodeJpeg(
      own(renderPreview({source, maxSidePx}, backend)),
      THUMBNAIL_QUALITY,
    ),
  );
};
