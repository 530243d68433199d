import type {PropsWithChildren} from 'react';
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {createObservable} from './observable';
import {useObservable} from './useObservable';

const createMetrics = (
  width: number,
  height: number,
  top: number,
  bottom: number,
): Metrics => ({
  frame: {x: 0, y: 0, width, height},
  insets: {top, bottom, left: 0, right: 0},
});

export const PHONE_METRICS = {
  '360x640': createMetrics(360, 640, 24, 16),
  '360x800': createMetrics(360, 800, 24, 16),
  '390x844': createMetrics(390, 844, 47, 34),
  '430x932': createMetrics(430, 932, 59, 34),
};

export const toLandscape = ({frame, insets}: Metrics): Metrics => ({
  frame: {...frame, width: frame.height, height: frame.width},
  insets: {
    top: 0,
    bottom: Math.min(insets.bottom, 21),
    left: insets.top,
    right: insets.top,
  },
});

export const createFakeDisplay = () => {
  const metrics = createObservable(PHONE_METRICS['390x844']);
  const SafeAreaProvider = ({children}: PropsWithChildren) => {
    const {frame, insets} = useObservable(metrics);
    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
  return {metrics, SafeAreaProvider};
};
