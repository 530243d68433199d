import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {fillParent, spacing} from '../../helpers/theme';
import {useIsShortScreen} from '../../helpers/useIsShortScreen';
import {messages} from './messages';

interface Props extends PropsWithChildren {
  width: number;
  title: string;
  body: string;
}

/** `children` fill the space above the text. */
export const WelcomeCard = ({width, title, body, children}: Props) => {
  const {formatMessage} = useIntl();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.card, {width}]}>
      <View aria-hidden style={styles.picture}>
        <View style={fillParent}>{children}</View>
      </View>
      <View style={styles.texts}>
        <Text variant="overline" color="accent">
          {formatMessage(messages.brand)}
        </Text>
        <Text role="heading" variant={isShortScreen ? 'title' : 'hero'}>
          {title}
        </Text>
        <Text color="textSecondary">{body}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {height: '100%'},
  picture: {flex: 1, overflow: 'hidden'},
  texts: {gap: spacing.sm, paddingHorizontal: spacing.xl},
});
