import {
  Canvas,
  Circle,
  RadialGradient,
  SweepGradient,
} from '@shopify/react-native-skia';
import {memo} from 'react';
import {colors, fillParent} from '../../../helpers/theme';

// A sweep runs clockwise and the hue counterclockwise.
const HUE_COLORS = [
  '#E0524D',
  '#D453C8',
  '#5560E0',
  '#45C4CC',
  '#52C25A',
  '#D6C648',
  '#E0524D',
];
const CENTER_COLORS = [colors.control, `${colors.control}00`];

export const HueDisc = memo(({size}: {size: number}) => {
  const radius = size / 2;
  const center = {x: radius, y: radius};
  return (
    <Canvas colorSpace="srgb" style={fillParent}>
      <Circle c={center} r={radius}>
        <SweepGradient c={center} colors={HUE_COLORS} />
      </Circle>
      <Circle c={center} r={radius}>
        <RadialGradient c={center} r={radius} colors={CENTER_COLORS} />
      </Circle>
    </Canvas>
  );
});
