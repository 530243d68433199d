import {expect, test} from '../support/browser';
import {
  addSamplePhotos,
  openCollage,
  suspendRenderer,
} from '../support/editingPage';
import {saveScreenshot} from '../support/screenshot';
import {getCenter, startTouch} from '../support/touch';

test('Collage', async ({phone}) => {
  await phone.launchToCamera({isSubscriber: true});
  const ids = await addSamplePhotos(phone);
  for (const photoCount of [2, 4, 5, 6]) {
    await openCollage(phone, ids.slice(0, photoCount));
    await saveScreenshot(phone, `collage-${photoCount}`);
    await phone.press('Cancel');
  }

  await openCollage(phone, [ids[0], ids[2], ids[4]]);
  await saveScreenshot(phone, 'collage-3');

  await phone.press(/^Photo 2/);
  await saveScreenshot(phone, 'collage-crop');
  await phone.press('Done');

  const touch = await startTouch(
    phone.page,
    await getCenter(phone.getControl(/^Photo 3/)),
  );
  await phone.page.waitForTimeout(600);
  await touch.moveTo(await getCenter(phone.getControl(/^Photo 1/)));
  await saveScreenshot(phone, 'collage-dragging');
  await touch.release();

  await phone.control(({store}) =>
    store.dispatch({
      type: 'settings/updateSettings',
      payload: {watermark: true},
    }),
  );
  await saveScreenshot(phone, 'collage-watermark');

  const failSave = await suspendRenderer(phone, 'renderCollage');
  await phone.press('Save');
  await saveScreenshot(phone, 'collage-saving');
  await failSave();
  await expect(phone.getText('Couldn’t save your collage')).toBeVisible();
  await saveScreenshot(phone, 'collage-save-failed');
});
