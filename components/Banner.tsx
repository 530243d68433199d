import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  text: string;
}

/** A notice that stays while its cause does. `children` are its buttons. */
export const Banner = ({icon, text, children}: Props) => (
  <View role="alert" style={styles.banner}>
    <Icon name={icon} size={18} color="accent" />
    <Text variant="caption" style={styles.text}>
      {text}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  text: {flex: 1, padding: spacing.sm},
});
