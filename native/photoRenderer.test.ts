import {Skia} from '@shopify/react-native-skia';
import {AppState, Platform} from 'react-native';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';
import {createTestJpeg} from '../test/support/images';
import {
  createCollageRequest,
  createPhotoRequest,
  createRenderer,
  EVERY_STAGE,
  takePixels,
} from '../test/support/rendering';
import {runOnIsolatedRuntime} from '../test/support/workletRuntime';
import {createPhotoRenderer} from './photoRenderer';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

const COLLAGE_REQUEST = createCollageRequest(
  {width: 100, height: 80},
  {source: {x: 10, y: 10, width: 80, height: 60}},
);

let renderer;
let referenceRenderer;

beforeEach(async () => {
  jest.mocked(createWorkletRuntime).mockReset().mockReturnValue({});
  jest
    .mocked(runOnRuntimeAsync)
    .mockReset()
    .mockImplementation(runOnIsolatedRuntime);
  AppState.currentState = 'active';
  const source = await createTestJpeg({width: 120, height: 90, orientation: 6});
  renderer = createPhotoRenderer({readBytes: async () => source});
  referenceRenderer = createRenderer({source});
});

afterEach(() => jest.restoreAllMocks());

const getRuntimeResult = () =>
  jest.mocked(runOnRuntimeAsync).mock.results[0].value;

describe('on the worklet runtime', () => {
  it.each([
    ['renderPhoto', createPhotoRequest(EVERY_STAGE)],
    ['renderPhoto', createPhotoRequest({color: {moodIntensity: 50}})],
    ['renderCollage', COLLAGE_REQUEST],
    ['renderThumbnail', 'source'],
  ])('%s returns what the JS thread would', async (method, request) => {
    const result = await renderer[method](request);

    expect(await getRuntimeResult()).not.toHaveProperty('errorMessage');
    expect(result).toEqual(await referenceRenderer[method](request));
  });

  it('copies a preview image off the GPU, whose textures belong to one thread', async () => {
    const makeImage = jest.spyOn(CanvasKit, 'MakeImage');

    const {image} = await renderer.loadPreviewImage('source', 60);

    expect(await getRuntimeResult()).toEqual({output: image});
    expect(makeImage).toHaveBeenCalledTimes(1);
    expect(takePixels(image)).toMatchObject({width: 60, height: 45});
  });

  it('creates one runtime for all requests', async () => {
    await renderer.renderThumbnail('source');
    await renderer.renderThumbnail('source');

    expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
  });

  it('starts a request only after the previous one has finished', async () => {
    jest.mocked(runOnRuntimeAsync).mockReturnValue(new Promise(() => {}));

    renderer.renderThumbnail('source');
    renderer.renderThumbnail('source');
    await new Promise(setImmediate);

    expect(runOnRuntimeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('fallbacks', () => {
  it('uses a raster surface when MakeOffscreen returns null', async () => {
    jest.spyOn(Skia.Surface, 'MakeOffscreen').mockReturnValue(null);

    await renderer.renderPhoto(createPhotoRequest());

    expect(await getRuntimeResult()).toMatchObject({output: {width: 120}});
  });

  it.each([
    ['ios', 'background', 0],
    ['ios', 'active', 1],
    ['android', 'background', 1],
  ])('on %s in state %s, creates %i GPU surfaces', async (os, state, count) => {
    jest.replaceProperty(Platform, 'OS', os);
    AppState.currentState = state;
    const makeOffscreen = jest.spyOn(Skia.Surface, 'MakeOffscreen');

    await renderer.renderPhoto(createPhotoRequest());

    expect(makeOffscreen).toHaveBeenCalledTimes(count);
  });

  it('renders on the JS thread when the runtime cannot be created', async () => {
    jest.mocked(createWorkletRuntime).mockImplementation(() => {
      throw new Error('No runtime');
    });

    const photo = await renderer.renderPhoto(createPhotoRequest());

    expect(photo).toMatchObject({width: 120, height: 90});
  });

  it('renders on the JS thread when the runtime rejects', async () => {
    jest.mocked(runOnRuntimeAsync).mockRejectedValue({});

    const photo = await renderer.renderPhoto(createPhotoRequest());

    expect(photo).toMatchObject({width: 120, height: 90});
  });

  it('rejects with the cause when every fallback fails', async () => {
    jest.spyOn(Skia.Image, 'MakeImageFromEncoded').mockReturnValue(null);

    await expect(renderer.renderPhoto(createPhotoRequest())).rejects.toThrow(
      'cannot be decoded',
    );
  });
});
