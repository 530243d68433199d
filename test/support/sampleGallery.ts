import {expect} from './browser';

export const getTiles = ({page}) => page.getByTestId('media-tile');

/** Launches the preview on the Gallery, with 12 photos and 2 videos. Resolves with their ids, newest first. */
export const launchToSampleGallery = async (phone, launchOptions) => {
  await phone.launchToCamera(launchOptions);
  const itemIds = await phone.control(({sampleGallery}) =>
    sampleGallery.addSamples(),
  );
  await phone.press('Open gallery');
  await expect(getTiles(phone).first()).toBeVisible();
  return itemIds;
};

export const openTile = async (phone, index) => {
  await getTiles(phone).nth(index).tap();
  await expect(phone.getControl('Info')).toBeVisible();
};

export const selectTiles = async (phone, indexes) => {
  await phone.press('Select');
  for (const index of indexes) {
    await getTiles(phone).nth(index).tap();
  }
};

/** Waits for the sheet to leave, because Playwright scrolls the page to reach a covered control. */
export const closeSheet = async phone => {
  await phone.control(({device}) => device.navigator.pressBack());
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
};
