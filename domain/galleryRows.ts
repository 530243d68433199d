import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import type {GallerySort} from './gallery';
import type {MediaItem} from './media';

export const COLUMN_COUNT = 3;

export type HeaderRow =
  | {type: 'day'; key: string; date: string}
  | {type: 'focal'; key: string; focalMm: number | null};

export type GalleryRow =
  HeaderRow | {type: 'tiles'; key: string; items: MediaItem[]};

interface Section {
  header: HeaderRow;
  hasItem(item: MediaItem): boolean;
}

/** Parses one date for the section, and compares ISO strings for its items. */
const createDaySection = ({createdAt}: MediaItem): Section => {
  const date = new Date(createdAt);
  const start = startOfDay(date).toISOString();
  const end = endOfDay(date).toISOString();
  return {
    header: {type: 'day', key: `day:${start}`, date: start},
    hasItem: item => item.createdAt >= start && item.createdAt <= end,
  };
};

const createFocalSection = ({focalMm}: MediaItem): Section => ({
  header: {type: 'focal', key: `focal:${focalMm}`, focalMm},
  hasItem: item => item.focalMm === focalMm,
});

/** Returns a header for each local day or focal length, followed by its rows of tiles. */
export const createGalleryRows = (
  sortedItems: readonly MediaItem[],
  sort: GallerySort,
): GalleryRow[] => {
  const createSection =
    sort === 'newest' || sort === 'oldest'
      ? createDaySection
      : createFocalSection;
  const rows: GalleryRow[] = [];
  let section: Section | undefined;
  for (const item of sortedItems) {
    if (!section?.hasItem(item)) {
      section = createSection(item);
      rows.push(section.header);
    }
    const lastRow = rows[rows.length - 1];
    if (lastRow?.type === 'tiles' && lastRow.items.length < COLUMN_COUNT) {
      lastRow.items.push(item);
    } else {
      rows.push({type: 'tiles', key: item.id, items: [item]});
    }
  }
  return rows;
};

/** Returns -1 if no row holds the item. */
export const findRowIndex = (
  rows: readonly GalleryRow[],
  itemId: string | null,
): number =>
  rows.findIndex(
    row => row.type === 'tiles' && row.items.some(item => item.id === itemId),
  );
