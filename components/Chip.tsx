import {StyleSheet, View} from 'react-native';
import {
  centerContent,
  colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../helpers/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of several exclusive choices. */
export const Chip = ({label, isSelected, onPress}: Props) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.target}>
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <Text variant="label" color={isSelected ? 'textOnAccent' : 'text'}>
        {label}
      </Text>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  pill: {
    ...centerContent,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 34,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  selectedPill: {backgroundColor: colors.text},
});
