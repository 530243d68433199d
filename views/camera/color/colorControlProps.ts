import type {SharedValue} from 'react-native-reanimated';
import type {ColorSettings} from '../../../domain/color';

export interface ColorControlProps {
  /** The width and height of the control's circle. */
  size: number;
  /** The color at the last release. */
  color: ColorSettings;
  /** The color on screen, which the control writes during a drag. */
  liveColor: SharedValue<ColorSettings>;
  onCommit(color: ColorSettings): void;
}
