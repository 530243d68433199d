import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../domain/geometry';

/** Pass `onLayout` to a view. `size` is null until that view has a non-empty layout. */
export const useLayoutSize = () => {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : {width, height},
      );
    }
  }, []);
  return {size, onLayout};
};
