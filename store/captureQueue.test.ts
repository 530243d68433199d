import {launchApp, startApp, waitUntilIdle} from '../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  listKeys,
  listPaths,
  readJsonFile,
  suspendCalls,
} from '../test/support/mediaDevice';
import {discardJob, retryJob} from './captureQueue';
import {launchMedia, resumeMedia} from './mediaLifecycle';

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  app = await launchApp(device);
});

const terminateOnRender = (runningApp, fatalRenderNumber) => {
  let renderCount = 0;
  runningApp.setInterceptor(({method}, proceed) => {
    if (method === 'renderPhoto' && ++renderCount === fatalRenderNumber) {
      runningApp.terminate();
    }
    return proceed();
  });
};

it('failure case 10: five captures survive a crash during the second render', async () => {
  const focalLengths = [24, 28, 35, 50, 85];
  const resumeRendering = suspendCalls(device.photoRenderer, 'renderPhoto');
  terminateOnRender(app, 2);
  for (const focalMm of focalLengths) {
    await app.pressShutter({focalMm});
  }
  resumeRendering();

  await app.relaunch();

  const photos = listPaths(device, '/internal/media').map(path =>
    readJsonFile(device, path),
  );
  expect(photos.map(photo => photo.params.focalMm)).toEqual(focalLengths);
  expect(listKeys(device, 'media:')).toHaveLength(5);
});

it('failure case 9: a truncated video is reported as damaged, and later jobs run', async () => {
  suspendCalls(device.videoExporter, 'probeVideo');
  await app.startRecording();
  device.camera.interruptRecording('truncated');
  await app.takePhoto();
  app.terminate();
  const {files} = device.fileStorage;

  const nextApp = await launchApp(
    createDevice({files, values: device.keyValueStore.values}),
  );

  expect(nextApp.getJobs()).toMatchObject([
    {type: 'video', failure: 'damaged'},
  ]);
  expect(nextApp.getToasts()).toEqual([
    'A video is damaged. It’s kept in the Gallery.',
  ]);
  expect(listPaths(device, '/internal/recordings')).toHaveLength(1);
  expect(nextApp.getItems()).toMatchObject([{type: 'photo'}]);
});

it('stops retrying a job that killed the process twice', async () => {
  terminateOnRender(app, 1);
  await app.takePhoto();
  const secondApp = await startApp(device);
  terminateOnRender(secondApp, 1);
  secondApp.dispatch(launchMedia());

  const thirdApp = await secondApp.relaunch();

  expect(thirdApp.getJobs()).toMatchObject([{status: 'failed'}]);
  expect(listPaths(device, '/internal/sources')).toHaveLength(1);
});

it('repeats an export that failed in the background when the app returns', async () => {
  device.appLifecycle.foreground.set(false);
  device.videoExporter.outcome.set('fail');
  await app.recordVideo();

  device.appLifecycle.foreground.set(true);
  device.videoExporter.outcome.set('ok');
  await app.dispatch(resumeMedia());

  expect(app.getItems()).toHaveLength(1);
});

it('saves a photo whose job could not be stored', async () => {
  failCalls(device.keyValueStore, 'setItem', key => key.startsWith('job:'));

  expect(await app.takePhoto()).toBeDefined();
});

it('reports a full disk as the cause of a failure', async () => {
  const resumeRendering = suspendCalls(device.photoRenderer, 'renderPhoto');
  await app.pressShutter();

  device.fileStorage.freeBytes.internal.set(0);
  resumeRendering();
  await waitUntilIdle();

  expect(app.getJobs()).toMatchObject([{failure: 'storageFull'}]);
});

describe('a job that keeps failing', () => {
  let restoreRenderer;

  beforeEach(async () => {
    restoreRenderer = failCalls(device.photoRenderer, 'renderPhoto');
    await app.takePhoto();
    restoreRenderer();
  });

  it('is reported', () => {
    expect(app.getToasts()).toEqual([
      'Couldn’t save a photo. Retry it in the Gallery.',
    ]);
  });

  it('keeps its source image beyond 30 days and on a full disk', async () => {
    device.clock.advanceByMs(31 * 86_400_000);
    device.fileStorage.freeBytes.internal.set(0);

    const nextApp = await app.relaunch();

    expect(nextApp.getJobs()).toMatchObject([{status: 'failed'}]);
    expect(listPaths(device, '/internal/sources')).toHaveLength(1);
  });

  it('is saved by a retry', async () => {
    await app.dispatch(retryJob(app.getJobs()[0].id));

    expect(app.getJobs()).toEqual([]);
    expect(app.getItems()).toHaveLength(1);
  });

  it('leaves nothing after it is discarded', async () => {
    await app.dispatch(discardJob(app.getJobs()[0].id));

    expect(listKeys(device, 'job:')).toEqual([]);
    expect(listPaths(device, '/internal')).toEqual([]);
  });
});
