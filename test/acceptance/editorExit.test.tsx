import {removeAllSourceImages} from '../../store/library/storageThunks';
import {
  getScreen,
  launchToCamera,
  press,
  pressAndroidBack,
  runAndSettle,
} from '../support/app';
import {getLatestItem} from '../support/cameraScreen';
import {
  dragAdjustment,
  getItemPath,
  getSlider,
  launchToEditor,
  openEditor,
  saveItem,
  takePhoto,
} from '../support/editing';

const isEditorOpen = () =>
  getScreen().queryByRole('heading', {name: 'Edit'}) !== null;

describe('leaving', () => {
  it('needs no confirmation without changes', async () => {
    await launchToEditor();

    await press('Cancel');

    expect(isEditorOpen()).toBe(false);
  });

  it('saves nothing after Discard', async () => {
    const app = await launchToEditor();
    await dragAdjustment(40);

    await press('Cancel');
    await press('Discard');

    expect(isEditorOpen()).toBe(false);
    expect(getLatestItem(app).edits).toBeNull();
  });

  it('asks on Android’s Back, and keeps the edits after Keep editing', async () => {
    await launchToEditor();
    await dragAdjustment(40);

    await pressAndroidBack();
    await press('Keep editing');

    expect(getSlider('Brightness')).toHaveAccessibilityValue({now: 40});
  });

  it('ignores Android’s Back during a save', async () => {
    const {services} = await launchToEditor();
    jest
      .spyOn(services.photoRenderer, 'renderPhoto')
      .mockReturnValue(new Promise(() => {}));
    await press('Save');

    await pressAndroidBack();

    expect(getScreen().getByText('Saving…')).toBeOnTheScreen();
  });

  it('disposes the preview image', async () => {
    const app = await launchToCamera();
    const loadPreviewImage = jest.spyOn(
      app.services.photoRenderer,
      'loadPreviewImage',
    );
    await openEditor(app, await takePhoto(app));
    const {image} = await loadPreviewImage.mock.results[0].value;
    const dispose = jest.spyOn(image, 'dispose');

    await press('Cancel');

    expect(dispose).toHaveBeenCalledTimes(1);
  });
});

it('keeps the edits after a failed save, so that it can be repeated', async () => {
  const app = await launchToEditor();
  jest
    .spyOn(app.services.photoRenderer, 'renderPhoto')
    .mockRejectedValueOnce(new Error('Out of memory'));
  await dragAdjustment(40);

  await press('Save');

  expect(
    getScreen().getByText('Couldn’t save your edit. Try again.'),
  ).toBeOnTheScreen();
  expect((await saveItem(app)).edits.brightness).toBe(40);
});

it('says that a damaged photo cannot be opened', async () => {
  const app = await launchToCamera();
  const item = await takePhoto(app);
  await runAndSettle(() => app.store.dispatch(removeAllSourceImages()));
  app.services.fileStorage.writeBytes(
    getItemPath(app, item),
    new Uint8Array(10),
  );

  await openEditor(app, item);

  expect(getScreen().getByText('Can’t open this photo')).toBeOnTheScreen();
});
