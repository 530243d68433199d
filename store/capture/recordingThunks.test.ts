import {launchApp, waitUntilIdle} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  listKeys,
  listPaths,
  readJsonFile,
  START_TIME_MS,
  suspendCalls,
} from '../../test/support/mediaDevice';
import {grantUnlock} from '../access';
import {selectThumbnailPath} from '../library/selectors';
import {selectIsRecording, selectRecordingStartedAtMs} from '../recording';
import {updateSettings} from '../settings';
import {stopRecording} from './recordingThunks';

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  app = await launchApp(device);
});

it('saves a recording with its crop and duration', async () => {
  const item = await app.recordVideo({focalMm: 50}, 5000);

  expect(item).toMatchObject({
    type: 'video',
    focalMm: 50,
    width: 518,
    height: 922,
    durationMs: 5000,
    sourceImageUri: null,
  });
});

it('never watermarks a video', async () => {
  expect((await app.recordVideo({watermark: true})).watermarked).toBe(false);
});

it('reports the start time while recording', async () => {
  await app.startRecording();

  expect(app.select(selectRecordingStartedAtMs)).toBe(START_TIME_MS);
});

it('stores the job before the camera starts', async () => {
  suspendCalls(device.camera.controls, 'startRecording');

  app.startRecording();
  await waitUntilIdle();

  expect(listKeys(device, 'job:')).toHaveLength(1);
});

it('ignores a second start', async () => {
  const results = await Promise.all([
    app.startRecording(),
    app.startRecording(),
  ]);

  expect(results).toEqual([true, false]);
});

it('honours a stop that arrives while the recording is starting', async () => {
  app.startRecording();
  app.dispatch(stopRecording());
  await waitUntilIdle();

  expect(device.camera.isRecording.get()).toBe(false);
  expect(app.select(selectIsRecording)).toBe(false);
});

it('leaves no job when the camera fails to start', async () => {
  device.camera.isCaptureFailing.set(true);

  expect(await app.startRecording()).toBe(false);

  expect(app.getToasts()).toEqual(['Couldn’t start recording. Try again.']);
  expect(app.select(selectIsRecording)).toBe(false);
  expect(listKeys(device, 'job:')).toEqual([]);
});

it('keeps the settings of the start when the unlock expires during the recording', async () => {
  app.endSubscription();
  app.dispatch(grantUnlock(START_TIME_MS));

  const item = await app.recordVideo({focalMm: 85}, 31 * 60_000);

  expect(item.focalMm).toBe(85);
});

it('ignores a color change made during the recording', async () => {
  await app.startRecording({moodId: 'mono', moodIntensity: 100});

  app.dispatch(updateSettings({moodId: 'warmFilm'}));
  app.dispatch(stopRecording());
  await waitUntilIdle();

  const video = readJsonFile(device, app.getPath(app.getItems()[0]));
  expect(video.color.moodId).toBe('mono');
});

describe('the size limit', () => {
  it('leaves room for an export of the same size', async () => {
    const start = jest.spyOn(device.camera.controls, 'startRecording');
    device.fileStorage.freeBytes.internal.set(1e9);

    await app.startRecording();

    expect(start.mock.calls[0][0].maxFileSizeBytes).toBe(450e6);
  });

  it('saves the clip with a notice when it is reached', async () => {
    await app.startRecording();

    device.camera.reachSizeLimit();
    await waitUntilIdle();

    expect(app.getItems()).toHaveLength(1);
    expect(app.getToasts()).toEqual([
      'Recording stopped to leave room to save it',
    ]);
  });

  it('blocks a recording below 200 MB', async () => {
    device.fileStorage.freeBytes.internal.set(199e6);

    expect(await app.startRecording()).toBe(false);

    expect(app.getToasts()).toEqual(['Storage almost full']);
  });
});

describe('the export', () => {
  it('is skipped at 24 mm with neutral color', async () => {
    const item = await app.recordVideo({focalMm: 24});

    expect(item).toMatchObject({width: 1080, height: 1920});
    expect(device.videoExporter.exportRequests).toEqual([]);
  });

  it('reports its progress', async () => {
    device.videoExporter.outcome.set('slow');

    await app.recordVideo();

    expect(app.getJobs()).toMatchObject([{status: 'pending', progress: 0.5}]);
  });

  it('deletes the source after it succeeds', async () => {
    await app.recordVideo();

    expect(listPaths(device, '/internal/recordings')).toEqual([]);
  });

  it('keeps the source if the output is shorter', async () => {
    const {probeVideo} = device.videoExporter;
    device.videoExporter.probeVideo = async path => ({
      ...(await probeVideo(path)),
      ...(path.includes('/media/') && {durationMs: 2000}),
    });

    await app.recordVideo({}, 5000);

    expect(app.getJobs()).toMatchObject([{status: 'failed'}]);
    expect(listPaths(device, '/internal/recordings')).toHaveLength(1);
    expect(listPaths(device, '/internal/media')).toEqual([]);
  });
});

describe('an interruption', () => {
  it('failure case 8: saves the playable clip, shows a notice and resets the timer', async () => {
    await app.startRecording();
    device.clock.advanceByMs(10_000);

    device.appLifecycle.foreground.set(false);
    device.camera.interruptRecording('whole');
    await waitUntilIdle();

    expect(app.getItems()).toMatchObject([{durationMs: 10_000}]);
    expect(app.getToasts()).toEqual(['Recording was interrupted']);
    expect(app.select(selectRecordingStartedAtMs)).toBeNull();
  });

  it('leaves no job if the recorder wrote no file', async () => {
    await app.startRecording();

    device.camera.interruptRecording('missing');
    await waitUntilIdle();

    expect(listKeys(device, 'job:')).toEqual([]);
    expect(app.getToasts()).toContain(
      'The recording ended before anything was captured',
    );
  });
});

describe('failure case 18: video thumbnails', () => {
  it.each([5000, 400])('exist for a clip of %i ms', async durationMs => {
    const item = await app.recordVideo({}, durationMs);

    expect(listPaths(device, '/internal/thumbnails')).toEqual([
      app.select(selectThumbnailPath, item),
    ]);
  });

  it('are a placeholder for an empty file', async () => {
    const item = await app.recordVideo();
    device.fileStorage.writeBytes(app.getPath(item), new Uint8Array());
    await device.fileStorage.deleteFile(app.select(selectThumbnailPath, item));

    const nextApp = await app.relaunch();

    expect(nextApp.getItems()).toEqual([item]);
    expect(nextApp.select(selectThumbnailPath, item)).toBeNull();
  });

  it('do not prevent the save when they fail', async () => {
    failCalls(device.videoExporter, 'createThumbnail');

    const item = await app.recordVideo();

    expect(app.select(selectThumbnailPath, item)).toBeNull();
  });
});
