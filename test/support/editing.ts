import {selectItemPath} from '../../store/library/selectors';
import {updateSettings} from '../../store/settings';
import {launchToCamera, press, runAndSettle} from './app';
import {getControl, getLatestItem, performGesture} from './cameraScreen';
import {createTestJpeg, readPixels} from './images';
import {VIEW_LAYOUT} from './layout';

/** The sliders of the Adjust tab span 200 units. */
const POINTS_PER_UNIT = VIEW_LAYOUT.width / 200;

export const getItemPath = ({store}, item) =>
  selectItemPath(store.getState(), item);

export const readItemBytes = (app, item) =>
  app.services.fileStorage.readBytes(getItemPath(app, item));

export const readItemPixels = async (app, item) =>
  readPixels(await readItemBytes(app, item));

/** Takes a 400×300 frame with `settings`, and resolves with its item. */
export const takePhoto = async (app, settings = {}, getColor = undefined) => {
  const jpeg = await createTestJpeg({getColor});
  await runAndSettle(() => app.services.camera.sensorJpeg.set(jpeg));
  await runAndSettle(() =>
    app.store.dispatch(updateSettings({focalMm: 24, ...settings})),
  );
  await press('Take photo');
  return getLatestItem(app);
};

export const openEditor = ({services}, item, initialTab = 'adjust') =>
  runAndSettle(() =>
    services.navigator.push('Editor', {itemId: item.id, initialTab}),
  );

export const launchToEditor = async (initialTab = 'adjust') => {
  const app = await launchToCamera();
  await openEditor(app, await takePhoto(app), initialTab);
  return app;
};

export const openCollage = ({services}, items) =>
  runAndSettle(() =>
    services.navigator.push('Collage', {itemIds: items.map(item => item.id)}),
  );

/** Presses Save, and resolves with the latest item. */
export const saveItem = async app => {
  await press('Save');
  return getLatestItem(app);
};

/** Drags the slider of the Adjust tab through each of `offsets`, in slider units from its start. */
export const dragAdjustment = (...offsets) =>
  performGesture(
    'slider-pan',
    {translationX: 0},
    ...offsets.map(offset => ({translationX: offset * POINTS_PER_UNIT})),
  );

export const doubleTapSlider = () => performGesture('slider-double-tap', {});

export const getSlider = name => getControl(name, 'adjustable');
