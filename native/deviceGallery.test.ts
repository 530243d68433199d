import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {simulateAndroid} from '../test/support/platform';
import {deviceGallery} from './deviceGallery';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

beforeEach(() => CameraRoll.saveAsset.mockResolvedValue({}));
afterEach(() => jest.restoreAllMocks());

describe('deviceGallery', () => {
  it('saves without an album on iOS', async () => {
    await deviceGallery.saveCopy('/a.mp4', 'video');

    expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith('file:///a.mp4', {
      type: 'video',
    });
  });

  it('saves to the Sixprime album on Android', async () => {
    simulateAndroid();

    await deviceGallery.saveCopy('/a.jpg', 'photo');

    expect(CameraRoll.saveAsset.mock.lastCall[1].album).toBe('Sixprime');
  });

  it('resolves when only the read-back fails, so that no retry duplicates the copy', async () => {
    CameraRoll.saveAsset.mockRejectedValue({
      code: 'E_UNABLE_TO_SAVE',
      domain: 'RCTErrorDomain',
    });

    await expect(
      deviceGallery.saveCopy('/a.jpg', 'photo'),
    ).resolves.toBeUndefined();
  });

  it.each([
    {code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain'},
    {code: 'E_PHOTO_LIBRARY_AUTH_DENIED', domain: 'RCTErrorDomain'},
  ])('rejects when nothing was saved: %j', async error => {
    CameraRoll.saveAsset.mockRejectedValue(error);

    await expect(deviceGallery.saveCopy('/a.jpg', 'photo')).rejects.toBe(error);
  });
});
