import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import {MOOD_IDS, type MoodId} from '../domain/color';
import {type CropRect, FULL_CROP} from '../domain/geometry';
import {commonMessages, moodMessages} from '../helpers/messages';
import {
  centerContent,
  colors,
  fillParent,
  radii,
  spacing,
} from '../helpers/theme';
import {useLayoutSize} from '../helpers/useLayoutSize';
import {drawSwatch} from '../imaging/drawSwatch';
import {Icon} from './icons/Icon';
import {LiveCanvas} from './LiveCanvas';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SWATCH_SIZE = 48;
const RING_INSET = 4;
const RING_SIZE = SWATCH_SIZE + 2 * RING_INSET;

interface SwatchesProps {
  /** An upright sRGB image. */
  image: DerivedValue<SkImage | null>;
  /** The part of `image` that the swatches show. */
  crop?: CropRect;
}

/** All six swatches share one canvas, because each canvas costs a GPU surface. */
const Swatches = ({image, crop = FULL_CROP}: SwatchesProps) => {
  const {size, onLayout} = useLayoutSize();
  const cellWidth = (size?.width ?? 0) / MOOD_IDS.length;
  const draw = (canvas: SkCanvas, currentImage: SkImage | null) => {
    'worklet';
    if (currentImage) {
      MOOD_IDS.forEach((moodId, index) => {
        const x = (index + 0.5) * cellWidth - SWATCH_SIZE / 2;
        drawSwatch(canvas, currentImage, {
          moodId,
          crop,
          destination: {
            x,
            y: RING_INSET,
            width: SWATCH_SIZE,
            height: SWATCH_SIZE,
          },
          cornerRadius: radii.thumbnail,
        });
      });
    }
  };

  return (
    <View onLayout={onLayout} style={styles.swatches}>
      {size && <LiveCanvas input={image} draw={draw} style={fillParent} />}
    </View>
  );
};

interface Props extends SwatchesProps {
  selectedMoodId: MoodId;
  isLocked(moodId: MoodId): boolean;
  /** Also called for a locked mood and for the selected mood. */
  onSelect(moodId: MoodId): void;
}

export const MoodRow = ({
  image,
  crop,
  selectedMoodId,
  isLocked,
  onSelect,
}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.row}>
      <Swatches image={image} crop={crop} />
      {MOOD_IDS.map(moodId => {
        const isSelected = moodId === selectedMoodId;
        const name = formatMessage(moodMessages[moodId]);
        return (
          <Touchable
            key={moodId}
            aria-label={name}
            aria-selected={isSelected}
            accessibilityHint={
              isLocked(moodId)
                ? formatMessage(commonMessages.locked)
                : undefined
            }
            onPress={() => onSelect(moodId)}
            style={styles.cell}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              {isLocked(moodId) && (
                <View style={styles.lock}>
                  <Icon name="lockFilled" size={11} />
                </View>
              )}
            </View>
            <Text
              variant="micro"
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={2}
              style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  swatches: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: RING_SIZE,
    pointerEvents: 'none',
  },
  cell: {flex: 1, alignItems: 'center', gap: spacing.xs},
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.thumbnail + RING_INSET,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.accent},
  lock: {
    ...centerContent,
    position: 'absolute',
    top: 5,
    right: 5,
    width: 18,
    height: 18,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  name: {fontSize: 10, letterSpacing: -0.2, textAlign: 'center'},
});
