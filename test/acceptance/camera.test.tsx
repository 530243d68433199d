import {
  advanceTime,
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  pressAndroidBack,
  pressElement,
  runAndSettle,
} from '../support/app';
import {
  getControl,
  getLatestItem,
  getLatestItemPath,
  measureGuideFraction,
  unlockByAd,
} from '../support/cameraScreen';
import {
  createTestJpeg,
  getColorAt,
  getMaxError,
  getPositionColor,
  readPixels,
} from '../support/images';
import {createTestServices} from '../support/services';

const launchWithCameraPermission = status => {
  const fakes = createTestServices();
  fakes.permissions.statuses.camera.set(status);
  return launchToCamera(fakes);
};

it('acceptance check 1: Start leads to a running camera and an empty Gallery', async () => {
  const {services} = await launchToCamera();
  expect(services.camera.isRunning()).toBe(true);

  await press('Open gallery');

  expect(getScreen().getByText('No captures yet')).toBeOnTheScreen();
});

describe('a locked focal length', () => {
  it('acceptance check 2: a completed ad shows the 85 mm guide and a 30-minute countdown', async () => {
    await launchToCamera();

    await press('85 mm');
    await press('Watch ad to unlock for 30 min');

    expect(getScreen().getByText('30:00 left')).toBeOnTheScreen();
    expect(await measureGuideFraction()).toBeCloseTo(24 / 85);
  });

  it('is previewed only while the Unlock sheet is open', async () => {
    await launchToCamera();

    await press('85 mm');
    expect(await measureGuideFraction()).toBeCloseTo(24 / 85);

    await pressAndroidBack();
    expect(await measureGuideFraction()).toBeCloseTo(24 / 35);
  });

  it('leaves a countdown that reopens the sheet', async () => {
    await launchToCamera();
    await unlockByAd('85 mm');

    await press(/^Unlocked, .* left$/);

    expect(getScreen().getByText(/^\d\d:\d\d left$/)).toBeOnTheScreen();
  });

  it('acceptance check 3: after expiry the photo is saved at 35 mm, with a toast', async () => {
    const app = await launchToCamera();
    await unlockByAd('85 mm');
    app.services.clock.advanceByMs(30 * 60_000);

    await press('Take photo');

    expect(getLatestItem(app).focalMm).toBe(35);
    expect(
      getScreen().getByText('Your unlock ended, so this was shot at 35 mm'),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 4: a photo at 50 mm', () => {
  it('shows 50 mm in the Info sheet', async () => {
    await launchAsSubscriber();
    await press('50 mm');
    await press('Take photo');

    await press('Open gallery');
    await pressElement(getScreen().getByTestId('media-tile'));
    await press('Info');

    expect(getScreen().getByText('50 mm')).toBeOnTheScreen();
  });

  it('matches the guide within 2%', async () => {
    const app = await launchAsSubscriber();
    const {camera, fileStorage} = app.services;
    const sensorJpeg = await createTestJpeg({
      width: 300,
      height: 400,
      getColor: getPositionColor,
    });
    await runAndSettle(() => camera.sensorJpeg.set(sensorJpeg));
    await press('50 mm');
    const margin = (1 - (await measureGuideFraction())) / 2;

    await press('Take photo');

    const photo = await readPixels(
      await fileStorage.readBytes(getLatestItemPath(app)),
    );
    const corners = [...getColorAt(photo, 0, 0), ...getColorAt(photo, 1, 1)];
    const expected = [
      ...getPositionColor(margin, margin),
      ...getPositionColor(1 - margin, 1 - margin),
    ];
    expect(getMaxError(corners, expected)).toBeLessThan(0.02 * 255);
  });
});

describe('without a picture', () => {
  it('acceptance check 12: denied permission shows the explainer with Open settings', async () => {
    const {services} = await launchWithCameraPermission('blocked');

    await press('Open settings');

    expect(getScreen().getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.permissions.settingsOpenCount.get()).toBe(1);
  });

  it('starts the camera on return from granting the permission', async () => {
    const {services} = await launchWithCameraPermission('blocked');

    await runAndSettle(() => {
      services.permissions.statuses.camera.set('granted');
      services.appLifecycle.foreground.set(true);
    });

    expect(services.camera.isRunning()).toBe(true);
  });

  it.each([
    ['noCamera', 'No camera found'],
    ['error', 'The camera didn’t start'],
  ])(
    'explains %s, and keeps the Gallery and Settings reachable',
    async (state, title) => {
      const {services} = await launchToCamera();

      await runAndSettle(() => services.camera.deviceState.set(state));

      expect(getScreen().getByText(title)).toBeOnTheScreen();
      expect(getControl('Take photo')).toBeDisabled();
      expect(getControl('Open gallery')).toBeEnabled();
      expect(getControl('Settings')).toBeEnabled();
    },
  );

  it('mounts a new feed on Try again', async () => {
    const {services} = await launchToCamera();
    await runAndSettle(() => services.camera.deviceState.set('error'));
    const failedConfig = services.camera.feedConfig.get();

    await press('Try again');

    expect(services.camera.feedConfig.get()).not.toBe(failedConfig);
  });

  it('keeps the guide and disables the shutter while the camera is reconfigured', async () => {
    const {services} = await launchToCamera();

    await runAndSettle(() => services.camera.deviceState.set('starting'));

    expect(getScreen().getByText('5.7 MP')).toBeOnTheScreen();
    expect(getControl('Take photo')).toBeDisabled();
  });
});

describe('the camera stops', () => {
  it('behind another screen', async () => {
    const {services} = await launchToCamera();

    await press('Settings');

    expect(services.camera.isRunning()).toBe(false);
  });

  it('in the background', async () => {
    const {services} = await launchToCamera();

    await runAndSettle(() => services.appLifecycle.foreground.set(false));

    expect(services.camera.isRunning()).toBe(false);
  });
});

describe('the shutter', () => {
  it('uses each flash mode of the cycle', async () => {
    const {services} = await launchToCamera();

    for (const name of ['Flash off', 'Flash auto', 'Flash on']) {
      await press(name);
      await press('Take photo');
    }

    expect(services.camera.photoFlashModes).toEqual(['auto', 'on', 'off']);
  });

  it('gives a haptic impact and updates the thumbnail', async () => {
    const {services} = await launchToCamera();

    await press('Take photo');

    expect(services.haptics.events).toEqual(['impact']);
    expect(getScreen().getByTestId('last-capture')).toBeOnTheScreen();
  });

  it('is blocked, with a warning, under 200 MB', async () => {
    const fakes = createTestServices();
    fakes.fileStorage.freeBytes.internal.set(150e6);
    await launchToCamera(fakes);

    await press('Take photo');
    await advanceTime(5000);

    expect(fakes.camera.photoFlashModes).toEqual([]);
    expect(getScreen().getByText(/^Storage almost full/)).toBeOnTheScreen();
  });
});

it('offers media access in a banner when it is refused', async () => {
  const fakes = createTestServices();
  fakes.permissions.statuses.deviceGallery.set('blocked');
  await launchToCamera(fakes);

  await press('Allow');

  expect(fakes.permissions.settingsOpenCount.get()).toBe(1);
});
