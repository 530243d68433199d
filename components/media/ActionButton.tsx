import {StyleSheet} from 'react-native';
import {centerContent, type colors, spacing} from '../../helpers/theme';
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
    <Text
      variant="micro"
      color="textSecondary"
      numberOfLines={1}
      style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...centerContent,
    flex: 1,
    gap: spacing.xs,
    height: ACTION_BUTTON_HEIGHT,
  },
  // With large text, a long label extends into its neighbours' margins.
  label: {minWidth: 84, textAlign: 'center', pointerEvents: 'none'},
});
