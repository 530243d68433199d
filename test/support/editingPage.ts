import {expect} from './browser';
import {getCenter, startTouch} from './touch';

const getItems = phone =>
  phone.control(({store}) => store.getState().media.items);

export const pushScreen = (phone, name, params) =>
  phone.control(
    ({device}, screen) => device.navigator.push(screen.name, screen.params),
    {name, params},
  );

/** Resolves with the item that `action` adds to the library. */
export const waitForNewItem = async (phone, action) => {
  const previousIds = (await getItems(phone)).map(item => item.id);
  const findNewItem = async () =>
    (await getItems(phone)).find(item => !previousIds.includes(item.id));
  await action();
  await expect.poll(findNewItem, {timeout: 120_000}).toBeDefined();
  return findNewItem();
};

export const takePhoto = phone =>
  waitForNewItem(phone, () => phone.press('Take photo'));

export const openEditor = async (phone, item, initialTab = 'adjust') => {
  await pushScreen(phone, 'Editor', {itemId: item.id, initialTab});
  await expect(phone.getControl('Adjust', 'tab')).toBeVisible();
};

/** Rests before the release: after a fling, Chromium would use the next tap to stop it. */
export const dragBy = async ({page}, {x, y}, offsetX, offsetY) => {
  const touch = await startTouch(page, {x, y});
  await touch.moveTo({x: x + offsetX, y: y + offsetY});
  await page.waitForTimeout(150);
  await touch.release();
};

export const dragSlider = async (phone, name, distance) => {
  const start = await getCenter(phone.getControl(name, 'slider'));
  await dragBy(phone, start, distance, 0);
};

/** Adds the sample gallery, and resolves with the ids of its photos, newest first. */
export const addSamplePhotos = async phone => {
  const ids = await phone.control(({sampleGallery}) =>
    sampleGallery.addSamples(),
  );
  const items = await getItems(phone);
  return ids.filter(id =>
    items.some(item => item.id === id && item.type === 'photo'),
  );
};

export const openCollage = async (phone, itemIds) => {
  await pushScreen(phone, 'Collage', {itemIds});
  await expect(phone.getControl('Spacing', 'slider')).toBeVisible();
};

/** Makes the next call of a `photoRenderer` method wait. The returned function makes it fail. */
export const suspendRenderer = async (phone, methodName) => {
  await phone.control(({device: {photoRenderer}}, name) => {
    const method = photoRenderer[name];
    photoRenderer[name] = () => {
      photoRenderer[name] = method;
      return new Promise((_resolve, reject) => {
        photoRenderer.rejectSuspendedCall = reject;
      });
    };
  }, methodName);
  return () =>
    phone.control(({device}) =>
      device.photoRenderer.rejectSuspendedCall(new Error('Simulated failure')),
    );
};
