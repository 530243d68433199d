import {deleteItems} from '../../store/library/deleteThunks';
import {setFavorite} from '../../store/library/itemThunks';
import {selectIsItemAvailable} from '../../store/library/selectors';
import {resumeMedia} from '../../store/mediaLifecycle';
import {launchApp} from '../support/mediaApp';
import {createDevice, listPaths} from '../support/mediaDevice';

const FIRST_CARD_PATH = '/sd';
const SECOND_CARD_PATH = '/sd2';

let device;
let app;
let photo;
let cardPath;

const getAvailability = runningApp =>
  runningApp
    .getItems()
    .map(item => runningApp.select(selectIsItemAvailable, item));

const insertCard = path => {
  cardPath = path;
  return app.dispatch(resumeMedia());
};

beforeEach(async () => {
  device = createDevice();
  cardPath = FIRST_CARD_PATH;
  const {getVolumes} = device.fileStorage;
  device.fileStorage.getVolumes = async () =>
    (await getVolumes()).map(volume =>
      volume.location === 'sd' ? {...volume, rootPath: cardPath} : volume,
    );
  device.fileStorage.isSdMounted.set(true);
  app = await launchApp(device);
  photo = await app.takePhoto({storage: 'sd'});
});

it('keeps a favourite of the first card while a second card is in use', async () => {
  await app.dispatch(setFavorite([photo.id], true));
  await insertCard(SECOND_CARD_PATH);
  await app.takePhoto();
  app = await app.relaunch();

  await insertCard(FIRST_CARD_PATH);

  expect(app.getItems().map(item => item.favorite)).toEqual([true, false]);
});

it('makes only the items of the inserted card available', async () => {
  await insertCard(SECOND_CARD_PATH);

  await app.takePhoto();

  expect(getAvailability(app)).toEqual([false, true]);
});

it('deletes the file of a deleted item when its own card returns', async () => {
  await insertCard(SECOND_CARD_PATH);
  await app.dispatch(deleteItems([photo.id]));
  app = await app.relaunch();

  cardPath = FIRST_CARD_PATH;
  await app.relaunch();

  expect(listPaths(device, FIRST_CARD_PATH)).toEqual([]);
});

describe('an item whose file was copied to a second card', () => {
  beforeEach(async () => {
    await device.fileStorage.createDirectory(`${SECOND_CARD_PATH}/media`);
    await device.fileStorage.copyFile(
      app.getPath(photo),
      `${SECOND_CARD_PATH}/${photo.uri}`,
    );
  });

  it('is available on return to the foreground', async () => {
    await insertCard(SECOND_CARD_PATH);

    expect(getAvailability(app)).toEqual([true]);
  });

  it('is available after a launch', async () => {
    cardPath = SECOND_CARD_PATH;

    expect(getAvailability(await app.relaunch())).toEqual([true]);
  });
});
