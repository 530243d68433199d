import {updateSettings} from '../../store/settings';
import {
  getScreen,
  launchAsSubscriber,
  press,
  pressAndroidBack,
  runAndSettle,
  advanceTime,
} from '../../test/support/app';
import {
  getTileNames,
  getTiles,
  launchToGallery,
  selectTiles,
} from '../../test/support/gallery';
import {failCalls, suspendCalls} from '../../test/support/mediaDevice';
import {createTestServices} from '../../test/support/services';

const VIDEO = {type: 'video'};

describe('without tiles', () => {
  it('leads back to the Camera when there is no capture', async () => {
    await launchToGallery([]);
    expect(getScreen().getByText('No captures yet')).toBeOnTheScreen();

    await press('Open camera');

    expect(getScreen().getByLabelText('Take photo')).toBeOnTheScreen();
  });

  it('offers every item when the filter matches none', async () => {
    await launchToGallery([{}]);
    await press('Videos', 'radio');
    expect(getScreen().getByText('No videos yet')).toBeOnTheScreen();

    await press('Show all');

    expect(getTiles()).toHaveLength(1);
  });

  it('does not claim to be empty while the library loads', async () => {
    const fakes = createTestServices();
    suspendCalls(fakes.fileStorage, 'listFiles');

    await launchToGallery([{}], fakes);

    expect(getScreen().getByLabelText('Loading')).toBeOnTheScreen();
    expect(getScreen().queryByText('No captures yet')).toBeNull();
  });

  it('retries a library that failed to load', async () => {
    const fakes = createTestServices();
    const restoreCalls = failCalls(fakes.keyValueStore, 'getAllKeys');
    await launchToGallery([{}], fakes);
    restoreCalls();

    await press('Try again');

    expect(getTiles()).toHaveLength(1);
  });
});

it('opens on All again after it was closed on a filter', async () => {
  await launchToGallery([{}, VIDEO]);
  await press('Videos', 'radio');

  await press('Back');
  await press('Open gallery');

  expect(getTiles()).toHaveLength(2);
});

describe('multi-select', () => {
  it('selects every item of the filter', async () => {
    await launchToGallery([{}, VIDEO, {}]);
    await press('Photos', 'radio');
    await selectTiles(0);

    await press('Select all');

    expect(getScreen().getByText('2 selected')).toBeOnTheScreen();
  });

  it('removes the favorite mark when every selected item has it', async () => {
    await launchToGallery([{favorite: true}]);
    await selectTiles(0);

    await press('Favorite');

    expect(getTileNames()).toEqual(['Photo, 35 mm']);
  });

  it.each([
    ['Collage', [0], 'Select 2 to 6 photos for a collage'],
    ['Collage', [0, 1], 'A collage takes photos only. Deselect the videos.'],
    ['Slideshow', [1], 'A slideshow skips videos. Select a photo.'],
    ['Delete', [0, 0], 'Select at least one item'],
  ])(
    'explains why %s does not apply to tiles %j',
    async (action, indexes, reason) => {
      await launchToGallery([{}, VIDEO]);
      await selectTiles(...indexes);

      await press(action);

      expect(getScreen().getByText(reason)).toBeOnTheScreen();
    },
  );

  it('passes the selected photos to Collage in the Gallery’s order', async () => {
    const {services} = await launchToGallery([{}, {}, {}]);
    await selectTiles(2, 0);
    const push = jest.spyOn(services.navigator, 'push').mockReturnValue();

    await press('Collage');

    expect(push).toHaveBeenCalledWith('Collage', {
      itemIds: ['item-0', 'item-2'],
    });
  });

  it('lets Android’s Back close the sheet, then the selection, then the screen', async () => {
    await launchToGallery([{}]);
    await selectTiles(0);
    await press('Delete');

    await pressAndroidBack();
    expect(getScreen().queryByText('Delete this photo?')).toBeNull();
    expect(getScreen().getByText('1 selected')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(getScreen().getByText('Gallery')).toBeOnTheScreen();
    expect(await pressAndroidBack()).toBe(false);
  });
});

describe('batch delete', () => {
  it('deletes the selection after a confirmation with its count', async () => {
    await launchToGallery([{}, VIDEO, {focalMm: 24}]);
    await selectTiles(0, 1);

    await press('Delete');
    await press('Delete 2 items');

    expect(getTileNames()).toEqual(['Photo, 24 mm']);
  });

  it('deletes nothing when cancelled', async () => {
    await launchToGallery([{}]);
    await selectTiles(0);

    await press('Delete');
    await press('Cancel');

    expect(getTiles()).toHaveLength(1);
  });

  it.each([true, false])(
    'mentions the device gallery only if copies are made: %s',
    async copyToDeviceGallery => {
      const {store} = await launchToGallery([{}]);
      await runAndSettle(() =>
        store.dispatch(updateSettings({copyToDeviceGallery})),
      );
      await selectTiles(0);

      await press('Delete');

      expect(getScreen().queryByText(/device gallery stays/) !== null).toBe(
        copyToDeviceGallery,
      );
    },
  );
});

describe('a capture that is not saved yet', () => {
  const recordVideo = async exportOutcome => {
    const {services} = await launchAsSubscriber();
    services.videoExporter.outcome.set(exportOutcome);
    await press('Video', 'tab');
    await press('Start recording');
    await advanceTime(2000);
    await press('Stop recording');
    await press('Open gallery');
    return services;
  };

  it('shows its progress', async () => {
    await recordVideo('slow');

    expect(getScreen().getByText('Saving 50%')).toBeOnTheScreen();
  });

  it('becomes a tile after a retry', async () => {
    const {videoExporter} = await recordVideo('fail');
    videoExporter.outcome.set('ok');

    await press(/Not saved/);
    await press('Try again');

    expect(getTileNames()).toEqual(['Video, 35 mm, 0:02']);
  });

  it('is discarded only after a confirmation', async () => {
    await recordVideo('fail');
    await press(/Not saved/);

    await press('Discard');
    expect(getScreen().getByText(/the only copy/)).toBeOnTheScreen();
    await press('Discard');

    expect(getScreen().getByText('No captures yet')).toBeOnTheScreen();
  });
});
