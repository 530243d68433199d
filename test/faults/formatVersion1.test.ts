import {readDrafts} from '../../store/feedbackStorage';
import {loadStore} from '../../store/store';
import fixture from '../fixtures/formatVersion1.json';
import {launchApp} from '../support/mediaApp';
import {createDevice, listPaths} from '../support/mediaDevice';

// The fixture is data that users have on their phones. Never edit it: add a migration.

const GRADE = {
  shadow: {hue: 200, amount: 30},
  mid: {hue: 0, amount: 0},
  highlight: {hue: 40, amount: 20},
};

let device;

beforeEach(async () => {
  device = createDevice({
    values: new Map(
      Object.entries(fixture.values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  });
  device.fileStorage.isSdMounted.set(true);
  for (const path of fixture.filePaths) {
    await device.fileStorage.createDirectory(
      path.slice(0, path.lastIndexOf('/')),
    );
    device.fileStorage.writeBytes(path, new Uint8Array(1));
  }
});

const loadState = async () => (await loadStore(device)).getState();

it('opens every item with all its fields', async () => {
  const storedItems = Object.entries(fixture.values)
    .filter(([key]) => key.startsWith('media:'))
    .map(([, item]) => item);

  const app = await launchApp(device);

  expect(app.getItems().slice(0, 4)).toMatchObject(storedItems);
});

it('saves the pending photo with its own settings', async () => {
  const app = await launchApp(device);

  expect(app.getItems().slice(4)).toMatchObject([
    {focalMm: 135, moodId: 'mono', createdAt: '2027-01-10T12:06:05.000Z'},
  ]);
});

it('keeps the damaged video', async () => {
  const app = await launchApp(device);

  expect(app.getJobs()).toMatchObject([{type: 'video', failure: 'damaged'}]);
});

it('completes the deletion of an item on the card', async () => {
  await launchApp(device);

  expect(listPaths(device, '/sd')).not.toContain(
    '/sd/media/Sixprime_1799582645000_bc07b4bf.jpg',
  );
});

it('restores the settings', async () => {
  expect((await loadState()).settings).toMatchObject({
    moodId: 'faded',
    moodIntensity: 40,
    grade: GRADE,
    onboarded: true,
    grid: true,
    flash: 'auto',
    lens: 'front',
    focalMm: 50,
    watermark: true,
    storage: 'sd',
    copyToDeviceGallery: false,
    galleryOpensSinceAd: 3,
    lastInterstitialAt: '2027-01-10T11:00:00.000Z',
  });
});

it('restores the unlock and the entitlement', async () => {
  expect((await loadState()).access).toMatchObject({
    unlock: {expiresAt: '2027-01-10T12:36:05.000Z'},
    entitlement: {
      active: true,
      plan: 'sixMonth',
      expiresAt: '2027-07-10T12:00:00.000Z',
    },
  });
});

it('restores the storage state', async () => {
  expect((await loadState()).storage).toMatchObject({
    lastSequenceNumber: 1799582765000,
    hasRequestedDeviceGallery: true,
  });
});

it('restores the queued feedback', async () => {
  expect(await readDrafts(device.keyValueStore)).toMatchObject([
    {text: 'Please add a 40 mm lens.', status: 'queued'},
  ]);
});
