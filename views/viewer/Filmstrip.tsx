import {useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {MediaItem} from '../../domain/media';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {FILMSTRIP_HEIGHT} from './chromeLayout';
import {FILMSTRIP_CELL_WIDTH, FilmstripCell} from './FilmstripCell';

/** The mounted range, in multiples of the visible width. */
const WINDOW_SIZE = 3;
const MAX_ANIMATED_CELL_COUNT = 10;

const renderCell = ({item}: {item: MediaItem}) => <FilmstripCell item={item} />;

/** Omits the leading padding, so that scrolling to a cell's offset centres it. */
const getCellLayout = (_items: unknown, index: number) => ({
  index,
  length: FILMSTRIP_CELL_WIDTH,
  offset: index * FILMSTRIP_CELL_WIDTH,
});

interface Props {
  items: MediaItem[];
  index: number;
}

/** A FlatList, because it takes exact offsets where FlashList estimates them. */
export const Filmstrip = ({items, index}: Props) => {
  const listRef = useRef<FlatList<MediaItem>>(null);
  const {size, onLayout} = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const [initialIndex] = useState(index);
  const previousIndexRef = useRef(index);

  useEffect(() => {
    const isNearby =
      Math.abs(index - previousIndexRef.current) <= MAX_ANIMATED_CELL_COUNT;
    previousIndexRef.current = index;
    listRef.current?.scrollToOffset({
      offset: index * FILMSTRIP_CELL_WIDTH,
      animated: isNearby && !isMotionReduced,
    });
  }, [index, isMotionReduced, size]);

  return (
    <View style={styles.strip} onLayout={onLayout}>
      {size && (
        <FlatList
          ref={listRef}
          horizontal
          data={items}
          renderItem={renderCell}
          getItemLayout={getCellLayout}
          initialScrollIndex={Math.min(initialIndex, items.length - 1)}
          windowSize={WINDOW_SIZE}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{
            paddingHorizontal: (size.width - FILMSTRIP_CELL_WIDTH) / 2,
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({strip: {height: FILMSTRIP_HEIGHT}});
