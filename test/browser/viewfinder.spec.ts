import {expect, test} from '../support/browser';
import {readGuidePixels, readInnerPixels} from '../support/guidePixels';
import {
  createTestJpeg,
  getColorAt,
  getMaxError,
  getMeanError,
  getPositionColor,
  readScene,
  toSharp,
} from '../support/images';

const MOOD_NAMES = [
  'Natural',
  'Warm Film',
  'Teal-Orange',
  'Mono',
  'Faded',
  'Cool Night',
];

/** A small sensor, because headless Chromium emulates its GPU. */
const launchWithSensor = async (phone, jpeg) => {
  await phone.launchToCamera({isSubscriber: true});
  await phone.control(
    ({device}, bytes) =>
      device.camera.loadSceneFile(
        new File([new Uint8Array(bytes)], 'sensor.jpg'),
      ),
    Array.from(jpeg),
  );
};

const createSceneJpeg = async () =>
  toSharp(await readScene('fig_bowl', 600, 800))
    .jpeg({quality: 95})
    .toBuffer();

/** Resolves with the bytes of the saved file. */
const takePhoto = async phone => {
  const listPhotos = () =>
    phone.control(({store}) =>
      store.getState().media.items.map(item => item.uri),
    );
  const previousCount = (await listPhotos()).length;
  await phone.press('Take photo');
  await expect.poll(listPhotos).toHaveLength(previousCount + 1);
  const bytes = await phone.control(
    async ({device: {fileStorage}}, uri) =>
      Array.from(
        await fileStorage.readBytes(`${fileStorage.internalRootPath}/${uri}`),
      ),
    (await listPhotos()).at(-1),
  );
  return Buffer.from(bytes);
};

const expectPhotoToMatchGuide = async phone => {
  const saved = await readInnerPixels(await takePhoto(phone));
  await expect
    .poll(async () => getMeanError(await readGuidePixels(phone), saved))
    .toBeLessThan(3);
};

const closePanel = async ({page}) => {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
};

test('the viewfinder and the saved photo agree for every mood and a grade', async ({
  phone,
}) => {
  await launchWithSensor(phone, await createSceneJpeg());

  for (const name of MOOD_NAMES) {
    await phone.press('Colour');
    await phone.press(name);
    await closePanel(phone);
    await expectPhotoToMatchGuide(phone);
  }

  await phone.press('Colour');
  await phone.press('Grade', 'tab');
  await phone.page
    .getByTestId('tint-wheel-mid')
    .tap({position: {x: 85, y: 30}});
  await expect(phone.getControl('Midtones', 'slider')).toContainText('°');
  await closePanel(phone);
  await expectPhotoToMatchGuide(phone);
});

for (const [ratio, phoneSize, viewport] of [
  ['16:9', '360x640', {width: 360, height: 640}],
  ['20:9', '360x800', {width: 360, height: 800}],
]) {
  test(`failure case 2: the guide's corners are the photo's on a ${ratio} screen`, async ({
    phone,
  }) => {
    await launchWithSensor(
      phone,
      await createTestJpeg({
        width: 600,
        height: 800,
        getColor: getPositionColor,
      }),
    );
    await phone.page.setViewportSize(viewport);
    await phone.control(
      ({device}, size) => device.phoneSize.set(size),
      phoneSize,
    );
    await phone.press('50 mm');

    const saved = await readInnerPixels(await takePhoto(phone));

    const getCorners = pixels => [
      ...getColorAt(pixels, 0, 0),
      ...getColorAt(pixels, 1, 1),
    ];
    // 2% of the photo's side, which spans 24/50 of the sensor's 255 levels.
    await expect
      .poll(async () =>
        getMaxError(
          getCorners(await readGuidePixels(phone)),
          getCorners(saved),
        ),
      )
      .toBeLessThan(0.02 * 255 * (24 / 50));
  });
}
