import {launchApp, waitUntilIdle} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  suspendCalls,
} from '../../test/support/mediaDevice';
import {refreshPermissions} from '../permissionThunks';
import {selectIsMediaAccessBannerVisible} from './selectors';

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  app = await launchApp(device);
});

it('copies each saved item once', async () => {
  const photo = await app.takePhoto();
  const items = [photo, await app.recordVideo(), await app.editPhoto(photo)];

  await app.relaunch();

  expect(device.deviceGallery.copiedPaths).toEqual(items.map(app.getPath));
});

it('copies nothing when the setting is off', async () => {
  await app.takePhoto({copyToDeviceGallery: false});

  expect(device.deviceGallery.copiedPaths).toEqual([]);
});

it('keeps the item and does not retry when the copy fails', async () => {
  const restoreCopying = failCalls(device.deviceGallery, 'saveCopy');
  const item = await app.takePhoto();
  restoreCopying();

  expect((await app.relaunch()).getItems()).toEqual([item]);
  expect(app.getToasts()).toEqual([
    'Saved, but not copied to the device gallery',
  ]);
  expect(device.deviceGallery.copiedPaths).toEqual([]);
});

describe('before media access is granted', () => {
  beforeEach(async () => {
    device.permissions.statuses.deviceGallery.set('denied');
    await app.dispatch(refreshPermissions());
  });

  it('shows no banner until it has asked', () => {
    expect(app.select(selectIsMediaAccessBannerVisible)).toBe(false);
  });

  it('asks after the first save, and copies that item', async () => {
    const item = await app.takePhoto();

    expect(device.permissions.requestedNames).toEqual(['deviceGallery']);
    expect(device.deviceGallery.copiedPaths).toEqual([app.getPath(item)]);
  });

  it('saves later captures while the prompt is unanswered', async () => {
    suspendCalls(device.permissions, 'request');

    await app.takePhoto();
    await app.takePhoto();

    expect(app.getItems()).toHaveLength(2);
  });

  it('copies the captures that were saved during the prompt', async () => {
    const answerPrompt = suspendCalls(device.permissions, 'request');
    await app.takePhoto();
    await app.takePhoto();

    answerPrompt();
    await waitUntilIdle();

    expect(device.deviceGallery.copiedPaths).toHaveLength(2);
  });

  it('does not ask during a recording', async () => {
    const resumeRendering = suspendCalls(device.photoRenderer, 'renderPhoto');
    await app.pressShutter();
    await app.startRecording();

    resumeRendering();
    await waitUntilIdle();

    expect(app.getItems()).toHaveLength(1);
    expect(device.permissions.requestedNames).toEqual([]);
  });

  it('shows the banner after a refusal, and does not ask again', async () => {
    const request = jest
      .spyOn(device.permissions, 'request')
      .mockResolvedValue('denied');
    await app.takePhoto();
    const nextApp = await app.relaunch();

    await nextApp.takePhoto();

    expect(request).toHaveBeenCalledTimes(1);
    expect(nextApp.select(selectIsMediaAccessBannerVisible)).toBe(true);
  });
});
