import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {CROP_RATIO_IDS, type CropRatio} from '../../domain/crop';
import {
  applyCropRatio,
  type EditDraft,
  getCropBounds,
  resetCrop,
  rotateDraft,
} from '../../domain/editDraft';
import {getOutputSize} from '../../domain/renderParams';
import {formatDimensions} from '../../helpers/format';
import {spacing} from '../../helpers/theme';
import type {LiveState} from '../../helpers/useLiveState';
import {messages, ratioMessages} from './messages';

const ORIENTATIONS = ['portrait', 'landscape'] as const;

export const CropPanel = ({
  draft: {value, setValue},
}: {
  draft: LiveState<EditDraft>;
}) => {
  const intl = useIntl();
  const {cropRatio} = value;
  const outputSize = getOutputSize(value.sourceSize, value.params);
  // A square has no orientation, so the next ratio follows the photo's.
  const {width, height} =
    outputSize.width === outputSize.height
      ? getCropBounds(value).imageSize
      : outputSize;
  const isPortrait = height > width;
  const selectRatio = (ratio: CropRatio | null) =>
    setValue(applyCropRatio(value, ratio));

  return (
    <>
      <Text variant="numberSmall" color="textSecondary" style={styles.size}>
        {formatDimensions(intl, outputSize)}
      </Text>
      <View style={styles.row}>
        <IconButton
          icon="rotateClockwise"
          background="control"
          label={intl.formatMessage(messages.rotate)}
          onPress={() => setValue(rotateDraft(value))}
        />
        <View role="radiogroup" style={styles.orientations}>
          {cropRatio &&
            cropRatio.id !== 'square' &&
            ORIENTATIONS.map(orientation => {
              const ratio = {
                ...cropRatio,
                isPortrait: orientation === 'portrait',
              };
              const isSelected = ratio.isPortrait === cropRatio.isPortrait;
              return (
                <IconButton
                  key={orientation}
                  role="radio"
                  aria-checked={isSelected}
                  icon={orientation}
                  label={intl.formatMessage(messages[orientation])}
                  color={isSelected ? 'accent' : 'textSecondary'}
                  onPress={() => selectRatio(ratio)}
                />
              );
            })}
        </View>
        <IconButton
          icon="undo"
          background="control"
          label={intl.formatMessage(messages.resetCrop)}
          onPress={() => setValue(resetCrop(value))}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.ratioScroller}
        contentContainerStyle={styles.ratios}>
        <Chip
          label={intl.formatMessage(ratioMessages.free)}
          isSelected={cropRatio === null}
          onPress={() => selectRatio(null)}
        />
        {CROP_RATIO_IDS.map(id => (
          <Chip
            key={id}
            label={intl.formatMessage(ratioMessages[id])}
            isSelected={cropRatio?.id === id}
            onPress={() => selectRatio({id, isPortrait})}
          />
        ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  size: {textAlign: 'center'},
  orientations: {flexDirection: 'row'},
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screenMargin,
  },
  ratioScroller: {flexGrow: 0},
  ratios: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
});
