import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {formatItemLabel} from '../../components/media/formatItem';
import {mediaMessages} from '../../components/media/messages';
import {fitInside} from '../../domain/geometry';
import {type BarHeights, getZoomBetweenBars, NO_ZOOM} from '../../domain/pager';
import {useScreen} from '../../helpers/screen';
import {fillParent, spacing} from '../../helpers/theme';
import {setCurrentItemId} from '../../store/gallery';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';
import {Page} from './Page';
import {PageContent} from './PageContent';
import type {CurrentItemProps} from './types';
import {usePagerGesture} from './usePagerGesture';
import type {VideoPlayback} from './useVideoPlayback';
import {useZoom} from './useZoom';

interface Props extends CurrentItemProps {
  barHeights: BarHeights;
  dismissDistance: SharedValue<number>;
  isChromeVisible: boolean;
  isZoomable: boolean;
  playback: VideoPlayback;
  unreadableIds: string[];
  onChromeVisibilityChange(isVisible: boolean): void;
  onUnreadable(itemId: string): void;
}

/** Mounts the current page and its two neighbours. */
export const Pager = ({
  items,
  index,
  item,
  screenSize,
  barHeights,
  dismissDistance,
  isChromeVisible,
  isZoomable,
  playback,
  unreadableIds,
  onChromeVisibilityChange,
  onUnreadable,
}: Props) => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {close} = useScreen();
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const swipedIndexRef = useRef(index);
  const zoom = useZoom();
  const [isZoomed, setIsZoomed] = useState(false);
  const pageStride = screenSize.width + spacing.xl;
  const pictureSize = fitInside(item, screenSize);

  // A swipe animates to its own index. Every other change of index is immediate.
  useEffect(() => {
    if (swipedIndexRef.current !== index) {
      swipedIndexRef.current = index;
      targetIndex.set(index);
      position.set(index);
    }
  }, [index, position, targetIndex]);

  const resetZoom = useEffectEvent(() => {
    zoom.setZoom(NO_ZOOM);
    zoom.insetFraction.set(isChromeVisible ? 1 : 0);
    setIsZoomed(false);
  });
  useEffect(() => resetZoom(), [item.id, screenSize, isZoomable]);

  const showPage = (pageIndex: number) => {
    const pageItem = items[pageIndex];
    if (pageItem) {
      dispatch(setCurrentItemId(pageItem.id));
    }
  };
  const toggleChrome = () => {
    zoom.animateInset(!isChromeVisible && !isZoomed);
    onChromeVisibilityChange(!isChromeVisible);
  };
  const runAccessibilityAction = ({nativeEvent}: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'activate'
      ? toggleChrome()
      : showPage(index + (nativeEvent.actionName === 'increment' ? 1 : -1));

  const gesture = usePagerGesture({
    pageCount: items.length,
    pageStride,
    screenSize,
    pictureSize,
    inset: getZoomBetweenBars(pictureSize, screenSize, barHeights),
    isZoomable,
    position,
    targetIndex,
    dismissDistance,
    zoom,
    onSwipe: swipedIndex => {
      swipedIndexRef.current = swipedIndex;
      showPage(swipedIndex);
    },
    onZoomEnd: isNowZoomed => {
      setIsZoomed(isNowZoomed);
      onChromeVisibilityChange(!isNowZoomed);
    },
    onTap: toggleChrome,
    onDismiss: close,
  });

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="viewer-pager"
        accessible
        accessibilityRole="adjustable"
        aria-label={formatItemLabel(intl, item)}
        aria-valuetext={intl.formatMessage(mediaMessages.position, {
          position: index + 1,
          count: items.length,
        })}
        accessibilityActions={[
          {name: 'increment'},
          {name: 'decrement'},
          {
            name: 'activate',
            label: intl.formatMessage(messages.toggleControls),
          },
        ]}
        onAccessibilityAction={runAccessibilityAction}
        onAccessibilityEscape={close}
        collapsable={false}
        style={styles.pager}>
        {items.slice(firstIndex, index + 2).map((pageItem, offset) => (
          <Page
            key={pageItem.id}
            index={firstIndex + offset}
            pageStride={pageStride}
            position={position}
            dismissDistance={dismissDistance}>
            <PageContent
              item={pageItem}
              screenSize={screenSize}
              barHeights={barHeights}
              zoom={zoom}
              isCurrent={pageItem === item}
              isZoomed={isZoomed}
              isUnreadable={unreadableIds.includes(pageItem.id)}
              playback={playback}
              onUnreadable={onUnreadable}
            />
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({pager: {...fillParent, overflow: 'hidden'}});
