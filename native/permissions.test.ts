import {check, request} from 'react-native-permissions';
import {simulateAndroid} from '../test/support/platform';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  check.mockReset();
  request.mockReset();
});
afterEach(() => jest.restoreAllMocks());

describe('permissions', () => {
  it.each([
    ['camera', 'ios.permission.CAMERA'],
    ['microphone', 'ios.permission.MICROPHONE'],
    ['deviceGallery', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
  ])('requests %s on iOS as %s', async (name, expectedPermission) => {
    await permissions.request(name);

    expect(request).toHaveBeenCalledWith(expectedPermission);
  });

  it.each([
    ['camera', 'android.permission.CAMERA'],
    ['microphone', 'android.permission.RECORD_AUDIO'],
    ['deviceGallery', 'android.permission.WRITE_EXTERNAL_STORAGE'],
  ])('requests %s on Android 28 as %s', async (name, expectedPermission) => {
    simulateAndroid(28);

    await permissions.request(name);

    expect(request).toHaveBeenCalledWith(expectedPermission);
  });

  it('grants the device gallery without a prompt from Android 29', async () => {
    simulateAndroid(29);
    request.mockResolvedValue('blocked');

    expect(await permissions.request('deviceGallery')).toBe('granted');
  });

  it.each([
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
  ])('reports %s as %s', async (libraryStatus, expectedStatus) => {
    check.mockResolvedValue(libraryStatus);

    expect(await permissions.check('deviceGallery')).toBe(expectedStatus);
  });
});
