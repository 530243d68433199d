import {type CollageTemplate, getCollageTemplates} from './collageTemplates';
import {reshapeCrop} from './crop';
import {
  type CropRect,
  FULL_CROP,
  type Point,
  type Rect,
  type Size,
} from './geometry';

interface CollagePhoto {
  /** Identifies the photo. */
  sourcePath: string;
  /** Upright pixels. */
  sourceSize: Size;
  /** The user's crop, at any ratio. A cell keeps its centre and its zoom. */
  crop: CropRect;
}

export interface CollageDesign {
  template: CollageTemplate;
  /** From 0 to `MAX_COLLAGE_SPACING`. */
  spacing: number;
  /** In the order of the template's cells. */
  photos: CollagePhoto[];
}

/** A photo in its cell. `crop` has the aspect ratio of `rect`. */
export type CellLayout = CollagePhoto & {rect: Rect};

/** 4:5. */
export const MAX_COLLAGE_SIZE: Size = {width: 3277, height: 4096};

export const DEFAULT_COLLAGE_SPACING = 8;
export const MAX_COLLAGE_SPACING = 24;

/** One unit of spacing is about a point on a phone's screen. */
const SPACING_UNITS_PER_WIDTH = 350;

/** Returns the start and length of a span, with a whole gap before it and after it. */
const getSpan = (
  startFraction: number,
  lengthFraction: number,
  totalPx: number,
  gapPx: number,
) => {
  'worklet';
  // The epsilon rounds a boundary the same way for the cells on both of its sides.
  const toPixels = (fraction: number) =>
    Math.round(fraction * (totalPx - gapPx) + 1e-6);
  const start = toPixels(startFraction) + gapPx;
  return {start, length: toPixels(startFraction + lengthFraction) - start};
};

/** Returns `cell` in whole pixels of `size`. The margin equals the gap between cells. */
export const getCellRect = (
  cell: CropRect,
  size: Size,
  gapPx: number,
): Rect => {
  'worklet';
  const column = getSpan(cell.x, cell.w, size.width, gapPx);
  const row = getSpan(cell.y, cell.h, size.height, gapPx);
  return {
    x: column.start,
    y: row.start,
    width: column.length,
    height: row.length,
  };
};

export const getCollageLayout = (
  {template, spacing, photos}: CollageDesign,
  size: Size,
): CellLayout[] => {
  'worklet';
  const gapPx = Math.round((spacing * size.width) / SPACING_UNITS_PER_WIDTH);
  return photos.map((photo, index) => {
    const rect = getCellRect(template.cells[index]!, size, gapPx);
    const crop = reshapeCrop(photo.crop, {
      imageSize: photo.sourceSize,
      aspectRatio: rect.width / rect.height,
    });
    return {...photo, rect, crop};
  });
};

/** Returns `MAX_COLLAGE_SIZE`, or the largest size at which one photo is not upscaled. */
export const getCollageSize = (design: CollageDesign): Size => {
  const nativeScales = getCollageLayout(design, MAX_COLLAGE_SIZE).map(
    ({crop, sourceSize, rect}) => (crop.w * sourceSize.width) / rect.width,
  );
  const scale = Math.min(1, Math.max(...nativeScales));
  return {
    width: Math.round(MAX_COLLAGE_SIZE.width * scale),
    height: Math.round(MAX_COLLAGE_SIZE.height * scale),
  };
};

/** Returns undefined if `point` is in a gap or outside the collage. */
export const findCell = (
  layout: CellLayout[],
  point: Point,
): CellLayout | undefined => {
  'worklet';
  return layout.find(
    ({rect}) =>
      point.x >= rect.x &&
      point.x < rect.x + rect.width &&
      point.y >= rect.y &&
      point.y < rect.y + rect.height,
  );
};

export const swapPhotos = (
  design: CollageDesign,
  firstPath: string,
  secondPath: string,
): CollageDesign => {
  const isSwapped = ({sourcePath}: CollagePhoto) =>
    sourcePath === firstPath || sourcePath === secondPath;
  const swappedPhotos = design.photos.filter(isSwapped);
  const photos = design.photos.map(photo =>
    isSwapped(photo)
      ? (swappedPhotos.find(other => other !== photo) ?? photo)
      : photo,
  );
  return {...design, photos};
};

export const applyPhotoCrop = (
  design: CollageDesign,
  sourcePath: string,
  crop: CropRect,
): CollageDesign => ({
  ...design,
  photos: design.photos.map(photo =>
    photo.sourcePath === sourcePath ? {...photo, crop} : photo,
  ),
});

export const createCollageDesign = (
  sources: Omit<CollagePhoto, 'crop'>[],
): CollageDesign => ({
  template: getCollageTemplates(sources.length)[0],
  spacing: DEFAULT_COLLAGE_SPACING,
  photos: sources.map(({sourcePath, sourceSize}) => ({
    sourcePath,
    sourceSize,
    crop: FULL_CROP,
  })),
});

export const hasCollageChanges = (
  initial: CollageDesign,
  current: CollageDesign,
): boolean =>
  current.template.id !== initial.template.id ||
  current.spacing !== initial.spacing ||
  current.photos.some(
    ({sourcePath, crop}, index) =>
      sourcePath !== initial.photos[index]?.sourcePath ||
      crop.w < 1 ||
      crop.h < 1,
  );
