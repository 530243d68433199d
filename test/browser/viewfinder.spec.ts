import sharp from 'sharp';
import {expect, test} from '../support/browser';
import {
  createTestJpeg,
  getColorAt,
  getMaxError,
  getMeanError,
  getPositionColor,
  readScene,
  readSharpPixels,
  toSharp,
} from '../support/images';
import {getCenter, startTouch, swipe} from '../support/touch';

const MOOD_NAMES = [
  'Natural',
  'Warm Film',
  'Teal-Orange',
  'Mono',
  'Faded',
  'Cool Night',
];
const COMPARISON_SIZE = {width: 48, height: 64};

/** Leaves out the guide's own line and corners. */
const INSET_FRACTION = 0.04;

/** A small sensor, because the preview renders without a GPU. */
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

const readInnerPixels = async image => {
  const {width, height} = await sharp(image).metadata();
  const left = Math.round(width * INSET_FRACTION);
  const top = Math.round(height * INSET_FRACTION);
  return readSharpPixels(
    sharp(image)
      .extract({left, top, width: width - 2 * left, height: height - 2 * top})
      .resize({...COMPARISON_SIZE, fit: 'fill'}),
  );
};

const readGuidePixels = async ({page}) =>
  readInnerPixels(await page.getByTestId('guide').screenshot());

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

const getSettledCenter = async locator => {
  await locator.tap({trial: true});
  return getCenter(locator);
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

test.describe('a drag changes the picture with no Camera render and no storage write', () => {
  /** The feed is not memoized, so it renders whenever the Camera does. */
  const launchWithCounters = async phone => {
    await phone.launchToCamera({isSubscriber: true});
    await phone.control(({device: {camera, keyValueStore}}) => {
      const {Feed} = camera;
      const {setItem} = keyValueStore;
      window.counts = {renderCount: 0, writeCount: 0};
      camera.Feed = props => {
        if (props !== window.lastFeedProps) {
          window.counts.renderCount++;
        }
        window.lastFeedProps = props;
        return Feed(props);
      };
      keyValueStore.setItem = (key, value) => {
        window.counts.writeCount++;
        return setItem(key, value);
      };
    });
    await phone.press('28 mm');
  };
  const readCounts = phone => phone.control(() => window.counts);

  /** Resolves with the counts at the start of the drag. */
  const expectLiveDrag = async (phone, start, end) => {
    const pixels = await readGuidePixels(phone);
    const counts = await readCounts(phone);
    expect(counts.renderCount).toBeGreaterThan(0);

    const touch = await startTouch(phone.page, start);
    await touch.moveTo(end);

    await expect
      .poll(async () => getMeanError(await readGuidePixels(phone), pixels))
      .toBeGreaterThan(5);
    expect(await readCounts(phone)).toEqual(counts);
    await touch.release();
    return counts;
  };

  const expectWriteAfter = (phone, {writeCount}) =>
    expect
      .poll(async () => (await readCounts(phone)).writeCount)
      .toBeGreaterThan(writeCount);

  test('on the knob', async ({phone}) => {
    await launchWithCounters(phone);
    await phone.press('Colour');
    await phone.press('Mono');
    const {x, y} = await getSettledCenter(
      phone.getControl('Intensity', 'slider'),
    );

    const counts = await expectLiveDrag(
      phone,
      {x: x + 50, y: y - 20},
      {x: x - 50, y: y - 20},
    );

    await expectWriteAfter(phone, counts);
  });

  test('on a wheel', async ({phone}) => {
    await launchWithCounters(phone);
    await phone.press('Colour');
    await phone.press('Grade', 'tab');
    const {x, y} = await getSettledCenter(
      phone.page.getByTestId('tint-wheel-mid'),
    );

    const counts = await expectLiveDrag(phone, {x, y}, {x, y: y + 120});

    await expectWriteAfter(phone, counts);
  });

  test('on the exposure slider', async ({phone}) => {
    await launchWithCounters(phone);
    const {x, y} = await getSettledCenter(phone.getControl('Viewfinder'));
    await phone.page.touchscreen.tap(x, y);
    const touch = await startTouch(phone.page, {x, y});
    await touch.moveTo({x, y: y + 40});
    await touch.release();

    await expectLiveDrag(phone, {x, y}, {x, y: y - 160});

    await expect(phone.getControl('Exposure', 'slider')).toContainText('+2.0');
  });
});

test('a double tap resets the exposure', async ({phone}) => {
  await phone.launchToCamera();
  const {x, y} = await getSettledCenter(phone.getControl('Viewfinder'));
  await phone.page.touchscreen.tap(x, y);
  await swipe(phone.page, {x, y}, {x, y: y - 160});
  const readExposureEv = () =>
    phone.control(({device}) => device.camera.exposureEv.get());
  await expect.poll(readExposureEv).toBe(2);

  // A busy machine can delay the second tap past the double-tap interval.
  await expect(async () => {
    await phone.page.mouse.dblclick(x, y);
    expect(await readExposureEv()).toBe(0);
  }).toPass();
});
