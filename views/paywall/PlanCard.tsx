import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getMonthlyPrice, type Plan} from '../../domain/plans';
import {planMessages} from '../../helpers/messages';
import {centerContent, colors, radii, spacing} from '../../helpers/theme';
import {messages} from './messages';

interface Props {
  plan: Plan;
  /** 0 hides the badge. */
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export const PlanCard = ({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: Props) => {
  const {formatMessage, formatNumber} = useIntl();
  const price = formatNumber(getMonthlyPrice(plan), {
    style: 'currency',
    currency: plan.currencyCode,
  });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon name="check" size={12} color="textOnAccent" />}
      </View>
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="heading">{formatMessage(planMessages[plan.id])}</Text>
          {savingPercent > 0 && (
            <View style={styles.badge}>
              <Text variant="overline" color="accent" style={styles.badgeText}>
                {formatMessage(messages.saving, {percent: savingPercent})}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {plan.id === 'monthly'
            ? formatMessage(messages.billedMonthly)
            : formatMessage(messages.monthlyPrice, {price})}
        </Text>
      </View>
      <Text variant="number">{plan.priceText}</Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  selectedCard: {borderColor: colors.accent},
  radio: {
    ...centerContent,
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  selectedRadio: {borderColor: colors.accent, backgroundColor: colors.accent},
  texts: {flex: 1},
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  badgeText: {fontSize: 11},
});
