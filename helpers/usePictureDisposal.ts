import type {SkPicture} from '@shopify/react-native-skia';
import {type DerivedValue, useAnimatedReaction} from 'react-native-reanimated';

/** Disposes each replaced picture, which would otherwise retain its images until garbage collection. */
export const usePictureDisposal = (picture: DerivedValue<SkPicture>) =>
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) {
        previous?.dispose();
      }
    },
  );
