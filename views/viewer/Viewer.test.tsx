import {fireEvent} from '@testing-library/react-native';
import {revealItem} from '../../store/gallery';
import {addItems} from '../../store/media';
import {
  advanceTime,
  getScreen,
  press,
  pressAndroidBack,
  runAndSettle,
} from '../../test/support/app';
import {
  dragPager,
  findImages,
  getCurrentPage,
  getPager,
  getTiles,
  launchToGallery,
  launchToViewer,
  performGesture,
  pressTile,
} from '../../test/support/gallery';
import {createItems} from '../../test/support/mediaItems';

const PHOTOS = [{focalMm: 85}, {focalMm: 24}, {focalMm: 50}];
const FAVORITES = PHOTOS.map(photo => ({...photo, favorite: true}));

const addNewestItem = store => {
  const items = createItems([
    {id: 'new', focalMm: 135, createdAt: '2027-01-10T12:01:00.000Z'},
  ]);
  return runAndSettle(() =>
    store.dispatch(addItems({items, idsWithoutThumbnail: []})),
  );
};

describe('paging', () => {
  it('follows the Gallery’s sort', async () => {
    await launchToGallery(PHOTOS);
    await press('Sort');
    await press('Focal length, wide to long', 'radio');
    await pressTile(0);

    await dragPager(-300);

    expect(getCurrentPage()).toBe('2 of 3: Photo, 50 mm');
  });

  it('jumps to a filmstrip cell', async () => {
    await launchToViewer(PHOTOS);

    await press(/^Photo, 50 mm/);

    expect(getCurrentPage()).toBe('3 of 3: Photo, 50 mm');
  });

  it('has an accessibility action', async () => {
    await launchToViewer(PHOTOS, 1);

    fireEvent(getPager(), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(getCurrentPage()).toBe('1 of 3: Photo, 85 mm');
  });

  it('closes on a swipe down', async () => {
    await launchToViewer(PHOTOS);

    await dragPager(0, 200);

    expect(getTiles()).toHaveLength(3);
  });
});

describe('when the list changes', () => {
  it('stays on its item as a capture is added before it', async () => {
    const {store} = await launchToViewer(PHOTOS, 1);

    await addNewestItem(store);

    expect(getCurrentPage()).toBe('3 of 4: Photo, 24 mm');
  });

  it.each([
    [1, '2 of 2: Photo, 50 mm'],
    [2, '2 of 2: Photo, 24 mm'],
  ])('shows a neighbour after deleting index %i', async (index, expected) => {
    await launchToViewer(PHOTOS, index);

    await press('Delete');
    await press('Delete photo');

    expect(getCurrentPage()).toBe(expected);
  });

  it('closes after deleting the only item', async () => {
    await launchToViewer([{}]);

    await press('Delete');
    await press('Delete photo');

    expect(getScreen().getByText('No captures yet')).toBeOnTheScreen();
  });

  it('shows the next favorite after one is removed from Favorites', async () => {
    await launchToGallery(FAVORITES);
    await press('Favorites', 'radio');
    await pressTile(1);

    await press('Favorite');

    expect(getCurrentPage()).toBe('2 of 2: Photo, 50 mm');
  });

  it('moves to a saved edit that the filter would hide', async () => {
    const {store} = await launchToGallery(FAVORITES);
    await press('Favorites', 'radio');
    await pressTile(1);

    await addNewestItem(store);
    await runAndSettle(() => store.dispatch(revealItem('new')));

    expect(getCurrentPage()).toBe('1 of 4: Photo, 135 mm');
  });

  it('moves to a duplicate', async () => {
    const {store} = await launchToViewer(PHOTOS, 1);

    await press('Duplicate');

    expect(getCurrentPage()).toBe('2 of 4: Photo, 24 mm');
    expect(store.getState().gallery.currentItemId).not.toBe('item-1');
  });
});

it.each([
  ['Edit', 'adjust'],
  ['Crop', 'crop'],
])('%s opens the Editor on its %s tab', async (action, initialTab) => {
  const {services} = await launchToViewer(PHOTOS, 1);
  const push = jest.spyOn(services.navigator, 'push').mockReturnValue();

  await press(action);

  expect(push).toHaveBeenCalledWith('Editor', {itemId: 'item-1', initialTab});
});

it('hides its controls on a tap', async () => {
  await launchToViewer(PHOTOS);

  await performGesture('viewer-tap');

  expect(getScreen().queryByRole('button', {name: 'Share'})).toBeNull();
});

it('explains an unreadable file, which can still be deleted', async () => {
  await launchToViewer([{}]);

  fireEvent(findImages(getPager()).at(-1), 'error');
  await advanceTime();

  expect(getScreen().getByText('Can’t open this photo')).toBeOnTheScreen();
  expect(getScreen().getByRole('button', {name: 'Edit'})).toBeDisabled();
  expect(getScreen().getByRole('button', {name: 'Delete'})).toBeEnabled();
});

describe('the Info sheet', () => {
  it('describes a photo', async () => {
    await launchToViewer([
      {
        focalMm: 50,
        width: 1452,
        height: 1935,
        moodId: 'warmFilm',
        moodIntensity: 70,
        exposure: {exposureTimeSeconds: 0.004, fNumber: 1.8, iso: 64},
      },
    ]);

    await press('Info');

    const sheet = getScreen().getByLabelText('Info');
    [
      '10 January 2027',
      '50 mmFocal length',
      '2.8 MP1452 × 1935',
      '1.4 MBSize',
      'MoodWarm Film · 70',
      'Exposure1/250 s · f/1.8 · ISO 64',
      'Saved toPhone storage',
      'LocationNone',
    ].forEach(text => expect(sheet).toHaveTextContent(text, {exact: false}));
  });

  it('gives the duration of a video', async () => {
    await launchToViewer([{type: 'video', durationMs: 65_000}]);

    await press('Info');

    expect(getScreen().getByLabelText('Info')).toHaveTextContent(
      /Duration1:05/,
    );
  });

  it('closes on Android’s Back, and the Viewer stays', async () => {
    await launchToViewer([{}]);
    await press('Info');

    await pressAndroidBack();

    expect(getScreen().queryByText('Location')).toBeNull();
    expect(getPager()).toBeOnTheScreen();
  });
});
