import {setFavorite} from '../../store/library/itemThunks';
import {getScreen, runAndSettle} from '../support/app';
import {
  getImageUris,
  getTiles,
  launchToGallery,
  launchToViewer,
  pressTile,
  selectTiles,
} from '../support/gallery';
import {createTestServices} from '../support/services';

const ITEMS = Array(10_000).fill({});

/** Every unselected tile draws one gradient, so its calls count tile renders. */
const launchWithRenderSpy = async () => {
  const Gradient = jest.fn(() => null);
  const app = await launchToGallery(ITEMS, {...createTestServices(), Gradient});
  return {...app, Gradient};
};

describe('with 10,000 items', () => {
  it('the grid mounts only the tiles near the screen, with thumbnails only', async () => {
    await launchToGallery(ITEMS);

    const uris = getTiles().flatMap(getImageUris);

    expect(uris.length).toBeGreaterThan(12);
    expect(uris.length).toBeLessThan(60);
    expect(uris.filter(uri => !uri.includes('/thumbnails/'))).toEqual([]);
  });

  it('the pager mounts three pages, and the filmstrip a few thumbnails', async () => {
    await launchToViewer(ITEMS, 5);

    const cells = getScreen().getAllByTestId('filmstrip-cell');
    const uris = cells.flatMap(getImageUris);

    expect(getScreen().getAllByTestId('viewer-page')).toHaveLength(3);
    expect(cells.length).toBeLessThan(40);
    expect(uris.filter(uri => !uri.includes('/thumbnails/'))).toEqual([]);
  });

  it('a favorite writes one record and renders one tile', async () => {
    const {Gradient, services, store} = await launchWithRenderSpy();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');
    Gradient.mockClear();

    await runAndSettle(() => store.dispatch(setFavorite(['item-4'], true)));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['media:item-4']);
    expect(Gradient).toHaveBeenCalledTimes(1);
  });

  it('deselecting an item renders one tile', async () => {
    const {Gradient} = await launchWithRenderSpy();
    await selectTiles(0, 1);
    Gradient.mockClear();

    await pressTile(1);

    expect(Gradient).toHaveBeenCalledTimes(1);
  });
});
