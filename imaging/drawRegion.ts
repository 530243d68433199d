import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkColorFilter,
  Skia,
  type SkImage,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';
import {type ColorSettings, NEUTRAL_COLOR} from '../domain/color';
import {type EditValues, NEUTRAL_EDITS} from '../domain/edits';
import {type Rect, rotateSize} from '../domain/geometry';
import {
  getAdjustmentStages,
  getColorStages,
  getConversionStages,
  getSharpnessStages,
  type Stage,
} from './colorStages';
import {type Own, runWithDisposal} from './disposal';
import {toStoredRect} from './orientation';
import {getUprightSize, type SourceImage} from './sourceImage';

interface RegionOptions {
  /** In pixels of the upright image. The default is all of it. */
  region?: Rect;
  /** The rectangle of the canvas that the rotated region fills. */
  destination: Rect;
  /** False when each image pixel becomes one output pixel, which needs no filter or mipmaps. */
  isScaled: boolean;
  color?: ColorSettings;
  /** The rotation and the adjustments apply. `region` already holds the crop. */
  edits?: EditValues;
}

/** Returns null when `stages` is empty. Each stage must be a matrix. */
const createColorFilter = (stages: Stage[], own: Own): SkColorFilter | null => {
  'worklet';
  const filters = stages.flatMap(({uniforms, matrixEncoding}) => {
    const matrixFilter = own(Skia.ColorFilter.MakeMatrix(uniforms));
    return matrixEncoding === 'linear'
      ? [
          own(Skia.ColorFilter.MakeSRGBToLinearGamma()),
          matrixFilter,
          own(Skia.ColorFilter.MakeLinearToSRGBGamma()),
        ]
      : [matrixFilter];
  });
  return filters.length === 0
    ? null
    : filters.reduce((inner, outer) =>
        own(Skia.ColorFilter.MakeCompose(outer, inner)),
      );
};

const createShader = (
  image: SkImage,
  stages: Stage[],
  isScaled: boolean,
  own: Own,
): SkShader => {
  'worklet';
  const imageShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    isScaled ? MipmapMode.Nearest : MipmapMode.None,
  );
  return stages.reduce(
    (child, {effect, uniforms}) =>
      own(effect.makeShaderWithChildren(uniforms, [child])),
    own(imageShader),
  );
};

/** Fills `rect` with the same rectangle of `image`, passed through `stages`. */
const drawStages = (
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  stages: Stage[],
  isScaled: boolean,
) => {
  'worklet';
  runWithDisposal(own => {
    const paint = own(Skia.Paint());
    paint.setAntiAlias(false);
    if (stages.some(stage => !stage.matrixEncoding)) {
      paint.setShader(createShader(image, stages, isScaled, own));
      paint.setDither(stages.some(stage => stage.needsDither));
      canvas.drawRect(rect, paint);
      return;
    }
    // Skia's built-in color filters are several times faster than a runtime shader.
    paint.setColorFilter(createColorFilter(stages, own));
    if (isScaled) {
      // drawImage and drawImageRect ignore mipmaps, so they would alias.
      paint.setShader(createShader(image, [], isScaled, own));
      canvas.drawRect(rect, paint);
    } else {
      // Skia copies rows directly only when it draws a whole image.
      canvas.clipRect(rect, ClipOp.Intersect, false);
      canvas.drawImage(image, 0, 0, paint);
    }
  });
};

/** Draws a region of `source` upright and in sRGB, in one pass over that region only. */
export const drawRegion = (
  canvas: SkCanvas,
  source: SourceImage,
  options: RegionOptions,
): void => {
  'worklet';
  const {destination, color = NEUTRAL_COLOR, edits = NEUTRAL_EDITS} = options;
  const region = options.region ?? {x: 0, y: 0, ...getUprightSize(source)};
  const {storedSize} = source;
  const storedRect = toStoredRect(region, storedSize, source.orientation);
  const rotatedSize = rotateSize(region, edits.rotation);

  canvas.save();
  canvas.translate(
    destination.x + destination.width / 2,
    destination.y + destination.height / 2,
  );
  canvas.scale(
    destination.width / rotatedSize.width,
    destination.height / rotatedSize.height,
  );
  canvas.rotate((source.orientation.rotation + edits.rotation) % 360, 0, 0);
  canvas.scale(source.orientation.isMirrored ? -1 : 1, 1);
  canvas.translate(
    -storedRect.x - storedRect.width / 2,
    -storedRect.y - storedRect.height / 2,
  );
  const stages = [
    // Sharpness is first because it evaluates every earlier stage nine times.
    ...getSharpnessStages(edits.sharpness, storedSize),
    ...getConversionStages(source.isDisplayP3),
    ...getColorStages(color),
    ...getAdjustmentStages(edits, storedRect),
  ];
  drawStages(canvas, source.image, storedRect, stages, options.isScaled);
  canvas.restore();
};
