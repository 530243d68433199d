import {expect, test} from '../support/browser';
import {getTiles} from '../support/sampleGallery';

test('a reload during a burst keeps the photos that were saved', async ({
  phone,
}) => {
  await phone.launchToCamera();
  for (let index = 0; index < 3; index++) {
    await phone.press('Take photo');
  }
  await phone.page.getByTestId('last-capture').waitFor();

  await phone.relaunch();

  await phone.press('Open gallery');
  await expect(getTiles(phone).first()).toBeVisible();
  await expect(phone.getControl(/Saving|Not saved/)).toHaveCount(0);
});
