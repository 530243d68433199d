import {useIntl} from 'react-intl';
import {commonMessages} from '../helpers/messages';
import {useScreen} from '../helpers/screen';
import {IconButton} from './IconButton';

/** Closes the screen, unless `onPress` is given. */
export const BackButton = ({onPress}: {onPress?(): void}) => {
  const {formatMessage} = useIntl();
  const {close} = useScreen();
  return (
    <IconButton
      icon="left"
      label={formatMessage(commonMessages.back)}
      onPress={onPress ?? close}
    />
  );
};
