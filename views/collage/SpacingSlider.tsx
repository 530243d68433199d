import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {Slider} from '../../components/editing/Slider';
import {SliderHeader} from '../../components/editing/SliderHeader';
import {
  type CollageDesign,
  DEFAULT_COLLAGE_SPACING,
  MAX_COLLAGE_SPACING,
} from '../../domain/collage';
import {colors, radii, spacing} from '../../helpers/theme';
import type {LiveState} from '../../helpers/useLiveState';
import {messages} from './messages';

const THUMB_SIZE = 24;

export const SpacingSlider = ({
  design: {value, liveValue, setValue},
}: {
  design: LiveState<CollageDesign>;
}) => {
  const label = useIntl().formatMessage(messages.spacing);
  const liveSpacing = useDerivedValue(() => liveValue.get().spacing);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${(100 * liveSpacing.get()) / MAX_COLLAGE_SPACING}%`,
  }));
  const previewSpacing = (amount: number) => {
    'worklet';
    liveValue.set({...liveValue.get(), spacing: amount});
  };

  return (
    <View style={styles.section}>
      <SliderHeader label={label} liveValue={liveSpacing} />
      <Slider
        label={label}
        value={value.spacing}
        liveValue={liveSpacing}
        min={0}
        max={MAX_COLLAGE_SPACING}
        defaultValue={DEFAULT_COLLAGE_SPACING}
        step={2}
        onDrag={previewSpacing}
        onChange={amount => setValue({...value, spacing: amount})}>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </Slider>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {marginTop: spacing.lg},
  track: {height: 3, borderRadius: radii.round, backgroundColor: colors.raised},
  fill: {
    height: '100%',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
