import {Text as NativeText, type TextProps} from 'react-native';
import {colors, textStyles} from '../helpers/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof typeof colors;
}

// Running text follows the system font size further than text inside controls.
export const MAX_BODY_FONT_SCALE = 2;
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const Text = ({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props) => (
  <NativeText
    maxFontSizeMultiplier={
      variant === 'body' ? MAX_BODY_FONT_SCALE : MAX_CONTROL_FONT_SCALE
    }
    style={[textStyles[variant], {color: colors[color]}, style]}
    {...props}
  />
);
