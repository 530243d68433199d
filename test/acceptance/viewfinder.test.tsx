import {StyleSheet} from 'react-native';
import {
  advanceTime,
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  runAndSettle,
} from '../support/app';
import {
  getControl,
  getLatestItem,
  getLatestItemPath,
  getViewfinderSize,
  measureGuideFraction,
  performAccessibilityAction,
  performGesture,
} from '../support/cameraScreen';
import {createTestJpeg, getMeanError, readPixels} from '../support/images';

/** `x` and `y` are fractions of the viewfinder. Resolves with the tap in points. */
const tapViewfinder = async (x, y) => {
  const {width, height} = getViewfinderSize();
  const point = {x: x * width, y: y * height};
  await performGesture('focus-tap', point);
  return point;
};

const getRingCenter = () => {
  const {left, top, width, height} = StyleSheet.flatten(
    getScreen().getByTestId('focus-ring').props.style,
  );
  return {x: left + width / 2, y: top + height / 2};
};

const closeTo = ({x, y}) => ({x: expect.closeTo(x), y: expect.closeTo(y)});

describe('the guide', () => {
  it('fills 80% of the magnified view', async () => {
    await launchAsSubscriber();
    await press('135 mm');

    await press('135 mm');

    expect(await measureGuideFraction()).toBeCloseTo(0.8);
  });

  it('captures the same crop in the magnified view', async () => {
    const app = await launchAsSubscriber();
    await press('50 mm');
    await press('50 mm');

    await press('Take photo');

    expect(getLatestItem(app).width).toBe(Math.round((120 * 24) / 50));
  });

  it('is computed against a telephoto lens in use', async () => {
    const {services} = await launchAsSubscriber();
    await runAndSettle(() => services.camera.telephotoFocalMm.set(77));

    await press('85 mm');

    expect(await measureGuideFraction()).toBeCloseTo(77 / 85);
  });

  it('is labelled with the output size', async () => {
    await launchAsSubscriber();

    await press('50 mm');

    expect(getScreen().getByText('2.8 MP')).toBeOnTheScreen();
  });

  it('shows the grid when it is switched on', async () => {
    await launchToCamera();
    expect(getScreen().queryByTestId('grid')).toBeNull();

    await press('Grid', 'switch');

    expect(getScreen().getByTestId('grid')).toBeOnTheScreen();
  });
});

it('shows a video frame whole, at 9:16', async () => {
  await launchToCamera();

  await press('Video', 'tab');

  const {width, height} = getViewfinderSize();
  expect(width / height).toBeCloseTo(9 / 16);
});

it('failure case 3: the front camera saves its photo and thumbnail unmirrored', async () => {
  const app = await launchToCamera();
  const {camera, fileStorage} = app.services;
  const sensorJpeg = await createTestJpeg({width: 120, height: 160});
  await runAndSettle(() => camera.sensorJpeg.set(sensorJpeg));
  await press('24 mm');
  await press('Flip camera');

  await press('Take photo');

  expect(camera.feedConfig.get().position).toBe('front');
  const thumbnailPath = `${fileStorage.internalRootPath}/${getLatestItem(app).thumbUri}`;
  for (const path of [getLatestItemPath(app), thumbnailPath]) {
    const saved = await readPixels(await fileStorage.readBytes(path));
    expect(getMeanError(saved, await readPixels(sensorJpeg))).toBeLessThan(5);
  }
});

describe('failure case 7: a tap in the upper left of the guide', () => {
  it.each([
    ['back', async () => {}],
    ['front', () => press('Flip camera')],
    ['video', () => press('Video', 'tab')],
  ])(
    'puts the ring and the metering point at the tap in the %s view',
    async (_, openView) => {
      const {services} = await launchToCamera();
      await openView();

      const tapPoint = await tapViewfinder(0.2, 0.25);

      expect(getRingCenter()).toEqual(closeTo(tapPoint));
      expect(services.camera.focusPoints).toEqual([closeTo({x: 0.2, y: 0.25})]);
    },
  );

  it('meters the corner of the crop in the magnified view', async () => {
    const {services} = await launchAsSubscriber();
    await press('135 mm');
    await press('135 mm');

    const tapPoint = await tapViewfinder(0.1, 0.1);

    const cropCorner = (1 - 24 / 135) / 2;
    expect(getRingCenter()).toEqual(closeTo(tapPoint));
    expect(services.camera.focusPoints).toEqual([
      closeTo({x: cropCorner, y: cropCorner}),
    ]);
  });
});

describe('the exposure', () => {
  const launchWithMaxExposure = async () => {
    const {services} = await launchToCamera();
    await tapViewfinder(0.3, 0.3);
    await performGesture(
      'exposure-drag',
      {translationY: 0},
      {translationY: -500},
    );
    return services.camera;
  };

  it('stops at +2 EV', async () => {
    const camera = await launchWithMaxExposure();

    expect(camera.exposureEv.get()).toBe(2);
    expect(getScreen().getByText('+2.0')).toBeOnTheScreen();
  });

  it('survives refocusing', async () => {
    const camera = await launchWithMaxExposure();

    await tapViewfinder(0.8, 0.8);

    expect(camera.exposureEv.get()).toBe(2);
  });

  it('stays visible after the ring has gone', async () => {
    await launchWithMaxExposure();

    await advanceTime(5000);

    expect(getScreen().queryByTestId('focus-ring')).toBeNull();
    expect(getControl('Exposure', 'adjustable')).toBeOnTheScreen();
  });

  it('goes with the ring while it is 0', async () => {
    await launchToCamera();
    await tapViewfinder(0.3, 0.3);

    await advanceTime(5000);

    expect(getScreen().queryByRole('adjustable')).toBeNull();
  });

  it.each([
    ['a double tap', () => performGesture('exposure-reset', {})],
    ['a flip', () => press('Flip camera')],
  ])('resets on %s', async (_, reset) => {
    const camera = await launchWithMaxExposure();

    await reset();

    expect(camera.exposureEv.get()).toBe(0);
  });

  it('can be set with a screen reader', async () => {
    const {services} = await launchToCamera();
    await performAccessibilityAction(getControl('Viewfinder'), 'activate');

    await performAccessibilityAction(
      getControl('Exposure', 'adjustable'),
      'decrement',
    );

    expect(services.camera.exposureEv.get()).toBe(-0.5);
  });
});
