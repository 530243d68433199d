import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import {BASE_FOCAL_MM} from '../../domain/focal';
import {findTelephotoLens} from '../../domain/lenses';
import type {
  Camera,
  CameraFeedProps,
  CameraStatus,
} from '../../services/camera';
import type {FakeFileStorage} from '../fileStorage.fake';
import {useObservable} from '../useObservable';
import type {CameraState} from './cameraState';
import {createSimulatedControls} from './createSimulatedControls';
import type {Sensor} from './sensor';

/** The behavior that the Jest fake and the preview's camera share. */
export const createSimulatedCamera = (
  state: CameraState,
  sensor: Sensor,
  fileStorage: FakeFileStorage,
) => {
  const {controls, interruptRecording, reachSizeLimit} =
    createSimulatedControls(state, sensor, fileStorage);

  const useLensFocalMm = ({position, focalMm}: CameraFeedProps) => {
    const telephotoFocalMm = useObservable(state.telephotoFocalMm);
    const lenses =
      position === 'back' && telephotoFocalMm !== null
        ? [{focalMm: telephotoFocalMm}]
        : [];
    return findTelephotoLens(lenses, focalMm)?.focalMm ?? BASE_FOCAL_MM;
  };

  const useStatus = (
    {position, mode}: CameraFeedProps,
    lensFocalMm: number,
  ) => {
    const deviceState = useObservable(state.deviceState);
    const canFlip = useObservable(state.hasFrontCamera);
    const frameSize = useObservable(sensor.frameSizes[mode]);
    return useMemo((): CameraStatus => {
      if (deviceState !== 'ready') {
        return {state: deviceState};
      }
      const hasFlash = position === 'back' || !canFlip;
      return {
        state: 'ready',
        lens: {lensFocalMm, frameSize, hasFlash, hasTorch: hasFlash, canFlip},
      };
    }, [deviceState, position, lensFocalMm, frameSize, canFlip]);
  };

  const Feed = (props: CameraFeedProps) => {
    const {ref, isActive, position, mode, hasAudio, isTorchOn} = props;
    const lensFocalMm = useLensFocalMm(props);
    const status = useStatus(props, lensFocalMm);
    const isRunning = isActive && status.state === 'ready';
    const isLiveFrameFailing = useObservable(state.isLiveFrameFailing);
    const [reportedStatus, setReportedStatus] = useState<CameraStatus>();
    const hasLiveFrameError =
      isRunning &&
      reportedStatus === status &&
      isLiveFrameFailing &&
      props.liveFrame !== null;
    const reportStatus = useEffectEvent(props.onStatusChange);
    const reportLiveFrameError = useEffectEvent(props.onLiveFrameError);

    useImperativeHandle(ref, () => controls, []);

    useEffect(() => {
      state.feedConfig.set({
        isActive,
        position,
        lensFocalMm,
        mode,
        hasAudio,
        isTorchOn,
      });
    }, [isActive, position, lensFocalMm, mode, hasAudio, isTorchOn]);
    useEffect(() => () => state.feedConfig.set(null), []);

    useEffect(
      () => (isRunning ? () => interruptRecording() : undefined),
      [isRunning, position, lensFocalMm, mode, hasAudio],
    );

    useEffect(() => {
      reportStatus(status);
      setReportedStatus(status);
    }, [status]);

    useEffect(() => {
      if (hasLiveFrameError) {
        reportLiveFrameError();
      }
    }, [hasLiveFrameError]);

    return isRunning ? (
      <sensor.Picture liveFrame={isLiveFrameFailing ? null : props.liveFrame} />
    ) : null;
  };

  const camera: Camera = {
    Feed,
    useGlyphRotation: () => useObservable(state.glyphRotation),
  };
  const isRunning = () =>
    state.deviceState.get() === 'ready' &&
    state.feedConfig.get()?.isActive === true;
  return {
    ...camera,
    ...state,
    controls,
    interruptRecording,
    reachSizeLimit,
    isRunning,
    isTorchOn: () => isRunning() && state.feedConfig.get()?.isTorchOn === true,
  };
};
