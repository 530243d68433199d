import {advanceTime, getScreen, press} from '../test/support/app';
import {launchToViewer} from '../test/support/gallery';

it('does not extend a toast when the screen changes', async () => {
  await launchToViewer([{}]);
  await press('Duplicate');
  await advanceTime(2000);
  await press('Back');
  expect(getScreen().getByText('Duplicated')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(getScreen().queryByText('Duplicated')).toBeNull();
});
