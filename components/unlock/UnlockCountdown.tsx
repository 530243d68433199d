import {useIntl} from 'react-intl';
import {useServices} from '../../helpers/services';
import {Button} from '../Button';
import {SheetActions, SheetMessage} from '../SheetMessage';
import {messages} from './messages';
import {useUnlockTimeLeft} from './useUnlockTimeLeft';

export const UnlockCountdown = ({onDone}: {onDone(): void}) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const time = useUnlockTimeLeft();
  return (
    <>
      <SheetMessage
        overline={formatMessage(messages.unlockedOverline)}
        title={formatMessage(messages.timeLeft, {time})}
        body={formatMessage(messages.unlockedBody)}
      />
      <SheetActions>
        <Button label={formatMessage(messages.done)} onPress={onDone} />
        <Button
          variant="secondary"
          label={formatMessage(messages.subscribe)}
          onPress={() => navigator.push('Paywall', {})}
        />
      </SheetActions>
    </>
  );
};
