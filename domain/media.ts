import type {GradeValues, MoodId} from './color';
import type {EditValues} from './edits';

export const MEDIA_FORMAT_VERSION = 1;

export type MediaType = 'photo' | 'video';

export type StorageLocation = 'internal' | 'sd';

/** Values from the camera's EXIF. Each is null when the camera omitted it. */
export interface Exposure {
  exposureTimeSeconds: number | null;
  fNumber: number | null;
  iso: number | null;
}

export interface MediaItem {
  formatVersion: typeof MEDIA_FORMAT_VERSION;
  id: string;
  /** Increases in capture order, whatever the clock does. */
  sequenceNumber: number;
  type: MediaType;
  /** Relative to the root of `storage`. */
  uri: string;
  /** Relative to the internal root. */
  thumbUri: string;
  /** The camera's uncropped file, relative to the internal root. Null when none is kept. */
  sourceImageUri: string | null;
  createdAt: string;
  width: number;
  height: number;
  durationMs: number | null;
  /** Null for a collage, as are `lensFocalMm`, `moodId` and `moodIntensity`. */
  focalMm: number | null;
  lensFocalMm: number | null;
  moodId: MoodId | null;
  moodIntensity: number | null;
  grade: GradeValues | null;
  exposure: Exposure | null;
  favorite: boolean;
  storage: StorageLocation;
  /** Identifies the SD card that holds the file. Null on internal storage. */
  cardId: string | null;
  /** The item that this edit or duplicate was made from. */
  sourceId: string | null;
  edits: EditValues | null;
  sizeBytes: number;
  watermarked: boolean;
}

export type FileLocation = Pick<MediaItem, 'storage' | 'cardId' | 'uri'>;

/** False while the item's SD card is removed or another card is mounted. */
export const isItemAvailable = (
  {storage, cardId}: FileLocation,
  mountedCardId: string | null,
): boolean =>
  storage === 'internal' || (cardId !== null && cardId === mountedCardId);
