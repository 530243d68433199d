import {useCallback, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DeleteSheet} from '../../components/media/DeleteSheet';
import {ScreenContent} from '../../components/ScreenContent';
import {useAppSelector} from '../../store/hooks';
import {selectIsItemAvailable} from '../../store/library/selectors';
import {Chrome} from './Chrome';
import {getBarHeights} from './chromeLayout';
import {InfoSheet} from './InfoSheet';
import {Pager} from './Pager';
import type {CurrentItemProps} from './types';
import {useVideoPlayback} from './useVideoPlayback';

export const ViewerContent = (props: CurrentItemProps) => {
  const {item, screenSize} = props;
  const insets = useSafeAreaInsets();
  const [isChromeVisible, setIsChromeVisible] = useState(true);
  const [openSheet, setOpenSheet] = useState<'info' | 'delete' | null>(null);
  const [unreadableIds, setUnreadableIds] = useState<string[]>([]);
  const dismissDistance = useSharedValue(0);
  const isAvailable = useAppSelector(state =>
    selectIsItemAvailable(state, item),
  );
  const isReadable = isAvailable && !unreadableIds.includes(item.id);
  const playback = useVideoPlayback(item, isReadable && openSheet === null);

  const markUnreadable = useCallback(
    (id: string) => setUnreadableIds(ids => [...ids, id]),
    [],
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ScreenContent isCovered={openSheet !== null}>
        <Pager
          {...props}
          barHeights={getBarHeights(screenSize, insets)}
          dismissDistance={dismissDistance}
          isChromeVisible={isChromeVisible}
          isZoomable={isReadable}
          playback={playback}
          unreadableIds={unreadableIds}
          onChromeVisibilityChange={setIsChromeVisible}
          onUnreadable={markUnreadable}
        />
        <Chrome
          {...props}
          dismissDistance={dismissDistance}
          isReadable={isReadable}
          isVisible={isChromeVisible}
          playback={playback}
          onOpenSheet={setOpenSheet}
        />
      </ScreenContent>
      {openSheet === 'info' && <InfoSheet item={item} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteSheet items={[item]} onClose={closeSheet} />
      )}
    </>
  );
};
