import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable control: it dims while pressed and while disabled. */
export const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
