import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../services/gradient';

const START_POINT = {x: 0, y: 0};
const HORIZONTAL_END_POINT = {x: 1, y: 0};
const VERTICAL_END_POINT = {x: 0, y: 1};

export const Gradient = ({isHorizontal, ...props}: GradientProps) => (
  <LinearGradient
    {...props}
    start={START_POINT}
    end={isHorizontal ? HORIZONTAL_END_POINT : VERTICAL_END_POINT}
    pointerEvents="none"
  />
);
