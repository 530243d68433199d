import fc from 'fast-check';
import {retryJob} from '../../store/captureQueue';
import {deleteItems} from '../../store/library/deleteThunks';
import {duplicateItems} from '../../store/library/itemThunks';
import {resumeMedia} from '../../store/mediaLifecycle';
import {launchApp, waitUntilIdle} from '../support/mediaApp';
import {createDevice} from '../support/mediaDevice';
import {expectConsistentLibrary} from './consistency';

const DAY_MS = 86_400_000;
const AMPLE_FREE_BYTES = 10e9;

const storageArbitrary = fc.constantFrom('internal', 'sd');

const createStepArbitrary = (name, fields = {}) =>
  fc.record({name: fc.constant(name), ...fields});

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createStepArbitrary('capture', {storage: storageArbitrary}),
  },
  createStepArbitrary('captureAndDie', {callCount: fc.nat(20)}),
  createStepArbitrary('duplicate', {index: fc.nat()}),
  createStepArbitrary('delete', {index: fc.nat()}),
  createStepArbitrary('setCard', {
    isMounted: fc.boolean(),
    isNoticed: fc.boolean(),
  }),
  createStepArbitrary('setFreeBytes', {
    storage: storageArbitrary,
    freeBytes: fc.constantFrom(0, 100, 199e6, 220e6, AMPLE_FREE_BYTES),
  }),
  createStepArbitrary('changeClock', {
    dayCount: fc.integer({min: -40, max: 40}),
  }),
  createStepArbitrary('relaunch'),
);

/**
 * The model is `expectedTags`: the items that must exist, in capture order. A
 * capture is tagged through its `moodIntensity`, which a duplicate inherits.
 */
const createSimulation = async () => {
  const device = createDevice();
  device.fileStorage.isSdMounted.set(true);
  let app = await launchApp(device);
  let lastTag = 0;
  const expectedTags = [];

  const pickItem = index => app.getItems()[index % app.getItems().length];

  const capture = async settings => {
    const tag = ++lastTag;
    if (await app.pressShutter({...settings, moodIntensity: tag})) {
      expectedTags.push(tag);
    }
  };

  const steps = {
    capture: ({storage}) => capture({storage}),
    captureAndDie: async ({callCount}) => {
      await capture({});
      let remainingCount = callCount;
      const dyingApp = app;
      app.setInterceptor((_call, proceed) => {
        if (remainingCount-- === 0) {
          dyingApp.terminate();
        }
        return proceed();
      });
      await waitUntilIdle();
      app.terminate();
      app = await launchApp(device);
    },
    duplicate: async ({index}) => {
      const item = pickItem(index);
      const duplicates = await app.dispatch(
        duplicateItems(item ? [item.id] : []),
      );
      expectedTags.push(
        ...duplicates.map(duplicate => duplicate.moodIntensity),
      );
    },
    delete: async ({index}) => {
      const item = pickItem(index);
      if (item) {
        const earlierTwinCount = app
          .getItems()
          .filter(
            other =>
              other.moodIntensity === item.moodIntensity &&
              other.sequenceNumber < item.sequenceNumber,
          ).length;
        const tagIndexes = expectedTags.flatMap((tag, tagIndex) =>
          tag === item.moodIntensity ? [tagIndex] : [],
        );
        expect(await app.dispatch(deleteItems([item.id]))).toEqual([item.id]);
        expectedTags.splice(tagIndexes[earlierTwinCount], 1);
      }
    },
    setCard: async ({isMounted, isNoticed}) => {
      device.fileStorage.isSdMounted.set(isMounted);
      if (isNoticed) {
        await app.dispatch(resumeMedia());
      }
    },
    setFreeBytes: ({storage, freeBytes}) =>
      device.fileStorage.freeBytes[storage].set(freeBytes),
    changeClock: ({dayCount}) => device.clock.advanceByMs(dayCount * DAY_MS),
    relaunch: async () => {
      app = await app.relaunch();
    },
  };

  /** Restores the card and the free space, retries the failed jobs and relaunches. */
  const recover = async () => {
    device.fileStorage.isSdMounted.set(true);
    Object.values(device.fileStorage.freeBytes).forEach(freeBytes =>
      freeBytes.set(AMPLE_FREE_BYTES),
    );
    for (const job of app.getJobs()) {
      await app.dispatch(retryJob(job.id));
    }
    app.terminate();
    return launchApp(device);
  };

  return {device, expectedTags, steps, recover};
};

it('keeps every acknowledged capture, once and in order, through any sequence of events', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {maxLength: 25, size: 'max'}),
    async sequence => {
      const {device, expectedTags, steps, recover} = await createSimulation();
      for (const step of sequence) {
        await steps[step.name](step);
        await waitUntilIdle();
      }

      const app = await recover();

      expectConsistentLibrary(device, app);
      expect(app.getItems().map(item => item.moodIntensity)).toEqual(
        expectedTags,
      );
    },
  );

  await fc.assert(property, {seed: 20270110, numRuns: 120});
});
