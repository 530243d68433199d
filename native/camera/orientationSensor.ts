import {Platform} from 'react-native';
import {type CameraOrientation, VisionCamera} from 'react-native-vision-camera';
import type {Rotation} from '../../domain/geometry';
import type {Unsubscribe} from '../../services/unsubscribe';

/** A phone turned clockwise is 'right' on iOS and 'left' on Android, so `getUIRotation` suits only iOS. */
export const getGlyphRotation = (orientation: CameraOrientation): Rotation => {
  const clockwiseOrientation = Platform.OS === 'ios' ? 'right' : 'left';
  switch (orientation) {
    case 'up':
      return 0;
    case 'down':
      return 180;
    case clockwiseOrientation:
      return 270;
    default:
      return 90;
  }
};

/** One reading of the phone's physical orientation, so that glyphs and captures always agree. */
export const createOrientationSensor = () => {
  let orientation: CameraOrientation = 'up';
  const listeners = new Set<() => void>();

  return {
    getOrientation: () => orientation,
    subscribe: (listener: () => void): Unsubscribe => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Runs the accelerometer until the returned function is called. */
    startUpdates: (): Unsubscribe => {
      const manager = VisionCamera.createOrientationManager('device');
      manager.startOrientationUpdates(nextOrientation => {
        orientation = nextOrientation;
        listeners.forEach(listener => listener());
      });
      return () => manager.stopOrientationUpdates();
    },
  };
};

export type OrientationSensor = ReturnType<typeof createOrientationSensor>;
