import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/theme';
import {Text} from './Text';

interface Props {
  overline?: string;
  title: string;
  body: string;
}

/** The centred text at the top of a sheet. */
export const SheetMessage = ({overline, title, body}: Props) => (
  <View style={styles.message}>
    {overline !== undefined && (
      <Text variant="overline" color="accent">
        {overline}
      </Text>
    )}
    <Text role="heading" variant="title" style={styles.text}>
      {title}
    </Text>
    <Text color="textSecondary" style={styles.text}>
      {body}
    </Text>
  </View>
);

/** The column of buttons below a `SheetMessage`. */
export const SheetActions = ({children}: PropsWithChildren) => (
  <View style={styles.actions}>{children}</View>
);

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: spacing.sm, padding: spacing.md},
  text: {textAlign: 'center'},
  actions: {gap: spacing.sm, marginTop: spacing.sm},
});
