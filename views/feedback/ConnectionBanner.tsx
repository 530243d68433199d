import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useServices} from '../../helpers/services';
import {selectIsOnline} from '../../store/feedback';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

/** Explains why a message would stay queued. */
export const ConnectionBanner = () => {
  const {formatMessage} = useIntl();
  const {feedbackClient} = useServices();
  const isOnline = useAppSelector(selectIsOnline);

  if (!feedbackClient) {
    return (
      <Banner icon="info-circle" text={formatMessage(messages.unavailable)} />
    );
  }
  return isOnline ? null : (
    <Banner icon="disconnect" text={formatMessage(messages.offline)} />
  );
};
