import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import type {MediaItem} from '../../domain/media';
import {colors, radii, spacing} from '../../helpers/theme';
import {messages} from './messages';

/** Says why the lens and the mood of an item without a source image cannot change. */
export const LensUnavailable = ({item}: {item: MediaItem}) => {
  const {formatMessage} = useIntl();
  const isCollage = item.focalMm === null;
  return (
    <View style={styles.card}>
      <Text role="heading" variant="heading" style={styles.text}>
        {formatMessage(messages.noSourceTitle)}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {formatMessage(
          isCollage ? messages.collageBody : messages.noSourceBody,
        )}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.screenMargin,
    marginVertical: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
  },
  text: {textAlign: 'center'},
});
