import {
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useBackPress} from '../../helpers/screen';
import {useServices} from '../../helpers/services';
import {useWakeLock} from '../../helpers/useWakeLock';
import {capturePhoto} from '../../store/capture/photoThunks';
import {
  startRecording,
  stopRecording,
} from '../../store/capture/recordingThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsStorageAlmostFull} from '../../store/library/selectors';
import {selectIsRecording} from '../../store/recording';
import {selectSettings} from '../../store/settings';
import type {CameraDevice} from './useCameraDevice';

const BLINK_MS = 80;

export const useShutter = ({state, controlsRef, lens, mode}: CameraDevice) => {
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const flash = useAppSelector(rootState => selectSettings(rootState).flash);
  const isStorageAlmostFull = useAppSelector(selectIsStorageAlmostFull);
  const isRecording = useAppSelector(selectIsRecording);
  const blinkOpacity = useSharedValue(0);

  useWakeLock(isRecording);
  useBackPress(() => dispatch(stopRecording()), isRecording);

  const press = () => {
    const controls = controlsRef.current;
    if (isRecording) {
      haptics.triggerImpact();
      dispatch(stopRecording());
    } else if (controls && lens && mode === 'video') {
      haptics.triggerImpact();
      dispatch(startRecording(controls, lens));
    } else if (controls && lens) {
      dispatch(capturePhoto(controls, lens, flash));
      // A blocked capture must not look or feel like a photo.
      if (!isStorageAlmostFull) {
        haptics.triggerImpact();
        blinkOpacity.set(
          withSequence(
            withTiming(1, {duration: 0}),
            withDelay(BLINK_MS, withTiming(0, {duration: 0})),
          ),
        );
      }
    }
  };

  return {
    press,
    isRecording,
    isDisabled: state !== 'ready' && !isRecording,
    blinkOpacity,
  };
};

export type Shutter = ReturnType<typeof useShutter>;
