import {useEffect, useMemo, useState} from 'react';
import type {Size} from '../../domain/geometry';
import {useScreen} from '../../helpers/screen';
import {
  selectCurrentItemId,
  selectGalleryItems,
  setCurrentItemId,
} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {ViewerContent} from './ViewerContent';

/**
 * Follows the current item as the list changes. If the item leaves the list,
 * the one that takes its index becomes current; if none is left, the Viewer closes.
 */
export const CurrentItem = ({screenSize}: {screenSize: Size}) => {
  const dispatch = useAppDispatch();
  const {close} = useScreen();
  const items = useAppSelector(selectGalleryItems);
  const currentItemId = useAppSelector(selectCurrentItemId);
  const foundIndex = useMemo(
    () => items.findIndex(({id}) => id === currentItemId),
    [items, currentItemId],
  );
  const [lastIndex, setLastIndex] = useState(0);
  if (foundIndex !== -1 && foundIndex !== lastIndex) {
    setLastIndex(foundIndex);
  }
  const index =
    foundIndex === -1 ? Math.min(lastIndex, items.length - 1) : foundIndex;
  const item = items[index];

  useEffect(() => {
    if (!item) {
      close();
    } else if (item.id !== currentItemId) {
      dispatch(setCurrentItemId(item.id));
    }
  }, [close, currentItemId, dispatch, item]);

  return item ? (
    <ViewerContent
      items={items}
      index={index}
      item={item}
      screenSize={screenSize}
    />
  ) : null;
};
