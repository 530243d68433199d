import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionButton} from '../../components/media/ActionButton';
import {mediaMessages} from '../../components/media/messages';
import {useShareItems} from '../../components/media/useShareItems';
import {
  type BatchError,
  getCollageError,
  getSlideshowError,
} from '../../domain/batchActions';
import type {MediaItem} from '../../domain/media';
import {useServices} from '../../helpers/services';
import {spacing} from '../../helpers/theme';
import {endSelection, selectSelectedItems} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setFavorite} from '../../store/library/itemThunks';
import {selectMountedCardId} from '../../store/storage';
import {showToast} from '../../store/toasts';
import {batchErrorMessages, messages} from './messages';

export const BatchBar = ({onDelete}: {onDelete(items: MediaItem[]): void}) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const shareItems = useShareItems();
  const items = useAppSelector(selectSelectedItems);
  const mountedCardId = useAppSelector(selectMountedCardId);
  const itemIds = items.map(item => item.id);
  const isEmpty = items.length === 0;
  const areAllFavorites = !isEmpty && items.every(item => item.favorite);

  /** An action that does not apply is dimmed, but stays pressable to give its reason. */
  const createActionProps = (
    runAction: () => void,
    actionError: BatchError | null = null,
  ) => {
    const error = isEmpty ? 'emptySelection' : actionError;
    return error === null
      ? {onPress: runAction}
      : {
          onPress: () => dispatch(showToast(batchErrorMessages[error])),
          accessibilityHint: formatMessage(batchErrorMessages[error]),
          style: styles.inapplicable,
        };
  };
  const toggleFavorites = () => {
    dispatch(setFavorite(itemIds, !areAllFavorites));
    dispatch(endSelection());
  };

  return (
    <View role="toolbar" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <ActionButton
        icon="share-alt"
        label={formatMessage(mediaMessages.share)}
        {...createActionProps(() => shareItems(itemIds))}
      />
      <ActionButton
        icon="heart"
        label={formatMessage(mediaMessages.favorite)}
        isActive={areAllFavorites}
        {...createActionProps(toggleFavorites)}
      />
      <ActionButton
        icon="layout"
        label={formatMessage(mediaMessages.collage)}
        {...createActionProps(
          () => navigator.push('Collage', {itemIds}),
          getCollageError(items, mountedCardId),
        )}
      />
      <ActionButton
        icon="play-square"
        label={formatMessage(messages.slideshow)}
        {...createActionProps(
          () => navigator.push('Slideshow', {itemIds}),
          getSlideshowError(items, mountedCardId),
        )}
      />
      <ActionButton
        icon="delete"
        color="danger"
        label={formatMessage(mediaMessages.delete)}
        {...createActionProps(() => onDelete(items))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  inapplicable: {opacity: 0.4},
});
