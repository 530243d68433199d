import {useIntl} from 'react-intl';
import {commonMessages} from '../helpers/messages';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {SheetActions, SheetMessage} from './SheetMessage';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  /** "Cancel" by default. */
  cancelLabel?: string;
  /** `danger` is for an action that deletes or discards. */
  variant?: 'danger' | 'primary';
  onConfirm(): void;
  onCancel(): void;
}

export const ConfirmSheet = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onCancel,
}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <Sheet label={title} onClose={onCancel}>
      <SheetMessage title={title} body={body} />
      <SheetActions>
        <Button variant={variant} label={confirmLabel} onPress={onConfirm} />
        <Button
          variant="secondary"
          label={cancelLabel ?? formatMessage(commonMessages.cancel)}
          onPress={onCancel}
        />
      </SheetActions>
    </Sheet>
  );
};
