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

const PREDICATES: Record<GalleryFilter, (item: MediaItem) => boolean> = {
  all: () => true,
  photos: item => item.type === 'photo',
  videos: item => item.type === 'video',
  favorites: item => item.favorite,
};

// UTC ISO strings order as their dates do, so no date is parsed.
const compareDates = (a: MediaItem, b: MediaItem) => {
  if (a.createdAt === b.createdAt) {
    return a.sequenceNumber - b.sequenceNumber;
  }
  return a.createdAt < b.createdAt ? -1 : 1;
};

/** Capture order is usually date order, and Hermes's sort is no faster on sorted input. */
const sortOldestFirst = (items: readonly MediaItem[]) => {
  const isSorted = items.every(
    (item, index) => item.createdAt >= (items[index - 1]?.createdAt ?? ''),
  );
  return isSorted ? items.slice() : items.slice().sort(compareDates);
};

/** There are few focal lengths, so this groups the items in linear time. */
const sortByFocalLength = (items: readonly MediaItem[], direction: 1 | -1) => {
  const groups = new Map<number, MediaItem[]>();
  items.forEach(item => {
    const rank = item.focalMm === null ? Infinity : direction * item.focalMm;
    const group = groups.get(rank);
    if (group) {
      group.push(item);
    } else {
      groups.set(rank, [item]);
    }
  });
  return [...groups]
    .sort(([rankA], [rankB]) => rankA - rankB)
    .reduce<MediaItem[]>(
      (sortedItems, [, group]) => sortedItems.concat(group.reverse()),
      [],
    );
};

export const matchesFilter = (
  item: MediaItem,
  filter: GalleryFilter,
): boolean => PREDICATES[filter](item);

export const filterItems = (
  items: readonly MediaItem[],
  filter: GalleryFilter,
): MediaItem[] => items.filter(PREDICATES[filter]);

/**
 * `items` must be in capture order, which breaks ties. Within one focal length
 * the latest capture is first, and collages follow every focal length.
 */
export const sortItems = (
  items: readonly MediaItem[],
  sort: GallerySort,
): MediaItem[] => {
  switch (sort) {
    case 'newest':
      return sortOldestFirst(items).reverse();
    case 'oldest':
      return sortOldestFirst(items);
    case 'focalAscending':
      return sortByFocalLength(items, 1);
    case 'focalDescending':
      return sortByFocalLength(items, -1);
  }
};
