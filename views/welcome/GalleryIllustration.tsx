import {Image} from 'expo-image';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import dogsImage from '../../assets/images/dogs_at_window.jpg';
import figImage from '../../assets/images/fig_bowl.jpg';
import mountainImage from '../../assets/images/mountain_path.jpg';
import brushesImage from '../../assets/images/paint_brushes.jpg';
import sunsetImage from '../../assets/images/sunset.jpg';
import {PictureFade} from '../../components/PictureFade';
import {Text} from '../../components/Text';
import {formatFocalLength} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {colors, fillParent, spacing} from '../../helpers/theme';

const COLUMNS = [
  [
    {assetId: mountainImage, focalMm: 35},
    {assetId: figImage, focalMm: 50},
  ],
  [
    {assetId: sunsetImage, focalMm: 24},
    {assetId: dogsImage, focalMm: 85},
    {assetId: brushesImage, focalMm: 135},
  ],
];

export const GalleryIllustration = () => {
  const intl = useIntl();
  const {Gradient} = useServices();
  return (
    <View style={styles.mosaic}>
      {COLUMNS.map((tiles, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {tiles.map(({assetId, focalMm}, rowIndex) => (
            <View key={focalMm} style={styles.tile}>
              <Image source={assetId} style={fillParent} />
              {rowIndex < tiles.length - 1 && (
                <>
                  <Gradient
                    colors={[colors.transparent, colors.overlay]}
                    locations={[0.4, 1]}
                    style={fillParent}
                  />
                  <Text variant="numberSmall">
                    {formatFocalLength(intl, focalMm)}
                  </Text>
                </>
              )}
            </View>
          ))}
        </View>
      ))}
      <PictureFade />
    </View>
  );
};

const styles = StyleSheet.create({
  mosaic: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.tileGap,
    marginBottom: spacing.sm,
  },
  column: {flex: 1, gap: spacing.tileGap},
  tile: {flex: 1, justifyContent: 'flex-end', padding: spacing.sm},
});
