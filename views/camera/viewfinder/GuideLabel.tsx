import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/Text';
import {getGuideRect} from '../../../domain/focal';
import {rotateSize, toPixelRect} from '../../../domain/geometry';
import type {MediaType} from '../../../domain/media';
import {getVideoOutputSize} from '../../../domain/renderParams';
import {
  formatDimensions,
  formatFocalLength,
  formatMegapixels,
} from '../../../helpers/format';
import {useServices} from '../../../helpers/services';
import {colors, radii, spacing} from '../../../helpers/theme';
import type {ActiveLens} from '../../../services/camera';
import {useAppSelector} from '../../../store/hooks';
import {selectIsRecording} from '../../../store/recording';
import {messages} from '../messages';
import {useTimedValue} from './useTimedValue';

/** The label moves inside a guide that leaves less than this under it. */
const REQUIRED_HEIGHT = 32;

/** A guide smaller than this fraction of the frame is hard to compose in. */
const SMALL_GUIDE_FRACTION = 0.2;

interface Props {
  lens: ActiveLens;
  mode: MediaType;
  focalMm: number;
  isMagnified: boolean;
  hasMagnifyHint: boolean;
  guideFraction: number;
  frameHeight: number;
}

/** The focal length and the size of the file that it produces. */
export const GuideLabel = ({
  lens,
  mode,
  focalMm,
  isMagnified,
  hasMagnifyHint,
  guideFraction,
  frameHeight,
}: Props) => {
  const intl = useIntl();
  const {camera} = useServices();
  const isRecording = useAppSelector(selectIsRecording);
  const frameSize = rotateSize(lens.frameSize, camera.useGlyphRotation());
  const guideRect = getGuideRect(focalMm, lens.lensFocalMm);
  const outputSize =
    mode === 'photo'
      ? formatMegapixels(intl, toPixelRect(guideRect, frameSize))
      : formatDimensions(
          intl,
          getVideoOutputSize(frameSize, focalMm, lens.lensFocalMm),
        );
  const isHintVisible =
    hasMagnifyHint &&
    !isMagnified &&
    !isRecording &&
    guideRect.w < SMALL_GUIDE_FRACTION;

  const guideBottom = (frameHeight * (1 + guideFraction)) / 2;
  const top = useTimedValue(
    frameHeight - guideBottom < REQUIRED_HEIGHT
      ? guideBottom - REQUIRED_HEIGHT
      : guideBottom + spacing.xs,
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: top.get()}],
  }));

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <View style={styles.pill}>
        <Text variant="numberSmall">{formatFocalLength(intl, focalMm)}</Text>
        <Text variant="numberSmall" color="textSecondary">
          {outputSize}
        </Text>
        {isMagnified && (
          <View
            accessible
            role="img"
            aria-label={intl.formatMessage(messages.magnified)}>
            <Icon name="zoom-in" size={14} color="accent" />
          </View>
        )}
      </View>
      {isHintVisible && (
        <View style={styles.pill}>
          <Text variant="micro">
            {intl.formatMessage(messages.magnifyHint, {focalMm})}
          </Text>
        </View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 0,
    // With large text, the label is wider than a narrow video frame.
    left: -spacing.xxl,
    right: -spacing.xxl,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.sheet,
  },
});
