import {
  type CameraFrameOutput,
  type CameraOutputConfiguration,
  type CameraPhotoOutput,
  type CameraPreviewOutput,
  type CameraSessionConnection,
  type CameraVideoOutput,
  CommonDynamicRanges,
} from 'react-native-vision-camera';
import type {Lens} from './lenses';

/** Everything whose change requires the session to be reconfigured. */
export type SessionConfig = {
  lens: Lens;
  previewOutput: CameraPreviewOutput;
  frameOutput: CameraFrameOutput;
} & (
  | {mode: 'photo'; captureOutput: CameraPhotoOutput}
  | {mode: 'video'; captureOutput: CameraVideoOutput}
);

export const createConnection = (
  {lens, captureOutput, previewOutput, frameOutput}: SessionConfig,
  hasFrameOutput: boolean,
): CameraSessionConnection => {
  const outputs: CameraOutputConfiguration[] = [
    {output: captureOutput, mirrorMode: 'off'},
    {output: previewOutput, mirrorMode: 'auto'},
  ];
  if (hasFrameOutput) {
    // 'auto' never sets `Frame.isMirrored`.
    const mirrorMode = lens.position === 'front' ? 'on' : 'off';
    outputs.push({output: frameOutput, mirrorMode});
  }
  return {
    input: lens.device,
    outputs,
    constraints: [
      // In priority order. The frame output has no bias: on iOS it would favor a smaller format.
      {resolutionBias: captureOutput},
      {resolutionBias: previewOutput},
      // Without this iOS delivers Display P3 frames, which Skia reads as sRGB.
      {videoDynamicRange: CommonDynamicRanges.ANY_SDR},
      // Stabilization crops the recording, which would then differ from the guide.
      {videoStabilizationMode: 'off'},
    ],
  };
};
