// Replaces VisionCamera's native objects. The library's own hooks run on top of them.

const SENSOR_SIZES = [
  {width: 1920, height: 1080},
  {width: 4032, height: 3024},
];

/** A `CameraDevice`, with the fields that the local TurboModule reports for it. */
export const createDevice = (overrides = {}) => ({
  id: 'back',
  position: 'back',
  type: 'wide-angle',
  hasFlash: true,
  hasTorch: true,
  supportsFocusMetering: true,
  supportsExposureMetering: true,
  supportsExposureBias: true,
  minExposureBias: -8,
  maxExposureBias: 8,
  getSupportedResolutions: () => SENSOR_SIZES,
  exposureStepEv: null,
  equivalentFocalMm: 26,
  ...overrides,
});

export const FRONT_DEVICE = createDevice({
  id: 'front',
  position: 'front',
  hasFlash: false,
  hasTorch: false,
  supportsFocusMetering: false,
});

export const createTelephotoDevice = equivalentFocalMm =>
  createDevice({
    id: `telephoto-${equivalentFocalMm}`,
    type: 'telephoto',
    equivalentFocalMm,
  });

const createRecorder = () => {
  const recorder = {
    startRecording: jest.fn(async (onFinished, onError) => {
      recorder.emitFinished = reason => onFinished('/video.mp4', reason);
      recorder.emitError = onError;
    }),
    stopRecording: jest.fn(async () => {}),
  };
  return recorder;
};

const createSession = () => {
  const listeners = {};
  const addListener = name => listener => {
    listeners[name] = listener;
  };
  const controller = {
    setExposureBias: jest.fn(async () => {}),
    setTorchMode: jest.fn(async () => {}),
    focusTo: jest.fn(async () => {}),
  };
  const session = {
    controller,
    isRunning: false,
    emit: (name, value) => listeners[name](value),
    configure: jest.fn(async connections => connections.map(() => controller)),
    start: async () => {
      session.isRunning = true;
    },
    stop: async () => {
      session.isRunning = false;
    },
    addOnStartedListener: addListener('started'),
    addOnErrorListener: addListener('error'),
    addOnInterruptionStartedListener: addListener('interruptionStarted'),
    addOnInterruptionEndedListener: addListener('interruptionEnded'),
  };
  return session;
};

/** The state of the mocked phone. `resetPhone` replaces every field. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    devices: [createDevice(), FRONT_DEVICE],
    session: createSession(),
    recorder: createRecorder(),
    videoResolution: {width: 3840, height: 2160},
    capturePhotoToFile: jest.fn(async () => ({filePath: '/tmp/photo.jpg'})),
    createRecorder: jest.fn(async () => phone.recorder),
    getLensDescriptions: jest.fn(async () =>
      phone.devices.map(({id, exposureStepEv, equivalentFocalMm}) => ({
        cameraId: id,
        exposureStepEv,
        equivalentFocalMm,
      })),
    ),
    emitOrientation: null,
    threadMarker: 1,
  });
resetPhone();

const createOutput = (kind, options, members) => ({
  kind,
  options,
  outputOrientation: 'up',
  ...members,
});

const cameraFactory = {
  createCameraSession: async () => phone.session,
  createDeviceFactory: async () => ({
    cameraDevices: phone.devices,
    getDefaultCamera: position =>
      phone.devices.find(device => device.position === position),
    addOnCameraDevicesChangedListener: () => {},
  }),
  createOrientationManager: () => ({
    startOrientationUpdates: listener => {
      phone.emitOrientation = listener;
    },
    stopOrientationUpdates: () => {
      phone.emitOrientation = null;
    },
  }),
  createPreviewOutput: () => createOutput('preview'),
  createPhotoOutput: options =>
    createOutput('photo', options, {
      currentResolution: options.targetResolution,
      capturePhotoToFile: phone.capturePhotoToFile,
    }),
  createVideoOutput: options =>
    createOutput('video', options, {
      currentResolution: phone.videoResolution,
      createRecorder: phone.createRecorder,
    }),
  createFrameOutput: options =>
    createOutput('frame', options, {
      thread: {},
      setOnFrameDroppedCallback: () => {},
    }),
};

const PreviewView = ({hybridRef}) => {
  hybridRef({createMeteringPoint: (viewX, viewY) => ({viewX, viewY})});
  return null;
};

const mockModules = {
  nitro: {
    NitroModules: {createHybridObject: () => cameraFactory},
    getHostComponent: () => PreviewView,
    callback: value => value,
  },
  cameraWorklets: {
    getCurrentThreadMarker: () => phone.threadMarker,
    provider: {
      createAsyncRunner: () => {},
      createRuntimeForThread: () => ({
        setOnFrameCallback: (output, onFrame) => {
          output.onFrame = onFrame;
        },
      }),
    },
  },
  turboModule: {getLensDescriptions: () => phone.getLensDescriptions()},
};

jest.mock('react-native-nitro-modules', () => mockModules.nitro);
jest.mock(
  'react-native-vision-camera-worklets',
  () => mockModules.cameraWorklets,
);
jest.mock('../../native/specs/NativeSixprime', () => mockModules.turboModule);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: callback => callback(),
  scheduleOnRuntimeWithId: (_runtimeId, worklet, ...args) => worklet(...args),
}));
