import {useIntl} from 'react-intl';
import type {MediaItem} from '../../domain/media';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteItems} from '../../store/library/deleteThunks';
import {selectIsCopyingToDeviceGallery} from '../../store/library/selectors';
import {ConfirmSheet} from '../ConfirmSheet';
import {mediaMessages} from './messages';

interface Props {
  items: MediaItem[];
  onClose(): void;
  /** Called when the user confirms, before the files are deleted. */
  onConfirm?(): void;
}

/** Deletes `items` once the user confirms. */
export const DeleteSheet = ({items, onClose, onConfirm}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const hasCopies = useAppSelector(selectIsCopyingToDeviceGallery);
  const count = items.length;
  const firstType = items[0]?.type;
  const type = items.every(item => item.type === firstType)
    ? firstType
    : 'mixed';

  const confirmDeletion = () => {
    dispatch(deleteItems(items.map(item => item.id)));
    onConfirm?.();
    onClose();
  };

  return (
    <ConfirmSheet
      title={formatMessage(mediaMessages.deleteTitle, {count, type})}
      body={formatMessage(
        hasCopies ? mediaMessages.deleteBodyWithCopy : mediaMessages.deleteBody,
        {count},
      )}
      confirmLabel={formatMessage(mediaMessages.deleteConfirm, {count, type})}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
};
