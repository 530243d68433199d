import {removeAllSourceImages} from '../../store/library/storageThunks';
import {
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  pressAndroidBack,
  runAndSettle,
} from '../support/app';
import {
  getLatestItem,
  performAccessibilityAction,
} from '../support/cameraScreen';
import {
  doubleTapSlider,
  dragAdjustment,
  getItemPath,
  getSlider,
  openEditor,
  readItemBytes,
  readItemPixels,
  saveItem,
  takePhoto,
} from '../support/editing';
import {getTiles, pressTile} from '../support/gallery';
import {BLUE, getColorAt, getMaxError} from '../support/images';

const getGray = () => [100, 100, 100];

const launchToEditor = async (initialTab = 'adjust') => {
  const app = await launchToCamera();
  await openEditor(app, await takePhoto(app), initialTab);
  return app;
};

const isEditorOpen = () =>
  getScreen().queryByRole('heading', {name: 'Edit'}) !== null;

it('acceptance check 9: saves a brighter square item and leaves the original', async () => {
  const app = await launchToCamera();
  const original = await takePhoto(app, {}, getGray);
  const originalBytes = await readItemBytes(app, original);
  await press('Open gallery');
  await pressTile(0);
  await press('Edit');

  await dragAdjustment(40);
  await press('Crop', 'tab');
  await press('1:1', 'radio');
  const edit = await saveItem(app);

  expect(edit).toMatchObject({
    width: 300,
    height: 300,
    sourceId: original.id,
    edits: {brightness: 40},
  });
  expect(
    getColorAt(await readItemPixels(app, edit), 0.5, 0.5)[0],
  ).toBeGreaterThan(110);
  expect(await readItemBytes(app, original)).toEqual(originalBytes);
  await press('Back');
  expect(getTiles()).toHaveLength(2);
});

describe('a slider', () => {
  it('returns to 0 on a double tap', async () => {
    await launchToEditor();
    await dragAdjustment(40);

    await doubleTapSlider();

    expect(getSlider('Brightness')).toHaveAccessibilityValue({now: 0});
  });

  it('returns to 0 on a double tap of its button', async () => {
    await launchToEditor();
    await dragAdjustment(40);

    await press('Brightness', 'tab');
    await press('Brightness', 'tab');

    expect(getSlider('Brightness')).toHaveAccessibilityValue({now: 0});
  });

  it('ticks once when it crosses 0', async () => {
    const {services} = await launchToEditor();
    services.haptics.events.length = 0;

    await dragAdjustment(20, 5, -5, -20);

    expect(services.haptics.events).toEqual(['tick']);
  });

  it('stops at 100', async () => {
    await launchToEditor();

    await dragAdjustment(150);

    expect(getSlider('Brightness')).toHaveAccessibilityValue({now: 100});
  });

  it('changes only its own adjustment from a screen reader', async () => {
    const app = await launchToEditor();
    await press('Warmth', 'tab');

    await performAccessibilityAction(getSlider('Warmth'), 'decrement');

    expect((await saveItem(app)).edits).toMatchObject({
      brightness: 0,
      warmth: -5,
    });
  });
});

describe('the Crop tab', () => {
  it('shows the output size of a portrait 16:9 crop', async () => {
    await launchToEditor('crop');

    await press('16:9', 'radio');
    await press('Portrait', 'radio');

    expect(getScreen().getByText('169 × 300')).toBeOnTheScreen();
  });

  it('rotates the saved photo clockwise', async () => {
    const app = await launchToEditor('crop');

    await press('Rotate 90°');
    const pixels = await readItemPixels(app, await saveItem(app));

    expect(getMaxError(getColorAt(pixels, 0.25, 0.25), BLUE)).toBeLessThan(8);
  });

  it('shrinks and moves the frame from a screen reader', async () => {
    const app = await launchToEditor('crop');

    await performAccessibilityAction(getSlider('Crop frame'), 'decrement');
    await performAccessibilityAction(getSlider('Crop frame'), 'moveLeft');

    expect((await saveItem(app)).edits.crop).toEqual({
      x: 0,
      y: 0.05,
      w: 0.9,
      h: 0.9,
    });
  });
});

describe('editing an edit', () => {
  it('restores its values', async () => {
    const app = await launchToEditor('crop');
    await press('1:1', 'radio');
    await press('Adjust', 'tab');
    await dragAdjustment(40);

    await openEditor(app, await saveItem(app));

    expect(getSlider('Brightness')).toHaveAccessibilityValue({now: 40});
    await press('Crop', 'tab');
    expect(getScreen().getByRole('radio', {name: '1:1'})).toBeChecked();
  });

  it.each([
    ['with', () => {}],
    ['without', ({store}) => store.dispatch(removeAllSourceImages())],
  ])(
    'does not double the watermark %s a source image',
    async (_name, prepareLibrary) => {
      const app = await launchAsSubscriber();
      await openEditor(app, await takePhoto(app, {watermark: true}, getGray));
      const firstEdit = await saveItem(app);
      await runAndSettle(() => prepareLibrary(app));

      await openEditor(app, firstEdit);
      const secondEdit = await saveItem(app);

      // A second signature would raise the brightest pixels by 37.
      const [first, second] = [
        await readItemPixels(app, firstEdit),
        await readItemPixels(app, secondEdit),
      ];
      expect(secondEdit).toMatchObject({
        sourceId: firstEdit.id,
        watermarked: true,
      });
      expect(getMaxError(second.data, first.data)).toBeLessThan(12);
    },
  );
});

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
