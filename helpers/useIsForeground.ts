import {useSyncExternalStore} from 'react';
import {useServices} from './services';

export const useIsForeground = (): boolean => {
  const {appLifecycle} = useServices();
  return useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
};
