import {selectHasAdvancedAccess} from '../../store/access';
import {
  advanceTime,
  getScreen,
  launchToCamera,
  press,
  runAndSettle,
} from '../support/app';

const openPaywall = async (billingOutcome = 'ok') => {
  const {services, store} = await launchToCamera();
  services.billing.outcome.set(billingOutcome);
  await press('Settings');
  await press('See plans');
  return {
    ...services,
    hasAccess: () => selectHasAdvancedAccess(store.getState()),
  };
};

describe('plans', () => {
  it('shows the three prices from the store', async () => {
    await openPaywall();

    expect(
      getScreen()
        .getAllByText(/^£[\d.]+$/)
        .map(text => text.props.children),
    ).toEqual(['£17.99', '£11.99', '£2.99']);
  });

  it('shows a spinner until just before 15 s', async () => {
    await openPaywall('slow');

    await advanceTime(14_500);

    expect(getScreen().getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers a retry after 15 s', async () => {
    const {billing} = await openPaywall('slow');
    await advanceTime(15_000);
    billing.outcome.set('ok');

    await press('Try again');

    expect(getScreen().getAllByRole('radio')).toHaveLength(3);
  });

  it('offers the ad unlock when the store is unavailable', async () => {
    const {hasAccess} = await openPaywall('unavailable');

    await press('Watch ad to unlock for 30 min');

    expect(hasAccess()).toBe(true);
  });
});

describe('purchase', () => {
  it('subscribes to the chosen plan', async () => {
    await openPaywall();

    await press(/Monthly/, 'radio');
    await press('Subscribe');

    expect(
      getScreen().getByText('Monthly · paid until 10 Feb 2027'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['unavailable', /can’t take purchases/],
    ['unreachable', /didn’t answer/],
    ['slow', /didn’t answer/],
  ])(
    'explains a purchase that is %s, and grants nothing',
    async (outcome, expectedText) => {
      const {billing, hasAccess} = await openPaywall();
      billing.outcome.set(outcome);

      await press('Subscribe');
      await advanceTime(15_000);

      expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
      expect(hasAccess()).toBe(false);
    },
  );

  it('grants a purchase that completes after the timeout', async () => {
    const {billing, hasAccess} = await openPaywall();
    const {purchase} = billing;
    billing.purchase = plan =>
      new Promise(resolve => setTimeout(() => resolve(purchase(plan)), 40_000));

    await press('Subscribe');
    await advanceTime(40_000);

    expect(hasAccess()).toBe(true);
  });

  it('grants a pending purchase on the next foreground after approval', async () => {
    const {appLifecycle, billing, hasAccess} = await openPaywall('pending');
    await press('Subscribe');
    billing.startSubscription('yearly');

    await runAndSettle(() => appLifecycle.foreground.set(true));

    expect(hasAccess()).toBe(true);
  });
});

describe('Restore', () => {
  it('restores the subscription of the store account', async () => {
    const {billing, hasAccess} = await openPaywall();
    billing.startSubscription('sixMonth');

    await press('Restore');

    expect(hasAccess()).toBe(true);
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(
      getScreen().getByText(/No subscription was found/),
    ).toBeOnTheScreen();
  });
});

it('opens the store page from Manage subscription', async () => {
  const {billing} = await openPaywall();

  await press('Manage subscription');

  expect(billing.manageOpenCount.get()).toBe(1);
});
