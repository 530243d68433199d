import type {SkImage} from '@shopify/react-native-skia';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {LiveCanvas} from '../../components/LiveCanvas';
import {
  type CollageDesign,
  findCellIndex,
  getCollageLayout,
  MAX_COLLAGE_SIZE,
} from '../../domain/collage';
import {fitInside, type Point, type Size} from '../../domain/geometry';
import {useServices} from '../../helpers/services';
import {fillParent} from '../../helpers/theme';
import type {LiveState} from '../../helpers/useLiveState';
import {selectCaptureSettings} from '../../store/captureSettings';
import {useAppSelector} from '../../store/hooks';
import {CellTarget} from './CellTarget';
import {type Board, type CellDrag, drawBoard} from './drawBoard';
import {messages} from './messages';

interface Props {
  design: LiveState<CollageDesign>;
  images: SkImage[];
  stageSize: Size;
  onCrop(cellIndex: number): void;
  onSwap(firstIndex: number, secondIndex: number): void;
}

const HOLD_DURATION_MS = 250;

export const CollageBoard = ({
  design: {value, liveValue},
  images,
  stageSize,
  onCrop,
  onSwap,
}: Props) => {
  const {formatMessage} = useIntl();
  const {triggerTick} = useServices().haptics;
  const {hasWatermark} = useAppSelector(selectCaptureSettings);
  const {width, height} = fitInside(MAX_COLLAGE_SIZE, stageSize);
  const scale = width / MAX_COLLAGE_SIZE.width;
  const drag = useSharedValue<CellDrag | null>(null);
  const layout = useDerivedValue(() =>
    getCollageLayout(liveValue.get(), MAX_COLLAGE_SIZE),
  );
  const board = useDerivedValue((): Board => ({
    images,
    layout: layout.get(),
    scale,
    hasWatermark,
    drag: drag.get(),
  }));

  const toLayoutPoint = ({x, y}: Point): Point => {
    'worklet';
    return {x: x / scale, y: y / scale};
  };

  const pan = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(event => {
      const point = toLayoutPoint(event);
      const cellIndex = findCellIndex(layout.get(), point);
      if (cellIndex !== -1) {
        drag.set({cellIndex, point});
        scheduleOnRN(triggerTick);
      }
    })
    .onUpdate(event =>
      drag.set(current => current && {...current, point: toLayoutPoint(event)}),
    )
    .onEnd((event, isCompleted) => {
      const cellIndex = drag.get()?.cellIndex;
      const targetIndex = findCellIndex(layout.get(), toLayoutPoint(event));
      if (isCompleted && cellIndex !== undefined && targetIndex !== -1) {
        scheduleOnRN(onSwap, cellIndex, targetIndex);
      }
      drag.set(null);
    });
  const tap = Gesture.Tap().onStart(event => {
    const cellIndex = findCellIndex(layout.get(), toLayoutPoint(event));
    if (cellIndex !== -1) {
      scheduleOnRN(onCrop, cellIndex);
    }
  });

  const count = value.photos.length;
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        role="group"
        aria-label={formatMessage(messages.title)}
        collapsable={false}
        style={{width, height}}>
        <LiveCanvas input={board} draw={drawBoard} style={fillParent} />
        {getCollageLayout(value, {width, height}).map(
          ({sourceIndex, rect}, index) => (
            <CellTarget
              key={sourceIndex}
              label={formatMessage(messages.cell, {
                photoNumber: sourceIndex + 1,
                position: index + 1,
                count,
              })}
              rect={rect}
              onCrop={() => onCrop(index)}
              onMove={offset => onSwap(index, (index + offset + count) % count)}
            />
          ),
        )}
      </View>
    </GestureDetector>
  );
};
