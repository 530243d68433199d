import {createTestJpeg} from '../../test/support/images';
import {
  launchApp,
  MAIN_LENS,
  startApp,
  waitUntilIdle,
} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  listKeys,
  listPaths,
  readJsonFile,
  suspendCalls,
} from '../../test/support/mediaDevice';
import {launchMedia} from '../mediaLifecycle';
import {capturePhoto} from './photoThunks';

let device;

beforeEach(() => {
  device = createDevice();
});

it('saves a record with the settings of the shutter press', async () => {
  const app = await launchApp(device);

  const item = await app.takePhoto({
    focalMm: 85,
    moodId: 'mono',
    moodIntensity: 100,
    watermark: true,
  });

  expect(item).toMatchObject({
    formatVersion: 1,
    type: 'photo',
    createdAt: '2027-01-10T12:00:00.000Z',
    focalMm: 85,
    lensFocalMm: 24,
    moodId: 'mono',
    moodIntensity: 100,
    favorite: false,
    storage: 'internal',
    sourceId: null,
    edits: null,
    sizeBytes: device.fileStorage.files.get(app.getPath(item)).length,
    watermarked: true,
  });
});

it('restores the size and exposure of a rendered photo after a relaunch', async () => {
  device = createDevice({hasRealRenderer: true});
  const exif = {IFD2: {ISOSpeedRatings: '400'}};
  device.camera.sensorJpeg.set(
    await createTestJpeg({width: 400, height: 300, exif}),
  );
  const app = await launchApp(device);
  await app.takePhoto({focalMm: 50});

  const nextApp = await app.relaunch();

  expect(nextApp.getItems()).toMatchObject([
    {width: 192, height: 144, exposure: {iso: 400, fNumber: null}},
  ]);
});

it('stores the source image and the job before any rendering', async () => {
  const app = await launchApp(device);
  suspendCalls(device.photoRenderer, 'renderPhoto');

  expect(await app.pressShutter()).toBe(true);

  expect(listPaths(device, '/internal/sources')).toHaveLength(1);
  expect(listKeys(device, 'job:')).toHaveLength(1);
});

it('triggers the camera without waiting for I/O', async () => {
  const app = await launchApp(device);

  app.pressShutter();

  expect(device.camera.photoFlashModes).toHaveLength(1);
});

it('renders each queued photo with its own settings', async () => {
  const app = await launchApp(device);
  const resumeRendering = suspendCalls(device.photoRenderer, 'renderPhoto');
  await app.pressShutter({focalMm: 28});
  await app.pressShutter({focalMm: 135});

  resumeRendering();
  await waitUntilIdle();

  const photos = app
    .getItems()
    .map(item => readJsonFile(device, app.getPath(item)));
  expect(photos.map(photo => photo.params.focalMm)).toEqual([28, 135]);
});

it('failure case 16: twelve captures in one millisecond keep their order', async () => {
  const app = await launchApp(device);
  const intensities = Array.from({length: 12}, (_, index) => index + 1);

  intensities.forEach(moodIntensity => app.pressShutter({moodIntensity}));
  await waitUntilIdle();

  expect(app.getItems().map(item => item.moodIntensity)).toEqual(intensities);
  expect(listPaths(device, '/internal/media')).toEqual(
    app.getItems().map(app.getPath),
  );
});

describe('a capture made before the library has loaded', () => {
  it('is saved once', async () => {
    const app = await startApp(device);
    const resumeLoading = suspendCalls(device.keyValueStore, 'getAllKeys');
    const launch = app.dispatch(launchMedia());

    expect(await app.pressShutter()).toBe(true);
    resumeLoading();
    await launch;

    expect(app.getItems()).toHaveLength(1);
    expect(device.deviceGallery.copiedPaths).toHaveLength(1);
  });

  it('keeps its source image when the job was not among the keys read', async () => {
    const app = await startApp(device);
    const resumeLoading = suspendCalls(device.fileStorage, 'listFiles');
    const launch = app.dispatch(launchMedia());
    await waitUntilIdle();

    await app.pressShutter();
    resumeLoading();
    await launch;

    expect(app.getItems()).toHaveLength(1);
    expect(listPaths(device, '/internal/sources')).toHaveLength(1);
  });

  it('sorts last after the clock was set back', async () => {
    const firstApp = await launchApp(device);
    await firstApp.takePhoto({focalMm: 24});
    (await firstApp.relaunch()).terminate();
    device.clock.advanceByMs(-3_600_000);
    const app = await startApp(device);

    await app.pressShutter({focalMm: 50});
    await app.dispatch(launchMedia());

    expect(app.getItems().map(item => item.focalMm)).toEqual([24, 50]);
  });
});

it.each([
  ['on', true, 'on'],
  ['on', false, 'off'],
  ['torch', true, 'off'],
])(
  'passes flash %s with hasFlash %s as %s',
  async (flash, hasFlash, expected) => {
    const app = await launchApp(device);

    await app.dispatch(
      capturePhoto(device.camera.controls, {...MAIN_LENS, hasFlash}, flash),
    );

    expect(device.camera.photoFlashModes).toEqual([expected]);
  },
);

it('reports a camera error', async () => {
  const app = await launchApp(device);
  failCalls(device.camera.controls, 'capturePhoto');

  expect(await app.pressShutter()).toBe(false);

  expect(app.getToasts()).toEqual(['Couldn’t take the photo. Try again.']);
});

describe('the 200 MB rule', () => {
  it('blocks a capture one byte below the limit', async () => {
    device.fileStorage.freeBytes.internal.set(200e6 - 1);
    const app = await launchApp(device);

    expect(await app.pressShutter()).toBe(false);

    expect(app.getToasts()).toEqual(['Storage almost full']);
    expect(device.camera.photoFlashModes).toEqual([]);
  });

  it('allows a capture at the limit', async () => {
    device.fileStorage.freeBytes.internal.set(200e6);
    const app = await launchApp(device);

    expect(await app.takePhoto()).toBeDefined();
  });

  it('allows a capture as soon as space is freed', async () => {
    device.fileStorage.freeBytes.internal.set(100e6);
    const app = await launchApp(device);

    device.fileStorage.freeBytes.internal.set(1e9);

    expect(await app.pressShutter()).toBe(true);
  });

  it('checks the destination volume', async () => {
    device.fileStorage.isSdMounted.set(true);
    device.fileStorage.freeBytes.sd.set(100e6);
    const app = await launchApp(device);

    expect(await app.pressShutter({storage: 'sd'})).toBe(false);
    expect(await app.pressShutter({storage: 'internal'})).toBe(true);
  });
});
