import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {centerContent, spacing} from '../helpers/theme';
import {useIsShortScreen} from '../helpers/useIsShortScreen';
import {GuideCorners} from './GuideCorners';
import {Icon, type IconName} from './icons/Icon';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  body: string;
}

/** An empty or error state that fills its parent. `children` are its buttons. */
export const EmptyState = ({icon, title, body, children}: Props) => {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <View style={[styles.mark, isShortScreen && styles.smallMark]}>
        <GuideCorners color="accent" />
        <Icon
          name={icon}
          size={isShortScreen ? 24 : 36}
          color="textSecondary"
        />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {body}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...centerContent,
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  mark: {
    ...centerContent,
    width: 92,
    height: 116,
    flexShrink: 1,
    marginBottom: spacing.lg,
  },
  smallMark: {width: 52, height: 64, marginBottom: spacing.xs},
  text: {maxWidth: 300, textAlign: 'center'},
  actions: {gap: spacing.xs, marginTop: spacing.lg},
});
