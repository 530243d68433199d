import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {Slider} from '../../components/editing/Slider';
import {SliderHeader} from '../../components/editing/SliderHeader';
import {SliderTrack} from '../../components/SliderTrack';
import {
  type CollageDesign,
  DEFAULT_COLLAGE_SPACING,
  MAX_COLLAGE_SPACING,
} from '../../domain/collage';
import {spacing} from '../../helpers/theme';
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
        <SliderTrack
          value={liveSpacing}
          max={MAX_COLLAGE_SPACING}
          thumbSize={THUMB_SIZE}
        />
      </Slider>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {marginTop: spacing.lg},
});
