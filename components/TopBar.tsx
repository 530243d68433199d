import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, TOP_BAR_HEIGHT} from '../helpers/theme';
import {Text} from './Text';

interface Props {
  title?: string;
  subtitle?: string;
  left?: ReactNode;
  /** Shown in place of a title. */
  center?: ReactNode;
  right?: ReactNode;
}

/** Includes the top safe-area inset. */
export const TopBar = ({title, subtitle, left, center, right}: Props) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          marginTop: insets.top,
          marginLeft: insets.left,
          marginRight: insets.right,
        },
      ]}>
      <View style={styles.side}>{left}</View>
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  rightSide: {justifyContent: 'flex-end'},
  center: {maxWidth: '64%', alignItems: 'center'},
});
