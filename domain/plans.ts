import {PLAN_MONTH_COUNTS, type PlanId} from './access';

export interface Plan {
  id: PlanId;
  /** The store's localized price, such as "£17.99". */
  priceText: string;
  /** The same price in major units of `currencyCode`. */
  priceAmount: number;
  /** ISO 4217. */
  currencyCode: string;
}

export const getMonthlyPrice = (plan: Plan): number =>
  plan.priceAmount / PLAN_MONTH_COUNTS[plan.id];

/** Returns the saving against the monthly plan. It is rounded down, so it is never overstated. */
export const getSavingPercent = (plan: Plan, plans: Plan[]): number => {
  const monthlyPlan = plans.find(({id}) => id === 'monthly');
  return monthlyPlan
    ? Math.max(
        0,
        Math.floor(100 * (1 - getMonthlyPrice(plan) / monthlyPlan.priceAmount)),
      )
    : 0;
};

export const sortLongestFirst = (plans: Plan[]): Plan[] =>
  [...plans].sort((a, b) => PLAN_MONTH_COUNTS[b.id] - PLAN_MONTH_COUNTS[a.id]);
