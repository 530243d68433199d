import {useRef} from 'react';
import {useAppDispatch} from '../../store/hooks';
import {shareItems} from '../../store/library/itemThunks';

/** Returns a function that opens the share sheet, and does nothing while one is opening or open. */
export const useShareItems = () => {
  const dispatch = useAppDispatch();
  const isSharing = useRef(false);
  return async (ids: readonly string[]) => {
    if (!isSharing.current) {
      isSharing.current = true;
      await dispatch(shareItems(ids));
      isSharing.current = false;
    }
  };
};
