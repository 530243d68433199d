import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {phone, resetPhone} from './visionCameraMock';

// Required after the mocks are registered, because VisionCamera creates native objects on import.
export const {
  createNativeCamera,
} = require('../../native/camera/createNativeCamera');

beforeEach(resetPhone);
afterEach(() => jest.restoreAllMocks());

export const RECORDING_OPTIONS = {
  outputPath: '/recordings/clip.mp4',
  maxFileSizeBytes: 5e8,
};

/** Runs `action`, then lets every pending promise and React update finish. */
export const settle = (action = () => {}) =>
  act(async () => {
    action();
    await new Promise(resolve => setImmediate(resolve));
  });

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};

export const createLiveFrame = () => {
  let image = null;
  return {
    get: () => image,
    set: nextImage => {
      image = nextImage;
    },
  };
};

export const getConnection = () => phone.session.configure.mock.lastCall[0][0];

/** Returns the `{output, mirrorMode}` of `kind` in the last configuration. */
export const findOutput = kind =>
  getConnection().outputs.find(({output}) => output.kind === kind);

export const createFeedProps = overrides => ({
  ref: createRef(),
  isActive: true,
  position: 'back',
  focalMm: 35,
  mode: 'photo',
  hasAudio: true,
  isTorchOn: false,
  liveFrame: null,
  onStatusChange: jest.fn(),
  onLiveFrameError: jest.fn(),
  ...overrides,
});

export const renderFeed = async (overrides, camera = createNativeCamera()) => {
  let props = createFeedProps(overrides);
  const view = render(<camera.Feed {...props} />);
  await settle();
  await settle();
  return {
    camera,
    controls: props.ref.current,
    onLiveFrameError: props.onLiveFrameError,
    getStatus: () => props.onStatusChange.mock.lastCall[0],
    update: async changes => {
      props = {...props, ...changes};
      view.rerender(<camera.Feed {...props} />);
      await settle();
    },
    unmount: async () => {
      view.unmount();
      await settle();
    },
  };
};
