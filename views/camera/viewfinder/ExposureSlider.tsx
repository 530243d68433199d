import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/Text';
import type {Point, Size} from '../../../domain/geometry';
import {MAX_EXPOSURE_EV} from '../../../domain/viewfinder';
import {
  centerContent,
  colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../../../helpers/theme';
import {messages} from '../messages';
import {useMirroredValue} from '../useMirroredValue';
import {type Exposure, POINTS_PER_EV} from './useExposure';

const THUMB_SIZE = 26;
const READOUT_HEIGHT = 24;
const TRACK_LENGTH = 2 * MAX_EXPOSURE_EV * POINTS_PER_EV;
const ACCESSIBILITY_STEP_EV = 0.5;

export const SLIDER_SIZE: Size = {
  width: MIN_TARGET_SIZE,
  height: TRACK_LENGTH + THUMB_SIZE + 2 * READOUT_HEIGHT,
};

interface Props {
  exposure: Exposure;
  /** The top left corner in the viewfinder. */
  origin: Point;
}

/** Shows the exposure. The drag that changes it works anywhere on the viewfinder. */
export const ExposureSlider = ({exposure, origin}: Props) => {
  const {formatMessage} = useIntl();
  const {liveEv, releasedEv, setEv} = exposure;
  const exposureEv = useMirroredValue(liveEv, releasedEv);
  const valueText = formatMessage(messages.exposureValue, {
    exposureEv,
    isPositive: exposureEv > 0,
  });
  const upperTrackStyle = useAnimatedStyle(() => ({
    height: (MAX_EXPOSURE_EV - liveEv.get()) * POINTS_PER_EV,
  }));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={formatMessage(messages.exposure)}
      aria-valuetext={valueText}
      accessibilityActions={[
        {name: 'increment'},
        {name: 'decrement'},
        {name: 'reset', label: formatMessage(messages.reset)},
      ]}
      onAccessibilityAction={({nativeEvent: {actionName}}) => {
        const stepEv =
          actionName === 'increment'
            ? ACCESSIBILITY_STEP_EV
            : -ACCESSIBILITY_STEP_EV;
        setEv(actionName === 'reset' ? 0 : releasedEv + stepEv);
      }}
      style={[styles.slider, {left: origin.x, top: origin.y}]}>
      <View style={styles.readout}>
        <Text variant="numberSmall" color="accent">
          {valueText}
        </Text>
      </View>
      <Animated.View style={[styles.track, upperTrackStyle]} />
      <View style={styles.thumb}>
        <Icon name="exposureSun" size={20} color="accent" />
      </View>
      <View style={[styles.track, styles.lowerTrack]} />
    </View>
  );
};

const styles = StyleSheet.create({
  slider: {
    ...SLIDER_SIZE,
    position: 'absolute',
    alignItems: 'center',
    paddingBottom: READOUT_HEIGHT,
  },
  readout: {
    ...centerContent,
    width: MIN_TARGET_SIZE - spacing.xs,
    height: READOUT_HEIGHT - spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  track: {
    width: 1.5,
    backgroundColor: colors.accent,
    boxShadow: `0 0 2px ${colors.scrim}`,
  },
  lowerTrack: {flex: 1},
  thumb: {
    ...centerContent,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
});
