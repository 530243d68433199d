import {expect, test} from '../support/browser';
import {trackReactCommits} from '../support/reactCommits';
import {
  getTiles,
  launchToSampleGallery,
  openTile,
} from '../support/sampleGallery';
import {getCenter, startTouch, swipe} from '../support/touch';

const SCREEN_WIDTH = 390;
const STABLE_INTERVAL_MS = 400;

const getPager = ({page}) => page.getByTestId('viewer-pager');

/** Resolves with `read`'s value once two consecutive readings agree. */
const readWhenStable = async ({page}, read) => {
  let previousValue;
  let value = await read();
  while (JSON.stringify(value) !== JSON.stringify(previousValue)) {
    await page.waitForTimeout(STABLE_INTERVAL_MS);
    previousValue = value;
    value = await read();
  }
  return value;
};

const getPictureBox = phone =>
  readWhenStable(phone, () =>
    phone.page.getByTestId('viewer-picture').boundingBox(),
  );

const toFractions = (point, box) => ({
  x: (point.x - box.x) / box.width,
  y: (point.y - box.y) / box.height,
});

/** Playwright's own taps are too far apart on a slow machine, so these are sent together. */
const doubleTap = async ({page}, point) => {
  const session = await page.context().newCDPSession(page);
  await Promise.all(
    ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].map(type =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [point] : [],
      }),
    ),
  );
};

const swipeToNextPage = ({page}) =>
  swipe(page, {x: 360, y: 400}, {x: 40, y: 400});

const readStoredValues = phone =>
  phone.control(({device}) => [...device.keyValueStore.values]);

test('failure case 20: a pinch during a page swipe settles, and paging works again at 1×', async ({
  phone,
}) => {
  await launchToSampleGallery(phone);
  await openTile(phone, 0);

  const touch = await startTouch(phone.page, {x: 300, y: 400});
  await touch.moveTo({x: 180, y: 400});
  await touch.addFinger({x: 240, y: 400});
  await touch.moveTo({x: 100, y: 400}, {x: 320, y: 400});
  await touch.release();

  const zoomedBox = await getPictureBox(phone);
  expect(zoomedBox.width).toBeGreaterThan(1.5 * SCREEN_WIDTH);
  expect(zoomedBox.x).toBeLessThanOrEqual(0);
  expect(zoomedBox.x + zoomedBox.width).toBeGreaterThanOrEqual(SCREEN_WIDTH);
  await swipeToNextPage(phone);
  await getPictureBox(phone);
  await expect(getPager(phone)).toHaveAttribute('aria-valuetext', '1 of 14');

  await doubleTap(phone, {x: 200, y: 400});
  expect(await getPictureBox(phone)).toMatchObject({x: 0, width: SCREEN_WIDTH});
  await swipeToNextPage(phone);
  await expect(getPager(phone)).toHaveAttribute('aria-valuetext', '2 of 14');
  expect(await getPictureBox(phone)).toMatchObject({x: 0, width: SCREEN_WIDTH});
});

test(
  'a pinch zooms about the fingers, with no render or storage write',
  {tag: '@drag'},
  async ({phone}) => {
    const getCommitCount = await trackReactCommits(phone.page);
    await launchToSampleGallery(phone);
    await openTile(phone, 0);
    const focus = {x: 130, y: 300};
    const expectedFractions = toFractions(focus, await getPictureBox(phone));
    const commitCount = await readWhenStable(phone, getCommitCount);
    const storedValues = await readStoredValues(phone);

    const touch = await startTouch(
      phone.page,
      {x: 100, y: 300},
      {x: 160, y: 300},
    );
    await touch.moveTo({x: 20, y: 300}, {x: 240, y: 300});

    const box = await getPictureBox(phone);
    expect(box.width).toBeGreaterThan(2 * SCREEN_WIDTH);
    expect(toFractions(focus, box).x).toBeCloseTo(expectedFractions.x, 1);
    expect(toFractions(focus, box).y).toBeCloseTo(expectedFractions.y, 1);
    expect(commitCount).toBeGreaterThan(0);
    expect(await getCommitCount()).toBe(commitCount);
    expect(await readStoredValues(phone)).toEqual(storedValues);
  },
);

test('the scrubber seeks the video, with no render within a second', async ({
  phone,
}) => {
  const getCommitCount = await trackReactCommits(phone.page);
  await launchToSampleGallery(phone);
  await openTile(phone, 2);
  const scrubber = phone.getControl('Playback position', 'slider');
  const {width} = await scrubber.boundingBox();
  const {x, y} = await getCenter(scrubber);
  // The video lasts 12 s, so the centre of the track is at 6 s.
  const getPoint = seconds => ({x: x + ((seconds - 6) / 12) * width, y});

  const touch = await startTouch(phone.page, getPoint(8.1));
  await expect(scrubber).toHaveAttribute('aria-valuetext', '0:08 of 0:12');
  const commitCount = await readWhenStable(phone, getCommitCount);
  await touch.moveTo(getPoint(8.9));

  const video = getPager(phone).locator('video');
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeCloseTo(8.9, 1);
  expect(await getCommitCount()).toBe(commitCount);
});

test('among 10,000 items, a swipe down returns to the tile of the current item', async ({
  phone,
}) => {
  await phone.launchToCamera();
  const itemId = await phone.control(
    async ({sampleGallery}) =>
      (await sampleGallery.addTemporaryItems(10_000))[7000],
  );
  await phone.press('Open gallery');
  await openTile(phone, 0);
  await phone.control(
    ({store}, payload) =>
      store.dispatch({type: 'gallery/setCurrentItemId', payload}),
    itemId,
  );
  await expect(getPager(phone)).toHaveAttribute(
    'aria-valuetext',
    '7,001 of 10,000',
  );
  const name = await getPager(phone).getAttribute('aria-label');
  await expect(phone.getControl(name)).toBeInViewport();
  expect(await phone.page.getByTestId('filmstrip-cell').count()).toBeLessThan(
    60,
  );

  await swipe(phone.page, {x: 200, y: 250}, {x: 200, y: 550});

  await expect(getPager(phone)).toHaveCount(0);
  await expect(phone.getControl(name)).toBeInViewport();
  // FlashList mounts extra rows while it jumps.
  await expect.poll(() => getTiles(phone).count()).toBeLessThan(90);
});
