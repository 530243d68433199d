import {StyleSheet, View} from 'react-native';
import type {PlanId} from '../../domain/access';
import {getSavingPercent, type Plan} from '../../domain/plans';
import {spacing} from '../../helpers/theme';
import {PlanCard} from './PlanCard';

interface Props {
  /** The first plan carries the saving badge. */
  plans: Plan[];
  selectedPlanId: PlanId | undefined;
  isBusy: boolean;
  onSelect(planId: PlanId): void;
}

export const PlanList = ({plans, selectedPlanId, isBusy, onSelect}: Props) => (
  <View role="radiogroup" style={styles.list}>
    {plans.map((plan, index) => (
      <PlanCard
        key={plan.id}
        plan={plan}
        savingPercent={index === 0 ? getSavingPercent(plan, plans) : 0}
        isSelected={plan.id === selectedPlanId}
        isDisabled={isBusy && plan.id !== selectedPlanId}
        onPress={() => onSelect(plan.id)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({list: {gap: spacing.sm}});
