import {
  getScreen,
  launchApp,
  launchToCamera,
  relaunchApp,
} from '../support/app';

it('asks for no permission before Start', async () => {
  const {services} = await launchApp();

  expect(services.permissions.requestedNames).toEqual([]);
});

it('asks for the camera and the microphone on Start', async () => {
  const {services} = await launchToCamera();

  expect(services.permissions.requestedNames).toEqual(['camera', 'microphone']);
});

it('opens the Camera directly on the second launch', async () => {
  await relaunchApp(await launchToCamera());

  expect(
    getScreen().getByRole('button', {name: 'Take photo'}),
  ).toBeOnTheScreen();
});
