import {expect, test} from '../support/browser';
import {getTiles} from '../support/sampleGallery';
import {getCenter} from '../support/touch';

test('a reload during a burst keeps the photos that were saved', async ({
  phone,
}) => {
  await phone.launchToCamera();
  for (let index = 0; index < 3; index++) {
    await phone.press('Take photo');
  }
  await phone.page.getByTestId('last-capture').waitFor();

  await phone.relaunch();

  await phone.press('Open gallery');
  await expect(getTiles(phone).first()).toBeVisible();
  await expect(phone.getControl(/Saving|Not saved/)).toHaveCount(0);
});

test.describe('in a laptop window', () => {
  test.use({
    isMobile: false,
    hasTouch: false,
    viewport: {width: 1366, height: 700},
  });

  test('a mouse drags the Welcome cards', async ({phone}) => {
    const {mouse} = phone.page;
    await phone.launch();
    const {x, y} = await getCenter(phone.page.getByRole('main'));

    await mouse.move(x + 150, y);
    await mouse.down();
    await mouse.move(x - 150, y, {steps: 10});
    await mouse.up();

    await expect(phone.getControl('Card 2 of 3', 'img')).toBeVisible();
  });

  test('the whole phone is in view', async ({phone}) => {
    await phone.page.goto('/');

    await expect(phone.page.getByRole('main')).toBeInViewport({ratio: 1});
  });
});
