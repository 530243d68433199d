import {press} from '../../test/support/app';
import {launchToViewer} from '../../test/support/gallery';

it('opens one share sheet for a double tap', async () => {
  const {services} = await launchToViewer([{}]);
  const shareFiles = jest
    .spyOn(services.sharing, 'shareFiles')
    .mockReturnValue(new Promise(() => {}));

  await press('Share');
  await press('Share');

  expect(shareFiles).toHaveBeenCalledTimes(1);
});

it('shares again after the share sheet has closed', async () => {
  const {services} = await launchToViewer([{}]);
  const shareFiles = jest.spyOn(services.sharing, 'shareFiles');

  await press('Share');
  await press('Share');

  expect(shareFiles).toHaveBeenCalledTimes(2);
});
