import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {formatLens} from '../../components/media/formatItem';
import {Text} from '../../components/Text';
import type {MediaItem} from '../../domain/media';
import {moodMessages} from '../../helpers/messages';
import {centerContent, spacing} from '../../helpers/theme';
import {CAPTION_HEIGHT} from './chromeLayout';
import {messages} from './messages';

export const Caption = ({item}: {item: MediaItem}) => {
  const intl = useIntl();
  const {focalMm, moodId, moodIntensity} = item;
  return (
    <View style={styles.caption}>
      <Text variant="numberSmall">{formatLens(intl, focalMm)}</Text>
      {moodId !== null && moodIntensity !== 0 && (
        <Text variant="numberSmall" color="textSecondary">
          {intl.formatMessage(messages.moodCaption, {
            mood: intl.formatMessage(moodMessages[moodId]),
            intensity: moodIntensity,
          })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  caption: {
    ...centerContent,
    height: CAPTION_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
