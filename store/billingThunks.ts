import type {Entitlement, PlanId} from '../domain/access';
import type {Plan} from '../domain/plans';
import {selectEntitlement, setEntitlement, setEvaluationTime} from './access';
import {flushPersistedState} from './persistThunks';
import type {AppThunk} from './thunk';
import {withTimeout} from './withTimeout';

const BILLING_TIMEOUT_MS = 15_000;

const storeEntitlement =
  (entitlement: Entitlement): AppThunk =>
  (dispatch, _getState, {clock}) => {
    dispatch(setEvaluationTime(clock.getNowMs()));
    dispatch(setEntitlement(entitlement));
    dispatch(flushPersistedState());
  };

/** Stores the result even if it arrives after the timeout: the user may have paid. */
const awaitEntitlement =
  (request: Promise<Entitlement>): AppThunk<Promise<Entitlement>> =>
  dispatch =>
    withTimeout(
      request.then(entitlement => {
        dispatch(storeEntitlement(entitlement));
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
    dispatch(awaitEntitlement(billing.purchase(plan)));

export const restorePurchases =
  (): AppThunk<Promise<Entitlement>> =>
  (dispatch, _getState, {billing}) =>
    dispatch(awaitEntitlement(billing.restore()));

/** If the store cannot be reached, the cached entitlement stays. */
export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {billing}) => {
    const cachedEntitlement = selectEntitlement(getState());
    const entitlement = await billing.getEntitlement().catch(() => null);
    // Closing the purchase sheet starts a refresh, whose answer can predate the purchase.
    const isSuperseded = selectEntitlement(getState()) !== cachedEntitlement;
    if (entitlement && (entitlement.active || !isSuperseded)) {
      dispatch(storeEntitlement(entitlement));
    }
  };
