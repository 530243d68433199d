import {
  Canvas,
  ClipOp,
  createPicture,
  Picture,
  type SkImage,
  useImage,
} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import dogsImage from '../../assets/images/dogs_at_window.jpg';
import {PictureFade} from '../../components/PictureFade';
import {Text} from '../../components/Text';
import type {MoodId} from '../../domain/color';
import type {Size} from '../../domain/geometry';
import {moodMessages} from '../../helpers/messages';
import {fillParent, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {drawColoredImage} from '../../imaging/drawPhoto';

const STRIP_MOOD_IDS: MoodId[] = ['mono', 'warmFilm', 'coolNight'];

const createStripPicture = (image: SkImage, {width, height}: Size) =>
  createPicture(canvas => {
    const scale = Math.max(width / image.width(), height / image.height());
    const imageWidth = image.width() * scale;
    const imageRect = {
      x: (width - imageWidth) / 2,
      y: 0,
      width: imageWidth,
      height: image.height() * scale,
    };
    const stripPitch = (width + spacing.tileGap) / STRIP_MOOD_IDS.length;
    STRIP_MOOD_IDS.forEach((moodId, index) => {
      canvas.save();
      canvas.clipRect(
        {
          x: index * stripPitch,
          y: 0,
          width: stripPitch - spacing.tileGap,
          height,
        },
        ClipOp.Intersect,
        false,
      );
      drawColoredImage(canvas, image, imageRect, {
        moodId,
        moodIntensity: 100,
        grade: null,
      });
      canvas.restore();
    });
  });

/** One photo in vertical strips, each drawn with a real mood. */
export const MoodIllustration = () => {
  const {formatMessage} = useIntl();
  const image = useImage(dogsImage);
  const {size, onLayout} = useLayoutSize();
  const picture = useMemo(
    () => image && size && createStripPicture(image, size),
    [image, size],
  );

  return (
    <View onLayout={onLayout} style={styles.strips}>
      {picture && (
        <Canvas colorSpace="srgb" style={fillParent}>
          <Picture picture={picture} />
        </Canvas>
      )}
      <PictureFade />
      {STRIP_MOOD_IDS.map(moodId => (
        <Text key={moodId} variant="overline" style={styles.label}>
          {formatMessage(moodMessages[moodId])}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strips: {flex: 1, flexDirection: 'row', alignItems: 'flex-end'},
  label: {flex: 1, marginBottom: spacing.xl, textAlign: 'center'},
});
