import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

const TOPICS = [
  {key: 'media', icon: 'picture'},
  {key: 'originals', icon: 'expand'},
  {key: 'location', icon: 'environment'},
  {key: 'permissions', icon: 'camera'},
  {key: 'feedback', icon: 'message'},
  {key: 'ads', icon: 'eye-invisible'},
] as const;

export const Privacy = () => {
  const {formatMessage} = useIntl();
  return (
    <ScrollScreen title={formatMessage(messages.title)}>
      {TOPICS.map(({key, icon}) => (
        <View key={key} style={styles.topic}>
          <Icon name={icon} color="accent" />
          <View style={styles.texts}>
            <Text role="heading" variant="heading">
              {formatMessage(messages[`${key}Title`])}
            </Text>
            <Text color="textSecondary">
              {formatMessage(messages[`${key}Body`])}
            </Text>
          </View>
        </View>
      ))}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  topic: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
});
