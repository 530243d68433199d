import {
  type CameraDevice,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';
import {BASE_FOCAL_MM} from '../../domain/focal';
import type {Size} from '../../domain/geometry';
import {
  type ExposureRange,
  findLargestPhotoSize,
  findTelephotoLens,
} from '../../domain/lenses';
import type {LensPosition} from '../../domain/settings';
import NativeSixprime from '../specs/NativeSixprime';

export interface Lens {
  device: CameraDevice;
  position: LensPosition;
  focalMm: number;
  photoSize: Size;
  exposureRange: ExposureRange;
}

export interface DeviceLenses {
  /** The default camera of each position that has one. */
  main: Lens[];
  telephoto: Lens[];
}

const POSITIONS: LensPosition[] = ['back', 'front'];

export const loadLenses = async (): Promise<DeviceLenses> => {
  const [factory, descriptions] = await Promise.all([
    VisionCamera.createDeviceFactory(),
    NativeSixprime.getLensDescriptions(),
  ]);

  const findDescription = (device: CameraDevice) =>
    descriptions.find(({cameraId}) => cameraId === device.id);
  const createLens = (
    device: CameraDevice,
    position: LensPosition,
    focalMm: number,
  ): Lens => ({
    device,
    position,
    focalMm,
    photoSize:
      findLargestPhotoSize(device.getSupportedResolutions('photo')) ??
      CommonResolutions.UHD_4_3,
    exposureRange: {
      minBias: device.minExposureBias,
      maxBias: device.maxExposureBias,
      stepEv: findDescription(device)?.exposureStepEv ?? null,
    },
  });

  return {
    // On iOS the default is the wide-angle camera, not a virtual device that starts at ultra-wide.
    main: POSITIONS.flatMap(position => {
      const device = factory.getDefaultCamera(position);
      return device ? createLens(device, position, BASE_FOCAL_MM) : [];
    }),
    telephoto: factory.cameraDevices
      .filter(({position, type}) => position === 'back' && type === 'telephoto')
      .flatMap(device => {
        const focalMm = findDescription(device)?.equivalentFocalMm;
        return focalMm ? createLens(device, 'back', Math.round(focalMm)) : [];
      }),
  };
};

/** Falls back to the other position on a device with one camera. Returns null if it has none. */
export const selectLens = (
  {main, telephoto}: DeviceLenses,
  position: LensPosition,
  focalMm: number,
): Lens | null => {
  const mainLens = main.find(lens => lens.position === position) ?? main[0];
  if (!mainLens) {
    return null;
  }
  const telephotoLens =
    mainLens.position === 'back' ? findTelephotoLens(telephoto, focalMm) : null;
  return telephotoLens ?? mainLens;
};
