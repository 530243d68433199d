import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {findRowIndex, type GalleryRow} from '../../domain/galleryRows';
import {useScreen} from '../../helpers/screen';
import {selectCurrentItemId} from '../../store/gallery';
import {useAppSelector} from '../../store/hooks';
import {GridRow} from './GridRow';

interface Props {
  rows: GalleryRow[];
  header: ReactElement | null;
}

// Row keys change when an item is added, so they cannot anchor the scroll position.
const SCROLL_ANCHORING = {disabled: true};

// By default the pool keeps every row that a long jump has mounted.
const MAX_POOLED_ROW_COUNT = 6;

const renderRow = ({item}: {item: GalleryRow}) => <GridRow row={item} />;
const getRowKey = (row: GalleryRow) => row.key;
const getRowType = (row: GalleryRow) => row.type;

export const Grid = ({rows, header}: Props) => {
  const insets = useSafeAreaInsets();
  const {isVisible} = useScreen();
  const listRef = useRef<FlashListRef<GalleryRow>>(null);
  // FlashList throws if it is asked for its visible rows before its first layout.
  const [isLaidOut, setIsLaidOut] = useState(false);
  // Paging in the Viewer does not render the covered grid.
  const currentItemId = useAppSelector(state =>
    isVisible && isLaidOut ? selectCurrentItemId(state) : null,
  );

  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = findRowIndex(rows, itemId);
    const visibleRange = listRef.current?.computeVisibleIndices();
    if (
      index !== -1 &&
      visibleRange &&
      (index < visibleRange.startIndex || index > visibleRange.endIndex)
    ) {
      listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
  });
  useEffect(() => {
    if (currentItemId !== null) {
      scrollToItem(currentItemId);
    }
  }, [currentItemId]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      onLoad={() => setIsLaidOut(true)}
      indicatorStyle="white"
      contentContainerStyle={{paddingBottom: insets.bottom}}
    />
  );
};
