import {useEffect, useState} from 'react';
import {useServices} from './services';

const UPDATE_INTERVAL_MS = 250;

/** Returns the clock time, and renders the caller often enough to show seconds. */
export const useNowMs = (): number => {
  const {clock} = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => {
    const timer = setInterval(
      () => setNowMs(clock.getNowMs()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
};
