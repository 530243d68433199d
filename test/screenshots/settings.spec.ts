import {expect, test} from '../support/browser';
import {saveScreenshot} from '../support/screenshot';

test('Settings of a free user', async ({phone}) => {
  await phone.launchToCamera();
  await phone.press('Settings');
  await saveScreenshot(phone, 'settings-free');

  await phone.press('Watermark', 'switch');
  await saveScreenshot(phone, 'settings-unlock-offer');
  await phone.press('Watch ad to unlock for 30 min');
  await phone.press('Done');
  await saveScreenshot(phone, 'settings-unlocked');

  await phone.press('Privacy');
  await saveScreenshot(phone, 'settings-privacy');
  await phone.press('Back');
  await phone.press('Licences');
  await saveScreenshot(phone, 'settings-licenses');
});

test('Settings of a subscriber', async ({phone}) => {
  await phone.launchToCamera({isSubscriber: true});
  await phone.press('Take photo');
  await phone.press('Settings');
  await expect(phone.getControl('Remove')).toBeVisible();
  await saveScreenshot(phone, 'settings-subscriber');

  await phone.control(({device}) => {
    device.fileStorage.isSdMounted.set(true);
    device.permissions.statuses.deviceGallery.set('blocked');
  });
  await phone.returnToForeground();
  await saveScreenshot(phone, 'settings-with-card');

  await phone.press('Remove');
  await saveScreenshot(phone, 'settings-remove-originals');
});
