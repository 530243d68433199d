import {expect, test} from '../support/browser';
import {
  closeSheet,
  launchToSampleGallery,
  openTile,
  selectTiles,
} from '../support/sampleGallery';
import {saveScreenshot} from '../support/screenshot';
import {startTouch} from '../support/touch';

const rotatePhone = async phone => {
  const {width, height} = phone.page.viewportSize();
  await phone.page.setViewportSize({width: height, height: width});
  await phone.control(({device}) => device.camera.glyphRotation.set(90));
};

test('Viewer', async ({phone}) => {
  await launchToSampleGallery(phone);
  await openTile(phone, 0);
  await saveScreenshot(phone, 'viewer-photo');
  await phone.press('Info');
  await saveScreenshot(phone, 'viewer-info');
  await closeSheet(phone);
  await phone.press('Delete');
  await saveScreenshot(phone, 'viewer-delete');
  await closeSheet(phone);

  const touch = await startTouch(
    phone.page,
    {x: 110, y: 200},
    {x: 150, y: 240},
  );
  await touch.moveTo({x: 30, y: 120}, {x: 230, y: 320});
  await touch.release();
  await saveScreenshot(phone, 'viewer-zoomed');
});

test('Viewer with a video, in landscape and with an unreadable file', async ({
  phone,
}) => {
  const itemIds = await launchToSampleGallery(phone);
  await phone.control(({device, store}, id) => {
    const {uri} = store.getState().media.items.find(item => item.id === id);
    device.fileStorage.writeBytes(`/internal/${uri}`, new Uint8Array(8));
  }, itemIds[4]);
  await openTile(phone, 2);
  await expect(phone.getText('0:02')).toBeVisible();
  await saveScreenshot(phone, 'viewer-video-playing');
  await phone.press('Pause');
  await saveScreenshot(phone, 'viewer-video-paused');

  await phone.press(/^Photo, 28 mm, Favorite/);
  await expect(phone.getText('Can’t open this photo')).toBeVisible();
  await saveScreenshot(phone, 'viewer-unreadable');

  await phone.page.getByTestId('filmstrip-cell').nth(1).tap();
  await rotatePhone(phone);
  await saveScreenshot(phone, 'viewer-landscape');
  await phone.press('Info');
  await saveScreenshot(phone, 'viewer-landscape-info');
});

test('Slideshow', async ({phone}) => {
  await launchToSampleGallery(phone);
  await selectTiles(phone, [0, 3, 5]);
  await phone.press('Slideshow');
  await saveScreenshot(phone, 'slideshow-playing');
  await phone.press('Pause');
  await saveScreenshot(phone, 'slideshow-paused');
});
