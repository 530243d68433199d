import {useEffect, useState} from 'react';
import {DeleteSheet} from '../../components/media/DeleteSheet';
import {ScreenContent} from '../../components/ScreenContent';
import type {MediaItem} from '../../domain/media';
import {useBackPress} from '../../helpers/screen';
import {
  endSelection,
  resetGallery,
  selectIsSelecting,
} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLatestItem} from '../../store/media';
import {BatchBar} from './BatchBar';
import {FailedJobSheet} from './FailedJobSheet';
import {FilterChips} from './FilterChips';
import {GalleryContent} from './GalleryContent';
import {GalleryTopBar, SelectionTopBar} from './GalleryTopBar';
import {SortSheet} from './SortSheet';

export const Gallery = () => {
  const dispatch = useAppDispatch();
  const hasItems = useAppSelector(state => Boolean(selectLatestItem(state)));
  const isSelecting = useAppSelector(selectIsSelecting);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const [itemsToDelete, setItemsToDelete] = useState<MediaItem[] | null>(null);
  const [failedJobId, setFailedJobId] = useState<string | null>(null);
  const isSheetOpen =
    isSortOpen || itemsToDelete !== null || failedJobId !== null;

  useBackPress(() => dispatch(endSelection()), isSelecting);
  useEffect(
    () => () => {
      dispatch(resetGallery());
    },
    [dispatch],
  );

  return (
    <>
      <ScreenContent isCovered={isSheetOpen}>
        {isSelecting ? (
          <SelectionTopBar />
        ) : (
          <GalleryTopBar
            hasItems={hasItems}
            onOpenSort={() => setIsSortOpen(true)}
          />
        )}
        {hasItems && <FilterChips />}
        <GalleryContent hasItems={hasItems} onOpenFailedJob={setFailedJobId} />
        {isSelecting && <BatchBar onDelete={setItemsToDelete} />}
      </ScreenContent>
      {isSortOpen && <SortSheet onClose={() => setIsSortOpen(false)} />}
      {itemsToDelete && (
        <DeleteSheet
          items={itemsToDelete}
          onConfirm={() => dispatch(endSelection())}
          onClose={() => setItemsToDelete(null)}
        />
      )}
      {failedJobId !== null && (
        <FailedJobSheet
          jobId={failedJobId}
          onClose={() => setFailedJobId(null)}
        />
      )}
    </>
  );
};
