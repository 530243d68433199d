import {useEffect} from 'react';
import {useServices} from './services';

export const useWakeLock = (isEnabled: boolean) => {
  const {wakeLock} = useServices();
  useEffect(
    () => (isEnabled ? wakeLock.acquire() : undefined),
    [wakeLock, isEnabled],
  );
};
