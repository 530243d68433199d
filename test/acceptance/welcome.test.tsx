import {getScreen, launchApp} from '../support/app';

it('shows Welcome on a fresh install', async () => {
  await launchApp();

  expect(getScreen().getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});
