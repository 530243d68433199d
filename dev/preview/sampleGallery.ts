import type {MoodId} from '../../domain/color';
import type {Size} from '../../domain/geometry';
import {MEDIA_FORMAT_VERSION, type MediaItem} from '../../domain/media';
import {getMediaUri, getThumbUri} from '../../domain/mediaFiles';
import {MOODS} from '../../domain/moods';
import {MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY} from '../../domain/storageLayout';
import {itemRecords} from '../../store/library/records';
import {addItems} from '../../store/media';
import type {AppStore} from '../../store/store';
import {createContext, encodeJpeg} from './camera/canvas';
import {drawScene} from './camera/drawScene';
import type {PreviewDevice} from './previewDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const SAMPLE_INTERVAL_MS = 7000;
const LARGE_GALLERY_ITEMS_PER_DAY = 14;
const THUMBNAIL_SCALE = 0.4;

const PORTRAIT: Size = {width: 900, height: 1200};
const LANDSCAPE: Size = {width: 1200, height: 900};
const VIDEO: Size = {width: 540, height: 960};

const CANVAS_FILTERS: Partial<Record<MoodId, string>> = {
  warmFilm: 'sepia(0.2)',
  mono: 'grayscale(1)',
};

interface Sample {
  scene: string;
  ageDays: number;
  focalMm: number;
  size: Size;
  moodId?: MoodId;
  favorite?: boolean;
  /** Set for a video, which is dev/scenes/<scene>.mp4. */
  durationMs?: number;
}

/** Newest first: 12 photos and 2 videos. */
// prettier-ignore
const SAMPLES: Sample[] = [
  {scene: 'dogs_at_window', ageDays: 0, focalMm: 50, size: PORTRAIT, moodId: 'warmFilm', favorite: true},
  {scene: 'mountain_path', ageDays: 0, focalMm: 24, size: LANDSCAPE},
  {scene: 'dandelions', ageDays: 0, focalMm: 35, size: VIDEO, durationMs: 12_000},
  {scene: 'fig_bowl', ageDays: 0, focalMm: 35, size: PORTRAIT},
  {scene: 'forest_stream', ageDays: 0, focalMm: 28, size: LANDSCAPE, moodId: 'mono', favorite: true},
  {scene: 'paint_brushes', ageDays: 0, focalMm: 85, size: PORTRAIT},
  {scene: 'sunset', ageDays: 1, focalMm: 24, size: LANDSCAPE},
  {scene: 'autumn_ridge', ageDays: 1, focalMm: 35, size: VIDEO, durationMs: 8000},
  {scene: 'wine_table', ageDays: 1, focalMm: 35, size: PORTRAIT},
  {scene: 'mountain_path', ageDays: 1, focalMm: 85, size: PORTRAIT},
  {scene: 'dogs_at_window', ageDays: 1, focalMm: 135, size: PORTRAIT, moodId: 'mono'},
  {scene: 'forest_stream', ageDays: 1, focalMm: 50, size: PORTRAIT},
  {scene: 'autumn_ridge', ageDays: 9, focalMm: 28, size: LANDSCAPE},
  {scene: 'dandelions', ageDays: 9, focalMm: 135, size: PORTRAIT, favorite: true},
];

const fetchBlob = async (name: string) => (await fetch(`/${name}`)).blob();

const renderSample = async (sample: Sample) => {
  const {scene, size, focalMm, moodId = 'natural', durationMs} = sample;
  const bitmap = await createImageBitmap(await fetchBlob(`${scene}.jpg`));
  const renderJpeg = (scale: number) => {
    const context = createContext({
      width: size.width * scale,
      height: size.height * scale,
    });
    context.filter = CANVAS_FILTERS[moodId] ?? 'none';
    // Less than the true crop, which the scenes have too few pixels for.
    drawScene(context, bitmap, {
      zoom: Math.max(1, focalMm / 60),
      exposureEv: 0,
    });
    return encodeJpeg(context);
  };
  const fileBytes = durationMs
    ? new Uint8Array(await (await fetchBlob(`${scene}.mp4`)).arrayBuffer())
    : await renderJpeg(1);
  const thumbnailBytes = await renderJpeg(THUMBNAIL_SCALE);
  bitmap.close();
  return {sample, fileBytes, thumbnailBytes};
};

const createItem = (
  {size, focalMm, moodId, favorite = false, durationMs}: Sample,
  capturedAtMs: number,
  sizeBytes: number,
): MediaItem => {
  const identity = {
    id: crypto.randomUUID(),
    sequenceNumber: Math.floor(capturedAtMs),
    type: durationMs ? 'video' : 'photo',
  } as const;
  return {
    ...identity,
    ...size,
    formatVersion: MEDIA_FORMAT_VERSION,
    uri: getMediaUri(identity),
    thumbUri: getThumbUri(identity.id),
    sourceImageUri: null,
    createdAt: new Date(capturedAtMs).toISOString(),
    durationMs: durationMs ?? null,
    focalMm,
    lensFocalMm: 24,
    moodId: moodId ?? 'natural',
    moodIntensity: moodId ? MOODS[moodId].defaultIntensity : 0,
    grade: null,
    exposure: durationMs
      ? null
      : {exposureTimeSeconds: 1 / 250, fNumber: 1.8, iso: 64},
    favorite,
    storage: 'internal',
    cardId: null,
    sourceId: null,
    edits: null,
    sizeBytes,
    watermarked: false,
  };
};

export const createSampleGallery = (
  {clock, fileStorage, keyValueStore}: PreviewDevice,
  store: AppStore,
) => {
  const getPath = (uri: string) => `${fileStorage.internalRootPath}/${uri}`;
  const prepareSamples = async () => {
    await fileStorage.createDirectory(getPath(MEDIA_DIRECTORY));
    await fileStorage.createDirectory(getPath(THUMBNAIL_DIRECTORY));
    return Promise.all(SAMPLES.map(renderSample));
  };
  const showItems = (items: MediaItem[]) => {
    store.dispatch(addItems({items, idsWithoutThumbnail: []}));
    return items.map(item => item.id);
  };

  return {
    /** Stores `SAMPLES`, and resolves with their ids, newest first. */
    addSamples: async () => {
      const renderedSamples = await prepareSamples();
      const nowMs = clock.getNowMs();
      const items = renderedSamples.map(
        ({sample, fileBytes, thumbnailBytes}, index) => {
          const ageMs = sample.ageDays * DAY_MS + index * SAMPLE_INTERVAL_MS;
          const item = createItem(sample, nowMs - ageMs, fileBytes.length);
          fileStorage.writeBytes(getPath(item.uri), fileBytes);
          fileStorage.writeBytes(getPath(item.thumbUri), thumbnailBytes);
          return item;
        },
      );
      await Promise.all(
        items.map(item => itemRecords.write(keyValueStore, item)),
      );
      return showItems(items);
    },

    /** Repeats the samples. They last until a reload: stored, they would take gigabytes. */
    addTemporaryItems: async (itemCount: number) => {
      const renderedSamples = await prepareSamples();
      const nowMs = clock.getNowMs();
      const setUnstoredFile = Map.prototype.set.bind(fileStorage.files);
      const items = Array.from({length: itemCount}, (_, index) => {
        const {sample, fileBytes, thumbnailBytes} =
          renderedSamples[index % SAMPLES.length]!;
        const ageMs = (index * DAY_MS) / LARGE_GALLERY_ITEMS_PER_DAY;
        const item = createItem(sample, nowMs - ageMs, fileBytes.length);
        setUnstoredFile(getPath(item.uri), fileBytes);
        setUnstoredFile(getPath(item.thumbUri), thumbnailBytes);
        return item;
      });
      return showItems(items);
    },
  };
};

export type SampleGallery = ReturnType<typeof createSampleGallery>;
