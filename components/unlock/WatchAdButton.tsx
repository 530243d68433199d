import {useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {watchRewardedAd} from '../../store/adThunks';
import {useAppDispatch} from '../../store/hooks';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {messages} from './messages';

/** Shows a rewarded ad, and says so when it grants nothing. */
export const WatchAdButton = ({onUnlock}: {onUnlock?(): void}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [adState, setAdState] = useState<'idle' | 'loading' | 'failed'>('idle');

  // An ad that loads after this button has unmounted must not open.
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const watchAd = async () => {
    setAdState('loading');
    abortController.current = new AbortController();
    const isGranted = await dispatch(
      watchRewardedAd(abortController.current.signal),
    );
    setAdState(isGranted ? 'idle' : 'failed');
    if (isGranted) {
      onUnlock?.();
    }
  };

  return (
    <>
      {adState === 'failed' && (
        <Banner
          icon="info-circle"
          text={formatMessage(messages.adUnavailable)}
        />
      )}
      <Button
        icon="play-circle"
        label={formatMessage(messages.watchAd)}
        isBusy={adState === 'loading'}
        onPress={watchAd}
      />
    </>
  );
};
