import {useImperativeHandle, useMemo, useRef} from 'react';
import Video, {type VideoRef, ViewType} from 'react-native-video';
import type {VideoPlayerProps} from '../services/videoPlayer';

const PROGRESS_INTERVAL_MS = 100;

export const VideoPlayer = ({
  ref,
  uri,
  isPaused,
  style,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) => {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);

  useImperativeHandle(ref, () => ({
    seekTo: positionMs => videoRef.current?.seek(positionMs / 1000, 0),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      style={style}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Android's default SurfaceView lags behind the pager's transforms.
      viewType={ViewType.TEXTURE}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({currentTime}) => onProgress(currentTime * 1000)}
      onEnd={() => onEnd()}
      onError={() => onError()}
    />
  );
};
