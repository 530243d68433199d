import {useEffect, useEffectEvent} from 'react';
import {useIntl} from 'react-intl';
import type {LayoutChangeEvent} from 'react-native';
import type {AdvancedFeature} from '../../domain/access';
import {selectHasAdvancedAccess, selectIsSubscriber} from '../../store/access';
import {useAppSelector} from '../../store/hooks';
import {Sheet} from '../Sheet';
import {messages} from './messages';
import {UnlockCountdown} from './UnlockCountdown';
import {UnlockOffer} from './UnlockOffer';

interface Props {
  /** The locked control that was tapped. */
  feature: AdvancedFeature;
  /** Applies the tapped choice. Called once the user has access, by ad or by subscription. */
  onUnlock?(): void;
  onClose(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

/** Offers an ad or a subscription, and shows the time left once an unlock is active. */
export const UnlockSheet = ({feature, onUnlock, onClose, onLayout}: Props) => {
  const {formatMessage} = useIntl();
  const hasAccess = useAppSelector(selectHasAdvancedAccess);
  const isSubscriber = useAppSelector(selectIsSubscriber);

  const handleAccess = useEffectEvent(() => {
    onUnlock?.();
    if (isSubscriber) {
      onClose();
    }
  });
  useEffect(() => {
    if (hasAccess) {
      handleAccess();
    }
  }, [hasAccess, isSubscriber]);

  return (
    <Sheet
      label={formatMessage(messages.overline)}
      // The picture behind the sheet previews a focal length or a mood.
      backdrop={
        feature.kind === 'focal' || feature.kind === 'mood' ? 'clear' : 'dimmed'
      }
      onClose={onClose}
      onLayout={onLayout}>
      {hasAccess ? (
        <UnlockCountdown onDone={onClose} />
      ) : (
        <UnlockOffer feature={feature} />
      )}
    </Sheet>
  );
};
