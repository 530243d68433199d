import {test as baseTest, expect} from '@playwright/test';

/** Messages that come from the browser preview's own renderer, and never appear on a phone. */
const PREVIEW_ONLY_MESSAGES = [
  /GPU stall due to ReadPixels/,
  /`useNativeDriver` is not supported/,
];

const createPhone = (page, metadata) => {
  /** Runs `action` in the page with `{device, store}`: the fakes and the app's store. */
  const control = (action, argument) =>
    page.evaluate(`(${action})(window.preview, ${JSON.stringify(argument)})`);

  const waitForLaunch = () => page.waitForFunction(() => 'preview' in window);

  // Covered screens are hidden, so roles match only on the visible one.
  const getControl = (name, role = 'button') =>
    page
      .getByRole('main')
      .getByRole(role, {name, exact: typeof name === 'string'});
  const getText = text =>
    page.getByRole('main').getByText(text).filter({visible: true});
  const press = (name, role) => getControl(name, role).tap();

  /** Makes the app read permissions, volumes, the clock and the entitlement again. */
  const returnToForeground = () =>
    control(({device}) => device.appLifecycle.foreground.set(true));

  const launch = async () => {
    await page.goto('/');
    await waitForLaunch();
    await control(({device}, {phoneSize, fontScale}) => {
      device.phoneSize.set(phoneSize);
      device.fontScale.set(fontScale);
    }, metadata);
  };

  return {
    page,
    control,
    getControl,
    getText,
    press,
    returnToForeground,
    launch,
    launchToCamera: async ({isSubscriber = false} = {}) => {
      await launch();
      if (isSubscriber) {
        await control(({device}) => device.billing.startSubscription('yearly'));
        await returnToForeground();
      }
      await press('Start');
    },
    relaunch: async () => {
      await page.reload();
      await waitForLaunch();
    },
  };
};

/** A Playwright test with a `phone` fixture. A console warning or error fails it. */
export const test = baseTest.extend({
  phone: async ({page}, runTest, testInfo) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (
        isProblem &&
        !PREVIEW_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))
      ) {
        problems.push(message.text());
      }
    });
    await runTest(createPhone(page, testInfo.project.metadata));
    expect(problems).toEqual([]);
  },
});

export {expect};
