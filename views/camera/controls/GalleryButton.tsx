import {Image} from 'expo-image';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {Rotated} from '../../../components/Rotated';
import {Spinner} from '../../../components/Spinner';
import {Touchable} from '../../../components/Touchable';
import type {MediaItem} from '../../../domain/media';
import {useServices} from '../../../helpers/services';
import {
  centerContent,
  colors,
  fillParent,
  radii,
  TRANSITION_MS,
} from '../../../helpers/theme';
import {useThumbnailUri} from '../../../helpers/useMediaUri';
import {openGallery} from '../../../store/adThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectHasFailedJobs, selectHasPendingJobs} from '../../../store/jobs';
import {selectLatestItem} from '../../../store/media';
import {messages} from '../messages';

const Placeholder = () => <Icon name="picture" color="textSecondary" />;

const Thumbnail = ({item}: {item: MediaItem}) => {
  const uri = useThumbnailUri(item);
  return uri ? (
    <Image
      testID="last-capture"
      source={{uri}}
      transition={TRANSITION_MS}
      style={fillParent}
    />
  ) : (
    <Placeholder />
  );
};

/** The last capture, and whether any capture is still unsaved. */
export const GalleryButton = ({isDisabled}: {isDisabled: boolean}) => {
  const {formatMessage} = useIntl();
  const {camera} = useServices();
  const dispatch = useAppDispatch();
  const latestItem = useAppSelector(selectLatestItem);
  const isSaving = useAppSelector(selectHasPendingJobs);
  const hasFailedJobs = useAppSelector(selectHasFailedJobs);

  return (
    <Touchable
      aria-label={formatMessage(messages.openGallery)}
      aria-busy={isSaving}
      accessibilityHint={
        hasFailedJobs ? formatMessage(messages.saveFailed) : undefined
      }
      disabled={isDisabled}
      onPress={() => dispatch(openGallery())}>
      <Rotated rotation={camera.useGlyphRotation()} style={styles.tile}>
        {latestItem ? (
          <Thumbnail item={latestItem} />
        ) : (
          !isSaving && <Placeholder />
        )}
        <View style={[styles.outline, isSaving && styles.savingOutline]}>
          {isSaving && <Spinner color="text" />}
        </View>
      </Rotated>
      {hasFailedJobs && (
        <View style={styles.badge}>
          <Icon name="exclamation-circle" isFilled size={18} color="accent" />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...centerContent,
    width: 48,
    height: 48,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  outline: {
    ...fillParent,
    ...centerContent,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  savingOutline: {backgroundColor: colors.scrim},
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    borderRadius: radii.round,
    backgroundColor: colors.chrome,
  },
});
