import {useRef, useState} from 'react';
import type {MediaType} from '../../domain/media';
import {useScreen} from '../../helpers/screen';
import {useIsForeground} from '../../helpers/useIsForeground';
import type {
  ActiveLens,
  CameraControls,
  CameraStatus,
} from '../../services/camera';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPermissionStatus} from '../../store/permissions';
import {selectSettings, updateSettings} from '../../store/settings';

export type CameraState = CameraStatus['state'] | 'denied';

/** What the feed is asked to do, and what it last reported. */
export const useCameraDevice = () => {
  const dispatch = useAppDispatch();
  const {isVisible} = useScreen();
  const isForeground = useIsForeground();
  const position = useAppSelector(state => selectSettings(state).lens);
  const permission = useAppSelector(state =>
    selectPermissionStatus(state, 'camera'),
  );
  const hasAudio = useAppSelector(
    state => selectPermissionStatus(state, 'microphone') === 'granted',
  );

  const controlsRef = useRef<CameraControls>(null);
  const [mode, setMode] = useState<MediaType>('photo');
  // Not a setting, so that the torch is never restored at launch.
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [feedState, setFeedState] = useState<CameraStatus['state']>('starting');
  // Outlives the ready state, so that the layout holds while the camera is reconfigured.
  const [lens, setLens] = useState<ActiveLens | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  const resolveState = (): CameraState => {
    switch (permission) {
      case 'granted':
        return feedState;
      case 'unavailable':
        return 'noCamera';
      case undefined:
        return 'starting';
      default:
        return 'denied';
    }
  };

  const cameraState = resolveState();

  return {
    state: cameraState,
    hasProblem: cameraState !== 'ready' && cameraState !== 'starting',
    hasPermission: permission === 'granted',
    isActive: isVisible && isForeground,
    controlsRef,
    lens,
    position,
    mode,
    hasAudio,
    isTorchOn,
    retryCount,
    handleStatus: (status: CameraStatus) => {
      setFeedState(status.state);
      if (status.state === 'ready') {
        setLens(status.lens);
      }
    },
    retry: () => {
      setFeedState('starting');
      setRetryCount(retryCount + 1);
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    selectMode: (nextMode: MediaType) => {
      setIsTorchOn(isTorchOn && nextMode === 'video');
      setMode(nextMode);
    },
    flip: () => {
      setIsTorchOn(false);
      dispatch(updateSettings({lens: position === 'back' ? 'front' : 'back'}));
    },
  };
};

export type CameraDevice = ReturnType<typeof useCameraDevice>;
