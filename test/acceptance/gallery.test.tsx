import {getScreen, press, relaunchApp, runAndSettle} from '../support/app';
import {
  getTileNames,
  launchToGallery,
  pressTile,
  selectTiles,
} from '../support/gallery';

const THREE_PHOTOS_AND_TWO_VIDEOS = [
  {focalMm: 85},
  {type: 'video', focalMm: 50},
  {focalMm: 24},
  {type: 'video', focalMm: 28},
  {focalMm: 135},
];

const getSharedTexts = ({sharing}) =>
  sharing.receivedFiles.get().map(({bytes}) => new TextDecoder().decode(bytes));

describe('filters and sorts', () => {
  it('acceptance check 7: Videos shows 2 of the 5 items', async () => {
    await launchToGallery(THREE_PHOTOS_AND_TWO_VIDEOS);

    await press('Videos', 'radio');

    expect(getTileNames()).toEqual([
      'Video, 50 mm, 0:12',
      'Video, 28 mm, 0:12',
    ]);
  });

  it('acceptance check 7: the ascending sort follows focalMm', async () => {
    await launchToGallery(THREE_PHOTOS_AND_TWO_VIDEOS);

    await press('Sort');
    await press('Focal length, wide to long', 'radio');

    expect(getTileNames().map(name => name.split(', ')[1])).toEqual([
      '24 mm',
      '28 mm',
      '50 mm',
      '85 mm',
      '135 mm',
    ]);
  });

  it('acceptance check 8: Favorites shows two photos favorited together', async () => {
    await launchToGallery(THREE_PHOTOS_AND_TWO_VIDEOS);

    await selectTiles(0, 2);
    await press('Favorite');
    await press('Favorites', 'radio');

    expect(getTileNames()).toEqual([
      'Photo, 85 mm, Favorite',
      'Photo, 24 mm, Favorite',
    ]);
  });
});

describe('the SD card', () => {
  const relaunchWithoutCard = async () => {
    const favorite = {storage: 'sd', favorite: true};
    const app = await launchToGallery([favorite, favorite]);
    app.services.fileStorage.isSdMounted.set(false);
    const {services} = await relaunchApp(app);
    await press('Open gallery');
    await press('Favorites', 'radio');
    return services;
  };

  it('failure case 11: its favorites are marked while it is out', async () => {
    await relaunchWithoutCard();

    expect(getTileNames()).toEqual(
      Array(2).fill('Photo, 35 mm, Favorite, SD card removed'),
    );
  });

  it('failure case 11: its favorites return with it', async () => {
    const {appLifecycle, fileStorage} = await relaunchWithoutCard();

    await runAndSettle(() => {
      fileStorage.isSdMounted.set(true);
      appLifecycle.foreground.set(true);
    });

    expect(getTileNames()).toEqual(Array(2).fill('Photo, 35 mm, Favorite'));
  });

  it('is asked for by the Viewer', async () => {
    await relaunchWithoutCard();

    await pressTile(0);

    expect(getScreen().getByRole('button', {name: 'Share'})).toBeDisabled();
    expect(
      getScreen().getAllByText('Insert the card to see this photo.'),
    ).not.toHaveLength(0);
  });
});

describe('sharing', () => {
  const ITEMS = [{}, {storage: 'sd'}, {type: 'video'}];

  it('failure case 17: an internal photo, an SD photo and a video arrive intact', async () => {
    const {services} = await launchToGallery(ITEMS);

    await selectTiles(0, 1, 2);
    await press('Share');

    expect(getSharedTexts(services)).toEqual(['item-0', 'item-1', 'item-2']);
  });

  it('failure case 17: cancelling shows no error and keeps the selection', async () => {
    const {services, store} = await launchToGallery(ITEMS);
    // The service resolves when the user cancels the share sheet.
    jest.spyOn(services.sharing, 'shareFiles').mockResolvedValueOnce();

    await selectTiles(0, 1, 2);
    await press('Share');

    expect(store.getState().toasts).toEqual([]);
    expect(getScreen().getByText('3 selected')).toBeOnTheScreen();
  });

  it('sends the current item from the Viewer', async () => {
    const {services} = await launchToGallery(ITEMS);

    await pressTile(1);
    await press('Share');

    expect(getSharedTexts(services)).toEqual(['item-1']);
  });
});
