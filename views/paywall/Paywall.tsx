import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {formatSubscription} from '../../helpers/format';
import {planMessages} from '../../helpers/messages';
import {useScreen} from '../../helpers/screen';
import {selectEntitlement, selectIsSubscriber} from '../../store/access';
import {useAppSelector} from '../../store/hooks';
import {ManageButton} from './ManageButton';
import {messages} from './messages';
import {Offer} from './Offer';
import {PaywallLayout} from './PaywallLayout';
import {StatusCard} from './StatusCard';

export const Paywall = () => {
  const intl = useIntl();
  const {close} = useScreen();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const entitlement = useAppSelector(selectEntitlement);

  if (!isSubscriber) {
    return <Offer />;
  }
  return (
    <PaywallLayout
      title={intl.formatMessage(messages.subscribedTitle)}
      footer={
        <>
          <Button label={intl.formatMessage(messages.done)} onPress={close} />
          <ManageButton />
        </>
      }>
      <StatusCard
        icon="check-circle"
        title={intl.formatMessage(planMessages.subscriber)}
        body={formatSubscription(intl, entitlement)}
      />
    </PaywallLayout>
  );
};
