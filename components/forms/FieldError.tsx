import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';

export const FieldError = ({message}: {message: string}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <Icon name="exclamation-circle" size={14} color="accent" />
      <Text variant="caption" color="accent" style={styles.text}>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
  },
  text: {flex: 1},
});
