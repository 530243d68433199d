import {StyleSheet} from 'react-native';
import {centerContent, colors, MIN_TARGET_SIZE, radii} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: keyof typeof colors;
  /** The color of a disc behind the icon. */
  background?: keyof typeof colors;
}

export const IconButton = ({
  icon,
  label,
  color,
  background = 'transparent',
  style,
  ...props
}: Props) => (
  <Touchable
    aria-label={label}
    style={[styles.button, {backgroundColor: colors[background]}, style]}
    {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...centerContent,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.round,
  },
});
