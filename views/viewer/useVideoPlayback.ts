import {useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {MediaItem} from '../../domain/media';
import {useScreen} from '../../helpers/screen';
import {useIsForeground} from '../../helpers/useIsForeground';
import type {VideoPlayerControls} from '../../services/videoPlayer';

/**
 * The playback state of the current item. The video that opened the Viewer
 * starts at once. After an interruption, playback waits for Play.
 */
export const useVideoPlayback = (item: MediaItem, isEnabled: boolean) => {
  const {isVisible} = useScreen();
  const isForeground = useIsForeground();
  const playerRef = useRef<VideoPlayerControls>(null);
  const positionMs = useSharedValue(0);
  const [playingId, setPlayingId] = useState<string | null>(item.id);
  const [isScrubbing, setIsScrubbing] = useState(false);

  const isPlaying =
    playingId === item.id && isEnabled && isVisible && isForeground;
  if (playingId !== null && !isPlaying) {
    setPlayingId(null);
  }
  useEffect(() => positionMs.set(0), [item.id, positionMs]);

  const seekTo = (targetMs: number) => playerRef.current?.seekTo(targetMs);

  return {
    isPlaying,
    positionMs,
    seekTo,
    setIsScrubbing,
    togglePlayback: () => setPlayingId(isPlaying ? null : item.id),
    playerProps: {
      ref: playerRef,
      isPaused: !isPlaying || isScrubbing,
      onProgress: (progressMs: number) => {
        if (!isScrubbing) {
          positionMs.set(progressMs);
        }
      },
      onEnd: () => {
        if (!isScrubbing) {
          setPlayingId(null);
          positionMs.set(0);
          seekTo(0);
        }
      },
    },
  };
};

export type VideoPlayback = ReturnType<typeof useVideoPlayback>;
