import vm from 'node:vm';
import {Skia} from '@shopify/react-native-skia';
import {Platform} from 'react-native';
import {
  BLUE,
  createPixels,
  getColorAt,
  getQuadrantColor,
  GREEN,
  RED,
  YELLOW,
} from '../../test/support/images';
import {
  createLiveFrame,
  findOutput,
  renderFeed,
} from '../../test/support/nativeCamera';
import {takePixels, toSkiaImage} from '../../test/support/rendering';
import {phone} from '../../test/support/visionCameraMock';

// Required after the mocks are registered.
const {publishImage} = require('./frameHandler');

const TEXTURE_PIXELS = createPixels(40, 30, getQuadrantColor);

let importBuffer;
let createSurface;

beforeEach(() => {
  importBuffer = jest
    .spyOn(Skia.Image, 'MakeImageFromNativeBuffer')
    .mockImplementation(() => toSkiaImage(TEXTURE_PIXELS));
  // Jest has no GPU, and a small surface keeps CPU drawing quick.
  createSurface = jest
    .spyOn(Skia.Surface, 'MakeOffscreen')
    .mockImplementation((width, height) =>
      Skia.Surface.Make(width / 20, height / 20),
    );
});

const deliverFrame = overrides => {
  const buffer = {pointer: 1n, release: jest.fn()};
  const frame = {
    orientation: 'left',
    isMirrored: false,
    getNativeBuffer: () => buffer,
    dispose: jest.fn(),
    ...overrides,
  };
  findOutput('frame').output.onFrame(frame);
  return {frame, buffer};
};

const deliverFrames = count =>
  Array.from({length: count}, () => deliverFrame());

const failImport = () =>
  importBuffer.mockImplementation(() => {
    throw new Error('Unsupported buffer');
  });

const renderLiveFeed = async overrides => {
  const liveFrame = createLiveFrame();
  return {...(await renderFeed({liveFrame, ...overrides})), liveFrame};
};

it.each([
  ['up', false, [RED, GREEN]],
  ['left', false, [BLUE, RED]],
  ['down', false, [YELLOW, BLUE]],
  ['right', false, [GREEN, YELLOW]],
  ['right', true, [YELLOW, GREEN]],
])(
  'publishes a frame of orientation %s, isMirrored %s, as displayed',
  async (orientation, isMirrored, expectedTopColors) => {
    const {liveFrame} = await renderLiveFeed();

    deliverFrame({orientation, isMirrored});

    const pixels = takePixels(liveFrame.get());
    expect([getColorAt(pixels, 0, 0), getColorAt(pixels, 1, 0)]).toEqual(
      expectedTopColors,
    );
  },
);

it.each([
  ['photo', 3 / 4],
  ['video', 9 / 16],
])(
  'publishes frames with the aspect ratio of a %s',
  async (mode, aspectRatio) => {
    const {liveFrame} = await renderLiveFeed({mode});

    deliverFrame();

    expect(liveFrame.get().width() / liveFrame.get().height()).toBe(
      aspectRatio,
    );
  },
);

it.each([
  ['ios', {pixelFormat: 'yuv', enablePhysicalBufferRotation: true}],
  ['android', {pixelFormat: 'native', enablePhysicalBufferRotation: false}],
])('requests on %s the buffers %j', async (os, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', os);

  await renderLiveFeed();

  expect(findOutput('frame').output.options).toMatchObject(expectedOptions);
});

it('disposes the texture, then the buffer, then the frame, once each', async () => {
  await renderLiveFeed();
  const texture = toSkiaImage(TEXTURE_PIXELS);
  const events = [];
  jest
    .spyOn(texture, 'dispose')
    .mockImplementation(() => events.push('texture'));
  importBuffer.mockReturnValue(texture);

  deliverFrame({
    getNativeBuffer: () => ({release: () => events.push('buffer')}),
    dispose: () => events.push('frame'),
  });

  expect(events).toEqual(['texture', 'buffer', 'frame']);
});

it('releases the buffer and the frame when the import fails', async () => {
  await renderLiveFeed();
  failImport();

  const {frame, buffer} = deliverFrame();

  expect(buffer.release).toHaveBeenCalledTimes(1);
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

it('disposes the image that a new frame replaces', async () => {
  const {liveFrame} = await renderLiveFeed();
  deliverFrame();
  const dispose = jest.spyOn(liveFrame.get(), 'dispose');

  deliverFrame();

  expect(dispose).toHaveBeenCalledTimes(1);
});

it('creates one surface per thread', async () => {
  await renderLiveFeed();

  deliverFrames(2);
  phone.threadMarker = 2;
  deliverFrames(2);

  expect(createSurface).toHaveBeenCalledTimes(2);
});

it('stops the callback and clears the image when the color becomes neutral', async () => {
  const feed = await renderLiveFeed();
  deliverFrame();

  await feed.update({liveFrame: null});

  expect(findOutput('frame').output.onFrame).toBeUndefined();
  expect(feed.liveFrame.get()).toBeNull();
});

it('tolerates a single failed frame', async () => {
  const {onLiveFrameError} = await renderLiveFeed();
  failImport();

  deliverFrame();

  expect(onLiveFrameError).not.toHaveBeenCalled();
});

it('reports once that frames keep failing', async () => {
  const {onLiveFrameError} = await renderLiveFeed();
  failImport();

  deliverFrames(30);

  expect(onLiveFrameError).toHaveBeenCalledTimes(1);
});

it('reports a missing frame output only once frames are needed', async () => {
  phone.session.configure.mockRejectedValueOnce(new Error('Unsupported'));
  const feed = await renderFeed();
  expect(feed.onLiveFrameError).not.toHaveBeenCalled();

  await feed.update({liveFrame: createLiveFrame()});

  expect(feed.onLiveFrameError).toHaveBeenCalledTimes(1);
});

it("captures no project function that lacks the 'worklet' directive", async () => {
  await renderLiveFeed();
  const findPlainFunctionNames = worklet =>
    Object.entries(worklet.__closure)
      .filter(([, value]) => typeof value === 'function')
      .flatMap(([name, value]) =>
        value.__workletHash ? findPlainFunctionNames(value) : name,
      );

  const names = findPlainFunctionNames(findOutput('frame').output.onFrame);

  // `onError` runs on the JS thread. The others are mocks of library worklets.
  expect(names.sort()).toEqual([
    'getCurrentThreadMarker',
    'onError',
    'scheduleOnRN',
    'scheduleOnRuntimeWithId',
  ]);
});

it("schedules a serializable worklet from the camera's runtime", () => {
  const scheduleOnRuntimeWithId = jest.fn();
  // A worklet runtime binds each function that it receives, which drops `__workletHash`.
  const closure = Object.fromEntries(
    Object.entries(publishImage.__closure).map(([name, value]) => [
      name,
      typeof value === 'function' ? value.bind(null) : value,
    ]),
  );
  const publishOnRuntime = vm
    .runInNewContext(`(${publishImage.__initData.code})`, {global: {Error}})
    .bind({__closure: {...closure, scheduleOnRuntimeWithId}});

  publishOnRuntime(createLiveFrame(), null);

  const [, callback] = scheduleOnRuntimeWithId.mock.lastCall;
  expect(callback.__workletHash).toBeDefined();
});
