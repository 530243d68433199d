import {removeAllSourceImages} from '../../store/library/storageThunks';
import {
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  runAndSettle,
} from '../support/app';
import {performAccessibilityAction} from '../support/cameraScreen';
import {
  doubleTapSlider,
  dragAdjustment,
  getSlider,
  launchToEditor,
  openEditor,
  readItemBytes,
  readItemPixels,
  saveItem,
  takePhoto,
} from '../support/editing';
import {getTiles, pressTile} from '../support/gallery';
import {BLUE, getColorAt, getMaxError} from '../support/images';

const getGray = () => [100, 100, 100];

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
