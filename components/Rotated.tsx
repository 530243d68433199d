import {type PropsWithChildren, useEffect, useRef} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {getAngleDelta} from '../domain/angles';
import type {Rotation} from '../domain/geometry';
import {TRANSITION_MS} from '../helpers/theme';

interface Props extends PropsWithChildren {
  rotation: Rotation;
  style?: StyleProp<ViewStyle>;
}

/** Turns its children in place, by the shorter arc. */
export const Rotated = ({rotation, style, children}: Props) => {
  const targetDegrees = useRef<number>(rotation);
  const degrees = useSharedValue<number>(rotation);
  useEffect(() => {
    targetDegrees.current += getAngleDelta(targetDegrees.current, rotation);
    degrees.set(withTiming(targetDegrees.current, {duration: TRANSITION_MS}));
  }, [degrees, rotation]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees.get()}deg`}],
  }));

  return (
    <Animated.View style={[style, rotationStyle]}>{children}</Animated.View>
  );
};
