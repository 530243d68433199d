import {updateSettings} from '../../store/settings';
import {
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  pressAndroidBack,
  runAndSettle,
} from '../support/app';
import {getControl, performAccessibilityAction} from '../support/cameraScreen';
import {
  getItemPath,
  getSlider,
  openCollage,
  readItemPixels,
  saveItem,
  takePhoto,
} from '../support/editing';
import {getTiles, selectTiles} from '../support/gallery';
import {
  BLUE,
  getColorAt,
  getMaxError,
  getMeanError,
  GREEN,
  RED,
} from '../support/images';
import {listPaths} from '../support/mediaDevice';

/** The first photo has four colored quadrants, and the second is blue. */
const launchToCollage = async () => {
  const app = await launchToCamera();
  const items = [await takePhoto(app), await takePhoto(app, {}, () => BLUE)];
  await openCollage(app, items);
  return {...app, items};
};

const getFirstPhoto = () => getControl(/^Photo 1/);

const savePixels = async app => readItemPixels(app, await saveItem(app));

const expectColorAt = (pixels, x, y, color) =>
  expect(getMaxError(getColorAt(pixels, x, y), color)).toBeLessThan(12);

it('saves the photos in the chosen template', async () => {
  const app = await launchToCollage();

  await press('Columns', 'radio');
  const pixels = await savePixels(app);

  expectColorAt(pixels, 0.1, 0.1, RED);
  expectColorAt(pixels, 0.9, 0.1, BLUE);
});

it('saves no margin at spacing 0', async () => {
  const app = await launchToCollage();

  for (let step = 0; step < 4; step++) {
    await performAccessibilityAction(getSlider('Spacing'), 'decrement');
  }

  expectColorAt(await savePixels(app), 0, 0, RED);
});

it('reorders the photos from a screen reader', async () => {
  const app = await launchToCollage();

  await performAccessibilityAction(getFirstPhoto(), 'moveLater');

  expect(getFirstPhoto()).toHaveAccessibleName('Photo 1, position 2 of 2');
  expectColorAt(await savePixels(app), 0.25, 0.1, BLUE);
});

it('keeps the crop of a photo after the template changes', async () => {
  const app = await launchToCollage();
  app.services.imageCropper.result.set({x: 0.55, y: 0.05, w: 0.4, h: 0.33});

  await performAccessibilityAction(getFirstPhoto(), 'activate');
  await press('Columns', 'radio');
  const pixels = await savePixels(app);

  expect(app.services.imageCropper.requests).toMatchObject([
    {path: getItemPath(app, app.items[0])},
  ]);
  expectColorAt(pixels, 0.1, 0.1, GREEN);
  expectColorAt(pixels, 0.4, 0.9, GREEN);
});

it('reports a cropper that fails', async () => {
  const {services} = await launchToCollage();
  jest
    .spyOn(services.imageCropper, 'pickCrop')
    .mockRejectedValue(new Error('E_CROPPER_IMAGE_NOT_FOUND'));

  await performAccessibilityAction(getFirstPhoto(), 'activate');

  expect(
    getScreen().getByText('Couldn’t crop this photo. Try again.'),
  ).toBeOnTheScreen();
});

it('asks before discarding a changed collage', async () => {
  await launchToCollage();
  await press('Columns', 'radio');

  await pressAndroidBack();

  expect(getScreen().getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the design after a failed save', async () => {
  const {services} = await launchToCollage();
  jest
    .spyOn(services.photoRenderer, 'renderCollage')
    .mockRejectedValue(new Error('Out of memory'));
  await press('Columns', 'radio');

  await press('Save');

  expect(
    getScreen().getByText('Couldn’t save your collage. Try again.'),
  ).toBeOnTheScreen();
  expect(getScreen().getByRole('radio', {name: 'Columns'})).toBeChecked();
});

it('shows the saved collage in the Gallery, and ends the selection', async () => {
  const app = await launchToCamera();
  await takePhoto(app);
  await takePhoto(app);
  await press('Open gallery');
  await selectTiles(0, 1);
  await press('Collage');

  await press('Save');

  expect(getTiles()).toHaveLength(3);
  expect(getControl('Select')).toBeOnTheScreen();
});

describe('with the watermark on', () => {
  const openCollageOfNewPhotos = async (app, {watermark}) => {
    const items = [
      await takePhoto(app, {watermark}),
      await takePhoto(app, {watermark}, () => BLUE),
    ];
    await runAndSettle(() =>
      app.store.dispatch(updateSettings({watermark: true})),
    );
    await openCollage(app, items);
  };

  it('shows only its own mark over watermarked photos', async () => {
    const app = await launchAsSubscriber();
    await openCollageOfNewPhotos(app, {watermark: false});
    const expected = await savePixels(app);

    await openCollageOfNewPhotos(app, {watermark: true});

    expect(getMeanError(await savePixels(app), expected)).toBe(0);
  });

  it('leaves no unmarked copy behind', async () => {
    const app = await launchAsSubscriber();
    await openCollageOfNewPhotos(app, {watermark: true});

    await press('Save');

    expect(listPaths(app.services, '/internal/media')).toHaveLength(3);
  });
});
