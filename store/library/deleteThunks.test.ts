import {launchApp} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  listKeys,
  listPaths,
} from '../../test/support/mediaDevice';
import {deleteItems} from './deleteThunks';
import {duplicateItems} from './itemThunks';
import {selectSourceImagePath, selectThumbnailPath} from './selectors';

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  device.fileStorage.isSdMounted.set(true);
  app = await launchApp(device);
});

it('leaves a duplicate whole, and no file that it does not use', async () => {
  const original = await app.takePhoto();
  const [duplicate] = await app.dispatch(duplicateItems([original.id]));

  await app.dispatch(deleteItems([original.id]));

  expect(app.getItems()).toEqual([duplicate]);
  expect(listPaths(device, '/internal')).toEqual([
    app.getPath(duplicate),
    app.select(selectSourceImagePath, duplicate),
    app.select(selectThumbnailPath, duplicate),
  ]);
});

it('removes the source image with the last item that uses it', async () => {
  const original = await app.takePhoto();
  const edit = await app.editPhoto(original);

  await app.dispatch(deleteItems([original.id, edit.id]));

  expect(listPaths(device, '/internal')).toEqual([]);
  expect(listKeys(device, 'media:')).toEqual([]);
});

it('keeps an item whose file it cannot delete, and reports it', async () => {
  const first = await app.takePhoto();
  const second = await app.takePhoto();
  failCalls(
    device.fileStorage,
    'deleteFile',
    path => path === app.getPath(first),
  );

  const deletedIds = await app.dispatch(deleteItems([first.id, second.id]));

  expect(deletedIds).toEqual([second.id]);
  expect(app.getToasts()).toEqual(['Couldn’t delete 1 item']);
  expect((await app.relaunch()).getItems()).toEqual([first]);
});

it('deletes the file of an item on a removed card when the card returns', async () => {
  const item = await app.takePhoto({storage: 'sd'});
  device.fileStorage.isSdMounted.set(false);
  await app.dispatch(deleteItems([item.id]));
  const appWithoutCard = await app.relaunch();

  device.fileStorage.isSdMounted.set(true);
  await appWithoutCard.relaunch();

  expect(listPaths(device, '/sd')).toEqual([]);
});

it('does not restore a deleted item from a job that outlived its save', async () => {
  const restoreRemoval = failCalls(device.keyValueStore, 'removeItem');
  const item = await app.takePhoto();
  restoreRemoval();

  await app.dispatch(deleteItems([item.id]));
  const nextApp = await app.relaunch();

  expect([...nextApp.getItems(), ...nextApp.getJobs()]).toEqual([]);
});

it('deletes the uncropped recording that outlived the save of its video', async () => {
  const restoreDeletion = failCalls(device.fileStorage, 'deleteFile', path =>
    path.startsWith('/internal/recordings'),
  );
  const video = await app.recordVideo();
  restoreDeletion();

  await app.dispatch(deleteItems([video.id]));

  expect(listPaths(device, '/internal')).toEqual([]);
});
