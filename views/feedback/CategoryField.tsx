import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {FieldLabel} from '../../components/forms/FieldLabel';
import {
  FEEDBACK_CATEGORIES,
  type FeedbackCategory,
} from '../../domain/feedback';
import {spacing} from '../../helpers/theme';
import {categoryMessages, messages} from './messages';

interface Props {
  value: FeedbackCategory;
  onChange(category: FeedbackCategory): void;
}

export const CategoryField = ({value, onChange}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <View>
      <FieldLabel label={formatMessage(messages.category)} />
      <View
        role="radiogroup"
        aria-label={formatMessage(messages.category)}
        style={styles.row}>
        {FEEDBACK_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={formatMessage(categoryMessages[category])}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    // The chips' touch targets already add space above and below.
    marginVertical: -spacing.xs,
  },
});
