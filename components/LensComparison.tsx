import {Image} from 'expo-image';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import mountainImage from '../assets/images/mountain_path.jpg';
import {FOCAL_LOOKS} from '../domain/focal';
import {formatFocalLength} from '../helpers/format';
import {fillParent, spacing} from '../helpers/theme';
import {PictureFade} from './PictureFade';
import {Text} from './Text';

const ADVANCED_LOOKS = FOCAL_LOOKS.filter(look => look.tier === 'advanced');

/** The focal length that the whole of `mountainImage` stands for. */
const IMAGE_FOCAL_MM = 50;

/** Fills its parent with one scene at each advanced focal length. */
export const LensComparison = () => {
  const intl = useIntl();
  return (
    <View style={styles.row}>
      {ADVANCED_LOOKS.map(({mm}) => (
        <View key={mm} style={styles.panel}>
          <Image
            source={mountainImage}
            style={[fillParent, {transform: [{scale: mm / IMAGE_FOCAL_MM}]}]}
          />
          <PictureFade />
          <Text variant="number">{formatFocalLength(intl, mm)}</Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {...fillParent, flexDirection: 'row', gap: spacing.tileGap},
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    overflow: 'hidden',
  },
});
