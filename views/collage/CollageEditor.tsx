import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {EditingScreen} from '../../components/editing/EditingScreen';
import {Text} from '../../components/Text';
import {
  applyPhotoCrop,
  createCollageDesign,
  getCollageLayout,
  getCollageSize,
  hasCollageChanges,
  swapPhotos,
} from '../../domain/collage';
import {commonMessages} from '../../helpers/messages';
import {useServices} from '../../helpers/services';
import {centerContent, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useLiveState} from '../../helpers/useLiveState';
import type {PreviewImage} from '../../services/photoRenderer';
import {useAppDispatch} from '../../store/hooks';
import {saveCollage} from '../../store/library/editThunks';
import {showToast} from '../../store/toasts';
import {CollageBoard} from './CollageBoard';
import {BACKGROUND_COLOR} from './drawBoard';
import {messages} from './messages';
import {SpacingSlider} from './SpacingSlider';
import {TemplatePicker} from './TemplatePicker';

interface Props {
  paths: string[];
  /** One for each of `paths`. */
  previews: PreviewImage[];
}

export const CollageEditor = ({paths, previews}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {imageCropper} = useServices();
  const {size: stageSize, onLayout} = useLayoutSize();
  const design = useLiveState(
    createCollageDesign(previews.map(preview => preview.sourceSize)),
  );
  const isCropperOpen = useRef(false);
  const {value, setValue} = design;
  const size = getCollageSize(value);
  const layout = getCollageLayout(value, size);

  const cropCell = async (cellIndex: number) => {
    // A second tap can arrive before the native cropper covers the screen.
    if (isCropperOpen.current) {
      return;
    }
    isCropperOpen.current = true;
    const {sourceIndex, rect} = layout[cellIndex];
    try {
      const crop = await imageCropper.pickCrop({
        path: paths[sourceIndex],
        imageSize: previews[sourceIndex].sourceSize,
        cellSize: {width: rect.width, height: rect.height},
        labels: {
          title: formatMessage(messages.cropTitle),
          confirm: formatMessage(messages.cropConfirm),
          cancel: formatMessage(commonMessages.cancel),
        },
      });
      if (crop) {
        setValue(applyPhotoCrop(value, sourceIndex, crop));
      }
    } catch {
      dispatch(showToast(messages.cropFailed));
    } finally {
      isCropperOpen.current = false;
    }
  };

  const saveDesign = () => {
    const cells = layout.map(({sourceIndex, crop, rect}) => ({
      sourcePath: paths[sourceIndex],
      crop,
      rect,
    }));
    return dispatch(
      saveCollage({size, cells, backgroundColor: BACKGROUND_COLOR}),
    );
  };

  return (
    <EditingScreen
      title={formatMessage(messages.title)}
      hasChanges={hasCollageChanges(value)}
      onSave={saveDesign}>
      <View onLayout={onLayout} style={styles.stage}>
        {stageSize && (
          <CollageBoard
            design={design}
            images={previews.map(preview => preview.image)}
            stageSize={stageSize}
            onCrop={cropCell}
            onSwap={(first, second) =>
              setValue(swapPhotos(value, first, second))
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
  stage: {
    ...centerContent,
    flex: 1,
    marginHorizontal: spacing.screenMargin,
    marginVertical: spacing.xs,
  },
  hint: {
    marginHorizontal: spacing.screenMargin,
    marginVertical: spacing.sm,
    textAlign: 'center',
  },
});
