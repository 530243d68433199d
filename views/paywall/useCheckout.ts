import {useState} from 'react';
import type {PlanId} from '../../domain/access';
import {
  type BillingErrorCode,
  getBillingErrorCode,
} from '../../services/billing';
import {purchasePlan, restorePurchases} from '../../store/billingThunks';
import {useAppDispatch} from '../../store/hooks';

type Operation = 'purchase' | 'restore';

/** Each is also the key of its message. */
type Outcome = BillingErrorCode | 'failed' | 'nothingToRestore';

export const useCheckout = () => {
  const dispatch = useAppDispatch();
  const [operation, setOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const runOperation = async (
    nextOperation: Operation,
    request: Promise<{active: boolean}>,
    inactiveOutcome: Outcome,
  ) => {
    setOperation(nextOperation);
    setOutcome(null);
    try {
      setOutcome((await request).active ? null : inactiveOutcome);
    } catch (error) {
      setOutcome(getBillingErrorCode(error) ?? 'failed');
    }
    setOperation(null);
  };

  return {
    operation,
    outcome,
    purchase: (planId: PlanId) =>
      runOperation('purchase', dispatch(purchasePlan(planId)), 'pending'),
    restore: () =>
      runOperation('restore', dispatch(restorePurchases()), 'nothingToRestore'),
  };
};
