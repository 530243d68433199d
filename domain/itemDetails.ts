import type {CaptureJob} from './captureJob';
import {NEUTRAL_COLOR} from './color';
import {NEUTRAL_EDITS} from './edits';
import {BASE_FOCAL_MM} from './focal';
import type {MediaItem} from './media';
import type {RenderParams} from './renderParams';

/** The fields of a record that say how its item was made. Saving adds the rest. */
export type ItemDetails = Pick<
  MediaItem,
  | 'createdAt'
  | 'sourceImageUri'
  | 'sourceId'
  | 'focalMm'
  | 'lensFocalMm'
  | 'moodId'
  | 'moodIntensity'
  | 'grade'
  | 'edits'
  | 'watermarked'
>;

export const getCaptureDetails = ({
  type,
  sourceUri,
  captureTime,
  settings,
  lensFocalMm,
}: CaptureJob): ItemDetails => ({
  ...settings.color,
  createdAt: new Date(captureTime.epochMs).toISOString(),
  sourceImageUri: type === 'photo' ? sourceUri : null,
  sourceId: null,
  focalMm: settings.focalMm,
  lensFocalMm,
  edits: null,
  watermarked: type === 'photo' && settings.hasWatermark,
});

export const getCollageDetails = (
  hasWatermark: boolean,
  nowMs: number,
): ItemDetails => ({
  createdAt: new Date(nowMs).toISOString(),
  sourceImageUri: null,
  sourceId: null,
  focalMm: null,
  lensFocalMm: null,
  moodId: null,
  moodIntensity: null,
  grade: null,
  edits: null,
  watermarked: hasWatermark,
});

/**
 * Returns the params that reproduce `item` from its source image, or neutral
 * params for its own file, whose pixels already hold its look and watermark.
 */
export const getInitialRenderParams = (
  item: MediaItem,
  isWatermarkEnabled: boolean,
): RenderParams => {
  const focalMm = item.focalMm ?? BASE_FOCAL_MM;
  if (item.sourceImageUri === null) {
    return {
      focalMm,
      lensFocalMm: focalMm,
      color: NEUTRAL_COLOR,
      edits: NEUTRAL_EDITS,
      hasWatermark: isWatermarkEnabled && !item.watermarked,
    };
  }
  return {
    focalMm,
    lensFocalMm: item.lensFocalMm ?? BASE_FOCAL_MM,
    color: {
      moodId: item.moodId ?? NEUTRAL_COLOR.moodId,
      moodIntensity: item.moodIntensity ?? NEUTRAL_COLOR.moodIntensity,
      grade: item.grade,
    },
    edits: item.edits ?? NEUTRAL_EDITS,
    hasWatermark: isWatermarkEnabled || item.watermarked,
  };
};

/** Without a source image, the edit keeps the focal length and color of `original`. */
export const getEditDetails = (
  original: MediaItem,
  params: RenderParams,
  nowMs: number,
): ItemDetails => ({
  ...original,
  ...(original.sourceImageUri !== null && {
    ...params.color,
    focalMm: params.focalMm,
  }),
  createdAt: new Date(nowMs).toISOString(),
  sourceId: original.id,
  edits: params.edits,
  watermarked: original.watermarked || params.hasWatermark,
});
