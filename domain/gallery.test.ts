import {createItems, getIds} from '../test/support/mediaItems';
import {filterItems, sortItems} from './gallery';

describe('filterItems', () => {
  const items = createItems([
    {},
    {type: 'video', favorite: true},
    {favorite: true},
  ]);

  it.each([
    ['all', ['item-0', 'item-1', 'item-2']],
    ['photos', ['item-0', 'item-2']],
    ['videos', ['item-1']],
    ['favorites', ['item-1', 'item-2']],
  ])('keeps the items of "%s"', (filter, expectedIds) => {
    expect(getIds(filterItems(items, filter))).toEqual(expectedIds);
  });
});

describe('sortItems', () => {
  it('orders by date where the clock was set back between captures', () => {
    const items = createItems([
      {createdAt: '2026-01-01T00:00:00.000Z'},
      {},
    ]).reverse();

    expect(getIds(sortItems(items, 'newest'))).toEqual(['item-1', 'item-0']);
  });

  it.each([
    ['oldest', [1, 2, 3]],
    ['newest', [3, 2, 1]],
    ['focalAscending', [3, 2, 1]],
  ])('failure case 16: "%s" breaks ties by capture order', (sort, expected) => {
    const items = createItems(
      [1, 2, 3].map(sequenceNumber => ({sequenceNumber})),
      0,
    );

    expect(sortItems(items, sort).map(item => item.sequenceNumber)).toEqual(
      expected,
    );
  });

  it.each([
    ['focalAscending', [24, 50, 135, null]],
    ['focalDescending', [135, 50, 24, null]],
  ])('"%s" puts a collage last', (sort, expected) => {
    const items = createItems([50, null, 135, 24].map(focalMm => ({focalMm})));

    expect(sortItems(items, sort).map(item => item.focalMm)).toEqual(expected);
  });
});
