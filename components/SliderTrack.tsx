import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {clamp} from '../domain/geometry';
import {colors, radii} from '../helpers/theme';

interface Props {
  value: DerivedValue<number>;
  max: number;
  thumbSize: number;
}

/** A track that is filled from 0 to `value`. It follows the value without a React render. */
export const SliderTrack = ({value, max, thumbSize}: Props) => {
  const fillStyle = useAnimatedStyle(() => ({
    width: `${100 * clamp(value.get() / max, 0, 1)}%`,
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <View
          style={[
            styles.thumb,
            {right: -thumbSize / 2, width: thumbSize, height: thumbSize},
          ]}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 3, borderRadius: radii.round, backgroundColor: colors.raised},
  fill: {
    height: '100%',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
