import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  colors: string[];
  /** Fractions (0–1), one for each color. Evenly spaced by default. */
  locations?: number[];
  /** Top to bottom by default; left to right when true. */
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A linear gradient that ignores touches. */
export type Gradient = ComponentType<GradientProps>;
