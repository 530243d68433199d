import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextStyle,
} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import {colors, textStyles} from '../helpers/theme';
import {MAX_CONTROL_FONT_SCALE} from './Text';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface Props {
  text: DerivedValue<string>;
  variant?: keyof typeof textStyles;
  color?: keyof typeof colors;
  /** Must set a width: a new `text` does not cause a layout. */
  style: StyleProp<TextStyle>;
}

/** A readout that follows a gesture without a React render. Its control carries the accessible value. */
export const LiveText = ({
  text,
  variant = 'number',
  color = 'text',
  style,
}: Props) => {
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      animatedProps={animatedProps}
      style={[styles.input, textStyles[variant], {color: colors[color]}, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: {padding: 0, textAlign: 'center', pointerEvents: 'none'},
});
