import {readFile} from 'node:fs/promises';
import {expect, test} from '../support/browser';
import {
  createTestJpeg,
  getPositionColor,
  readExif,
  readPixels,
} from '../support/images';

// A developer's window, with the Device controls beside the phone and a mouse.
test.use({
  viewport: {width: 1280, height: 900},
  isMobile: false,
  hasTouch: false,
  deviceScaleFactor: 1,
});

const takePhotoAt50Mm = async phone => {
  await phone.launch();
  await phone.page.getByLabel('Subscriber').check();
  await phone.getControl('Start').click();
  await phone.page.getByLabel('Scene file').setInputFiles({
    name: 'sensor.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(
      await createTestJpeg({
        width: 1000,
        height: 750,
        getColor: getPositionColor,
      }),
    ),
  });
  await phone.getControl('50 mm').click();
  await expect(phone.getText('0.2 MP')).toBeVisible();
  await phone.getControl('Take photo').click();
  await phone.getControl('Open gallery').click();
  await expect(phone.page.getByTestId('media-tile')).toHaveCount(1);
};

test('Share downloads the photo, cropped to the chosen focal length', async ({
  phone,
}) => {
  await takePhotoAt50Mm(phone);
  await phone.page.getByTestId('media-tile').click();

  const downloadPromise = phone.page.waitForEvent('download');
  await phone.getControl('Share').click();

  const jpeg = await readFile(await (await downloadPromise).path());
  expect(await readPixels(jpeg)).toMatchObject({width: 480, height: 360});
  expect(await readExif(jpeg)).toMatchObject({FocalLengthIn35mmFormat: 50});
});

test('a capture survives a reload', async ({phone}) => {
  await takePhotoAt50Mm(phone);

  await phone.relaunch();
  await phone.getControl('Open gallery').click();

  await expect(phone.page.getByTestId('media-tile')).toHaveCount(1);
});
