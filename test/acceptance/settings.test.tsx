import {selectLatestItem} from '../../store/media';
import {
  getScreen,
  launchAsSubscriber,
  launchToCamera,
  press,
  pressAndroidBack,
} from '../support/app';
import {createTestServices} from '../support/services';

const captureFromSettings = async ({store}) => {
  await press('Back');
  await press('Take photo');
  return selectLatestItem(store.getState());
};

const listSourceImages = ({services}) =>
  services.fileStorage.listFiles('/internal/sources');

describe('the watermark', () => {
  it('is off by default', async () => {
    const app = await launchAsSubscriber();
    await press('Settings');

    expect((await captureFromSettings(app)).watermarked).toBe(false);
  });

  it('marks the next photo of a subscriber', async () => {
    const app = await launchAsSubscriber();
    await press('Settings');

    await press('Watermark', 'switch');

    expect((await captureFromSettings(app)).watermarked).toBe(true);
  });

  it('stays off when a free user dismisses the Unlock sheet', async () => {
    await launchToCamera();
    await press('Settings');
    await press('Watermark', 'switch');

    await pressAndroidBack();

    expect(
      getScreen().getByRole('switch', {name: 'Watermark'}),
    ).not.toBeChecked();
  });

  it('turns on when a free user completes the ad', async () => {
    await launchToCamera();
    await press('Settings');
    await press('Watermark', 'switch');

    await press('Watch ad to unlock for 30 min');
    await press('Done');

    expect(getScreen().getByRole('switch', {name: 'Watermark'})).toBeChecked();
  });
});

describe('storage', () => {
  it('offers no location without an SD card', async () => {
    await launchToCamera();

    await press('Settings');

    expect(getScreen().queryByText('Save to')).toBeNull();
  });

  it('saves to the SD card once it is chosen', async () => {
    const fakes = createTestServices();
    fakes.fileStorage.isSdMounted.set(true);
    const app = await launchToCamera(fakes);
    await press('Settings');

    await press('SD card', 'tab');

    expect((await captureFromSettings(app)).storage).toBe('sd');
  });

  it('makes no device-gallery copy once that is turned off', async () => {
    const app = await launchToCamera();
    await press('Settings');

    await press('Copy to device gallery', 'switch');
    await captureFromSettings(app);

    expect(app.services.deviceGallery.copiedPaths).toEqual([]);
  });

  it('removes the uncropped originals after a confirmation', async () => {
    const app = await launchToCamera();
    await press('Take photo');
    await press('Settings');
    await press('Remove');
    expect(await listSourceImages(app)).toHaveLength(1);

    await press('Remove originals');

    expect(await listSourceImages(app)).toEqual([]);
  });
});
