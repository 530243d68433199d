import type {Entitlement, PlanId} from '../domain/access';
import type {Plan} from '../domain/plans';
import {setEntitlement, setEvaluationTime} from './access';
import type {AppThunk} from './thunk';
import {withTimeout} from './withTimeout';

const BILLING_TIMEOUT_MS = 15_000;

/** Stores the result even if it arrives after the timeout: the user may have paid. */
const storeEntitlement =
  (request: Promise<Entitlement>): AppThunk<Promise<Entitlement>> =>
  (dispatch, _getState, {clock}) =>
    withTimeout(
      request.then(entitlement => {
        dispatch(setEvaluationTime(clock.getNowMs()));
        dispatch(setEntitlement(entitlement));
        return entitlement;
      }),
      BILLING_TIMEOUT_MS,
    );

export const loadPlans =
  (): AppThunk<Promise<Plan[]>> =>
  (_dispatch, _getState, {billing}) =>
    withTimeout(billing.getPlans(), BILLING_TIMEOUT_MS);

export const purchasePlan =
  (plan: PlanId): AppThunk<Promise<Entitlement>> =>
  (dispatch, _getState, {billing}) =>
    dispatch(storeEntitlement(billing.purchase(plan)));

export const restorePurchases =
  (): AppThunk<Promise<Entitlement>> =>
  (dispatch, _getState, {billing}) =>
    dispatch(storeEntitlement(billing.restore()));

/** If the store cannot be reached, the cached entitlement stays. */
export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {billing}) => {
    await dispatch(storeEntitlement(billing.getEntitlement())).catch(() => {});
  };
