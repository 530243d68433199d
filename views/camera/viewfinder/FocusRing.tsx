import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Point} from '../../../domain/geometry';
import {colors, radii, TRANSITION_MS} from '../../../helpers/theme';

export const RING_RADIUS = 34;
const INITIAL_SCALE = 1.35;

/** Contracts on `center` when it mounts. */
export const FocusRing = ({center}: {center: Point}) => {
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => scale.set(withTiming(1, {duration: TRANSITION_MS})), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <Animated.View
      testID="focus-ring"
      style={[
        styles.ring,
        {left: center.x - RING_RADIUS, top: center.y - RING_RADIUS},
        scaleStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.accent,
    boxShadow: `0 0 2px ${colors.scrim}`,
    pointerEvents: 'none',
  },
});
