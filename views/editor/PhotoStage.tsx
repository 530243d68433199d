import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {LiveCanvas} from '../../components/LiveCanvas';
import {
  applyEdits,
  type EditDraft,
  getCropBounds,
  getOriginalParams,
  getUncroppedParams,
} from '../../domain/editDraft';
import {fitWithMargin, type Rect, type Size} from '../../domain/geometry';
import {getOutputSize, type RenderParams} from '../../domain/renderParams';
import {fillParent, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {LiveState} from '../../helpers/useLiveState';
import {drawPhoto} from '../../imaging/drawPhoto';
import {CompareArea} from './CompareArea';
import {CROP_MARGIN, CropFrame} from './CropFrame';

interface Props {
  image: SkImage;
  initialParams: RenderParams;
  draft: LiveState<EditDraft>;
  isCropping: boolean;
}

interface Drawing {
  image: SkImage;
  params: RenderParams;
  photoRect: Rect;
}

const PHOTO_MARGIN = {width: spacing.screenMargin, height: spacing.xs};

const drawStage = (canvas: SkCanvas, {image, params, photoRect}: Drawing) => {
  'worklet';
  const {width, height} = getOutputSize(
    {width: image.width(), height: image.height()},
    params,
  );
  canvas.translate(photoRect.x, photoRect.y);
  canvas.scale(photoRect.width / width, photoRect.height / height);
  drawPhoto(canvas, image, params);
};

const MeasuredStage = ({
  image,
  initialParams,
  draft,
  isCropping,
  stageSize,
}: Props & {stageSize: Size}) => {
  const {value, liveValue, setValue} = draft;
  const isComparing = useSharedValue(false);
  const cropBounds = getCropBounds(value);
  const photoRect = isCropping
    ? fitWithMargin(cropBounds.imageSize, stageSize, CROP_MARGIN)
    : fitWithMargin(
        getOutputSize(value.sourceSize, value.params),
        stageSize,
        PHOTO_MARGIN,
      );

  const drawing = useDerivedValue((): Drawing => {
    if (isCropping) {
      return {image, photoRect, params: getUncroppedParams(value.params)};
    }
    const {params} = liveValue.get();
    return {
      image,
      photoRect,
      params: isComparing.get()
        ? getOriginalParams(initialParams, params)
        : params,
    };
  });

  return (
    <>
      <LiveCanvas input={drawing} draw={drawStage} style={fillParent} />
      {isCropping ? (
        <CropFrame
          crop={value.params.edits.crop}
          bounds={cropBounds}
          photoRect={photoRect}
          onChange={crop => setValue(applyEdits(value, {crop}))}
        />
      ) : (
        <CompareArea photoRect={photoRect} isComparing={isComparing} />
      )}
    </>
  );
};

/** The photo as it will be saved, or the whole of it under the crop frame. */
export const PhotoStage = (props: Props) => {
  const {size, onLayout} = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.stage}>
      {size && <MeasuredStage {...props} stageSize={size} />}
    </View>
  );
};

const styles = StyleSheet.create({stage: {flex: 1}});
