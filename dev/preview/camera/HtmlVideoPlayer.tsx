import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import type {VideoPlayer} from '../../../services/videoPlayer';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

export const HtmlVideoPlayer: VideoPlayer = ({
  ref,
  uri,
  isPaused,
  style,
  onProgress,
  onEnd,
  onError,
}) => {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seekTo: positionMs => {
      if (videoRef.current) {
        videoRef.current.currentTime = positionMs / 1000;
      }
    },
  }));

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // `play` rejects when a pause overtakes it. The error event reports real failures.
      videoRef.current?.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        muted
        playsInline
        style={VIDEO_STYLE}
        onTimeUpdate={event =>
          onProgress(event.currentTarget.currentTime * 1000)
        }
        onEnded={() => onEnd()}
        onError={() => onError()}
      />
    </View>
  );
};
