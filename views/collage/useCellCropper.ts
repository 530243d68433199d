import {useRef} from 'react';
import {useIntl} from 'react-intl';
import type {CellLayout} from '../../domain/collage';
import type {CropRect} from '../../domain/geometry';
import {commonMessages} from '../../helpers/messages';
import {useServices} from '../../helpers/services';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toasts';
import {messages} from './messages';

/** Returns a function that opens the cropper for a cell. It resolves with null on cancel and on failure. */
export const useCellCropper = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {imageCropper} = useServices();
  const isOpen = useRef(false);

  return async ({
    sourcePath,
    sourceSize,
    rect,
  }: CellLayout): Promise<CropRect | null> => {
    // A second tap can arrive before the native cropper covers the screen.
    if (isOpen.current) {
      return null;
    }
    isOpen.current = true;
    try {
      return await imageCropper.pickCrop({
        path: sourcePath,
        imageSize: sourceSize,
        cellSize: {width: rect.width, height: rect.height},
        labels: {
          title: formatMessage(messages.cropTitle),
          confirm: formatMessage(messages.cropConfirm),
          cancel: formatMessage(commonMessages.cancel),
        },
      });
    } catch {
      dispatch(showToast(messages.cropFailed));
      return null;
    } finally {
      isOpen.current = false;
    }
  };
};
