import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useServices} from '../../helpers/services';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toasts';
import {messages} from './messages';

export const ManageButton = () => {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const openManage = () =>
    billing
      .openManage()
      .catch(() => dispatch(showToast(messages.manageFailed)));
  return (
    <Button
      isCompact
      variant="plain"
      label={formatMessage(messages.manage)}
      onPress={openManage}
    />
  );
};
