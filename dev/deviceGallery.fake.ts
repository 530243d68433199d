import type {DeviceGallery} from '../services/deviceGallery';
import type {FileStorage} from '../services/fileStorage';

export const createFakeDeviceGallery = (fileStorage: FileStorage) => {
  const copiedPaths: string[] = [];
  const deviceGallery: DeviceGallery = {
    saveCopy: async path => {
      if (!(await fileStorage.hasFile(path))) {
        throw new Error(`Cannot copy "${path}": the file does not exist`);
      }
      copiedPaths.push(path);
    },
  };
  return {...deviceGallery, copiedPaths};
};
