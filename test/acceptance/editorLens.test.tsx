import {setEntitlement} from '../../store/access';
import {removeAllSourceImages} from '../../store/library/storageThunks';
import {
  advanceTime,
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  pressAndroidBack,
  runAndSettle,
} from '../support/app';
import {
  getControl,
  performAccessibilityAction,
  unlockByAd,
} from '../support/cameraScreen';
import {
  getSlider,
  openEditor,
  readItemPixels,
  saveItem,
  takePhoto,
} from '../support/editing';
import {getMeanError, getPositionColor} from '../support/images';

it('makes an 85 mm Mono photo equal to a 35 mm Warm Film capture', async () => {
  const app = await launchAsSubscriber();
  const capture = await takePhoto(
    app,
    {focalMm: 35, moodId: 'warmFilm', moodIntensity: 100},
    getPositionColor,
  );
  const original = await takePhoto(
    app,
    {focalMm: 85, moodId: 'mono'},
    getPositionColor,
  );
  await openEditor(app, original, 'lens');

  await press('35 mm');
  await press('Warm Film');
  const edit = await saveItem(app);

  expect(edit).toMatchObject({
    sourceId: original.id,
    focalMm: 35,
    moodId: 'warmFilm',
  });
  expect(
    getMeanError(
      await readItemPixels(app, edit),
      await readItemPixels(app, capture),
    ),
  ).toBe(0);
});

it('saves an edit after the user has left the app to free storage', async () => {
  const app = await launchToCamera();
  const {appLifecycle, fileStorage} = app.services;
  const original = await takePhoto(app);
  await openEditor(app, original, 'lens');
  await press('Warm Film');

  await runAndSettle(() => appLifecycle.foreground.set(false));
  fileStorage.freeBytes.internal.set(220e6);
  await runAndSettle(() => appLifecycle.foreground.set(true));

  expect((await saveItem(app)).sourceId).toBe(original.id);
});

it('saves the chosen mood intensity', async () => {
  const app = await launchToCamera();
  await openEditor(app, await takePhoto(app), 'lens');

  await press('Warm Film');
  await performAccessibilityAction(getSlider('Intensity'), 'increment');

  expect((await saveItem(app)).moodIntensity).toBe(75);
});

it('disables the lengths that are wider than the lens', async () => {
  const app = await launchAsSubscriber();
  await runAndSettle(() => app.services.camera.telephotoFocalMm.set(52));
  await press('50 mm');
  await advanceTime(1000);

  await openEditor(app, await takePhoto(app, {focalMm: 50}), 'lens');

  expect(getControl('35 mm')).toBeDisabled();
  expect(getControl('50 mm')).toBeEnabled();
});

it.each(['85 mm', 'Faded'])(
  'applies %s for a free user after an ad',
  async name => {
    const app = await launchToCamera();
    await openEditor(app, await takePhoto(app), 'lens');

    await unlockByAd(name);

    expect(getControl(name)).toBeSelected();
  },
);

it('does not apply a locked length when the offer is dismissed', async () => {
  const app = await launchToCamera();
  await openEditor(app, await takePhoto(app), 'lens');

  await press('85 mm');
  await pressAndroidBack();

  expect(getControl('24 mm')).toBeSelected();
});

it('keeps the advanced values of the photo usable after a subscription ends', async () => {
  const app = await launchAsSubscriber();
  const item = await takePhoto(app, {
    focalMm: 85,
    moodId: 'faded',
    moodIntensity: 70,
  });
  await runAndSettle(() =>
    app.store.dispatch(
      setEntitlement({
        ...app.store.getState().access.entitlement,
        active: false,
      }),
    ),
  );
  await openEditor(app, item, 'lens');

  for (const name of ['24 mm', 'Mono', '85 mm', 'Faded']) {
    await press(name);
  }

  expect(getControl('135 mm')).toHaveProp('accessibilityHint', 'Locked');
  expect(await saveItem(app)).toMatchObject({
    sourceId: item.id,
    focalMm: 85,
    moodId: 'faded',
  });
});

it('says why it is unavailable without a source image', async () => {
  const app = await launchToCamera();
  const item = await takePhoto(app);
  await runAndSettle(() => app.store.dispatch(removeAllSourceImages()));

  await openEditor(app, item, 'lens');

  expect(
    getScreen().getByText(/needs the uncropped original/),
  ).toBeOnTheScreen();
  expect(getScreen().queryByRole('button', {name: '35 mm'})).toBeNull();
});
