import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../helpers/theme';
import {Text} from '../Text';

/** A titled card whose children are separated by hairlines. */
export const FormSection = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => (
  <View>
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.title}>
      {title}
    </Text>
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  title: {marginBottom: spacing.sm, marginHorizontal: spacing.lg},
  card: {borderRadius: radii.card, backgroundColor: colors.sheet},
  separator: {
    height: 1,
    marginLeft: spacing.lg,
    backgroundColor: colors.hairline,
  },
});
