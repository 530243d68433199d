import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {centerContent, fillParent} from '../../helpers/theme';

const DISMISS_RANGE = [0, 600];
const DISMISS_SCALES = [1, 0.6];

interface Props extends PropsWithChildren {
  index: number;
  pageStride: number;
  position: SharedValue<number>;
  dismissDistance: SharedValue<number>;
}

/** Each page is offset from `position` itself: one 10,000-page row would exceed float precision. */
export const Page = ({
  index,
  pageStride,
  position,
  dismissDistance,
  children,
}: Props) => {
  const offsetStyle = useAnimatedStyle(() => {
    const distance = dismissDistance.get();
    return {
      transform: [
        {translateX: (index - position.get()) * pageStride},
        {translateY: distance},
        {scale: interpolate(distance, DISMISS_RANGE, DISMISS_SCALES)},
      ],
    };
  });
  return (
    <Animated.View testID="viewer-page" style={[styles.page, offsetStyle]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  page: {
    ...fillParent,
    ...centerContent,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
