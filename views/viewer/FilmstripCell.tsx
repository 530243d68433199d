import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {formatItemLabel} from '../../components/media/formatItem';
import {Thumbnail} from '../../components/media/Thumbnail';
import {Touchable} from '../../components/Touchable';
import type {MediaItem} from '../../domain/media';
import {
  centerContent,
  colors,
  fillParent,
  MIN_TARGET_SIZE,
  spacing,
} from '../../helpers/theme';
import {selectCurrentItemId, setCurrentItemId} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {FILMSTRIP_HEIGHT} from './chromeLayout';

export const FILMSTRIP_CELL_WIDTH = MIN_TARGET_SIZE;

export const FilmstripCell = memo(({item}: {item: MediaItem}) => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(
    state => selectCurrentItemId(state) === item.id,
  );
  return (
    <Touchable
      testID="filmstrip-cell"
      aria-label={formatItemLabel(intl, item)}
      aria-selected={isCurrent}
      onPress={() => dispatch(setCurrentItemId(item.id))}
      style={styles.cell}>
      <View style={[styles.picture, isCurrent && styles.currentPicture]}>
        <Thumbnail item={item} />
        {item.type === 'video' && (
          <View style={styles.videoMark}>
            <Icon name="playFilled" size={12} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    ...centerContent,
    width: FILMSTRIP_CELL_WIDTH,
    height: FILMSTRIP_HEIGHT,
  },
  picture: {
    width: FILMSTRIP_CELL_WIDTH - 3,
    height: 38,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    opacity: 0.75,
  },
  currentPicture: {
    height: 50,
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    opacity: 1,
  },
  videoMark: {...fillParent, ...centerContent},
});
