import {useIntl} from 'react-intl';
import {FormSection} from '../../components/forms/FormSection';
import {LinkRow} from '../../components/forms/LinkRow';
import {useServices} from '../../helpers/services';
import {selectQueuedFeedbackCount} from '../../store/feedback';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

export const SupportSection = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const count = useAppSelector(selectQueuedFeedbackCount);
  return (
    <FormSection title={formatMessage(messages.supportSection)}>
      <LinkRow
        title={formatMessage(messages.feedback)}
        detail={
          count > 0 ? formatMessage(messages.queuedCount, {count}) : undefined
        }
        onPress={() => navigator.push('Feedback', {})}
      />
      <LinkRow
        title={formatMessage(messages.privacy)}
        onPress={() => navigator.push('Privacy', {})}
      />
      <LinkRow
        title={formatMessage(messages.licenses)}
        onPress={() => navigator.push('Licenses', {})}
      />
    </FormSection>
  );
};
