import {within} from '@testing-library/react-native';
import {
  getTiles,
  launchToGallery,
  selectTiles,
} from '../../test/support/gallery';

it('keeps the duration on a selected video', async () => {
  await launchToGallery([{type: 'video', durationMs: 12_000}]);

  await selectTiles(0);

  expect(within(getTiles()[0]).getByText('0:12')).toBeOnTheScreen();
});
