import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import type {MediaItem} from '../../domain/media';
import {formatDate} from '../../helpers/format';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../helpers/theme';
import {getDetailFacts, getHeadlineFacts} from './itemFacts';
import {messages} from './messages';

interface Props {
  item: MediaItem;
  onClose(): void;
}

export const InfoSheet = ({item, onClose}: Props) => {
  const intl = useIntl();
  return (
    <Sheet label={intl.formatMessage(messages.info)} onClose={onClose}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {formatDate(intl, item.createdAt, 'PPPP')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(intl, item.createdAt, 'p')}
        </Text>
      </View>
      <ScrollView alwaysBounceVertical={false} style={styles.facts}>
        <View style={styles.cards}>
          {getHeadlineFacts(intl, item).map(({label, value}) => (
            <View key={label} accessible style={styles.card}>
              <Text variant="number" style={styles.cardValue}>
                {value}
              </Text>
              <Text variant="micro" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
        {getDetailFacts(intl, item).map(({label, value}, index) => (
          <View
            key={label}
            accessible
            style={[styles.row, index > 0 && styles.divider]}>
            <Text color="textSecondary">{label}</Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  header: {padding: spacing.xs, paddingTop: spacing.sm},
  facts: {flexGrow: 0, paddingHorizontal: spacing.xs},
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginVertical: spacing.md,
  },
  card: {
    flexGrow: 1,
    minWidth: '26%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  cardValue: {fontSize: 20, lineHeight: 24},
  row: {
    minHeight: MIN_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.hairline},
  value: {flex: 1, textAlign: 'right'},
});
