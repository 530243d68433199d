import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {simulateAndroid} from '../test/support/platform';
import {sharing} from './sharing';

jest.mock('react-native-fs', () =>
  require('../test/support/reactNativeFs').createReactNativeFsMock(),
);
jest.mock('./specs/NativeSixprime', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const PHOTO = {path: '/documents/media/a.jpg', type: 'photo'};
const CARD_PHOTO = {path: '/card/media/b.jpg', type: 'photo'};
const VIDEO = {path: '/documents/media/c.mp4', type: 'video'};

const getShareOptions = () => Share.open.mock.lastCall[0];

beforeEach(() => RNFS.paths.clear());
afterEach(() => jest.restoreAllMocks());

describe('sharing', () => {
  it('shares a file from its own path on iOS', async () => {
    await sharing.shareFiles([PHOTO]);

    expect(getShareOptions().url).toBe('file:///documents/media/a.jpg');
  });

  it('failure case 17: shares files of both volumes from the cache on Android', async () => {
    simulateAndroid();

    await sharing.shareFiles([PHOTO, CARD_PHOTO, VIDEO]);

    expect(getShareOptions().urls).toEqual([
      'file:///caches/shared/a.jpg',
      'file:///caches/shared/b.jpg',
      'file:///caches/shared/c.mp4',
    ]);
  });

  it('failure case 17: resolves when the user cancels', async () => {
    Share.open.mockImplementationOnce(async ({failOnCancel = true}) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    });

    await expect(sharing.shareFiles([PHOTO])).resolves.toBeUndefined();
  });

  it('shares the same file twice on Android', async () => {
    simulateAndroid();
    await sharing.shareFiles([PHOTO]);

    await expect(sharing.shareFiles([PHOTO])).resolves.toBeUndefined();
  });

  it('deletes its copies when the cache is cleared', async () => {
    simulateAndroid();
    await sharing.shareFiles([PHOTO]);

    await sharing.clearCache();

    expect([...RNFS.paths]).toEqual([]);
  });
});
