import {expect, test} from '../support/browser';
import {
  closeSheet,
  getTiles,
  launchToSampleGallery,
  openTile,
  selectTiles,
} from '../support/sampleGallery';
import {saveScreenshot} from '../support/screenshot';

test('Gallery', async ({phone}) => {
  await launchToSampleGallery(phone);
  await saveScreenshot(phone, 'gallery-by-date');

  await selectTiles(phone, [0, 3, 5]);
  await saveScreenshot(phone, 'gallery-selection');
  await phone.press('Delete');
  await saveScreenshot(phone, 'gallery-delete');
  await closeSheet(phone);
  await getTiles(phone).nth(2).tap();
  await phone.press('Collage');
  await saveScreenshot(phone, 'gallery-selection-explained');
  await phone.press('Cancel selection');
  await expect(phone.getText(/photos only/)).toBeHidden();

  await phone.press('Sort');
  await saveScreenshot(phone, 'gallery-sort-menu');
  await phone.press('Focal length, wide to long', 'radio');
  await saveScreenshot(phone, 'gallery-by-focal-length');
});

test('Gallery with an absent card', async ({phone}) => {
  const itemIds = await launchToSampleGallery(phone);
  await phone.control(
    ({store}, ids) =>
      store.dispatch({
        type: 'media/updateItems',
        payload: {ids, changes: {storage: 'sd'}},
      }),
    itemIds.slice(1, 4),
  );
  await saveScreenshot(phone, 'gallery-card-removed');
  await openTile(phone, 1);
  await saveScreenshot(phone, 'viewer-card-removed');
});

test('Gallery with unsaved captures', async ({phone}) => {
  await phone.launchToCamera();
  await phone.press('Open gallery');
  await expect(phone.getText('No captures yet')).toBeVisible();
  await saveScreenshot(phone, 'gallery-empty');

  await phone.control(async ({sampleGallery, store}) => {
    await sampleGallery.addSamples();
    const job = {id: 'export', type: 'video', settings: {focalMm: 35}};
    store.dispatch({type: 'jobs/addJob', payload: {job, status: 'pending'}});
    store.dispatch({
      type: 'jobs/updateJob',
      payload: {id: job.id, progress: 0.42},
    });
  });
  await saveScreenshot(phone, 'gallery-item-processing');

  await phone.control(({store}) =>
    store.dispatch({
      type: 'jobs/updateJob',
      payload: {id: 'export', status: 'failed', failure: 'storageFull'},
    }),
  );
  await saveScreenshot(phone, 'gallery-item-failed');
  await phone.press(/Not saved/);
  await saveScreenshot(phone, 'gallery-item-failed-sheet');
  await closeSheet(phone);

  await phone.press('Favorites', 'radio');
  await phone.press('Select');
  await phone.press('Select all');
  await phone.press('Favorite');
  await expect(phone.getText('No favorites yet')).toBeVisible();
  await saveScreenshot(phone, 'gallery-empty-filter');
});
