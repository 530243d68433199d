import type {FallbackProps} from 'react-error-boundary';
import {useIntl} from 'react-intl';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {commonMessages} from '../helpers/messages';
import {useServices} from '../helpers/services';
import {messages} from './messages';

/** Replaces a screen that threw while rendering. */
export const RecoveryScreen = ({resetErrorBoundary}: FallbackProps) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  return (
    <EmptyState
      icon="warning"
      title={formatMessage(messages.title)}
      body={formatMessage(messages.body)}>
      <Button
        label={formatMessage(commonMessages.retry)}
        onPress={() => resetErrorBoundary()}
      />
      <Button
        variant="plain"
        label={formatMessage(messages.backToCamera)}
        onPress={() => navigator.setRoot('Camera')}
      />
    </EmptyState>
  );
};
