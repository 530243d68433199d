import {
  Canvas,
  createPicture,
  Picture,
  type SkCanvas,
} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  type DerivedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

interface Props<Input> {
  input: DerivedValue<Input>;
  /** A worklet. It runs on the UI runtime whenever `input` changes. */
  draw(canvas: SkCanvas, input: Input): void;
  style: StyleProp<ViewStyle>;
}

/** A Skia canvas that follows a gesture without a React render. */
export const LiveCanvas = <Input,>({input, draw, style}: Props<Input>) => {
  const emptyPicture = useMemo(() => createPicture(() => {}), []);
  const picture = useSharedValue(emptyPicture);
  const hasDrawn = useSharedValue(false);

  // A picture keeps its images in memory, so none is left to the garbage collector.
  useAnimatedReaction(
    () => input.get(),
    currentInput => {
      const previousPicture = picture.get();
      picture.set(createPicture(canvas => draw(canvas, currentInput)));
      // The canvas can still be reading `emptyPicture` on the JS thread.
      if (hasDrawn.get()) {
        previousPicture.dispose();
      }
      hasDrawn.set(true);
    },
    [input, draw],
  );
  useEffect(
    () => () =>
      scheduleOnUI(() => {
        picture.get().dispose();
      }),
    [picture],
  );

  // New children would make the canvas read `picture` on the JS thread, racing its disposal.
  const content = useMemo(() => <Picture picture={picture} />, [picture]);
  return (
    <Canvas colorSpace="srgb" style={style}>
      {content}
    </Canvas>
  );
};
