import RNFS from 'react-native-fs';
import {fileStorage} from './fileStorage';
import NativeSixprime from './specs/NativeSixprime';

jest.mock('react-native-fs', () =>
  require('../test/support/reactNativeFs').createReactNativeFsMock(),
);
jest.mock('./specs/NativeSixprime', () => ({getVolumes: jest.fn()}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.bytes = async () => `bytes of ${uri}`;
    }
  },
}));

const INTERNAL_VOLUME = {
  rootPath: '/documents',
  freeBytes: 9,
  isRemovable: false,
};
const createCard = rootPath => ({rootPath, freeBytes: 5, isRemovable: true});

beforeEach(() => RNFS.paths.clear());

describe('fileStorage', () => {
  it('reports the free bytes of each volume', async () => {
    NativeSixprime.getVolumes.mockResolvedValue([
      INTERNAL_VOLUME,
      createCard('/card'),
    ]);

    expect(await fileStorage.getVolumes()).toEqual([
      {location: 'internal', rootPath: '/documents', freeBytes: 9},
      {location: 'sd', rootPath: '/card', freeBytes: 5},
    ]);
  });

  it('reports at most one removable volume', async () => {
    NativeSixprime.getVolumes.mockResolvedValue([
      INTERNAL_VOLUME,
      createCard('/card'),
      createCard('/usb'),
    ]);

    expect(await fileStorage.getVolumes()).toHaveLength(2);
  });

  it.each(['copyFile', 'moveFile'])(
    '%s rejects an existing destination',
    async method => {
      RNFS.paths.add('/a.jpg').add('/b.jpg');

      await expect(fileStorage[method]('/a.jpg', '/b.jpg')).rejects.toThrow(
        '"/b.jpg" exists',
      );
    },
  );

  it('moves a file to a new destination', async () => {
    RNFS.paths.add('/a.jpg');

    await fileStorage.moveFile('/a.jpg', '/b.jpg');

    expect([...RNFS.paths]).toEqual(['/b.jpg']);
  });

  it('deletes a missing file without an error', async () => {
    await expect(fileStorage.deleteFile('/a.jpg')).resolves.toBeUndefined();
  });

  it('excludes a directory from iCloud backup on request', async () => {
    await fileStorage.createDirectory('/sources', {isExcludedFromBackup: true});

    expect(RNFS.mkdir).toHaveBeenCalledWith('/sources', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('lists files and omits directories', async () => {
    RNFS.readDir.mockResolvedValue([
      {name: 'a.jpg', size: 3, isFile: () => true},
      {name: 'nested', size: 0, isFile: () => false},
    ]);

    expect(await fileStorage.listFiles('/media')).toEqual([
      {name: 'a.jpg', sizeBytes: 3},
    ]);
  });

  it('reads bytes through a file URI', async () => {
    expect(await fileStorage.readBytes('/a.jpg')).toBe(
      'bytes of file:///a.jpg',
    );
  });

  it('writes base64 without encoding it again', async () => {
    await fileStorage.writeBase64('/a.jpg', '/9j/');

    expect(RNFS.writeFile).toHaveBeenCalledWith('/a.jpg', '/9j/', 'base64');
  });
});
