import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {centerContent, colors, fillParent} from '../helpers/theme';
import {GuideCorners} from './GuideCorners';
import {PictureFade} from './PictureFade';

const RESIZE_DURATION_MS = 600;

interface Props {
  assetId: number;
  /** The guide's side as a fraction (0–1) of the picture's. A change is animated. */
  guideFraction: number;
  /** The height, at the top, that the guide stays clear of. */
  topInset?: number;
}

/** An illustration that fills its parent: a bundled photo behind a frame guide. */
export const GuidedPicture = ({assetId, guideFraction, topInset}: Props) => {
  const sizeStyle = useAnimatedStyle(() => {
    const side = withTiming(`${guideFraction * 100}%` as const, {
      duration: RESIZE_DURATION_MS,
    });
    return {width: side, height: side};
  });
  return (
    <View style={[styles.picture, {paddingTop: topInset}]}>
      <Image source={assetId} contentPosition="top" style={fillParent} />
      <PictureFade />
      <Animated.View style={[styles.guide, sizeStyle]}>
        <GuideCorners />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {...fillParent, ...centerContent, overflow: 'hidden'},
  guide: {
    boxShadow: `0 0 0 1px ${colors.textSecondary}, 0 0 0 1000px ${colors.scrim}`,
  },
});
