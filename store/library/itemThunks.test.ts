import {launchApp, waitUntilIdle} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  suspendCalls,
} from '../../test/support/mediaDevice';
import {duplicateItems, setFavorite, shareItems} from './itemThunks';
import {selectEditorSource} from './selectors';
import {removeAllSourceImages} from './storageThunks';

let device;
let app;
let first;
let second;

beforeEach(async () => {
  device = createDevice();
  device.fileStorage.isSdMounted.set(true);
  app = await launchApp(device);
  first = await app.takePhoto({storage: 'internal'});
  second = await app.takePhoto({storage: 'sd'});
});

const readItemBytes = item => device.fileStorage.files.get(app.getPath(item));

describe('setFavorite', () => {
  it('writes one record', async () => {
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');

    await app.dispatch(setFavorite([first.id], true));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `media:${first.id}`,
    ]);
  });

  it('keeps the identity of every other item', async () => {
    await app.dispatch(setFavorite([first.id], true));

    expect(app.getItems()[1]).toBe(second);
  });

  it('changes only the items that it could store, and reports the rest', async () => {
    failCalls(device.keyValueStore, 'setItem', key => key.endsWith(first.id));

    await app.dispatch(setFavorite([first.id, second.id], true));

    expect(app.getItems().map(item => item.favorite)).toEqual([false, true]);
    expect(app.getToasts()).toEqual(['Couldn’t update Favorites for 1 item']);
  });
});

describe('duplicateItems', () => {
  it('makes a new id and file, with sourceId set and favorite false', async () => {
    await app.dispatch(setFavorite([first.id], true));

    const [duplicate] = await app.dispatch(duplicateItems([first.id]));

    expect(duplicate).toMatchObject({sourceId: first.id, favorite: false});
    expect(duplicate.id).not.toBe(first.id);
    expect(duplicate.uri).not.toBe(first.uri);
    expect(readItemBytes(duplicate)).toEqual(readItemBytes(first));
  });

  it('continues after an item fails, and reports it', async () => {
    failCalls(
      device.fileStorage,
      'copyFile',
      path => path === app.getPath(first),
    );

    const duplicates = await app.dispatch(
      duplicateItems([first.id, second.id]),
    );

    expect(duplicates).toMatchObject([{sourceId: second.id}]);
    expect(app.getToasts()).toEqual(['Couldn’t duplicate 1 item']);
  });

  it('opens its own file in the Editor if the source image is evicted during the copy', async () => {
    const original = await app.takePhoto();
    const resumeCopying = suspendCalls(device.fileStorage, 'copyFile');
    const request = app.dispatch(duplicateItems([original.id]));
    await waitUntilIdle();
    await app.dispatch(removeAllSourceImages());

    resumeCopying();
    const [duplicate] = await request;

    expect(app.select(selectEditorSource, duplicate.id).sourcePath).toBe(
      app.getPath(duplicate),
    );
  });

  it('is blocked below 200 MB', async () => {
    device.fileStorage.freeBytes.sd.set(199e6);

    expect(await app.dispatch(duplicateItems([first.id]))).toEqual([]);

    expect(app.getToasts()).toEqual(['Storage almost full']);
  });
});

describe('shareItems', () => {
  const getSharedBytes = () =>
    device.sharing.receivedFiles.get().map(file => file.bytes);

  it('failure case 17: an internal photo, an SD photo and a video arrive intact', async () => {
    const items = [first, second, await app.recordVideo()];

    await app.dispatch(shareItems(items.map(item => item.id)));

    expect(getSharedBytes()).toEqual(items.map(readItemBytes));
  });

  it('failure case 17: cancelling shows no error', async () => {
    const cancelSharing = jest
      .spyOn(device.sharing, 'shareFiles')
      .mockResolvedValue();

    await app.dispatch(shareItems([first.id]));

    expect(cancelSharing).toHaveBeenCalledTimes(1);
    expect(app.getToasts()).toEqual([]);
  });

  it('reports the items on a removed card and shares the others', async () => {
    device.fileStorage.isSdMounted.set(false);

    await app.dispatch(shareItems([first.id, second.id]));

    expect(getSharedBytes()).toEqual([readItemBytes(first)]);
    expect(app.getToasts()).toContain('Insert the SD card to share 1 item');
  });

  it('reports a failure of the share sheet', async () => {
    failCalls(device.sharing, 'shareFiles');

    await app.dispatch(shareItems([first.id]));

    expect(app.getToasts()).toEqual(['Couldn’t share. Try again.']);
  });
});
