import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface VideoPlayerControls {
  seekTo(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerControls>;
  uri: string;
  isPaused: boolean;
  style?: StyleProp<ViewStyle>;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}

/** Shows the whole picture inside its bounds, without controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
