import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {ScreenParams} from '../../services/screens';
import {revealItem} from '../../store/gallery';
import {useAppDispatch} from '../../store/hooks';
import {CurrentItem} from './CurrentItem';

export const Viewer = ({itemId}: ScreenParams['Viewer']) => {
  const dispatch = useAppDispatch();
  const {size, onLayout} = useLayoutSize();

  // This runs before the first layout, so the content mounts with `itemId` current.
  useLayoutEffect(() => {
    dispatch(revealItem(itemId));
  }, [dispatch, itemId]);

  return (
    <View style={styles.screen} onLayout={onLayout}>
      {size && <CurrentItem screenSize={size} />}
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});
