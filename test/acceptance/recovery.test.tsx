import {getScreen, launchToCamera, press} from '../support/app';

let mockIsFailing;

jest.mock('../../views/settings/AccessCard', () => ({
  AccessCard: () => {
    if (mockIsFailing) {
      throw new Error('Injected render error');
    }
    return null;
  },
}));

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockIsFailing = true;
  await launchToCamera();
  await press('Settings');
});

it('shows the recovery screen in place of a screen that throws', () => {
  expect(getScreen().getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on a retry', async () => {
  mockIsFailing = false;

  await press('Try again');

  expect(getScreen().getByText('Watermark')).toBeOnTheScreen();
});

it('leads back to the Camera', async () => {
  await press('Back to camera');

  expect(
    getScreen().getByRole('button', {name: 'Take photo'}),
  ).toBeOnTheScreen();
});
