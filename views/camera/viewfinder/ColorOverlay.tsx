import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {LiveCanvas} from '../../../components/LiveCanvas';
import {type ColorSettings, isNeutralColor} from '../../../domain/color';
import type {Size} from '../../../domain/geometry';
import {fillParent} from '../../../helpers/theme';
import {drawColoredImage} from '../../../imaging/drawPhoto';
import type {LiveColor} from '../useLiveColor';

type Props = Size & Pick<LiveColor, 'frame' | 'color'>;

interface Input {
  image: SkImage | null;
  settings: ColorSettings;
}

/** Draws each frame with the paint that saves the photo. Transparent while the color is neutral. */
export const ColorOverlay = ({frame, color, width, height}: Props) => {
  const input = useDerivedValue(() => ({
    image: frame.get(),
    settings: color.get(),
  }));
  const draw = (canvas: SkCanvas, {image, settings}: Input) => {
    'worklet';
    if (image && !isNeutralColor(settings)) {
      drawColoredImage(canvas, image, {x: 0, y: 0, width, height}, settings);
    }
  };

  return (
    <View testID="color-overlay" style={fillParent}>
      <LiveCanvas input={input} draw={draw} style={fillParent} />
    </View>
  );
};
