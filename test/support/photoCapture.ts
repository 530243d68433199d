import {launchApp} from './mediaApp';
import {createDevice} from './mediaDevice';

/** Launches the media store with the real renderer, and `sensorJpeg` as every frame of the camera. */
export const launchPhotoApp = async sensorJpeg => {
  const device = createDevice({hasRealRenderer: true});
  device.camera.sensorJpeg.set(new Uint8Array(sensorJpeg));
  const app = await launchApp(device);
  return {
    ...app,
    /** Throws if the capture was not saved, so that no failure is measured as a result. */
    takePhoto: async settings => {
      const item = await app.takePhoto(settings);
      if (app.getJobs().length > 0 || !item) {
        throw new Error(
          `Capture with ${JSON.stringify(settings)} was not saved`,
        );
      }
      return item;
    },
    readPhoto: item => device.fileStorage.readBytes(app.getPath(item)),
  };
};
