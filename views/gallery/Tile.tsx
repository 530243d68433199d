import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {formatItemLabel} from '../../components/media/formatItem';
import {mediaMessages} from '../../components/media/messages';
import {Thumbnail} from '../../components/media/Thumbnail';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {MediaItem} from '../../domain/media';
import {useServices} from '../../helpers/services';
import {
  centerContent,
  colors,
  fillParent,
  radii,
  spacing,
} from '../../helpers/theme';
import {
  selectIsSelecting,
  selectSelectedIds,
  toggleSelection,
} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsItemAvailable} from '../../store/library/selectors';
import {TileBadges} from './TileBadges';
import {useTileSize} from './useTileSize';

const LONG_PRESS_DELAY_MS = 350;

export const Tile = memo(({item}: {item: MediaItem}) => {
  const intl = useIntl();
  const {haptics, navigator} = useServices();
  const dispatch = useAppDispatch();
  const size = useTileSize();
  const isSelecting = useAppSelector(selectIsSelecting);
  const isSelected = useAppSelector(state =>
    selectSelectedIds(state).has(item.id),
  );
  const isAvailable = useAppSelector(state =>
    selectIsItemAvailable(state, item),
  );
  const label = formatItemLabel(intl, item);
  const cardNotice = intl.formatMessage(mediaMessages.cardRemoved);

  const toggleItem = () => {
    haptics.triggerTick();
    dispatch(toggleSelection(item.id));
  };
  const openItem = () => navigator.push('Viewer', {itemId: item.id});

  return (
    <Touchable
      testID="media-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={isAvailable ? label : `${label}, ${cardNotice}`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={isSelecting ? toggleItem : openItem}
      onLongPress={toggleItem}
      style={{width: size, height: size}}>
      <View style={[styles.picture, isSelected && styles.selectedPicture]}>
        <Thumbnail item={item} />
        {!isAvailable && (
          <View style={styles.cardNotice}>
            <Icon name="sdCard" />
            <Text variant="micro" style={styles.cardNoticeText}>
              {cardNotice}
            </Text>
          </View>
        )}
        <TileBadges item={item} isCompact={isSelected} />
      </View>
      {isSelecting && (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon name="check" size={14} color="textOnAccent" />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  picture: {...fillParent, overflow: 'hidden'},
  selectedPicture: {margin: spacing.sm, borderRadius: radii.thumbnail},
  cardNotice: {
    ...fillParent,
    ...centerContent,
    gap: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.overlay,
  },
  cardNoticeText: {textAlign: 'center'},
  mark: {
    ...centerContent,
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
    boxShadow: `0 0 3px ${colors.scrim}`,
  },
  selectedMark: {borderColor: colors.accent, backgroundColor: colors.accent},
});
