import {expect, test} from '../support/browser';
import {readGuidePixels} from '../support/guidePixels';
import {getMeanError} from '../support/images';
import {getCenter, startTouch, swipe} from '../support/touch';

const getSettledCenter = async locator => {
  await locator.tap({trial: true});
  return getCenter(locator);
};

test.describe(
  'a drag changes the picture with no Camera render and no storage write',
  {tag: '@drag'},
  () => {
    /** The feed is not memoized, so it renders whenever the Camera does. */
    const launchWithCounters = async phone => {
      await phone.launchToCamera({isSubscriber: true});
      await phone.control(({device: {camera, keyValueStore}}) => {
        const {Feed} = camera;
        const {setItem} = keyValueStore;
        window.counts = {renderCount: 0, writeCount: 0};
        camera.Feed = props => {
          if (props !== window.lastFeedProps) {
            window.counts.renderCount++;
          }
          window.lastFeedProps = props;
          return Feed(props);
        };
        keyValueStore.setItem = (key, value) => {
          window.counts.writeCount++;
          return setItem(key, value);
        };
      });
      await phone.press('28 mm');
    };
    const readCounts = phone => phone.control(() => window.counts);

    /** Resolves with the counts at the start of the drag. */
    const expectLiveDrag = async (phone, start, end) => {
      const pixels = await readGuidePixels(phone);
      const counts = await readCounts(phone);
      expect(counts.renderCount).toBeGreaterThan(0);

      const touch = await startTouch(phone.page, start);
      await touch.moveTo(end);

      await expect
        .poll(async () => getMeanError(await readGuidePixels(phone), pixels))
        .toBeGreaterThan(5);
      expect(await readCounts(phone)).toEqual(counts);
      await touch.release();
      return counts;
    };

    const expectWriteAfter = (phone, {writeCount}) =>
      expect
        .poll(async () => (await readCounts(phone)).writeCount)
        .toBeGreaterThan(writeCount);

    test('on the knob', async ({phone}) => {
      await launchWithCounters(phone);
      await phone.press('Colour');
      await phone.press('Mono');
      const {x, y} = await getSettledCenter(
        phone.getControl('Intensity', 'slider'),
      );

      const counts = await expectLiveDrag(
        phone,
        {x: x + 50, y: y - 20},
        {x: x - 50, y: y - 20},
      );

      await expectWriteAfter(phone, counts);
    });

    test('on a wheel', async ({phone}) => {
      await launchWithCounters(phone);
      await phone.press('Colour');
      await phone.press('Grade', 'tab');
      const {x, y} = await getSettledCenter(
        phone.page.getByTestId('tint-wheel-mid'),
      );

      const counts = await expectLiveDrag(phone, {x, y}, {x, y: y + 120});

      await expectWriteAfter(phone, counts);
    });

    test('on the exposure slider', async ({phone}) => {
      await launchWithCounters(phone);
      const {x, y} = await getSettledCenter(phone.getControl('Viewfinder'));
      await phone.page.touchscreen.tap(x, y);
      const touch = await startTouch(phone.page, {x, y});
      await touch.moveTo({x, y: y + 40});
      await touch.release();

      await expectLiveDrag(phone, {x, y}, {x, y: y - 160});

      await expect(phone.getControl('Exposure', 'slider')).toContainText(
        '+2.0',
      );
    });
  },
);

test('a double tap resets the exposure', async ({phone}) => {
  await phone.launchToCamera();
  const {x, y} = await getSettledCenter(phone.getControl('Viewfinder'));
  await phone.page.touchscreen.tap(x, y);
  await swipe(phone.page, {x, y}, {x, y: y - 160});
  const readExposureEv = () =>
    phone.control(({device}) => device.camera.exposureEv.get());
  await expect.poll(readExposureEv).toBe(2);

  // A busy machine can delay the second tap past the double-tap interval.
  await expect(async () => {
    await phone.page.mouse.dblclick(x, y);
    expect(await readExposureEv()).toBe(0);
  }).toPass();
});
