import {useEffect, useMemo} from 'react';
import {Platform} from 'react-native';
import {useFrameOutput} from 'react-native-vision-camera';
import type {Size} from '../../domain/geometry';
import type {CameraFeedProps} from '../../services/camera';
import {createFrameHandler, publishImage} from './frameHandler';

// The library's default logs a warning for each dropped frame.
const ignoreDroppedFrame = () => {};

/**
 * `size` must be constant. The output stays attached while `liveFrame` is null, so
 * changing the color never reconfigures the session.
 */
export const useLiveFrameOutput = (
  size: Size,
  liveFrame: CameraFeedProps['liveFrame'],
  onError: () => void,
) => {
  const onFrame = useMemo(
    () =>
      liveFrame ? createFrameHandler(liveFrame, size, onError) : undefined,
    [liveFrame, size, onError],
  );

  useEffect(() => {
    if (!liveFrame) {
      return;
    }
    // A frame that was in flight at the last clean-up can still be there.
    publishImage(liveFrame, null);
    return () => publishImage(liveFrame, null);
  }, [liveFrame]);

  const isIos = Platform.OS === 'ios';
  return useFrameOutput({
    targetResolution: size,
    // Skia cannot import the compressed buffers that are native on iOS.
    pixelFormat: isIos ? 'yuv' : 'native',
    // iOS reports the device orientation at which a buffer is upright, which implies opposite
    // rotations for the two cameras. Android reports the rotation itself, and cannot apply it.
    enablePhysicalBufferRotation: isIos,
    enablePreviewSizedOutputBuffers: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
};
