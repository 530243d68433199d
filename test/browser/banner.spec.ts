import {expect, test} from '../support/browser';

test('a Camera banner leaves the whole viewfinder in view', async ({phone}) => {
  await phone.launchToCamera();

  await phone.control(({device}) =>
    device.permissions.statuses.deviceGallery.set('blocked'),
  );
  await phone.returnToForeground();

  const banner = await phone.page.getByRole('alert').boundingBox();
  const getViewfinderBottom = async () => {
    const {y, height} = await phone.page
      .getByTestId('viewfinder')
      .boundingBox();
    return y + height;
  };
  await expect.poll(getViewfinderBottom).toBeLessThanOrEqual(banner.y);
});
