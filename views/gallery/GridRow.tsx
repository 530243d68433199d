import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {formatDay} from '../../components/media/formatItem';
import type {GalleryRow} from '../../domain/galleryRows';
import {formatFocalLength} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';
import {SectionTitle} from './SectionTitle';
import {Tile} from './Tile';

export const GridRow = ({row}: {row: GalleryRow}) => {
  const intl = useIntl();
  const {clock} = useServices();
  switch (row.type) {
    case 'day':
      return (
        <SectionTitle title={formatDay(intl, row.date, clock.getNowMs())} />
      );
    case 'focal':
      return (
        <SectionTitle
          title={
            row.focalMm === null
              ? intl.formatMessage(messages.collages)
              : formatFocalLength(intl, row.focalMm)
          }
        />
      );
    case 'tiles':
      return (
        <View style={styles.tiles}>
          {row.items.map((item, columnIndex) => (
            // A key by column lets FlashList recycle the tile with its row.
            <Tile key={columnIndex} item={item} />
          ))}
        </View>
      );
  }
};

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: spacing.tileGap,
    paddingBottom: spacing.tileGap,
  },
});
