import type {Entitlement, PlanId} from '../domain/access';

export interface Plan {
  id: PlanId;
  /** The store's localized price, such as "£17.99". */
  priceText: string;
  /** The same price in major units of `currencyCode`. */
  priceAmount: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'pending';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
  }
}

/** Methods reject with `BillingError`, or with another error if the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
