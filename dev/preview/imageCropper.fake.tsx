import {Image} from 'expo-image';
import {useState} from 'react';
import {IntlProvider} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button} from '../../components/Button';
import {TopBar} from '../../components/TopBar';
import {reshapeCrop} from '../../domain/crop';
import {type CropRect, fitWithMargin, FULL_CROP} from '../../domain/geometry';
import {getRectStyle} from '../../helpers/rectStyle';
import {colors, fillParent, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {CropRequest, ImageCropper} from '../../services/imageCropper';
import {CROP_MARGIN, CropFrame} from '../../views/editor/CropFrame';
import {createObservable} from '../observable';

interface CropSession extends CropRequest {
  uri: string;
  finish(crop: CropRect | null): void;
}

/** While `session` is set, the phone frame draws a `CropperScreen` over the app. */
export const createPreviewImageCropper = (toUri: (path: string) => string) => {
  const session = createObservable<CropSession | null>(null);
  const imageCropper: ImageCropper = {
    pickCrop: request =>
      new Promise(resolve => {
        const finish = (crop: CropRect | null) => {
          session.set(null);
          resolve(crop);
        };
        session.set({...request, uri: toUri(request.path), finish});
      }),
    clearCache: async () => {},
  };
  return {...imageCropper, session};
};

/** Stands in for the native screen of react-native-image-crop-picker. */
export const CropperScreen = ({
  uri,
  imageSize,
  cellSize,
  labels,
  finish,
}: CropSession) => {
  const bounds = {imageSize, aspectRatio: cellSize.width / cellSize.height};
  const [crop, setCrop] = useState(reshapeCrop(FULL_CROP, bounds));
  const {size, onLayout} = useLayoutSize();
  const photoRect = size && fitWithMargin(imageSize, size, CROP_MARGIN);

  return (
    <IntlProvider locale="en">
      <GestureHandlerRootView style={styles.screen}>
        <TopBar
          title={labels.title}
          left={
            <Button
              isCompact
              variant="plain"
              label={labels.cancel}
              onPress={() => finish(null)}
            />
          }
          right={
            <Button
              isCompact
              variant="link"
              label={labels.confirm}
              onPress={() => finish(crop)}
            />
          }
        />
        <View onLayout={onLayout} style={styles.stage}>
          {photoRect && (
            <>
              <Image source={{uri}} style={getRectStyle(photoRect)} />
              <CropFrame
                crop={crop}
                bounds={bounds}
                photoRect={photoRect}
                onChange={setCrop}
              />
            </>
          )}
        </View>
      </GestureHandlerRootView>
    </IntlProvider>
  );
};

const styles = StyleSheet.create({
  screen: {...fillParent, backgroundColor: colors.chrome},
  stage: {flex: 1, marginBottom: spacing.xxl},
});
