import {Canvas, createPicture, Picture} from '@shopify/react-native-skia';
import {memo} from 'react';
import {View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {isNeutralColor} from '../../../domain/color';
import type {Size} from '../../../domain/geometry';
import {fillParent} from '../../../helpers/theme';
import {usePictureDisposal} from '../../../helpers/usePictureDisposal';
import {drawColoredImage} from '../../../imaging/drawPhoto';
import type {LiveColor} from '../useLiveColor';

type Props = Size & Pick<LiveColor, 'frame' | 'color'>;

/** Draws each frame with the paint that saves the photo. Transparent while the color is neutral. */
export const ColorOverlay = memo(({frame, color, width, height}: Props) => {
  const picture = useDerivedValue(() => {
    const image = frame.get();
    const currentColor = color.get();
    return createPicture(canvas => {
      if (image && !isNeutralColor(currentColor)) {
        drawColoredImage(
          canvas,
          image,
          {x: 0, y: 0, width, height},
          currentColor,
        );
      }
    });
  });
  usePictureDisposal(picture);

  return (
    <View testID="color-overlay" style={fillParent}>
      <Canvas colorSpace="srgb" style={fillParent}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});
