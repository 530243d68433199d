import {expect, test} from '../support/browser';
import {saveScreenshot} from '../support/screenshot';
import {getCenter, swipe} from '../support/touch';

const loadScene = (phone, name) =>
  phone.control(({device}, scene) => device.camera.loadScene(scene), name);

const setDeviceState = (phone, state) =>
  phone.control(
    ({device}, value) => device.camera.deviceState.set(value),
    state,
  );

const setPermission = async (phone, name, status) => {
  await phone.control(
    ({device}, change) =>
      device.permissions.statuses[change.name].set(change.status),
    {name, status},
  );
  await phone.returnToForeground();
};

const suspendRendering = phone =>
  phone.control(({device}) => {
    device.photoRenderer.renderPhoto = () => new Promise(() => {});
  });

test('Camera framing', async ({phone}) => {
  await phone.launchToCamera({isSubscriber: true});
  for (const focalMm of [24, 28, 35, 50, 85, 135]) {
    await phone.press(`${focalMm} mm`);
    await saveScreenshot(phone, `camera-${focalMm}mm`);
  }
  await phone.press('135 mm');
  await saveScreenshot(phone, 'camera-magnified');

  await phone.press('35 mm');
  await phone.press('Grid', 'switch');
  await phone.press('Flash off');
  await saveScreenshot(phone, 'camera-grid');
  await phone.press('Grid', 'switch');

  await loadScene(phone, 'dogs_at_window');
  await phone.press('Flip camera');
  await saveScreenshot(phone, 'camera-front');
  await phone.press('Flip camera');

  const center = await getCenter(phone.getControl('Viewfinder'));
  await phone.page.touchscreen.tap(center.x - 15, center.y - 70);
  await swipe(phone.page, center, {x: center.x, y: center.y - 32});
  await saveScreenshot(phone, 'camera-exposure');

  await phone.control(({device}) => device.camera.glyphRotation.set(90));
  await saveScreenshot(phone, 'camera-turned');
});

test('Camera capture', async ({phone}) => {
  await phone.launchToCamera();
  await loadScene(phone, 'forest_stream');
  await phone.press('Take photo');
  await expect(phone.page.getByTestId('last-capture')).toBeVisible();
  await saveScreenshot(phone, 'camera-photo');

  await suspendRendering(phone);
  await phone.press('Take photo');
  await expect(phone.getControl('Open gallery')).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await saveScreenshot(phone, 'camera-saving');

  await phone.press('Video', 'tab');
  await phone.press('28 mm');
  await phone.press('Torch', 'switch');
  await saveScreenshot(phone, 'camera-video');

  await phone.press('Start recording');
  await expect(phone.getText(/^00:(?!00)/)).toBeVisible();
  await saveScreenshot(phone, 'camera-recording');
});

test('Camera problems', async ({phone}) => {
  await phone.launch();
  await setDeviceState(phone, 'starting');
  await phone.press('Start');
  await expect(phone.getControl('Take photo')).toBeDisabled();
  await saveScreenshot(phone, 'camera-starting');
  await setDeviceState(phone, 'noCamera');
  await saveScreenshot(phone, 'camera-none');
  await setDeviceState(phone, 'error');
  await saveScreenshot(phone, 'camera-error');
  await setPermission(phone, 'camera', 'denied');
  await saveScreenshot(phone, 'camera-denied');
  await setPermission(phone, 'camera', 'blocked');
  await saveScreenshot(phone, 'camera-blocked');
});

test('Camera warnings', async ({phone}) => {
  await phone.launchToCamera();
  await setPermission(phone, 'microphone', 'blocked');
  await phone.press('Video', 'tab');
  await saveScreenshot(phone, 'camera-microphone');
  await phone.press('Photo', 'tab');

  await setPermission(phone, 'deviceGallery', 'blocked');
  await saveScreenshot(phone, 'camera-media-access');
  await phone.press('Dismiss');

  await phone.control(({device}) =>
    device.fileStorage.freeBytes.internal.set(150e6),
  );
  await phone.returnToForeground();
  await saveScreenshot(phone, 'camera-storage-full');

  await phone.control(({device}) => {
    device.fileStorage.freeBytes.internal.set(41e9);
    device.fileStorage.isSdMounted.set(true);
  });
  await phone.returnToForeground();
  await expect(phone.getText('Storage almost full')).toBeHidden();
  await phone.control(({device, store}) => {
    store.dispatch({type: 'settings/updateSettings', payload: {storage: 'sd'}});
    device.fileStorage.isSdMounted.set(false);
  });
  await phone.returnToForeground();
  await expect(phone.getText('SD card removed')).toBeVisible();
  await saveScreenshot(phone, 'camera-card-removed');
});

test('Colour panel', async ({phone}) => {
  await phone.launchToCamera();
  await loadScene(phone, 'dogs_at_window');
  await phone.press('Colour');
  await saveScreenshot(phone, 'color-neutral');
  await phone.press('Warm Film');
  await saveScreenshot(phone, 'color-mood');

  await phone.press('Teal-Orange');
  await saveScreenshot(phone, 'color-locked-mood');
  await phone.page.keyboard.press('Escape');
  await phone.press('Grade', 'tab');
  await saveScreenshot(phone, 'color-locked-grade');

  await phone.press('Watch ad to unlock for 30 min');
  await phone.press('Done');
  await loadScene(phone, 'mountain_path');
  const dragWheel = async (range, offset) => {
    const wheel = phone.page.getByTestId(`tint-wheel-${range}`);
    await wheel.tap({trial: true});
    const center = await getCenter(wheel);
    await swipe(phone.page, center, {
      x: center.x + offset.x,
      y: center.y + offset.y,
    });
  };
  await dragWheel('shadow', {x: -18, y: 3});
  await dragWheel('highlight', {x: 13, y: -9});
  await saveScreenshot(phone, 'color-grade');

  await phone.press('Mood', 'tab');
  await phone.control(({device}) => device.camera.isLiveFrameFailing.set(true));
  await saveScreenshot(phone, 'color-frames-failed');
});

test('Unlock sheet', async ({phone}) => {
  const watchAd = async outcome => {
    await phone.control(
      ({device}, value) => device.ads.outcome.set(value),
      outcome,
    );
    await phone.press('Watch ad to unlock for 30 min');
  };
  await phone.launchToCamera();
  await phone.press('85 mm');
  await saveScreenshot(phone, 'unlock-offer');
  await watchAd('failToLoad');
  await saveScreenshot(phone, 'unlock-ad-unavailable');
  await watchAd('slow');
  await saveScreenshot(phone, 'unlock-loading');

  await phone.page.keyboard.press('Escape');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.press('85 mm');
  await phone.control(({device}) => device.usesReleaseAds.set(true));
  await watchAd('complete');
  await saveScreenshot(phone, 'unlock-ad');
  await phone.page.keyboard.press('Escape');

  await phone.control(({device}) => device.usesReleaseAds.set(false));
  await watchAd('complete');
  await saveScreenshot(phone, 'unlock-time-left');
  await phone.press('Done');
  await saveScreenshot(phone, 'camera-unlock-countdown');

  await phone.control(({device}) => device.clock.advanceByMs(31 * 60_000));
  await phone.returnToForeground();
  await suspendRendering(phone);
  await phone.press('Take photo');
  await expect(phone.getText('Your unlock ended')).toBeVisible();
  await saveScreenshot(phone, 'camera-expiry-toast');
});
