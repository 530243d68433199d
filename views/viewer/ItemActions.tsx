import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/media/ActionButton';
import {mediaMessages} from '../../components/media/messages';
import {useShareItems} from '../../components/media/useShareItems';
import type {MediaItem} from '../../domain/media';
import {useServices} from '../../helpers/services';
import {spacing} from '../../helpers/theme';
import type {EditorTab} from '../../services/screens';
import {revealItem} from '../../store/gallery';
import {useAppDispatch} from '../../store/hooks';
import {duplicateItems, setFavorite} from '../../store/library/itemThunks';
import {showToast} from '../../store/toasts';
import {messages} from './messages';

interface Props {
  item: MediaItem;
  isReadable: boolean;
  onDelete(): void;
}

export const ItemActions = ({item, isReadable, onDelete}: Props) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const shareItems = useShareItems();
  const [isDuplicating, setIsDuplicating] = useState(false);
  const isEditable = isReadable && item.type === 'photo';

  const openEditor = (initialTab: EditorTab) =>
    navigator.push('Editor', {itemId: item.id, initialTab});
  const duplicateItem = async () => {
    setIsDuplicating(true);
    const [duplicate] = await dispatch(duplicateItems([item.id]));
    setIsDuplicating(false);
    if (duplicate) {
      dispatch(revealItem(duplicate.id));
      dispatch(showToast(messages.duplicated));
    }
  };

  return (
    <View role="toolbar" style={styles.actions}>
      <ActionButton
        icon="share-alt"
        label={formatMessage(mediaMessages.share)}
        disabled={!isReadable}
        onPress={() => shareItems([item.id])}
      />
      <ActionButton
        icon="heart"
        label={formatMessage(mediaMessages.favorite)}
        isActive={item.favorite}
        onPress={() => dispatch(setFavorite([item.id], !item.favorite))}
      />
      <ActionButton
        icon="control"
        label={formatMessage(messages.edit)}
        disabled={!isEditable}
        onPress={() => openEditor('adjust')}
      />
      <ActionButton
        icon="crop"
        label={formatMessage(messages.crop)}
        disabled={!isEditable}
        onPress={() => openEditor('crop')}
      />
      <ActionButton
        icon="copy"
        label={formatMessage(messages.duplicate)}
        disabled={!isReadable || isDuplicating}
        onPress={duplicateItem}
      />
      <ActionButton
        icon="delete"
        label={formatMessage(mediaMessages.delete)}
        onPress={onDelete}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', paddingHorizontal: spacing.sm},
});
