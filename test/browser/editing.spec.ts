import {expect, test} from '../support/browser';
import {
  addSamplePhotos,
  dragBy,
  dragSlider,
  openCollage,
  openEditor,
  waitForNewItem,
} from '../support/editingPage';
import {getMeanError, readPixels, resizePixels} from '../support/images';
import {trackReactCommits} from '../support/reactCommits';
import {getCenter, startTouch} from '../support/touch';

const HOLD_DURATION_MS = 600;
const MAX_MEAN_ERROR = 3;

const launchToEditor = async (phone, initialTab) => {
  await phone.launchToCamera();
  const [id] = await addSamplePhotos(phone);
  await openEditor(phone, {id}, initialTab);
};

/** Resolves with the pixels of `locator` once the canvas has drawn. */
const captureElement = async ({page}, locator) => {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  const clip = await locator.boundingBox();
  return readPixels(await page.screenshot({clip}));
};

/** Saves, and resolves with the mean error between the file and `screenPixels`. */
const measureSavedError = async (phone, screenPixels) => {
  const item = await waitForNewItem(phone, () => phone.press('Save'));
  const bytes = await phone.control(
    async ({device: {fileStorage}}, uri) =>
      Array.from(
        await fileStorage.readBytes(`${fileStorage.internalRootPath}/${uri}`),
      ),
    item.uri,
  );
  const {width, height} = screenPixels;
  return getMeanError(
    screenPixels,
    await resizePixels(await readPixels(bytes), width, height),
  );
};

/** Resolves with a function that reads how many storage writes have happened since. */
const trackStorageWrites = async phone => {
  await phone.control(({device: {keyValueStore}}) => {
    const {setItem} = keyValueStore;
    keyValueStore.writeCount = 0;
    keyValueStore.setItem = (...args) => {
      keyValueStore.writeCount++;
      return setItem(...args);
    };
  });
  return () => phone.control(({device}) => device.keyValueStore.writeCount);
};

test('the Editor shows the photo that it saves', async ({phone}) => {
  await launchToEditor(phone, 'crop');
  await phone.press('1:1', 'radio');
  await phone.press('Rotate 90°');
  await phone.press('Adjust', 'tab');
  for (const name of ['Brightness', 'Warmth', 'Sharpness', 'Vignette']) {
    await phone.press(name, 'tab');
    await dragSlider(phone, name, 90);
  }

  const screenPixels = await captureElement(
    phone,
    phone.getControl('Photo', 'img'),
  );

  expect(await measureSavedError(phone, screenPixels)).toBeLessThan(
    MAX_MEAN_ERROR,
  );
});

test('holding the photo shows it without its adjustments', async ({phone}) => {
  await launchToEditor(phone, 'adjust');
  const photo = phone.getControl('Photo', 'img');
  const originalPixels = await captureElement(phone, photo);
  await dragSlider(phone, 'Brightness', -150);
  const measureError = async () =>
    getMeanError(await captureElement(phone, photo), originalPixels);
  expect(await measureError()).toBeGreaterThan(15);

  await startTouch(phone.page, await getCenter(photo));

  await expect.poll(measureError).toBeLessThan(MAX_MEAN_ERROR);
});

for (const {name, tab, getStart} of [
  {name: 'Brightness', tab: 'adjust', getStart: getCenter},
  {name: 'Crop frame', tab: 'crop', getStart: frame => frame.boundingBox()},
]) {
  test(
    `dragging "${name}" neither renders nor stores until release`,
    {tag: '@drag'},
    async ({phone}) => {
      const getCommitCount = await trackReactCommits(phone.page);
      await launchToEditor(phone, tab);
      const control = phone.getControl(name, 'slider');
      const {x, y} = await getStart(control);
      const touch = await startTouch(phone.page, {x, y});
      const pixelsBefore = await captureElement(
        phone,
        phone.page.getByRole('main'),
      );
      const getWriteCount = await trackStorageWrites(phone);
      const commitCount = await getCommitCount();

      await touch.moveTo({x: x + 120, y: y + 20});

      const pixels = await captureElement(phone, phone.page.getByRole('main'));
      expect(getMeanError(pixels, pixelsBefore)).toBeGreaterThan(5);
      expect(await getCommitCount()).toBe(commitCount);
      expect(await getWriteCount()).toBe(0);
      await touch.release();
      await expect.poll(getCommitCount).toBeGreaterThan(commitCount);
    },
  );
}

test('the Collage saves what it shows after a swap and a crop', async ({
  phone,
}) => {
  await phone.launchToCamera();
  const ids = await addSamplePhotos(phone);
  await openCollage(phone, [ids[0], ids[2], ids[5]]);

  const touch = await startTouch(
    phone.page,
    await getCenter(phone.getControl(/^Photo 3/)),
  );
  await phone.page.waitForTimeout(HOLD_DURATION_MS);
  await touch.moveTo(await getCenter(phone.getControl(/^Photo 1/)));
  await touch.release();
  await expect(phone.getControl('Photo 3, position 1 of 3')).toBeVisible();

  await phone.press(/^Photo 1/);
  const topLeft = await phone.getControl('Crop frame', 'slider').boundingBox();
  await dragBy(phone, topLeft, 60, 60);
  await phone.press('Done');
  await dragSlider(phone, 'Spacing', 60);
  const screenPixels = await captureElement(
    phone,
    phone.getControl('Collage', 'group'),
  );

  expect(await measureSavedError(phone, screenPixels)).toBeLessThan(
    MAX_MEAN_ERROR,
  );
});
