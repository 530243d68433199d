import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {toRadians} from '../../../domain/angles';
import {
  INTENSITY_STEP,
  KNOB_SWEEP_DEGREES,
} from '../../../domain/colorControls';
import {useServices} from '../../../helpers/services';
import {
  centerContent,
  colors,
  fillParent,
  radii,
  spacing,
} from '../../../helpers/theme';
import {useMirroredValue} from '../useMirroredValue';

const TICK_INTENSITIES = Array.from({length: 51}, (_, index) => 2 * index);
const TICK_LENGTHS = {major: 10, minor: 6};
const CAP_INSET = 18;

/** Clockwise from the top. */
const getKnobDegrees = (intensity: number) => {
  'worklet';
  return (intensity / 100 - 0.5) * KNOB_SWEEP_DEGREES;
};

const createTickPath = (intensities: number[], size: number) =>
  intensities
    .map(intensity => {
      const radians = toRadians(getKnobDegrees(intensity));
      const getPoint = (radius: number) =>
        `${size / 2 + radius * Math.sin(radians)} ${size / 2 - radius * Math.cos(radians)}`;
      const outerRadius = size / 2 - 1;
      const length =
        intensity % INTENSITY_STEP === 0
          ? TICK_LENGTHS.major
          : TICK_LENGTHS.minor;
      return `M${getPoint(outerRadius)}L${getPoint(outerRadius - length)}`;
    })
    .join('');

interface Props {
  size: number;
  intensity: DerivedValue<number>;
  initialIntensity: number;
}

export const KnobFace = ({size, intensity, initialIntensity}: Props) => {
  const {formatNumber} = useIntl();
  const {Gradient} = useServices();
  const value = useMirroredValue(intensity, initialIntensity);
  const litCount =
    value === 0 ? 0 : TICK_INTENSITIES.filter(tick => tick <= value).length;
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${getKnobDegrees(intensity.get())}deg`}],
  }));

  return (
    <View style={styles.face}>
      <Svg width={size} height={size} strokeWidth={1.5} strokeLinecap="round">
        <Path
          d={createTickPath(TICK_INTENSITIES.slice(litCount), size)}
          stroke={colors.raised}
        />
        <Path
          d={createTickPath(TICK_INTENSITIES.slice(0, litCount), size)}
          stroke={colors.accent}
        />
      </Svg>
      <View style={styles.cap}>
        <Gradient colors={[colors.raised, colors.control]} style={fillParent} />
        <Animated.View style={[styles.pointerTrack, pointerStyle]}>
          <View style={styles.pointer} />
        </Animated.View>
        <Text variant="title" allowFontScaling={false}>
          {formatNumber(value)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  face: {...fillParent, pointerEvents: 'none'},
  cap: {
    ...fillParent,
    ...centerContent,
    margin: CAP_INSET,
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  pointerTrack: {...fillParent, alignItems: 'center'},
  pointer: {
    width: 6,
    height: 6,
    marginTop: spacing.xs + 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
