import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {
  centerContent,
  colors,
  fillParent,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'textOnAccent'},
  secondary: {background: 'hairline', foreground: 'text'},
  danger: {background: 'danger', foreground: 'chrome'},
  plain: {background: 'transparent', foreground: 'text'},
  link: {background: 'transparent', foreground: 'accent'},
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For top bars and rows. The target stays 44 pt high. */
  isCompact?: boolean;
  /** Shows a spinner in place of the label, and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: Props) => {
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          background === 'transparent' && styles.unfilledPill,
          {backgroundColor: colors[background]},
        ]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon name={icon} size={20} color={foreground} />}
          <Text
            variant={isCompact ? 'label' : 'heading'}
            color={foreground}
            style={styles.label}>
            {label}
          </Text>
        </View>
        {isBusy && (
          <View style={[fillParent, centerContent]}>
            <Spinner color={foreground} />
          </View>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    ...centerContent,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  compactPill: {minHeight: 36, paddingHorizontal: spacing.lg},
  unfilledPill: {paddingHorizontal: spacing.sm},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  label: {flexShrink: 1, textAlign: 'center'},
  hidden: {opacity: 0},
});
