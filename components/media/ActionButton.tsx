import {StyleSheet} from 'react-native';
import {
  centerContent,
  type colors,
  MIN_TARGET_SIZE,
  spacing,
} from '../../helpers/theme';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../Text';
import {Touchable, type TouchableProps} from '../Touchable';

export const ACTION_BUTTON_HEIGHT = 56;

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: keyof typeof colors;
  /** Fills the icon with the accent color. Undefined for an action without a state. */
  isActive?: boolean;
}

/** An icon above its label. Several share the width of a row. */
export const ActionButton = ({
  icon,
  label,
  color,
  isActive,
  style,
  ...props
}: Props) => (
  <Touchable
    aria-label={label}
    aria-selected={isActive}
    style={[styles.button, style]}
    {...props}>
    <Icon name={icon} color={isActive ? 'accent' : color} isFilled={isActive} />
    <Text variant="micro" color="textSecondary" numberOfLines={1}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...centerContent,
    flexGrow: 1,
    gap: spacing.xs,
    minWidth: MIN_TARGET_SIZE + spacing.xs,
    height: ACTION_BUTTON_HEIGHT,
  },
});
