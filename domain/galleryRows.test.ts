import {createItems} from '../test/support/mediaItems';
import {createGalleryRows, findRowIndex} from './galleryRows';

const describeRows = rows =>
  rows.map(row => (row.type === 'tiles' ? row.items.length : row.type));

describe('createGalleryRows', () => {
  it('fills rows of three below one header', () => {
    const items = createItems(Array(7).fill({}), 0);

    const rows = createGalleryRows(items, 'newest');

    expect(describeRows(rows)).toEqual(['day', 3, 3, 1]);
  });

  it('starts a section at local midnight', () => {
    const items = createItems(
      [
        new Date(2027, 0, 9, 0, 0),
        new Date(2027, 0, 9, 23, 59, 59, 999),
        new Date(2027, 0, 10, 0, 0),
      ].map(date => ({createdAt: date.toISOString()})),
    );

    const rows = createGalleryRows(items, 'oldest');

    expect(describeRows(rows)).toEqual(['day', 2, 'day', 1]);
  });

  it('starts a section at each focal length', () => {
    const items = createItems([24, 24, 50, null].map(focalMm => ({focalMm})));

    const rows = createGalleryRows(items, 'focalAscending');

    expect(describeRows(rows)).toEqual(['focal', 2, 'focal', 1, 'focal', 1]);
  });
});

describe('findRowIndex', () => {
  it('counts the headers', () => {
    const rows = createGalleryRows(createItems(Array(5).fill({}), 0), 'newest');

    expect(findRowIndex(rows, 'item-4')).toBe(2);
  });
});
