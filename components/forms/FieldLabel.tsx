import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {Text} from '../Text';

interface Props {
  label: string;
  detail?: string;
}

export const FieldLabel = ({label, detail}: Props) => (
  <View style={styles.row}>
    <Text role="heading" variant="overline" color="textSecondary">
      {label}
    </Text>
    {detail !== undefined && (
      <Text variant="numberSmall" color="textSecondary">
        {detail}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
  },
});
