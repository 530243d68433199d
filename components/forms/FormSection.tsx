import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../helpers/theme';
import {FieldLabel} from './FieldLabel';

/** A titled card whose children are separated by hairlines. */
export const FormSection = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => (
  <View>
    <FieldLabel label={title} />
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
  card: {borderRadius: radii.card, backgroundColor: colors.sheet},
  separator: {
    height: 1,
    marginLeft: spacing.lg,
    backgroundColor: colors.hairline,
  },
});
