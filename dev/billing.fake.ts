import {addMonths} from 'date-fns/addMonths';
import {PLAN_MONTH_COUNTS, type PlanId} from '../domain/access';
import type {Plan} from '../domain/plans';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
} from '../services/billing';
import type {Clock, NetworkStatus} from '../services/system';
import {createObservable} from './observable';

/** `slow` never answers. `cancelled` and `pending` affect only `purchase`. */
export type BillingOutcome = 'ok' | 'slow' | 'unreachable' | BillingErrorCode;

const PLANS: Plan[] = [
  {id: 'monthly', priceText: '£2.99', priceAmount: 2.99, currencyCode: 'GBP'},
  {
    id: 'sixMonth',
    priceText: '£11.99',
    priceAmount: 11.99,
    currencyCode: 'GBP',
  },
  {id: 'yearly', priceText: '£17.99', priceAmount: 17.99, currencyCode: 'GBP'},
];

export const createFakeBilling = (
  clock: Clock,
  networkStatus: NetworkStatus,
) => {
  const outcome = createObservable<BillingOutcome>('ok');
  const subscription = createObservable<{
    plan: PlanId;
    expiresAt: string;
  } | null>(null);
  const manageOpenCount = createObservable(0);

  const startSubscription = (plan: PlanId) =>
    subscription.set({
      plan,
      expiresAt: addMonths(
        clock.getNowMs(),
        PLAN_MONTH_COUNTS[plan],
      ).toISOString(),
    });

  const connectToStore = async () => {
    if (outcome.get() === 'slow') {
      await new Promise(() => {});
    }
    if (outcome.get() === 'unavailable') {
      throw new BillingError('unavailable');
    }
    if (
      outcome.get() === 'unreachable' ||
      !(await networkStatus.isConnected())
    ) {
      throw new Error('The fake store is unreachable');
    }
  };

  const getEntitlement = async () => {
    await connectToStore();
    const current = subscription.get();
    const isActive =
      current !== null && Date.parse(current.expiresAt) > clock.getNowMs();
    return {
      active: isActive,
      plan: isActive ? current.plan : null,
      expiresAt: isActive ? current.expiresAt : null,
      lastCheckedAt: new Date(clock.getNowMs()).toISOString(),
    };
  };

  const billing: Billing = {
    getPlans: async () => {
      await connectToStore();
      return PLANS;
    },
    purchase: async plan => {
      await connectToStore();
      const code = outcome.get();
      if (code === 'cancelled' || code === 'pending') {
        throw new BillingError(code);
      }
      startSubscription(plan);
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
    openManage: async () => manageOpenCount.set(manageOpenCount.get() + 1),
  };
  return {
    ...billing,
    outcome,
    subscription,
    manageOpenCount,
    startSubscription,
  };
};
