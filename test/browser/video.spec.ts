import {expect, test} from '../support/browser';
import {
  createTestJpeg,
  getColorAt,
  getMaxError,
  readPixels,
  RED,
} from '../support/images';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

/** The marker's edges lie this far inside the guide, so that an error in either direction shows. */
const MARKER_INSET_FRACTION = 0.05;

const openVideoMode = async phone => {
  await phone.launchToCamera({isSubscriber: true});
  await phone.press('Video', 'tab');
  await phone.press('50 mm');
};

const loadScene = async (phone, getColor) => {
  const jpeg = await createTestJpeg({width: 540, height: 960, getColor});
  await phone.control(
    ({device}, bytes) =>
      device.camera.loadSceneFile(
        new File([new Uint8Array(bytes)], 'scene.jpg'),
      ),
    Array.from(jpeg),
  );
};

/** Resolves with the edges of the guide on screen, as fractions of the feed, once it has stopped moving. */
const measureGuide = async ({page}) => {
  const getEdges = async () => {
    const feed = await page.getByTestId('camera-feed').boundingBox();
    const guide = await page.getByTestId('guide').boundingBox();
    return {
      left: (guide.x - feed.x) / feed.width,
      top: (guide.y - feed.y) / feed.height,
      right: (guide.x + guide.width - feed.x) / feed.width,
      bottom: (guide.y + guide.height - feed.y) / feed.height,
    };
  };
  await expect
    .poll(async () => (await getEdges()).left)
    .toBeCloseTo((1 - 24 / 50) / 2, 2);
  return getEdges();
};

const recordAndOpenVideo = async phone => {
  await phone.press('Start recording');
  await expect(phone.getText('00:02')).toBeVisible();
  await phone.press('Stop recording');
  await phone.press(/^Open gallery/);
  await phone.page.getByTestId('media-tile').tap();
  const video = phone.page.locator('video');
  await expect
    .poll(() => video.evaluate(element => element.played.length))
    .toBeGreaterThan(0);
  return video;
};

const readVideoFrame = async video => {
  const pngBase64 = await video.evaluate(element => {
    const canvas = document.createElement('canvas');
    canvas.width = element.videoWidth;
    canvas.height = element.videoHeight;
    canvas.getContext('2d').drawImage(element, 0, 0);
    return canvas.toDataURL().split(',')[1];
  });
  return readPixels(pngBase64);
};

/** Returns the edges of the white rectangle at the centre of `pixels`, as fractions. */
const findMarkerEdges = pixels => {
  const positions = Array.from({length: 1001}, (_, index) => index / 1000);
  const xs = positions.filter(x => getColorAt(pixels, x, 0.5)[1] > 128);
  const ys = positions.filter(y => getColorAt(pixels, 0.5, y)[1] > 128);
  return [xs[0], ys[0], xs.at(-1), ys.at(-1)];
};

for (const [name, phoneSize] of [
  ['16:9', '360x640'],
  ['19.5:9', '390x844'],
]) {
  test(`failure case 2: a video matches the guide within 2% on a ${name} screen`, async ({
    phone,
  }) => {
    await openVideoMode(phone);
    await phone.control(
      ({device}, size) => device.phoneSize.set(size),
      phoneSize,
    );
    const {left, top, right, bottom} = await measureGuide(phone);
    const isInMarker = fraction =>
      Math.abs(fraction - 0.5) < 0.5 - MARKER_INSET_FRACTION;
    await loadScene(phone, (x, y) =>
      isInMarker((x - left) / (right - left)) &&
      isInMarker((y - top) / (bottom - top))
        ? WHITE
        : BLACK,
    );

    const frame = await readVideoFrame(await recordAndOpenVideo(phone));

    expect(
      getMaxError(findMarkerEdges(frame), [0.05, 0.05, 0.95, 0.95]),
    ).toBeLessThan(0.02);
  });
}

test('a video recorded in Mono plays without color', async ({phone}) => {
  await openVideoMode(phone);
  await loadScene(phone, () => RED);
  await phone.press('Colour');
  await phone.press('Mono');
  await phone.page.keyboard.press('Escape');

  const video = await recordAndOpenVideo(phone);

  const color = getColorAt(await readVideoFrame(video), 0.5, 0.5);
  expect(Math.min(...color)).toBeGreaterThan(20);
  expect(Math.max(...color) - Math.min(...color)).toBeLessThan(6);
  await expect
    .poll(() => video.evaluate(element => element.played.end(0)))
    .toBeGreaterThan(1.5);
});
