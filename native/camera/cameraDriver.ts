import type {CameraControls} from '../../services/camera';
import {createLensControls} from './lensControls';
import {createOrientationSensor} from './orientationSensor';
import {startRecording} from './recording';
import {createSessionManager} from './sessionManager';

/** The part of the camera that outlives any one feed. */
export const createCameraDriver = () => {
  const lensControls = createLensControls();
  const orientationSensor = createOrientationSensor();
  const sessionManager = createSessionManager(lensControls);

  // The orientation is set per capture, so that turning the phone never disturbs a recording.
  const captureControls: Pick<
    CameraControls,
    'capturePhoto' | 'startRecording'
  > = {
    capturePhoto: async flashMode => {
      const {finished} = await sessionManager.startCapture(config => {
        if (config.mode !== 'photo') {
          throw new Error(`Cannot capture a photo in mode "${config.mode}"`);
        }
        const {captureOutput, lens} = config;
        captureOutput.outputOrientation = orientationSensor.getOrientation();
        return {
          finished: captureOutput.capturePhotoToFile(
            {flashMode: lens.device.hasFlash ? flashMode : 'off'},
            {},
          ),
        };
      });
      return (await finished).filePath;
    },
    startRecording: options =>
      sessionManager.startCapture(config => {
        if (config.mode !== 'video') {
          throw new Error(`Cannot record in mode "${config.mode}"`);
        }
        const {captureOutput} = config;
        captureOutput.outputOrientation = orientationSensor.getOrientation();
        return startRecording(captureOutput, options);
      }),
  };

  return {captureControls, lensControls, orientationSensor, sessionManager};
};

export type CameraDriver = ReturnType<typeof createCameraDriver>;
