import {
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  pressAndroidBack,
  runAndSettle,
} from '../support/app';
import {
  getControl,
  getLatestItem,
  performAccessibilityAction,
  performGesture,
  unlockByAd,
} from '../support/cameraScreen';

const getKnob = () => getControl('Intensity', 'adjustable');

const launchWithMood = async name => {
  const app = await launchToCamera();
  await press('Colour');
  await press(name);
  return app;
};

it('acceptance check 6: Reset after Warm Film at 70 gives a neutral preview and a knob at 0', async () => {
  await launchWithMood('Warm Film');
  expect(getKnob()).toHaveTextContent('70');

  await press('Reset to neutral');
  expect(getKnob()).toHaveTextContent('0');

  await pressAndroidBack();
  expect(getScreen().queryByTestId('color-overlay')).toBeNull();
});

it('keeps the color on the preview after the panel closes', async () => {
  await launchWithMood('Mono');

  await pressAndroidBack();

  expect(getScreen().getByTestId('color-overlay')).toBeOnTheScreen();
});

it('does not reconfigure the camera for a color', async () => {
  const {services} = await launchToCamera();
  const config = services.camera.feedConfig.get();

  await press('Colour');
  await press('Mono');

  expect(services.camera.feedConfig.get()).toBe(config);
});

it('still saves the look, and says so, when live frames fail', async () => {
  const app = await launchWithMood('Mono');
  await pressAndroidBack();

  await runAndSettle(() => app.services.camera.isLiveFrameFailing.set(true));
  await press('Take photo');

  expect(getScreen().getByText(/look will still be saved/)).toBeOnTheScreen();
  expect(getLatestItem(app)).toMatchObject({
    moodId: 'mono',
    moodIntensity: 100,
  });
});

describe('the knob', () => {
  it('ticks at every 10 of a turn', async () => {
    const {services} = await launchWithMood('Warm Film');
    // The knob is 132 pt wide, and 27° is 10 of intensity.
    const [start, ...moves] = [0, 9, 18, 27, 36, 45, 54].map(degrees => ({
      x: 66 + 50 * Math.cos((degrees * Math.PI) / 180),
      y: 66 + 50 * Math.sin((degrees * Math.PI) / 180),
    }));

    await performGesture('intensity-knob', start, ...moves);

    expect(getKnob()).toHaveAccessibilityValue({now: 90});
    expect(services.haptics.events).toEqual(['tick', 'tick']);
  });

  it('steps by 10 with a screen reader', async () => {
    await launchWithMood('Warm Film');

    await performAccessibilityAction(getKnob(), 'decrement');

    expect(getKnob()).toHaveAccessibilityValue({now: 60});
  });
});

it('sets a tint with a screen reader', async () => {
  await launchAsSubscriber();
  await press('Colour');
  await press('Grade', 'tab');

  await performAccessibilityAction(
    getControl('Shadows', 'adjustable'),
    'increment',
  );
  await performAccessibilityAction(
    getControl('Shadows', 'adjustable'),
    'previousHue',
  );

  expect(getControl('Shadows', 'adjustable')).toHaveAccessibilityValue({
    text: '330° · 10',
  });
});

describe('for a free user', () => {
  it('applies a locked mood after the ad', async () => {
    await launchToCamera();
    await press('Colour');

    await unlockByAd('Faded');

    expect(getControl('Faded')).toBeSelected();
  });

  it('keeps the previous mood when the Unlock sheet is closed', async () => {
    await launchWithMood('Warm Film');
    await press('Faded');

    await pressAndroidBack();

    expect(getControl('Warm Film')).toBeSelected();
  });

  it('opens the tint wheels after the ad', async () => {
    await launchToCamera();
    await press('Colour');

    await unlockByAd('Grade', 'tab');

    expect(getControl('Highlights', 'adjustable')).toBeOnTheScreen();
  });
});
