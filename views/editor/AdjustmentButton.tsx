import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {Icon} from '../../components/icons/Icon';
import {LiveText} from '../../components/LiveText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {EditDraft} from '../../domain/editDraft';
import type {AdjustmentName} from '../../domain/edits';
import {useServices} from '../../helpers/services';
import {
  centerContent,
  colors,
  fillParent,
  radii,
  spacing,
} from '../../helpers/theme';
import {adjustmentMessages} from './messages';

interface Props {
  name: AdjustmentName;
  amount: number;
  liveDraft: DerivedValue<EditDraft>;
  isSelected: boolean;
  onSelect(): void;
  /** Called on a double tap. */
  onReset(): void;
}

const DISC_SIZE = 50;
const DOUBLE_TAP_MAX_DELAY_MS = 300;

/** A disc with the adjustment's icon, or with its amount once that is not 0. */
export const AdjustmentButton = ({
  name,
  amount,
  liveDraft,
  isSelected,
  onSelect,
  onReset,
}: Props) => {
  const label = useIntl().formatMessage(adjustmentMessages[name]);
  const {clock} = useServices();
  const lastPressMs = useRef(0);
  const liveAmount = useDerivedValue(() => liveDraft.get().params.edits[name]);
  const amountText = useDerivedValue(
    () => `${liveAmount.get() < 0 ? '−' : '+'}${Math.abs(liveAmount.get())}`,
  );
  const iconStyle = useAnimatedStyle(() => ({
    opacity: liveAmount.get() === 0 ? 1 : 0,
  }));
  const amountStyle = useAnimatedStyle(() => ({
    opacity: liveAmount.get() === 0 ? 0 : 1,
  }));
  const color = isSelected ? 'accent' : 'text';

  const handlePress = () => {
    const nowMs = clock.getNowMs();
    if (isSelected && nowMs - lastPressMs.current < DOUBLE_TAP_MAX_DELAY_MS) {
      onReset();
    }
    lastPressMs.current = nowMs;
    onSelect();
  };

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={String(amount)}
      onPress={handlePress}
      style={styles.button}>
      <View
        style={[
          styles.disc,
          (isSelected || amount !== 0) && {borderColor: colors[color]},
        ]}>
        <Animated.View style={iconStyle}>
          <Icon name={name} size={20} color={color} />
        </Animated.View>
        <Animated.View style={[fillParent, centerContent, amountStyle]}>
          <LiveText text={amountText} color={color} style={styles.amount} />
        </Animated.View>
      </View>
      <Text variant="micro" color={isSelected ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: 66,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
  },
  disc: {
    ...centerContent,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.raised,
  },
  amount: {width: DISC_SIZE, fontSize: 15},
});
