import type {
  CameraController,
  MeteringMode,
  MeteringPoint,
} from 'react-native-vision-camera';
import {toExposureBias} from '../../domain/lenses';
import type {Lens} from './lenses';

// A request rejects when a newer one supersedes it or the camera is closed. Neither needs handling:
// `applySettings` repeats exposure and torch whenever the camera starts.
const ignoreRejection = () => {};

/** Exposure, torch and focus. The first two outlive the controller, which each reconfiguration replaces. */
export const createLensControls = () => {
  let attached: {controller: CameraController; lens: Lens} | null = null;
  let exposureEv = 0;
  let isTorchOn = false;

  const applyExposure = () => {
    if (attached?.lens.device.supportsExposureBias) {
      attached.controller
        .setExposureBias(
          toExposureBias(exposureEv, attached.lens.exposureRange),
        )
        .catch(ignoreRejection);
    }
  };
  const applyTorch = () => {
    if (attached?.lens.device.hasTorch) {
      attached.controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreRejection);
    }
  };

  return {
    attach: (controller: CameraController, lens: Lens) => {
      attached = {controller, lens};
    },
    detach: () => {
      attached = null;
    },
    applySettings: () => {
      applyExposure();
      applyTorch();
    },
    setExposureEv: (nextExposureEv: number) => {
      exposureEv = nextExposureEv;
      applyExposure();
    },
    setTorchOn: (nextIsTorchOn: boolean) => {
      isTorchOn = nextIsTorchOn;
      applyTorch();
    },
    focusAt: (point: MeteringPoint) => {
      if (!attached) {
        return;
      }
      // White balance is left alone: metering it on the subject would shift the mood's color.
      const {device} = attached.lens;
      const modes: MeteringMode[] = [];
      if (device.supportsFocusMetering) {
        modes.push('AF');
      }
      if (device.supportsExposureMetering) {
        modes.push('AE');
      }
      if (modes.length > 0) {
        attached.controller.focusTo(point, {modes}).catch(ignoreRejection);
      }
    },
  };
};

export type LensControls = ReturnType<typeof createLensControls>;
