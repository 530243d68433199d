import {useMemo} from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type {Size} from '../../domain/geometry';
import type {CameraFeedProps} from '../../services/camera';
import type {SessionConfig} from './connection';
import type {Lens} from './lenses';
import {useLiveFrameOutput} from './useLiveFrameOutput';

export const TARGET_VIDEO_SIZE: Size = CommonResolutions.UHD_16_9;

const PHOTO_LIVE_FRAME_SIZE: Size = {width: 1080, height: 1440};
const VIDEO_LIVE_FRAME_SIZE: Size = {width: 1080, height: 1920};

/** The result changes only when the session must be reconfigured. */
export const useSessionConfig = (
  lens: Lens,
  {mode, hasAudio, liveFrame}: CameraFeedProps,
  onLiveFrameError: () => void,
): SessionConfig => {
  const previewOutput = usePreviewOutput();
  const photoOutput = usePhotoOutput({
    targetResolution: lens.photoSize,
    containerFormat: 'jpeg',
    quality: 1,
    qualityPrioritization: 'quality',
  });
  const videoOutput = useVideoOutput({
    targetResolution: TARGET_VIDEO_SIZE,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });

  // One per mode, because each new frame output starts a worklet runtime.
  const photoFrameOutput = useLiveFrameOutput(
    PHOTO_LIVE_FRAME_SIZE,
    mode === 'photo' ? liveFrame : null,
    onLiveFrameError,
  );
  const videoFrameOutput = useLiveFrameOutput(
    VIDEO_LIVE_FRAME_SIZE,
    mode === 'video' ? liveFrame : null,
    onLiveFrameError,
  );

  const photoConfig = useMemo(
    (): SessionConfig => ({
      mode: 'photo',
      lens,
      previewOutput,
      captureOutput: photoOutput,
      frameOutput: photoFrameOutput,
    }),
    [lens, previewOutput, photoOutput, photoFrameOutput],
  );
  const videoConfig = useMemo(
    (): SessionConfig => ({
      mode: 'video',
      lens,
      previewOutput,
      captureOutput: videoOutput,
      frameOutput: videoFrameOutput,
    }),
    [lens, previewOutput, videoOutput, videoFrameOutput],
  );
  return mode === 'photo' ? photoConfig : videoConfig;
};
