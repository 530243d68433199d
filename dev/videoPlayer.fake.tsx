import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {VideoPlayerProps} from '../services/videoPlayer';

/** Plays nothing. A test reads this view's props and calls its handlers. */
export const FakeVideoPlayer = ({ref, ...props}: VideoPlayerProps) => {
  useImperativeHandle(ref, () => ({seekTo: props.onProgress}));
  return <View testID="video-player" {...props} />;
};
