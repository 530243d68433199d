import type {CameraVideoOutput} from 'react-native-vision-camera';
import type {
  Recording,
  RecordingEndReason,
  RecordingOptions,
} from '../../services/camera';

export interface InterruptibleRecording extends Recording {
  /** Closes the file as `stop` does, but reports `interrupted`. */
  interrupt(): void;
}

export const startRecording = async (
  videoOutput: CameraVideoOutput,
  {outputPath, maxFileSizeBytes}: RecordingOptions,
): Promise<InterruptibleRecording> => {
  // The returned object retains the recorder. Android ends a recording whose recorder is collected.
  const recorder = await videoOutput.createRecorder({
    filePath: outputPath,
    maxFileSize: maxFileSizeBytes,
  });
  let requestedReason: RecordingEndReason | null = null;
  let resolveFinished: (reason: RecordingEndReason) => void;
  const finished = new Promise<RecordingEndReason>(resolve => {
    resolveFinished = resolve;
  });

  const started = recorder.startRecording(
    (_filePath, reason) =>
      // Android also reports 'stopped' when the camera closes under the recorder.
      resolveFinished(
        reason === 'stopped' ? (requestedReason ?? 'interrupted') : 'sizeLimit',
      ),
    // iOS reports an error even when the file plays, so the file is kept.
    () => resolveFinished('interrupted'),
  );
  // On Android `started` never settles if the recording finishes before its first frame.
  await Promise.race([started, finished]);

  const requestStop = (reason: RecordingEndReason) => {
    if (requestedReason === null) {
      requestedReason = reason;
      // Rejects only if the recording has already ended, which settles `finished`.
      recorder.stopRecording().catch(() => {});
    }
  };
  return {
    finished,
    stop: () => requestStop('stopped'),
    interrupt: () => requestStop('interrupted'),
  };
};
