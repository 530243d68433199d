import type {MediaItem} from './media';

export const GALLERY_FILTERS = [
  'all',
  'photos',
  'videos',
  'favorites',
] as const;

export type GalleryFilter = (typeof GALLERY_FILTERS)[number];

export const GALLERY_SORTS = [
  'newest',
  'oldest',
  'focalAscending',
  'focalDescending',
] as const;

export type GallerySort = (typeof GALLERY_SORTS)[number];

type Comparator = (a: MediaItem, b: MediaItem) => number;

const PREDICATES: Record<GalleryFilter, (item: MediaItem) => boolean> = {
  all: () => true,
  photos: item => item.type === 'photo',
  videos: item => item.type === 'video',
  favorites: item => item.favorite,
};

// UTC ISO strings order as their dates do, so no date is parsed.
const compareOldestFirst: Comparator = (a, b) => {
  if (a.createdAt === b.createdAt) {
    return a.sequenceNumber - b.sequenceNumber;
  }
  return a.createdAt < b.createdAt ? -1 : 1;
};

const createFocalComparator =
  (direction: 1 | -1): Comparator =>
  (a, b) => {
    if (a.focalMm === b.focalMm) {
      return b.sequenceNumber - a.sequenceNumber;
    }
    if (a.focalMm === null || b.focalMm === null) {
      return a.focalMm === null ? 1 : -1;
    }
    return direction * (a.focalMm - b.focalMm);
  };

const COMPARATORS: Record<GallerySort, Comparator> = {
  newest: (a, b) => compareOldestFirst(b, a),
  oldest: compareOldestFirst,
  focalAscending: createFocalComparator(1),
  focalDescending: createFocalComparator(-1),
};

export const matchesFilter = (
  item: MediaItem,
  filter: GalleryFilter,
): boolean => PREDICATES[filter](item);

export const filterItems = (
  items: readonly MediaItem[],
  filter: GalleryFilter,
): MediaItem[] => items.filter(PREDICATES[filter]);

/** Within one focal length the latest capture is first. Collages follow every focal length. */
export const sortItems = (
  items: readonly MediaItem[],
  sort: GallerySort,
): MediaItem[] => items.slice().sort(COMPARATORS[sort]);
