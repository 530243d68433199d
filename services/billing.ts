import type {Entitlement, PlanId} from '../domain/access';
import type {Plan} from '../domain/plans';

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

export const getBillingErrorCode = (error: unknown): BillingErrorCode | null =>
  error instanceof BillingError ? error.code : null;
