import {getNextExpiryMs} from '../domain/access';
import type {Clock} from '../services/system';
import {type AccessState, setEvaluationTime} from './access';
import type {AppStore} from './store';

/** Bounds the time for which a change of the clock goes unnoticed. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Advances the evaluation time when an unlock or a cached entitlement expires. */
export const watchAccessExpiry = (store: AppStore, clock: Clock) => {
  let scheduledAccess: AccessState | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleEvaluation = () => {
    const {access} = store.getState();
    if (access === scheduledAccess) {
      return;
    }
    scheduledAccess = access;
    clearTimeout(timer);
    const expiryMs = getNextExpiryMs(
      access.unlock,
      access.entitlement,
      access.evaluatedAtMs,
    );
    if (expiryMs !== null) {
      timer = setTimeout(
        () => store.dispatch(setEvaluationTime(clock.getNowMs())),
        Math.min(expiryMs - clock.getNowMs(), MAX_CHECK_INTERVAL_MS),
      );
    }
  };

  scheduleEvaluation();
  store.subscribe(scheduleEvaluation);
};
