import {
  FilterMode,
  type SkCanvas,
  type SkColorFilter,
  Skia,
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
import {getImageSize, getUprightSize, type SourceImage} from './sourceImage';

interface RegionOptions {
  /** In pixels of the upright image. The default is all of it. */
  region?: Rect;
  /** The rectangle of the canvas that the rotated region fills. */
  destination: Rect;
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
  {image, mipmapMode}: SourceImage,
  stages: Stage[],
  own: Own,
): SkShader => {
  'worklet';
  const imageShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    mipmapMode,
  );
  return stages.reduce(
    (child, {effect, uniforms}) =>
      own(effect.makeShaderWithChildren(uniforms, [child])),
    own(imageShader),
  );
};

/** Fills `rect` with the same rectangle of the stored pixels, passed through `stages`. */
const drawStages = (
  canvas: SkCanvas,
  source: SourceImage,
  rect: Rect,
  stages: Stage[],
) => {
  'worklet';
  runWithDisposal(own => {
    const paint = own(Skia.Paint());
    paint.setAntiAlias(false);
    // Skia's built-in color filters are several times faster than a runtime shader.
    if (stages.every(stage => stage.matrixEncoding)) {
      paint.setColorFilter(createColorFilter(stages, own));
      canvas.drawImageRectOptions(
        source.image,
        rect,
        rect,
        FilterMode.Linear,
        source.mipmapMode,
        paint,
      );
    } else {
      paint.setShader(createShader(source, stages, own));
      // A vignette or a steep curve would show bands in a clear sky.
      paint.setDither(true);
      canvas.drawRect(rect, paint);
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
  const storedSize = getImageSize(source.image);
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
  drawStages(canvas, source, storedRect, [
    // Sharpness is first because it evaluates every earlier stage nine times.
    ...getSharpnessStages(edits.sharpness, storedSize),
    ...getConversionStages(source.isDisplayP3),
    ...getColorStages(color),
    ...getAdjustmentStages(edits, storedRect),
  ]);
  canvas.restore();
};
