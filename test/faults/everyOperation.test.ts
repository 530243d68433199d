import {retryJob} from '../../store/captureQueue';
import {deleteItems} from '../../store/library/deleteThunks';
import {duplicateItems} from '../../store/library/itemThunks';
import {launchMedia} from '../../store/mediaLifecycle';
import {launchApp, startApp, waitUntilIdle} from '../support/mediaApp';
import {createDevice, suspendCalls} from '../support/mediaDevice';
import {expectConsistentLibrary} from './consistency';

/** Performs the first half of a call that writes a file non-atomically. */
const writePartialFile = ({fileStorage}, {method, args}) => {
  if (method === 'writeBase64') {
    fileStorage.writeBytes(
      args[0],
      Buffer.from(args[1], 'base64').subarray(0, 5),
    );
  } else if (method === 'copyFile') {
    fileStorage.writeBytes(
      args[1],
      fileStorage.files.get(args[0]).subarray(0, 5),
    );
  }
};

const FAULTS = {
  'an I/O error': async ({device, call}) => {
    writePartialFile(device, call);
    throw new Error(`Injected failure of ${call.method}`);
  },
  'process death': ({device, app, call}) => {
    writePartialFile(device, call);
    app.terminate();
    return new Promise(() => {});
  },
  'card removal': ({device, proceed}) => {
    device.fileStorage.isSdMounted.set(false);
    return proceed();
  },
};

/**
 * `run` starts with two photos in the library. It calls `acknowledge` when the
 * app reports success, after which the item count must change by `countChange`.
 */
const OPERATIONS = {
  capture: {
    countChange: 1,
    run: async (app, acknowledge) => acknowledge(await app.pressShutter()),
  },
  'exported video': {
    countChange: 1,
    run: (app, acknowledge, device) => record(app, acknowledge, device, 50),
  },
  'neutral video': {
    countChange: 1,
    run: (app, acknowledge, device) => record(app, acknowledge, device, 24),
  },
  edit: {
    countChange: 1,
    run: async (app, acknowledge) =>
      acknowledge(await app.editPhoto(app.getItems()[0])),
  },
  duplicate: {
    countChange: 1,
    run: async (app, acknowledge) =>
      acknowledge(
        ...(await app.dispatch(duplicateItems([app.getItems()[0].id]))),
      ),
  },
  collage: {
    countChange: 1,
    run: async (app, acknowledge) =>
      acknowledge(await app.makeCollage(app.getItems())),
  },
  delete: {
    countChange: -1,
    run: async (app, acknowledge) =>
      acknowledge(...(await app.dispatch(deleteItems([app.getItems()[0].id])))),
  },
};

const record = async (app, acknowledge, device, focalMm) => {
  acknowledge(await app.startRecording({focalMm}));
  device.clock.advanceByMs(5000);
  device.camera.interruptRecording('whole');
};

const createDeviceWithPhotos = async storage => {
  const device = createDevice();
  device.fileStorage.isSdMounted.set(true);
  const app = await launchApp(device);
  await app.takePhoto({storage});
  await app.takePhoto({storage});
  return {device, app};
};

/** Injects `fault` at the service call numbered `faultIndex`. Returns a getter of that call. */
const injectFault = (device, app, fault, faultIndex) => {
  let callCount = 0;
  let faultyCall;
  app.setInterceptor((call, proceed) => {
    // redux-persist writes on a timer, so its calls have no fixed index.
    if (
      String(call.args[0]).startsWith('persist:') ||
      callCount++ !== faultIndex
    ) {
      return proceed();
    }
    faultyCall = call;
    return FAULTS[fault]({device, app, call, proceed});
  });
  return () => faultyCall;
};

/** Relaunches with the card inserted, and retries the failed jobs as the user would. */
const recover = async (device, app) => {
  app.terminate();
  device.fileStorage.isSdMounted.set(true);
  const nextApp = await launchApp(device);
  for (const job of nextApp.getJobs()) {
    await nextApp.dispatch(retryJob(job.id));
  }
  return nextApp;
};

/** Runs `runScenario` with the fault at each call in turn, until it no longer reaches the fault. */
const forEachCall = async runScenario => {
  for (let faultIndex = 0; ; faultIndex++) {
    const {faultyCall, verify} = await runScenario(faultIndex);
    if (!faultyCall) {
      return faultIndex;
    }
    try {
      verify();
    } catch (error) {
      error.message = `Fault at call ${faultIndex}, ${faultyCall.method}(${faultyCall.args[0]})\n${error.message}`;
      throw error;
    }
  }
};

describe.each([
  ['an I/O error', 'internal'],
  ['an I/O error', 'sd'],
  ['process death', 'internal'],
  ['process death', 'sd'],
  ['card removal', 'sd'],
])('%s with storage "%s"', (fault, storage) => {
  it.each(Object.keys(OPERATIONS))(
    'at any call of %s leaves the library consistent',
    async name => {
      const {countChange, run} = OPERATIONS[name];

      const callCount = await forEachCall(async faultIndex => {
        const {device, app} = await createDeviceWithPhotos(storage);
        const untouchedItem = app.getItems()[1];
        const getFaultyCall = injectFault(device, app, fault, faultIndex);
        let isAcknowledged = false;
        run(app, result => (isAcknowledged = Boolean(result)), device);
        await waitUntilIdle();
        const nextApp = await recover(device, app);

        const verify = () => {
          expectConsistentLibrary(device, nextApp);
          expect(nextApp.getItems()).toContainEqual(untouchedItem);
          expect(
            isAcknowledged ? [2 + countChange] : [2, 2 + countChange],
          ).toContain(nextApp.getItems().length);
        };
        return {faultyCall: getFaultyCall(), verify};
      });

      expect(callCount).toBeGreaterThan(4);
    },
  );

  it('at any call of a launch with a pending job loses nothing', async () => {
    const callCount = await forEachCall(async faultIndex => {
      const {device, app: firstApp} = await createDeviceWithPhotos(storage);
      const resumeRendering = suspendCalls(device.photoRenderer, 'renderPhoto');
      await firstApp.pressShutter();
      firstApp.terminate();
      resumeRendering();
      const app = await startApp(device);
      const getFaultyCall = injectFault(device, app, fault, faultIndex);
      app.dispatch(launchMedia());
      await waitUntilIdle();
      const nextApp = await recover(device, app);

      const verify = () => {
        expectConsistentLibrary(device, nextApp);
        expect(
          nextApp.getItems().filter(item => item.sourceImageUri),
        ).toHaveLength(3);
      };
      return {faultyCall: getFaultyCall(), verify};
    });

    expect(callCount).toBeGreaterThan(4);
  });
});
