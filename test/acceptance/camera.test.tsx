import {getScreen, launchToCamera, press} from '../support/app';

it('takes a photo', async () => {
  const {services} = await launchToCamera();
  await press('Take photo');
  await press('Colour');
  await press('Mono');
  expect(services.camera.photoFlashModes).toEqual(['off']);
  expect(getScreen().getByText('100')).toBeOnTheScreen();
});
