import {Skia, type SkImage, type SkSurface} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';
import type {Frame} from 'react-native-vision-camera';
import {getCurrentThreadMarker} from 'react-native-vision-camera-worklets';
import {
  scheduleOnRN,
  scheduleOnRuntimeWithId,
  UIRuntimeId,
} from 'react-native-worklets';
import type {Size} from '../../domain/geometry';
import {copyFrame} from './copyFrame';

// Single frames fail while the app moves to the background.
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

type LiveFrame = SharedValue<SkImage | null>;

/** The swap runs on the UI runtime: reading a shared value elsewhere blocks, and could race a draw. */
export const publishImage = (liveFrame: LiveFrame, image: SkImage | null) => {
  'worklet';
  // Unlike `scheduleOnUI`, this can be called from the camera's runtime. The callback must be
  // inline: a captured worklet arrives there as a plain function, which cannot be serialized again.
  scheduleOnRuntimeWithId(UIRuntimeId, () => {
    'worklet';
    const replacedImage = liveFrame.get();
    liveFrame.set(image);
    replacedImage?.dispose();
  });
};

/** Returns the `onFrame` worklet that publishes each frame to `liveFrame` at `size`. */
export const createFrameHandler = (
  liveFrame: LiveFrame,
  size: Size,
  onError: () => void,
) => {
  // Copied once to the camera's runtime, and mutated only there.
  const runtimeState = {
    surfacesByThread: {} as Record<number, SkSurface | null>,
    failureCount: 0,
  };

  return (frame: Frame) => {
    'worklet';
    try {
      // iOS delivers frames on several threads, and a GPU surface belongs to one.
      const {surfacesByThread} = runtimeState;
      const threadMarker = getCurrentThreadMarker();
      const surface =
        surfacesByThread[threadMarker] ??
        Skia.Surface.MakeOffscreen(size.width, size.height);
      if (!surface) {
        throw new Error(`Cannot create a ${size.width}×${size.height} surface`);
      }
      surfacesByThread[threadMarker] = surface;
      publishImage(liveFrame, copyFrame(frame, surface));
      runtimeState.failureCount = 0;
    } catch {
      runtimeState.failureCount++;
      if (runtimeState.failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
        scheduleOnRN(onError);
      }
    } finally {
      frame.dispose();
    }
  };
};
