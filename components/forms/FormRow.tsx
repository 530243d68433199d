import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';

export interface FormRowProps extends PropsWithChildren {
  title: string;
  description?: string;
  isLocked?: boolean;
}

/** A row of a `FormSection`. `children` are shown at its end. */
export const FormRow = ({
  title,
  description,
  isLocked,
  children,
}: FormRowProps) => (
  <View style={styles.row}>
    <View style={styles.texts}>
      <View style={styles.titleLine}>
        <Text style={styles.title}>{title}</Text>
        {isLocked && <Icon name="lockFilled" size={13} color="textSecondary" />}
      </View>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2},
  title: {flexShrink: 1},
});
