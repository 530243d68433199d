import {NEUTRAL_COLOR} from '../../domain/color';
import {NEUTRAL_EDITS} from '../../domain/edits';
import {createTestJpeg} from '../../test/support/images';
import {launchApp} from '../../test/support/mediaApp';
import {
  createDevice,
  failCalls,
  readJsonFile,
} from '../../test/support/mediaDevice';
import {updateSettings} from '../settings';
import {setRetainedSourceUri} from '../storage';
import {selectEditorSource} from './selectors';
import {removeAllSourceImages} from './storageThunks';

const MONO = {moodId: 'mono', moodIntensity: 100, grade: null};
const WARM_FILM = {moodId: 'warmFilm', moodIntensity: 70, grade: null};
const BRIGHTER = {...NEUTRAL_EDITS, brightness: 40};

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  app = await launchApp(device);
});

const readItemBytes = item => device.fileStorage.files.get(app.getPath(item));

const readRequest = item => readJsonFile(device, app.getPath(item));

it('gives an 85 mm capture changed to 35 mm the bytes of a 35 mm capture', async () => {
  device = createDevice({hasRealRenderer: true});
  device.camera.sensorJpeg.set(await createTestJpeg({width: 160, height: 120}));
  app = await launchApp(device);
  const telephoto = await app.takePhoto({focalMm: 85, ...MONO});
  const expected = await app.takePhoto({focalMm: 35, ...WARM_FILM});

  const edit = await app.editPhoto(telephoto, {focalMm: 35, color: WARM_FILM});

  expect(edit).toMatchObject({
    focalMm: 35,
    ...WARM_FILM,
    width: 110,
    height: 82,
  });
  expect(readItemBytes(edit)).toEqual(readItemBytes(expected));
});

it('adds a new item and leaves the original unchanged', async () => {
  const original = await app.takePhoto();
  const originalBytes = readItemBytes(original).slice();

  const edit = await app.editPhoto(original, {edits: BRIGHTER});

  expect(edit).toMatchObject({sourceId: original.id, edits: BRIGHTER});
  expect(app.getItems()).toEqual([original, edit]);
  expect(readItemBytes(original)).toEqual(originalBytes);
});

it('restores the saved values when an edit is edited', async () => {
  const original = await app.takePhoto({focalMm: 85, ...MONO});
  const edit = await app.editPhoto(original, {focalMm: 50, edits: BRIGHTER});

  const nextApp = await app.relaunch();

  expect(nextApp.select(selectEditorSource, edit.id)).toMatchObject({
    sourcePath: `/internal/${original.sourceImageUri}`,
    hasSourceImage: true,
    initialParams: {focalMm: 50, lensFocalMm: 24, color: MONO, edits: BRIGHTER},
  });
});

describe('without a source image', () => {
  let original;

  beforeEach(async () => {
    original = await app.takePhoto({focalMm: 85, ...MONO, watermark: true});
    await app.dispatch(removeAllSourceImages());
  });

  it('starts from the item’s own file with neutral values', () => {
    expect(app.select(selectEditorSource, original.id)).toMatchObject({
      sourcePath: app.getPath(original),
      hasSourceImage: false,
      initialParams: {
        focalMm: 85,
        lensFocalMm: 85,
        color: NEUTRAL_COLOR,
        edits: NEUTRAL_EDITS,
      },
    });
  });

  it('keeps the focal length and mood in the record', async () => {
    expect(await app.editPhoto(original)).toMatchObject({focalMm: 85, ...MONO});
  });

  it('draws no second watermark', async () => {
    const edit = await app.editPhoto(original, {hasWatermark: true});

    expect(readRequest(edit).params.hasWatermark).toBe(false);
    expect(edit.watermarked).toBe(true);
  });
});

it('keeps the watermark of a photo after access has ended', async () => {
  const original = await app.takePhoto({watermark: true});
  app.endSubscription();

  const edit = await app.editPhoto(original);

  expect(readRequest(edit).params.hasWatermark).toBe(true);
});

it('adds the watermark to an edit while the setting is on', async () => {
  const original = await app.takePhoto({watermark: false});
  app.dispatch(updateSettings({watermark: true}));

  const edit = await app.editPhoto(original);

  expect(readRequest(edit).params.hasWatermark).toBe(true);
  expect(edit.watermarked).toBe(true);
});

it('reports a failed edit to the caller and the user', async () => {
  const original = await app.takePhoto();
  failCalls(device.fileStorage, 'writeBase64');

  expect(await app.editPhoto(original)).toBeNull();

  expect(app.getToasts()).toEqual(['Couldn’t save your edit. Try again.']);
});

it('blocks an edit below 200 MB without evicting its source image', async () => {
  const original = await app.takePhoto();
  app.dispatch(setRetainedSourceUri(original.sourceImageUri));
  device.fileStorage.freeBytes.internal.set(100e6);

  expect(await app.editPhoto(original)).toBeNull();

  expect(app.getToasts()).toEqual(['Storage almost full']);
  expect(app.select(selectEditorSource, original.id).hasSourceImage).toBe(true);
});

describe('a collage', () => {
  let photos;

  beforeEach(async () => {
    photos = [await app.takePhoto(), await app.takePhoto()];
  });

  it('has no focal length or mood', async () => {
    expect(await app.makeCollage(photos)).toMatchObject({
      type: 'photo',
      focalMm: null,
      moodId: null,
      sourceImageUri: null,
    });
  });

  it('follows the watermark setting', async () => {
    app.dispatch(updateSettings({watermark: true}));

    expect(readRequest(await app.makeCollage(photos)).hasWatermark).toBe(true);
  });

  it('reports a failure to the caller and the user', async () => {
    failCalls(device.photoRenderer, 'renderCollage');

    expect(await app.makeCollage(photos)).toBeNull();

    expect(app.getToasts()).toEqual(['Couldn’t save your collage. Try again.']);
  });
});
