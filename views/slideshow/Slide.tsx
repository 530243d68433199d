import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type {MediaItem} from '../../domain/media';
import {colors, fillParent} from '../../helpers/theme';
import {useItemUri, useThumbnailUri} from '../../helpers/useMediaUri';

const CROSSFADE_TIMING = {
  duration: 800,
  easing: Easing.linear,
  // A crossfade is what Reduce Motion asks for in place of movement.
  reduceMotion: ReduceMotion.Never,
};

interface Props {
  photo: MediaItem;
  isShown: boolean;
  onError(): void;
}

/** Opaque black around the photo, so that fading in also fades the slide below out. */
export const Slide = ({photo, isShown, onError}: Props) => {
  const uri = useItemUri(photo);
  const thumbnailUri = useThumbnailUri(photo);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0, CROSSFADE_TIMING),
  }));
  return (
    <Animated.View testID="slide" style={[styles.slide, fadeStyle]}>
      <Image
        source={uri === null ? null : {uri}}
        placeholder={thumbnailUri === null ? null : {uri: thumbnailUri}}
        contentFit="contain"
        placeholderContentFit="contain"
        cachePolicy="memory"
        onError={onError}
        style={fillParent}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  slide: {...fillParent, backgroundColor: colors.chrome, pointerEvents: 'none'},
});
