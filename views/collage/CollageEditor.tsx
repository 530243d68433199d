import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {EditingScreen} from '../../components/editing/EditingScreen';
import {Text} from '../../components/Text';
import {
  applyPhotoCrop,
  type CellLayout,
  createCollageDesign,
  getCollageLayout,
  getCollageSize,
  hasCollageChanges,
  swapPhotos,
} from '../../domain/collage';
import {spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useLiveState} from '../../helpers/useLiveState';
import type {LoadedPreview} from '../../helpers/usePreviewImages';
import {useAppDispatch} from '../../store/hooks';
import {saveCollage} from '../../store/library/editThunks';
import {CollageBoard} from './CollageBoard';
import {BACKGROUND_COLOR} from './drawBoard';
import {messages} from './messages';
import {SpacingSlider} from './SpacingSlider';
import {TemplatePicker} from './TemplatePicker';
import {useCellCropper} from './useCellCropper';

export const CollageEditor = ({previews}: {previews: LoadedPreview[]}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const pickCellCrop = useCellCropper();
  const {size: stageSize, onLayout} = useLayoutSize();
  const initialDesign = createCollageDesign(previews);
  const design = useLiveState(initialDesign);
  const {value, setValue} = design;

  const cropCell = async (cell: CellLayout) => {
    const crop = await pickCellCrop(cell);
    if (crop) {
      setValue(applyPhotoCrop(value, cell.sourcePath, crop));
    }
  };

  const saveDesign = () => {
    const size = getCollageSize(value);
    const cells = getCollageLayout(value, size);
    return dispatch(
      saveCollage({size, cells, backgroundColor: BACKGROUND_COLOR}),
    );
  };

  return (
    <EditingScreen
      title={formatMessage(messages.title)}
      hasChanges={hasCollageChanges(initialDesign, value)}
      onSave={saveDesign}>
      <View onLayout={onLayout} style={styles.stage}>
        {stageSize && (
          <CollageBoard
            design={design}
            previews={previews}
            stageSize={stageSize}
            onCrop={cropCell}
            onSwap={(firstPath, secondPath) =>
              setValue(swapPhotos(value, firstPath, secondPath))
            }
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {formatMessage(messages.hint)}
      </Text>
      <TemplatePicker
        selectedTemplate={value.template}
        onSelect={template => setValue({...value, template})}
      />
      <SpacingSlider design={design} />
    </EditingScreen>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1},
  hint: {
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    textAlign: 'center',
  },
});
