import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {LiveCanvas} from '../../components/LiveCanvas';
import {
  type CellLayout,
  type CollageDesign,
  findCell,
  getCollageLayout,
  MAX_COLLAGE_SIZE,
} from '../../domain/collage';
import {
  fitWithMargin,
  type Point,
  type Rect,
  type Size,
} from '../../domain/geometry';
import {getRectStyle} from '../../helpers/rectStyle';
import {useServices} from '../../helpers/services';
import {fillParent, spacing} from '../../helpers/theme';
import type {LiveState} from '../../helpers/useLiveState';
import type {LoadedPreview} from '../../helpers/usePreviewImages';
import {selectCaptureSettings} from '../../store/captureSettings';
import {useAppSelector} from '../../store/hooks';
import {CellTarget} from './CellTarget';
import {type Board, type CellDrag, drawBoard} from './drawBoard';
import {messages} from './messages';

interface Props {
  design: LiveState<CollageDesign>;
  previews: LoadedPreview[];
  stageSize: Size;
  onCrop(cell: CellLayout): void;
  onSwap(firstPath: string, secondPath: string): void;
}

const BOARD_MARGIN = {width: spacing.screenMargin, height: spacing.xs};
const HOLD_DURATION_MS = 250;
const TAP_MAX_DISTANCE = 12;

const scaleRect = ({x, y, width, height}: Rect, scale: Point): Rect => ({
  x: x * scale.x,
  y: y * scale.y,
  width: width * scale.x,
  height: height * scale.y,
});

export const CollageBoard = ({
  design: {value, liveValue},
  previews,
  stageSize,
  onCrop,
  onSwap,
}: Props) => {
  const {formatMessage} = useIntl();
  const {triggerTick} = useServices().haptics;
  const {hasWatermark} = useAppSelector(selectCaptureSettings);
  const boardRect = fitWithMargin(MAX_COLLAGE_SIZE, stageSize, BOARD_MARGIN);
  const scale = {
    x: boardRect.width / MAX_COLLAGE_SIZE.width,
    y: boardRect.height / MAX_COLLAGE_SIZE.height,
  };
  const drag = useSharedValue<CellDrag | null>(null);
  const layout = useDerivedValue(() =>
    getCollageLayout(liveValue.get(), MAX_COLLAGE_SIZE),
  );
  const board = useDerivedValue((): Board => ({
    previews,
    layout: layout.get(),
    scale,
    hasWatermark,
    drag: drag.get(),
  }));

  const toLayoutPoint = ({x, y}: Point): Point => {
    'worklet';
    return {x: x / scale.x, y: y / scale.y};
  };

  const pan = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(event => {
      const point = toLayoutPoint(event);
      const cell = findCell(layout.get(), point);
      if (cell) {
        drag.set({cell, point});
        scheduleOnRN(triggerTick);
      }
    })
    .onUpdate(event => {
      const cell = drag.get()?.cell;
      if (cell) {
        drag.set({cell, point: toLayoutPoint(event)});
      }
    })
    .onEnd((event, isCompleted) => {
      const cell = drag.get()?.cell;
      const target = findCell(layout.get(), toLayoutPoint(event));
      if (isCompleted && cell && target) {
        scheduleOnRN(onSwap, cell.sourcePath, target.sourcePath);
      }
      drag.set(null);
    });
  const tap = Gesture.Tap()
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(event => {
      const cell = findCell(layout.get(), toLayoutPoint(event));
      if (cell) {
        scheduleOnRN(onCrop, cell);
      }
    });

  const cells = getCollageLayout(value, MAX_COLLAGE_SIZE);
  const moveCell = (cell: CellLayout, targetIndex: number) =>
    onSwap(cell.sourcePath, (cells[targetIndex] ?? cell).sourcePath);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        role="group"
        aria-label={formatMessage(messages.title)}
        collapsable={false}
        style={getRectStyle(boardRect)}>
        <LiveCanvas input={board} draw={drawBoard} style={fillParent} />
        {cells.map((cell, index) => (
          <CellTarget
            key={cell.sourcePath}
            label={formatMessage(messages.cell, {
              photoNumber:
                previews.findIndex(
                  ({sourcePath}) => sourcePath === cell.sourcePath,
                ) + 1,
              position: index + 1,
              count: cells.length,
            })}
            rect={scaleRect(cell.rect, scale)}
            onCrop={() => onCrop(cell)}
            onMove={offset => moveCell(cell, index + offset)}
          />
        ))}
      </View>
    </GestureDetector>
  );
};
