import {createDevice} from '../test/support/mediaDevice';
import {createItems, getIds} from '../test/support/mediaItems';
import {
  revealItem,
  selectFilter,
  selectIsSelecting,
  selectSelectedItems,
  setFilter,
  setSelectedIds,
} from './gallery';
import {addItems} from './media';
import {loadStore} from './store';

const createStoreWithPhotoAndVideo = async () => {
  const store = await loadStore(createDevice());
  const items = createItems([{id: 'photo'}, {id: 'video', type: 'video'}]);
  store.dispatch(addItems({items, idsWithoutThumbnail: []}));
  return store;
};

it('omits from the selection an item that the filter hides', async () => {
  const {dispatch, getState} = await createStoreWithPhotoAndVideo();
  dispatch(setSelectedIds(['photo', 'video']));

  dispatch(setFilter('videos'));

  expect(getIds(selectSelectedItems(getState()))).toEqual(['video']);
});

describe('revealItem', () => {
  it.each([
    ['photos', 'photos'],
    ['videos', 'all'],
  ])('for a photo turns filter "%s" into "%s"', async (filter, expected) => {
    const {dispatch, getState} = await createStoreWithPhotoAndVideo();
    dispatch(setFilter(filter));

    dispatch(revealItem('photo'));

    expect(selectFilter(getState())).toBe(expected);
  });

  it('ends multi-select', async () => {
    const {dispatch, getState} = await createStoreWithPhotoAndVideo();
    dispatch(setSelectedIds(['video']));

    dispatch(revealItem('photo'));

    expect(selectIsSelecting(getState())).toBe(false);
  });
});
