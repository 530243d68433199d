import {useEffect, useState} from 'react';
import {useScreen} from '../../helpers/screen';
import {useIsForeground} from '../../helpers/useIsForeground';

/** Counts the whole seconds for which this screen has been in view. */
export const useElapsedSeconds = (): number => {
  const {isVisible} = useScreen();
  const isInView = useIsForeground() && isVisible;
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isInView) {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSeconds(seconds => seconds + 1),
      1000,
    );
    return () => clearInterval(timer);
  }, [isInView]);
  return elapsedSeconds;
};
