import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Text} from '../../../components/Text';
import {normalizeDegrees} from '../../../domain/angles';
import type {Tint, ToneRange} from '../../../domain/color';
import {
  applyTint,
  clampPercent,
  getTintAtOffset,
  getWheelOffset,
  NEUTRAL_TINT,
} from '../../../domain/colorControls';
import type {Point} from '../../../domain/geometry';
import {centerContent, colors, radii, spacing} from '../../../helpers/theme';
import {messages} from '../messages';
import {useMirroredValue} from '../useMirroredValue';
import type {ColorControlProps} from './colorControlProps';
import {HueDisc} from './HueDisc';

const PUCK_SIZE = 20;
const AMOUNT_STEP = 10;
const HUE_STEP_DEGREES = 30;

const applyAccessibilityAction = (
  {hue, amount}: Tint,
  actionName: string,
): Tint => {
  switch (actionName) {
    case 'increment':
      return {hue, amount: clampPercent(amount + AMOUNT_STEP)};
    case 'decrement':
      return {hue, amount: clampPercent(amount - AMOUNT_STEP)};
    case 'nextHue':
      return {
        hue: normalizeDegrees(hue + HUE_STEP_DEGREES),
        amount: amount || AMOUNT_STEP,
      };
    case 'previousHue':
      return {
        hue: normalizeDegrees(hue - HUE_STEP_DEGREES),
        amount: amount || AMOUNT_STEP,
      };
    default:
      return NEUTRAL_TINT;
  }
};

const TintReadout = ({
  tint,
  initialTint,
}: {
  tint: DerivedValue<Tint>;
  initialTint: Tint;
}) => {
  const {formatMessage} = useIntl();
  const {hue, amount} = useMirroredValue(tint, initialTint);
  return (
    <Text variant="number">
      {formatMessage(messages.tintValue, {hue, amount})}
    </Text>
  );
};

interface Props extends ColorControlProps {
  range: ToneRange;
}

export const TintWheel = ({range, size, color, liveColor, onCommit}: Props) => {
  const {formatMessage} = useIntl();
  const tint = color.grade?.[range] ?? NEUTRAL_TINT;
  const liveTint = useDerivedValue(
    () => liveColor.get().grade?.[range] ?? NEUTRAL_TINT,
  );
  const travelRadius = (size - PUCK_SIZE) / 2;

  const movePuck = ({x, y}: Point) => {
    'worklet';
    const nextTint = getTintAtOffset(
      {x: x - size / 2, y: y - size / 2},
      travelRadius,
    );
    const previousColor = liveColor.get();
    liveColor.set({
      ...previousColor,
      grade: applyTint(previousColor.grade, range, nextTint),
    });
  };
  const pan = Gesture.Pan()
    .withTestId(`tint-wheel-${range}`)
    .minDistance(0)
    .onBegin(movePuck)
    .onUpdate(movePuck)
    .onFinalize(() => scheduleOnRN(onCommit, liveColor.get()));
  const puckStyle = useAnimatedStyle(() => {
    const {x, y} = getWheelOffset(liveTint.get(), travelRadius);
    return {transform: [{translateX: x}, {translateY: y}]};
  });

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={formatMessage(messages[range])}
      aria-valuetext={formatMessage(messages.tintValue, {...tint})}
      accessibilityActions={[
        {name: 'increment'},
        {name: 'decrement'},
        {name: 'nextHue', label: formatMessage(messages.nextHue)},
        {name: 'previousHue', label: formatMessage(messages.previousHue)},
        {name: 'reset', label: formatMessage(messages.reset)},
      ]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onCommit({
          ...color,
          grade: applyTint(
            color.grade,
            range,
            applyAccessibilityAction(tint, actionName),
          ),
        })
      }
      style={styles.column}>
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          testID={`tint-wheel-${range}`}
          style={[styles.wheel, {width: size, height: size}]}>
          <HueDisc size={size} />
          <Animated.View style={[styles.puck, puckStyle]} />
        </View>
      </GestureDetector>
      <Text variant="overline" color="textSecondary">
        {formatMessage(messages[range])}
      </Text>
      <TintReadout tint={liveTint} initialTint={tint} />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: 2},
  wheel: {...centerContent, marginBottom: spacing.md},
  puck: {
    width: PUCK_SIZE,
    height: PUCK_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
});
