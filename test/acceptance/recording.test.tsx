import {
  advanceTime,
  getScreen,
  launchToCamera,
  press,
  pressAndroidBack,
  relaunchApp,
  runAndSettle,
} from '../support/app';
import {
  getControl,
  getLatestItem,
  getLatestItemPath,
  measureGuideFraction,
  startVideo,
  unlockByAd,
} from '../support/cameraScreen';
import {createTestServices} from '../support/services';

const launchAndRecord = async (fakes = createTestServices()) => {
  const app = await launchToCamera(fakes);
  await startVideo();
  return app;
};

it('acceptance check 5: a 5 s recording reaches 00:05, and the Gallery shows its duration', async () => {
  await launchAndRecord();

  await advanceTime(5250);
  expect(getScreen().getByText('00:05')).toBeOnTheScreen();

  await press('Stop recording');
  await press('Open gallery');
  expect(getScreen().getByTestId('media-tile')).toHaveTextContent(/0:05/);
});

it('disables flip, mode and dial while recording', async () => {
  await launchAndRecord();

  expect(getControl('Flip camera')).toBeDisabled();
  expect(getControl('Photo', 'tab')).toBeDisabled();
  expect(getControl('24 mm')).toBeDisabled();
});

it('keeps the screen awake only while recording', async () => {
  const {services} = await launchAndRecord();
  expect(services.wakeLock.isHeld()).toBe(true);

  await press('Stop recording');

  expect(services.wakeLock.isHeld()).toBe(false);
});

it('stops and saves on Android’s Back', async () => {
  const app = await launchAndRecord();

  await pressAndroidBack();

  expect(getLatestItem(app).type).toBe('video');
});

it('shows a saving state until the export ends', async () => {
  const {services} = await launchAndRecord();
  services.videoExporter.outcome.set('slow');

  await press('Stop recording');
  expect(getControl('Open gallery')).toBeBusy();

  await runAndSettle(() => services.videoExporter.outcome.set('ok'));
  expect(getControl('Open gallery')).not.toBeBusy();
});

it('holds the guide until the recording ends when the unlock expires', async () => {
  const {services} = await launchToCamera();
  await unlockByAd('85 mm');
  await startVideo();

  await runAndSettle(() => {
    services.clock.advanceByMs(31 * 60_000);
    services.appLifecycle.foreground.set(true);
  });
  expect(await measureGuideFraction()).toBeCloseTo(24 / 85);

  await press('Stop recording');
  expect(await measureGuideFraction()).toBeCloseTo(24 / 35);
});

it.each([
  ['a call', services => services.camera.interruptRecording()],
  ['backgrounding', services => services.appLifecycle.foreground.set(false)],
])(
  'failure case 8: %s after 10 s saves the clip, shows a notice and resets the timer',
  async (_, interrupt) => {
    const app = await launchAndRecord();
    app.services.clock.advanceByMs(10_000);

    await runAndSettle(() => interrupt(app.services));

    expect(Math.floor(getLatestItem(app).durationMs / 1000)).toBe(10);
    expect(
      getScreen().getByText('Recording was interrupted'),
    ).toBeOnTheScreen();
    expect(getScreen().queryByRole('timer')).toBeNull();
  },
);

it('records silently, after a warning, without the microphone', async () => {
  const fakes = createTestServices();
  fakes.permissions.statuses.microphone.set('blocked');
  const app = await launchToCamera(fakes);

  await press('Video', 'tab');
  expect(getScreen().getByText(/^Microphone off/)).toBeOnTheScreen();

  await press('Start recording');
  await press('Stop recording');
  const video = await fakes.videoExporter.readVideo(getLatestItemPath(app));
  expect(video.hasAudio).toBe(false);
});

describe('the torch', () => {
  const launchWithTorch = async () => {
    const app = await launchToCamera();
    await press('Video', 'tab');
    await press('Torch', 'switch');
    return app;
  };

  it('lights in video mode', async () => {
    const {services} = await launchWithTorch();

    expect(services.camera.isTorchOn()).toBe(true);
  });

  it('is not carried into photo mode', async () => {
    const {services} = await launchWithTorch();

    await press('Photo', 'tab');

    expect(services.camera.isTorchOn()).toBe(false);
  });

  it('is not restored at launch', async () => {
    const {services} = await relaunchApp(await launchWithTorch());

    await press('Video', 'tab');

    expect(services.camera.isTorchOn()).toBe(false);
  });
});
