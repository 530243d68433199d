import {expect, test} from '../support/browser';
import {
  addSamplePhotos,
  dragBy,
  dragSlider,
  openEditor,
  pushScreen,
  suspendRenderer,
  takePhoto,
} from '../support/editingPage';
import {saveScreenshot} from '../support/screenshot';
import {getCenter, startTouch} from '../support/touch';

test('Editor', async ({phone}) => {
  await phone.launchToCamera();
  await openEditor(phone, await takePhoto(phone));
  await phone.press('Shadows', 'tab');
  await dragSlider(phone, 'Shadows', 30);
  await phone.press('Brightness', 'tab');
  await dragSlider(phone, 'Brightness', 70);
  await saveScreenshot(phone, 'editor-adjust');

  const touch = await startTouch(
    phone.page,
    await getCenter(phone.getControl('Photo', 'img')),
  );
  await saveScreenshot(phone, 'editor-compare');
  await touch.release();

  await phone.press('Crop', 'tab');
  await phone.press('4:3', 'radio');
  await phone.press('Landscape', 'radio');
  const topLeft = await phone.getControl('Crop frame', 'slider').boundingBox();
  await dragBy(phone, topLeft, 40, 30);
  await saveScreenshot(phone, 'editor-crop');

  await phone.press('Reset crop');
  await phone.press('Lens', 'tab');
  await phone.press('24 mm');
  await phone.press('Warm Film');
  await saveScreenshot(phone, 'editor-lens');

  await phone.press('Adjust', 'tab');
  await phone.press('Cancel');
  await saveScreenshot(phone, 'editor-discard');
  await phone.press('Keep editing');

  const failSave = await suspendRenderer(phone, 'renderPhoto');
  await phone.press('Save');
  await saveScreenshot(phone, 'editor-saving');
  await failSave();
  await expect(phone.getText('Couldn’t save your edit')).toBeVisible();
  await saveScreenshot(phone, 'editor-save-failed');
});

test('Editor without a source image', async ({phone}) => {
  await phone.launchToCamera();
  const [id] = await addSamplePhotos(phone);
  const failLoad = await suspendRenderer(phone, 'loadPreviewImage');
  await pushScreen(phone, 'Editor', {itemId: id, initialTab: 'adjust'});
  await saveScreenshot(phone, 'editor-loading');
  await failLoad();
  await saveScreenshot(phone, 'editor-unreadable');
  await phone.press('Back');

  await openEditor(phone, {id}, 'lens');
  await saveScreenshot(phone, 'editor-lens-without-source');
});
