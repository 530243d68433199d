import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../services/gradient';

/** Uses a CSS gradient, which only react-native-web draws. */
export const FakeGradient = ({
  colors,
  locations,
  isHorizontal,
  style,
}: GradientProps) => {
  const stops = colors.map((color, index) => {
    const fraction = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${fraction * 100}%`;
  });
  const backgroundImage = `linear-gradient(to ${isHorizontal ? 'right' : 'bottom'}, ${stops.join()})`;
  return (
    <View style={[styles.gradient, style, {backgroundImage} as ViewStyle]} />
  );
};

const styles = StyleSheet.create({gradient: {pointerEvents: 'none'}});
