import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {Slider, type SliderProps} from '../../components/editing/Slider';
import {colors, radii} from '../../helpers/theme';

const INTERVAL_COUNT = 40;
const INTERVALS_PER_MAJOR_TICK = 10;
const ACCESSIBILITY_STEP = 5;
const TICK_WIDTH = 1.5;
const THUMB_WIDTH = 4;
const TICK_COLOR = '#5C5C62';

interface TickProps {
  tickValue: number;
  isMajor: boolean;
  liveValue: DerivedValue<number>;
}

/** Lit while it lies between 0 and the value. */
const Tick = ({tickValue, isMajor, liveValue}: TickProps) => {
  const colorStyle = useAnimatedStyle(() => {
    const value = liveValue.get();
    const isLit =
      tickValue >= Math.min(0, value) && tickValue <= Math.max(0, value);
    return {backgroundColor: isLit ? colors.accent : TICK_COLOR};
  });
  return (
    <Animated.View
      style={[styles.tick, isMajor && styles.majorTick, colorStyle]}
    />
  );
};

export const RulerSlider = (props: Omit<SliderProps, 'step'>) => {
  const {min, max, liveValue} = props;
  const tickValues = Array.from(
    {length: INTERVAL_COUNT + 1},
    (_, index) => min + (index * (max - min)) / INTERVAL_COUNT,
  );
  const thumbStyle = useAnimatedStyle(() => ({
    left: `${(100 * (liveValue.get() - min)) / (max - min)}%`,
  }));
  return (
    <Slider {...props} step={ACCESSIBILITY_STEP}>
      <View style={styles.ticks}>
        {tickValues.map((tickValue, index) => (
          <Tick
            key={tickValue}
            tickValue={tickValue}
            isMajor={index % INTERVALS_PER_MAJOR_TICK === 0}
            liveValue={liveValue}
          />
        ))}
      </View>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Slider>
  );
};

const styles = StyleSheet.create({
  ticks: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginHorizontal: -TICK_WIDTH / 2,
  },
  tick: {width: TICK_WIDTH, height: 12, borderRadius: radii.round},
  majorTick: {height: 18},
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 32,
    marginLeft: -THUMB_WIDTH / 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
