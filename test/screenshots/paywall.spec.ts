import {test} from '../support/browser';
import {saveScreenshot} from '../support/screenshot';

const setBillingOutcome = (phone, outcome) =>
  phone.control(
    ({device}, value) => device.billing.outcome.set(value),
    outcome,
  );

test('Paywall', async ({phone}) => {
  await phone.launchToCamera();
  await phone.press('Settings');

  const PLAN_STATES = {
    slow: 'loading',
    unreachable: 'unreachable',
    unavailable: 'store-unavailable',
    ok: 'plans',
  };
  for (const [outcome, name] of Object.entries(PLAN_STATES)) {
    await setBillingOutcome(phone, outcome);
    await phone.press('See plans');
    await saveScreenshot(phone, `paywall-${name}`);
    await phone.press('Close');
  }

  await phone.press('See plans');
  await phone.press('Restore');
  await saveScreenshot(phone, 'paywall-nothing-to-restore');
  await phone.press('Close');

  const PURCHASE_STATES = {
    slow: 'purchasing',
    pending: 'pending',
    unreachable: 'failed',
    ok: 'subscribed',
  };
  for (const [outcome, name] of Object.entries(PURCHASE_STATES)) {
    await setBillingOutcome(phone, 'ok');
    await phone.press('See plans');
    await setBillingOutcome(phone, outcome);
    await phone.press('Subscribe');
    await saveScreenshot(phone, `paywall-${name}`);
    await phone.press('Close');
  }
});

test('Promotion', async ({phone}) => {
  await phone.launchToCamera();
  await phone.control(({device}) => device.usesReleaseAds.set(true));

  await phone.press('85 mm');
  await phone.press('Watch ad to unlock for 30 min');
  await saveScreenshot(phone, 'promotion-rewarded');
  await phone.press('Close ad');
  await phone.page.keyboard.press('Escape');

  for (let openCount = 1; openCount < 5; openCount++) {
    await phone.press('Open gallery');
    await phone.press('Back');
  }
  await phone.press('Open gallery');
  await saveScreenshot(phone, 'promotion-interstitial');
});
