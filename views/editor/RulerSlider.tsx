import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {Slider, type SliderProps} from '../../components/editing/Slider';
import {colors, radii} from '../../helpers/theme';

const TICK_INTERVAL = 5;
const MAJOR_TICK_INTERVAL = 50;
const TICK_WIDTH = 1.5;
const THUMB_WIDTH = 4;
const TICK_COLOR = '#5C5C62';

interface TickProps {
  tickValue: number;
  liveValue: DerivedValue<number>;
}

/** Lit while it lies between 0 and the value. */
const Tick = ({tickValue, liveValue}: TickProps) => {
  const colorStyle = useAnimatedStyle(() => {
    const value = liveValue.get();
    const isLit =
      tickValue >= Math.min(0, value) && tickValue <= Math.max(0, value);
    return {backgroundColor: isLit ? colors.accent : TICK_COLOR};
  });
  return (
    <Animated.View
      style={[
        styles.tick,
        tickValue % MAJOR_TICK_INTERVAL === 0 && styles.majorTick,
        colorStyle,
      ]}
    />
  );
};

export const RulerSlider = (props: Omit<SliderProps, 'step'>) => {
  const {min, max, liveValue} = props;
  const tickValues = Array.from(
    {length: (max - min) / TICK_INTERVAL + 1},
    (_, index) => min + index * TICK_INTERVAL,
  );
  const thumbStyle = useAnimatedStyle(() => ({
    left: `${(100 * (liveValue.get() - min)) / (max - min)}%`,
  }));
  return (
    <Slider {...props} step={TICK_INTERVAL}>
      <View style={styles.ticks}>
        {tickValues.map(tickValue => (
          <Tick key={tickValue} tickValue={tickValue} liveValue={liveValue} />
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
