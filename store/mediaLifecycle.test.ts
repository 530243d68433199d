import {launchApp} from '../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  listKeys,
  listPaths,
  seedItems,
} from '../test/support/mediaDevice';
import {selectSourceImagePath, selectThumbnailPath} from './library/selectors';
import {selectLibraryStatus} from './media';
import {launchMedia, resumeMedia} from './mediaLifecycle';

let device;
let app;
let first;
let second;

beforeEach(async () => {
  device = createDevice();
  app = await launchApp(device);
  first = await app.takePhoto();
  second = await app.takePhoto();
});

it('drops the record of a missing file, with its thumbnail and source image', async () => {
  await device.fileStorage.deleteFile(app.getPath(first));

  const nextApp = await app.relaunch();

  expect(nextApp.getItems()).toEqual([second]);
  expect(listKeys(device, 'media:')).toEqual([`media:${second.id}`]);
  expect(listPaths(device, '/internal')).toHaveLength(3);
});

it('drops no record when the listing fails', async () => {
  failCalls(device.fileStorage, 'listFiles');

  expect((await app.relaunch()).getItems()).toEqual([first, second]);
});

it('regenerates a missing thumbnail', async () => {
  const thumbnailPath = app.select(selectThumbnailPath, first);
  await device.fileStorage.deleteFile(thumbnailPath);

  const nextApp = await app.relaunch();

  expect(nextApp.select(selectThumbnailPath, first)).toBe(thumbnailPath);
  expect(await device.fileStorage.hasFile(thumbnailPath)).toBe(true);
});

it('keeps the media files when the database is lost', async () => {
  app.terminate();
  device.keyValueStore.values.clear();

  await launchApp(device);

  expect(listPaths(device, '/internal/media')).toHaveLength(2);
});

it('clears the share and cropper caches', async () => {
  const clearShareCache = jest.spyOn(device.sharing, 'clearCache');
  const clearCropperCache = jest.spyOn(device.imageCropper, 'clearCache');

  await app.relaunch();

  expect(clearShareCache).toHaveBeenCalledTimes(1);
  expect(clearCropperCache).toHaveBeenCalledTimes(1);
});

it('loads once when Android launches the same process again', async () => {
  const getAllKeys = jest.spyOn(device.keyValueStore, 'getAllKeys');

  await app.dispatch(launchMedia());

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('failure case 12: every item opens after the root directory changes', async () => {
  const files = new Map(
    [...device.fileStorage.files].map(([path, bytes]) => [
      path.replace('/internal', '/moved'),
      bytes,
    ]),
  );
  const {values} = device.keyValueStore;

  const nextApp = await launchApp(
    createDevice({files, values, internalRootPath: '/moved'}),
  );

  const paths = nextApp
    .getItems()
    .flatMap(item => [
      nextApp.getPath(item),
      nextApp.select(selectThumbnailPath, item),
      nextApp.select(selectSourceImagePath, item),
    ]);
  expect(paths.filter(path => files.has(path))).toHaveLength(6);
});

it('failure case 13: 10,000 records load from a store that limits values to 2 MB', async () => {
  const largeDevice = createDevice();
  seedItems(largeDevice, 10_000);

  expect((await launchApp(largeDevice)).getItems()).toHaveLength(10_000);
});

describe('failure case 14: the store fails to read at launch', () => {
  it('reads each record alone after a failed batch', async () => {
    failCalls(device.keyValueStore, 'getMany');

    expect((await app.relaunch()).getItems()).toEqual([first, second]);
  });

  it('keeps the files and the record of an item that it could not read', async () => {
    const paths = listPaths(device, '/internal');
    const restoreBatches = failCalls(device.keyValueStore, 'getMany');
    failCalls(device.keyValueStore, 'getItem', key => key.endsWith(first.id));
    const failingApp = await app.relaunch();

    restoreBatches();
    const nextApp = await failingApp.relaunch();

    expect(failingApp.getItems()).toEqual([second]);
    expect(nextApp.getItems()).toEqual([first, second]);
    expect(listPaths(device, '/internal')).toEqual(paths);
  });

  it('keeps the source of a job that it could not read', async () => {
    await app.pressShutter();
    app.terminate();
    const restoreBatches = failCalls(device.keyValueStore, 'getMany');
    failCalls(device.keyValueStore, 'getItem', key => key.startsWith('job:'));
    const failingApp = await launchApp(device);

    restoreBatches();
    const nextApp = await failingApp.relaunch();

    expect(failingApp.getItems()).toHaveLength(2);
    expect(nextApp.getItems()).toHaveLength(3);
  });

  it('still saves captures when the keys are unreadable', async () => {
    failCalls(device.keyValueStore, 'getAllKeys');
    const nextApp = await app.relaunch();

    await nextApp.takePhoto();

    expect(nextApp.select(selectLibraryStatus)).toBe('failed');
    expect(listKeys(device, 'media:')).toHaveLength(3);
  });

  it('loads the library on the next foreground', async () => {
    const restoreKeys = failCalls(device.keyValueStore, 'getAllKeys');
    const nextApp = await app.relaunch();
    const third = await nextApp.takePhoto();

    restoreKeys();
    await nextApp.dispatch(resumeMedia());

    expect(nextApp.getItems()).toEqual([first, second, third]);
  });
});

it.each([
  ['is truncated', text => text.slice(0, 40)],
  ['is null', () => 'null'],
  [
    'has a field of another type',
    text => text.replace(/"width":\d+/, '"width":"wide"'),
  ],
  ['points outside its volume', text => text.replace('"uri":"', '"uri":"../')],
  [
    'has a newer format',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
])(
  'skips a record that %s, and keeps it with its files',
  async (_description, alter) => {
    const {values} = device.keyValueStore;
    const key = `media:${first.id}`;
    const alteredText = alter(values.get(key));
    values.set(key, alteredText);
    const paths = listPaths(device, '/internal');

    const nextApp = await app.relaunch();

    expect(nextApp.getItems()).toEqual([second]);
    expect(values.get(key)).toBe(alteredText);
    expect(listPaths(device, '/internal')).toEqual(paths);
  },
);
