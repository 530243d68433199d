import {useCallback, useEffect, useState} from 'react';
import {type Plan, sortLongestFirst} from '../../domain/plans';
import {getBillingErrorCode} from '../../services/billing';
import {loadPlans} from '../../store/billingThunks';
import {useAppDispatch} from '../../store/hooks';

type PlansState =
  | {status: 'loading' | 'unavailable' | 'unreachable'}
  | {status: 'loaded'; plans: Plan[]};

export const usePlans = () => {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PlansState>({status: 'loading'});

  const reload = useCallback(async () => {
    setState({status: 'loading'});
    try {
      const plans = sortLongestFirst(await dispatch(loadPlans()));
      setState(
        plans.length > 0 ? {status: 'loaded', plans} : {status: 'unavailable'},
      );
    } catch (error) {
      setState({
        status:
          getBillingErrorCode(error) === 'unavailable'
            ? 'unavailable'
            : 'unreachable',
      });
    }
  }, [dispatch]);

  useEffect(() => {
    reload();
  }, [reload]);
  return {state, reload};
};
