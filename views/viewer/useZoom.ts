import {useMemo} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {NO_ZOOM, type Zoom} from '../../domain/pager';

export const SETTLE_TIMING = {duration: 280, easing: Easing.out(Easing.cubic)};

/** The transform of the current page. Its functions are worklets. */
export const useZoom = () => {
  const x = useSharedValue(NO_ZOOM.x);
  const y = useSharedValue(NO_ZOOM.y);
  const scale = useSharedValue(NO_ZOOM.scale);
  /** 1 while pictures fit between the bars, 0 while they fit the screen. */
  const insetFraction = useSharedValue(1);

  return useMemo(
    () => ({
      x,
      y,
      scale,
      insetFraction,
      getZoom: (): Zoom => {
        'worklet';
        return {x: x.get(), y: y.get(), scale: scale.get()};
      },
      setZoom: (zoom: Zoom) => {
        'worklet';
        x.set(zoom.x);
        y.set(zoom.y);
        scale.set(zoom.scale);
      },
      animateZoom: (zoom: Zoom) => {
        'worklet';
        x.set(withTiming(zoom.x, SETTLE_TIMING));
        y.set(withTiming(zoom.y, SETTLE_TIMING));
        scale.set(withTiming(zoom.scale, SETTLE_TIMING));
      },
      animateInset: (isInset: boolean) => {
        'worklet';
        insetFraction.set(withTiming(isInset ? 1 : 0, SETTLE_TIMING));
      },
    }),
    [insetFraction, scale, x, y],
  );
};

export type ZoomValues = ReturnType<typeof useZoom>;
