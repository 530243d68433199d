import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {formatLens} from '../../components/media/formatItem';
import {Text} from '../../components/Text';
import type {MediaItem} from '../../domain/media';
import {formatDuration} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {colors, fillParent, spacing} from '../../helpers/theme';

const FADE_COLORS = [colors.transparent, colors.overlay];

interface Props {
  item: MediaItem;
  /** Omits the focal length. */
  isCompact: boolean;
}

/** The focal length, favorite mark and video duration, along the bottom of a tile. */
export const TileBadges = ({item, isCompact}: Props) => {
  const intl = useIntl();
  const {Gradient} = useServices();
  return (
    <View style={styles.badges}>
      <Gradient colors={FADE_COLORS} style={fillParent} />
      {!isCompact && (
        <Text variant="numberSmall" numberOfLines={1} style={styles.lens}>
          {formatLens(intl, item.focalMm)}
        </Text>
      )}
      {item.favorite && <Icon name="heart" size={13} isFilled />}
      {item.durationMs !== null && (
        <>
          {!item.favorite && <Icon name="playFilled" size={10} />}
          <Text variant="numberSmall">{formatDuration(item.durationMs)}</Text>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badges: {
    ...fillParent,
    top: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingTop: spacing.xl,
    paddingBottom: 6,
    paddingHorizontal: 6,
  },
  lens: {flex: 1},
});
