import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../helpers/messages';
import {
  centerContent,
  colors,
  fillParent,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../helpers/theme';
import {Icon} from './icons/Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  segments: {value: Value; label: string; isLocked?: boolean}[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export const SegmentedControl = <Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: Props<Value>) => {
  const {formatMessage} = useIntl();
  return (
    <View role="tablist" style={styles.control}>
      <View style={styles.track} />
      {segments.map(({value, label, isLocked}) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={
              isLocked ? formatMessage(commonMessages.locked) : undefined
            }
            onPress={() => onSelect(value)}
            style={styles.target}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" color={color}>
                {label}
              </Text>
              {isLocked && <Icon name="lockFilled" size={12} color={color} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  control: {flexDirection: 'row', alignSelf: 'center', paddingHorizontal: 3},
  track: {
    ...fillParent,
    marginVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  target: {height: MIN_TARGET_SIZE, justifyContent: 'center'},
  segment: {
    ...centerContent,
    flexDirection: 'row',
    gap: spacing.xs,
    height: 30,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.round,
  },
  selectedSegment: {backgroundColor: colors.raised},
});
