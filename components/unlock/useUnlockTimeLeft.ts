import {getUnlockRemainingMs, UNLOCK_DURATION_MS} from '../../domain/access';
import {formatTimer} from '../../helpers/format';
import {useNowMs} from '../../helpers/useNowMs';
import {selectUnlock} from '../../store/access';
import {useAppSelector} from '../../store/hooks';

/** Returns the unlock's remaining time as "mm:ss". It renders the caller continuously. */
export const useUnlockTimeLeft = (): string => {
  const remainingMs = getUnlockRemainingMs(
    useAppSelector(selectUnlock),
    useNowMs(),
  );
  return formatTimer(
    Math.min(UNLOCK_DURATION_MS, Math.ceil(remainingMs / 1000) * 1000),
  );
};
