import {createIntl} from 'react-intl';
import {setEntitlement} from '../../store/access';
import {capturePhoto} from '../../store/capture/photoThunks';
import {
  startRecording,
  stopRecording,
} from '../../store/capture/recordingThunks';
import {selectUnsavedJobs} from '../../store/jobs';
import {saveCollage, saveEdit} from '../../store/library/editThunks';
import {
  selectEditorSource,
  selectItemPath,
} from '../../store/library/selectors';
import {selectLatestItem, selectMediaItems} from '../../store/media';
import {launchMedia} from '../../store/mediaLifecycle';
import {updateSettings} from '../../store/settings';
import {loadStore} from '../../store/store';

export const MAIN_LENS = {lensFocalMm: 24, hasFlash: true};

const SUBSCRIPTION = {
  active: true,
  plan: 'yearly',
  expiresAt: null,
  lastCheckedAt: '2027-01-10T12:00:00.000Z',
};

const INTERCEPTED_SERVICES = [
  'deviceGallery',
  'fileStorage',
  'keyValueStore',
  'photoRenderer',
  'videoExporter',
];

const intl = createIntl({locale: 'en'});

/** The fakes use only microtasks, so one macrotask lets all their work finish. */
export const waitUntilIdle = () => new Promise(setImmediate);

/** redux-persist serializes one field on each tick of a timer. */
const waitUntilPersisted = async ({keyValueStore}, store) => {
  const isPersisted = (slice, state) => {
    const stored = JSON.parse(
      keyValueStore.values.get(`persist:${slice}`) ?? '0',
    );
    return (
      stored &&
      Object.entries(stored).every(
        ([field, text]) => text === JSON.stringify(state[field]),
      )
    );
  };
  while (
    !['access', 'settings', 'storage'].every(slice =>
      isPersisted(slice, store.getState()[slice]),
    )
  ) {
    await new Promise(resolve => setTimeout(resolve, 1));
  }
};

const interceptService = (serviceName, service, intercept) =>
  new Proxy(service, {
    get: (_target, method) =>
      typeof service[method] === 'function'
        ? (...args) => intercept({serviceName, method, args})
        : service[method],
  });

/**
 * Starts an app process on `device` without launching its media library.
 * `setInterceptor` can replace any call of INTERCEPTED_SERVICES.
 */
export const startApp = async device => {
  let isTerminated = false;
  let interceptor = (_call, proceed) => proceed();
  const intercept = call =>
    isTerminated
      ? new Promise(() => {})
      : interceptor(call, (args = call.args) =>
          device[call.serviceName][call.method](...args),
        );
  const services = {...device};
  for (const name of INTERCEPTED_SERVICES) {
    services[name] = interceptService(name, device[name], intercept);
  }
  const store = await loadStore(services);
  const {dispatch, getState} = store;
  const {controls} = device.camera;
  dispatch(setEntitlement(SUBSCRIPTION));

  const app = {
    dispatch,
    select: (selector, ...args) => selector(getState(), ...args),
    getItems: () => selectMediaItems(getState()),
    getJobs: () => selectUnsavedJobs(getState()),
    getPath: item => selectItemPath(getState(), item),
    getToasts: () =>
      getState().toasts.map(({message, values}) =>
        intl.formatMessage(message, values),
      ),
    setInterceptor: value => {
      interceptor = value;
    },
    /** No later call of this process reaches the device. */
    terminate: () => {
      isTerminated = true;
    },
    /** Ends the process once its work is done and its settings are stored, and launches another. */
    relaunch: async () => {
      await waitUntilIdle();
      if (!isTerminated) {
        await waitUntilPersisted(device, store);
      }
      app.terminate();
      return launchApp(device);
    },
    endSubscription: () =>
      dispatch(setEntitlement({...SUBSCRIPTION, active: false, plan: null})),
    pressShutter: (settings = {}) => {
      dispatch(updateSettings(settings));
      return dispatch(capturePhoto(controls, MAIN_LENS, 'off'));
    },
    /** Resolves with the latest item once the queue is idle. */
    takePhoto: async settings => {
      await app.pressShutter(settings);
      await waitUntilIdle();
      return selectLatestItem(getState());
    },
    startRecording: (settings = {}) => {
      dispatch(updateSettings(settings));
      return dispatch(startRecording(controls, MAIN_LENS));
    },
    /** Resolves with the latest item once the queue is idle. */
    recordVideo: async (settings, durationMs = 5000) => {
      await app.startRecording(settings);
      device.clock.advanceByMs(durationMs);
      dispatch(stopRecording());
      await waitUntilIdle();
      return selectLatestItem(getState());
    },
    editPhoto: (item, changes = {}) => {
      const source = selectEditorSource(getState(), item.id);
      return dispatch(saveEdit(source, {...source.initialParams, ...changes}));
    },
    makeCollage: items =>
      dispatch(
        saveCollage({
          size: {width: 400, height: 300},
          backgroundColor: '#000000',
          cells: items.map(item => ({sourcePath: app.getPath(item)})),
        }),
      ),
  };
  return app;
};

export const launchApp = async device => {
  const app = await startApp(device);
  await app.dispatch(launchMedia());
  await waitUntilIdle();
  return app;
};
