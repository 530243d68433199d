import {selectHasAdvancedAccess} from '../../store/access';
import {selectCaptureSettings} from '../../store/captureSettings';
import {
  advanceTime,
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  relaunchApp,
  runAndSettle,
} from '../support/app';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const hasAccess = ({store}) => selectHasAdvancedAccess(store.getState());

const unlock85Mm = async () => {
  await press('85 mm');
  await press('Watch ad to unlock for 30 min');
  await press('Done');
};

const launchUnlocked = async () => {
  const app = await launchToCamera();
  await unlock85Mm();
  return app;
};

const returnAfter = ({services}, durationMs) =>
  runAndSettle(() => {
    services.clock.advanceByMs(durationMs);
    services.appLifecycle.foreground.set(true);
  });

describe('an unlock', () => {
  it('survives a restart', async () => {
    const app = await launchUnlocked();
    app.services.clock.advanceByMs(29 * MINUTE_MS);

    expect(hasAccess(await relaunchApp(app))).toBe(true);
  });

  it('expires while the app is closed', async () => {
    const app = await launchUnlocked();
    app.services.clock.advanceByMs(30 * MINUTE_MS);

    expect(hasAccess(await relaunchApp(app))).toBe(false);
  });

  it('moves the guide to 35 mm at expiry, without any input', async () => {
    const app = await launchUnlocked();
    await returnAfter(app, 30 * MINUTE_MS - 5000);

    await advanceTime(5000);

    expect(selectCaptureSettings(app.store.getState()).focalMm).toBe(35);
  });

  it('announces its expiry on the first capture only', async () => {
    const app = await launchUnlocked();
    await returnAfter(app, 30 * MINUTE_MS);
    await press('Take photo');
    await advanceTime(5000);

    await press('Take photo');

    expect(getScreen().queryByText(/unlock ended/)).toBeNull();
  });

  it('lasts at most 30 minutes after the clock is set back', async () => {
    const app = await launchUnlocked();
    await returnAfter(app, -DAY_MS);

    await returnAfter(app, 30 * MINUTE_MS);

    expect(hasAccess(app)).toBe(false);
  });
});

describe('a yearly subscription', () => {
  const launchOffline = async () => {
    const app = await launchAsSubscriber();
    await runAndSettle(() => app.services.networkStatus.connected.set(false));
    return app;
  };

  it('ends at its expiry when the store is reachable', async () => {
    const app = await launchAsSubscriber();

    await returnAfter(app, 365 * DAY_MS);

    expect(hasAccess(app)).toBe(false);
  });

  it('is trusted offline, across a restart, for 3 days after its expiry', async () => {
    const app = await launchOffline();
    app.services.clock.advanceByMs(368 * DAY_MS - MINUTE_MS);

    expect(hasAccess(await relaunchApp(app))).toBe(true);
  });

  it('ends offline 3 days after its expiry', async () => {
    const app = await launchOffline();

    await returnAfter(app, 368 * DAY_MS);

    expect(hasAccess(app)).toBe(false);
  });
});
