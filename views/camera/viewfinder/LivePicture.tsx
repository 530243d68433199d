import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Size} from '../../../domain/geometry';
import {useServices} from '../../../helpers/services';
import {fillParent} from '../../../helpers/theme';
import type {CameraDevice} from '../useCameraDevice';
import type {LiveColor} from '../useLiveColor';
import {ColorOverlay} from './ColorOverlay';
import {useTimedValue} from './useTimedValue';

interface Props {
  device: CameraDevice;
  focalMm: number;
  liveColor: LiveColor;
  size: Size;
  magnification: number;
}

/** The camera's own preview, under a colored copy of its frames when a color is chosen. */
export const LivePicture = ({
  device,
  focalMm,
  liveColor,
  size,
  magnification,
}: Props) => {
  const {Feed} = useServices().camera;
  const scale = useTimedValue(magnification);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <Animated.View style={[fillParent, scaleStyle]}>
      <Feed
        key={device.retryCount}
        ref={device.controlsRef}
        isActive={device.isActive}
        position={device.position}
        focalMm={focalMm}
        mode={device.mode}
        hasAudio={device.hasAudio}
        isTorchOn={device.isTorchOn}
        liveFrame={liveColor.isEnabled ? liveColor.frame : null}
        onStatusChange={device.handleStatus}
        onLiveFrameError={liveColor.handleError}
      />
      {liveColor.isEnabled && (
        <ColorOverlay
          frame={liveColor.frame}
          color={liveColor.color}
          {...size}
        />
      )}
    </Animated.View>
  );
};
