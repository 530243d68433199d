import {type RefObject, useEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {roundExposureEv} from '../../../domain/viewfinder';
import {useServices} from '../../../helpers/services';
import type {CameraControls} from '../../../services/camera';

/** The drag distance, and the length of the slider's track, for 1 EV. */
export const POINTS_PER_EV = 32;

/** The exposure bias, which starts at 0, and the vertical drag that changes it. */
export const useExposure = (controlsRef: RefObject<CameraControls | null>) => {
  const {haptics} = useServices();
  const liveEv = useSharedValue(0);
  const dragStartEv = useSharedValue(0);
  const [releasedEv, setReleasedEv] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  // The camera keeps its bias when it is reconfigured.
  useEffect(() => controlsRef.current?.setExposureEv(0), [controlsRef]);

  const applyEv = (previousEv: number, nextEv: number) => {
    controlsRef.current?.setExposureEv(nextEv);
    if (previousEv !== 0 && previousEv * nextEv <= 0) {
      haptics.triggerTick();
    }
  };
  const setEv = (exposureEv: number) => {
    const nextEv = roundExposureEv(exposureEv);
    liveEv.set(nextEv);
    applyEv(releasedEv, nextEv);
    setReleasedEv(nextEv);
  };
  const finishDrag = (exposureEv: number) => {
    setReleasedEv(exposureEv);
    setIsDragging(false);
  };

  const pan = Gesture.Pan()
    .withTestId('exposure-drag')
    .activeOffsetY([-6, 6])
    .onStart(() => {
      dragStartEv.set(liveEv.get());
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(event => {
      const previousEv = liveEv.get();
      const nextEv = roundExposureEv(
        dragStartEv.get() - event.translationY / POINTS_PER_EV,
      );
      if (nextEv !== previousEv) {
        liveEv.set(nextEv);
        scheduleOnRN(applyEv, previousEv, nextEv);
      }
    })
    .onEnd(() => scheduleOnRN(finishDrag, liveEv.get()));

  return {liveEv, releasedEv, isDragging, setEv, pan};
};

export type Exposure = ReturnType<typeof useExposure>;
