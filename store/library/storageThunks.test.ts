import {launchApp} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  listPaths,
} from '../../test/support/mediaDevice';
import {resumeMedia} from '../mediaLifecycle';
import {selectSourceImagesSizeBytes} from '../storage';
import {setFavorite} from './itemThunks';
import {selectIsItemAvailable} from './selectors';
import {refreshStorage, removeAllSourceImages} from './storageThunks';

const DAY_MS = 86_400_000;
const CARD_REMOVED = 'SD card removed. Saving to internal storage.';

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  device.fileStorage.isSdMounted.set(true);
  app = await launchApp(device);
});

describe('the SD card', () => {
  it('receives the photo, but not its thumbnail or source image', async () => {
    const item = await app.takePhoto({storage: 'sd'});

    expect(listPaths(device, '/sd')).toEqual([app.getPath(item)]);
  });

  it('failure case 11: favourites are unavailable without the card, then return', async () => {
    const items = [await app.takePhoto({storage: 'sd'}), await app.takePhoto()];
    await app.dispatch(
      setFavorite(
        items.map(item => item.id),
        true,
      ),
    );
    device.fileStorage.isSdMounted.set(false);
    const nextApp = await app.relaunch();
    const getAvailability = () =>
      nextApp
        .getItems()
        .map(item => nextApp.select(selectIsItemAvailable, item));
    expect(getAvailability()).toEqual([false, false]);

    device.fileStorage.isSdMounted.set(true);
    await nextApp.dispatch(resumeMedia());

    expect(getAvailability()).toEqual([true, true]);
    expect(nextApp.getItems().map(item => item.favorite)).toEqual([true, true]);
  });

  it('announces its removal once, not at every launch', async () => {
    await app.takePhoto({storage: 'sd'});
    device.fileStorage.isSdMounted.set(false);

    const secondApp = await app.relaunch();
    const thirdApp = await secondApp.relaunch();

    expect(secondApp.getToasts()).toEqual([CARD_REMOVED]);
    expect(thirdApp.getToasts()).toEqual([]);
  });

  it('falls back to internal storage when it is removed during a save', async () => {
    app.setInterceptor(({method}, proceed) => {
      if (method === 'writeBase64') {
        device.fileStorage.isSdMounted.set(false);
      }
      return proceed();
    });

    const item = await app.takePhoto({storage: 'sd'});

    expect(item.storage).toBe('internal');
    expect(app.getToasts()).toEqual([CARD_REMOVED]);
  });

  it('falls back to internal storage when it is read-only', async () => {
    failCalls(device.fileStorage, 'writeBase64', path =>
      path.startsWith('/sd'),
    );

    const item = await app.takePhoto({storage: 'sd'});

    expect(item.storage).toBe('internal');
    expect(app.getToasts()).toEqual([
      'SD card unavailable. Saved to internal storage.',
    ]);
  });

  it('drops an item that was deleted while the card was elsewhere', async () => {
    const path = app.getPath(await app.takePhoto({storage: 'sd'}));
    device.fileStorage.isSdMounted.set(false);
    await app.dispatch(resumeMedia());
    device.fileStorage.files.delete(path);

    device.fileStorage.isSdMounted.set(true);
    await app.dispatch(resumeMedia());

    expect(app.getItems()).toEqual([]);
  });
});

describe('source images', () => {
  const getKeptFlags = runningApp =>
    runningApp.getItems().map(item => item.sourceImageUri !== null);

  beforeEach(async () => {
    device.camera.sensorJpeg.set(new Uint8Array(1000));
    await app.takePhoto();
    device.clock.advanceByMs(1);
    await app.takePhoto();
  });

  it('report their total size', () => {
    expect(app.select(selectSourceImagesSizeBytes)).toBe(2000);
  });

  it('are stored in a directory that is excluded from backups', async () => {
    const createDirectory = jest.spyOn(device.fileStorage, 'createDirectory');

    await app.takePhoto();

    expect(createDirectory).toHaveBeenCalledWith('/internal/sources', {
      isExcludedFromBackup: true,
    });
  });

  it('expire after exactly 30 days', async () => {
    device.clock.advanceByMs(30 * DAY_MS - 1);

    const nextApp = await app.relaunch();

    expect(getKeptFlags(nextApp)).toEqual([false, true]);
    expect(listPaths(device, '/internal/sources')).toHaveLength(1);
  });

  it('expire while the process keeps running', async () => {
    device.clock.advanceByMs(30 * DAY_MS - 1);

    await app.dispatch(resumeMedia());

    expect(getKeptFlags(app)).toEqual([false, true]);
  });

  it('are evicted oldest first, and only as far as needed', async () => {
    device.fileStorage.freeBytes.internal.set(250e6 - 1000);

    await app.dispatch(refreshStorage());

    expect(getKeptFlags(app)).toEqual([false, true]);
  });

  it('are evicted before the 200 MB rule blocks a capture', async () => {
    device.fileStorage.freeBytes.internal.set(200e6 - 2000);
    const nextApp = await app.relaunch();

    expect(await nextApp.pressShutter()).toBe(true);
  });

  it('stay removed after a relaunch', async () => {
    await app.dispatch(removeAllSourceImages());

    const nextApp = await app.relaunch();

    expect(getKeptFlags(nextApp)).toEqual([false, false]);
    expect(nextApp.select(selectSourceImagesSizeBytes)).toBe(0);
  });

  it('are not removed while their job is unsaved', async () => {
    failCalls(device.photoRenderer, 'renderPhoto');
    await app.takePhoto();

    await app.dispatch(removeAllSourceImages());

    expect(listPaths(device, '/internal/sources')).toEqual([
      `/internal/${app.getJobs()[0].sourceUri}`,
    ]);
  });
});
