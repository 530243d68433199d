import {PHONE_METRICS} from '../display.fake';
import {useObservable} from '../useObservable';
import {clearBrowserStorage} from './browserStorage';
import {CameraDeviceControls} from './camera/CameraDeviceControls';
import {Checkbox, Select} from './controls';
import type {PhoneSize, PreviewDevice} from './previewDevice';
import type {SampleGallery} from './sampleGallery';

const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;
const MINUTE_MS = 60_000;

const resetDevice = async () => {
  await clearBrowserStorage();
  location.reload();
};

interface Props {
  device: PreviewDevice;
  sampleGallery: SampleGallery;
}

export const DeviceControls = ({device, sampleGallery}: Props) => {
  const {ads, billing, clock, fileStorage, permissions} = device;
  const isSubscriber = useObservable(billing.subscription) !== null;

  // The app reads permissions, volumes, the clock and the store when it returns to the foreground.
  const notifyApp = () =>
    device.appLifecycle.foreground.set(device.appLifecycle.isForeground());
  const advanceClock = (minutes: number) => {
    clock.advanceByMs(minutes * MINUTE_MS);
    notifyApp();
  };
  const setFreeBytes = (byteCount: number) => {
    fileStorage.freeBytes.internal.set(byteCount);
    fileStorage.freeBytes.sd.set(byteCount);
    notifyApp();
  };

  return (
    <aside aria-label="Device controls" onChange={notifyApp}>
      <h1>Device controls</h1>
      <CameraDeviceControls camera={device.camera} />
      <fieldset>
        <legend>Account</legend>
        <label>
          Subscriber
          <input
            type="checkbox"
            checked={isSubscriber}
            onChange={() =>
              isSubscriber
                ? billing.subscription.set(null)
                : billing.startSubscription('yearly')
            }
          />
        </label>
        <Select
          label="Billing"
          observable={billing.outcome}
          options={[
            'ok',
            'slow',
            'unreachable',
            'cancelled',
            'unavailable',
            'pending',
          ]}
        />
        <Select
          label="Ad outcome"
          observable={ads.outcome}
          options={['complete', 'closeEarly', 'failToLoad', 'slow']}
        />
        <Checkbox label="Release ads" observable={device.usesReleaseAds} />
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <Select
          label="Camera access"
          observable={permissions.statuses.camera}
          options={PERMISSION_STATUSES}
        />
        <Select
          label="Microphone access"
          observable={permissions.statuses.microphone}
          options={PERMISSION_STATUSES}
        />
        <Select
          label="Media access"
          observable={permissions.statuses.deviceGallery}
          options={PERMISSION_STATUSES}
        />
      </fieldset>
      <fieldset>
        <legend>Storage</legend>
        <Checkbox
          label="SD card inserted"
          observable={fileStorage.isSdMounted}
        />
        <button onClick={sampleGallery.addSamples}>Sample gallery</button>
        <button onClick={() => sampleGallery.addTemporaryItems(10_000)}>
          10,000 items until reload
        </button>
        <button onClick={() => setFreeBytes(150e6)}>Leave 150 MB free</button>
        <button onClick={() => setFreeBytes(41.2e9)}>Leave 41 GB free</button>
        <button onClick={resetDevice}>Reinstall the app</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Select
          label="Display"
          observable={device.phoneSize}
          options={Object.keys(PHONE_METRICS) as PhoneSize[]}
        />
        <Checkbox label="Online" observable={device.networkStatus.connected} />
        <Checkbox
          label="In the foreground"
          observable={device.appLifecycle.foreground}
        />
        <button onClick={() => advanceClock(10)}>Clock +10 min</button>
        <button onClick={() => advanceClock(24 * 60)}>Clock +1 day</button>
        <button onClick={() => advanceClock(-60)}>Clock −1 hour</button>
        <button onClick={device.navigator.pressBack}>Android key (Esc)</button>
      </fieldset>
    </aside>
  );
};
