import {ROTATING_SCREENS} from '../../services/screens';
import {PHONE_METRICS, toLandscape} from '../display.fake';
import {createCommonFakes} from '../fakeServices';
import {createObservable} from '../observable';
import {createFakePhotoRenderer} from '../photoRenderer.fake';
import {
  createDurableStore,
  createUriResolver,
  downloadFile,
  loadBrowserStorage,
  persistObservables,
} from './browserStorage';
import {createPreviewCamera} from './camera/createPreviewCamera';
import {createPreviewVideoExporter} from './camera/createPreviewVideoExporter';
import {HtmlVideoPlayer} from './camera/HtmlVideoPlayer';
import {createPreviewImageCropper} from './imageCropper.fake';
import {createFakeNavigator} from './navigator.fake';
import {shareOffscreenContext} from './shareOffscreenContext';

export type PhoneSize = keyof typeof PHONE_METRICS;

/** Returns the simulated phone: the fake services, and the settings of the phone itself. */
export const createPreviewDevice = async () => {
  shareOffscreenContext();
  const fakes = createCommonFakes(await loadBrowserStorage());
  const {fileStorage} = fakes;
  const toUri = createUriResolver(fileStorage);
  const device = {
    ...fakes,
    camera: await createPreviewCamera(fileStorage),
    fileStorage: {...fileStorage, toUri},
    imageCropper: createPreviewImageCropper(toUri),
    keyValueStore: createDurableStore(fakes.keyValueStore),
    navigator: createFakeNavigator(),
    photoRenderer: createFakePhotoRenderer(fileStorage, 'gpu'),
    videoExporter: createPreviewVideoExporter(fileStorage),
    VideoPlayer: HtmlVideoPlayer,
    fontScale: createObservable(1),
    phoneSize: createObservable<PhoneSize>(
      innerHeight < PHONE_METRICS['390x844'].frame.height
        ? '360x640'
        : '390x844',
    ),
    usesReleaseAds: createObservable(false),
  };

  const updateDisplay = () => {
    const metrics = PHONE_METRICS[device.phoneSize.get()];
    const topEntry = device.navigator.stack.get().at(-1);
    const isLandscape =
      device.camera.glyphRotation.get() % 180 !== 0 &&
      topEntry &&
      ROTATING_SCREENS.includes(topEntry.name);
    device.display.metrics.set(isLandscape ? toLandscape(metrics) : metrics);
  };
  [
    device.phoneSize,
    device.navigator.stack,
    device.camera.glyphRotation,
  ].forEach(observable => observable.subscribe(updateDisplay));

  device.sharing.receivedFiles.subscribe(files =>
    files.forEach(({path, bytes}) => downloadFile(path, bytes)),
  );

  persistObservables({
    ...device.permissions.statuses,
    subscription: device.billing.subscription,
    clockOffsetMs: device.clock.offsetMs,
    isSdMounted: fileStorage.isSdMounted,
    isConnected: device.networkStatus.connected,
    phoneSize: device.phoneSize,
    fontScale: device.fontScale,
  });
  return device;
};

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;
