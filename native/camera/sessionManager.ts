import {type CameraSession, VisionCamera} from 'react-native-vision-camera';
import type {Size} from '../../domain/geometry';
import {createSerialQueue} from '../../domain/serialQueue';
import {createConnection, type SessionConfig} from './connection';
import type {LensControls} from './lensControls';

export type SessionState =
  | {state: 'starting' | 'error'}
  | {state: 'ready'; hasFrameOutput: boolean; resolution: Size | undefined};

export interface SessionRequest {
  config: SessionConfig;
  isActive: boolean;
  onStateChange(state: SessionState): void;
}

/** A photo or a recording in progress. The session is not stopped or reconfigured until it has finished. */
export interface Capture {
  finished: Promise<unknown>;
  interrupt?(): void;
}

/**
 * Owns the current session and runs its operations in order. Two sessions would race:
 * on Android, configuring any session unbinds the outputs of all.
 */
export const createSessionManager = (lensControls: LensControls) => {
  const enqueue = createSerialQueue();
  let session: CameraSession | null = null;
  let request: SessionRequest | null = null;
  let applied: {config: SessionConfig; hasFrameOutput: boolean} | null = null;
  const captures = new Set<Capture>();

  const interruptCaptures = () =>
    captures.forEach(capture => capture.interrupt?.());

  const finishCaptures = () => {
    interruptCaptures();
    return Promise.allSettled([...captures].map(({finished}) => finished));
  };

  const handleRunning = () => {
    if (applied && applied.config === request?.config) {
      lensControls.applySettings();
      request.onStateChange({
        state: 'ready',
        hasFrameOutput: applied.hasFrameOutput,
        resolution: applied.config.captureOutput.currentResolution,
      });
    }
  };

  // The system resumes the session by itself when an interruption ends.
  const handleInterruption = (reason: string) => {
    interruptCaptures();
    if (reason !== 'audio-device-in-use-by-another-client') {
      request?.onStateChange({state: 'starting'});
    }
  };

  // Android can reject a stream combination after `configure` has resolved.
  const handleError = () => {
    const canDropFrameOutput = applied?.hasFrameOutput;
    applied = null;
    interruptCaptures();
    if (canDropFrameOutput) {
      request?.onStateChange({state: 'starting'});
      scheduleRequest(false);
    } else {
      request?.onStateChange({state: 'error'});
    }
  };

  const getSession = async () => {
    if (!session) {
      session = await VisionCamera.createCameraSession(false);
      session.addOnStartedListener(handleRunning);
      session.addOnInterruptionEndedListener(handleRunning);
      session.addOnInterruptionStartedListener(handleInterruption);
      session.addOnErrorListener(handleError);
    }
    return session;
  };

  const configure = async (
    config: SessionConfig,
    hasFrameOutput: boolean,
  ): Promise<void> => {
    const cameraSession = await getSession();
    try {
      const [controller] = await cameraSession.configure(
        [createConnection(config, hasFrameOutput)],
        {allowHapticsAndSystemSoundsPlayback: true},
      );
      if (!controller) {
        throw new Error(`No controller for camera "${config.lens.device.id}"`);
      }
      lensControls.attach(controller, config.lens);
      applied = {config, hasFrameOutput};
    } catch (error) {
      // Android never drops an output that the device cannot run beside the others.
      if (!hasFrameOutput) {
        throw error;
      }
      await configure(config, false);
    }
  };

  const detach = () => {
    lensControls.detach();
    applied = null;
  };

  // An Android session never starts again once its activity is destroyed, which unmounts the feed.
  const releaseSession = async () => {
    await finishCaptures();
    detach();
    const releasedSession = session;
    session = null;
    await releasedSession?.stop();
    await releasedSession?.configure([]);
  };

  const applyRequest = async (
    target: SessionRequest,
    hasFrameOutput: boolean,
  ) => {
    if (!target.isActive) {
      await finishCaptures();
      await session?.stop();
      return;
    }
    if (applied?.config !== target.config) {
      await finishCaptures();
      detach();
      await configure(target.config, hasFrameOutput);
    }
    if (target === request) {
      await session?.start();
      handleRunning();
    }
  };

  const scheduleRequest = (hasFrameOutput: boolean) => {
    const target = request;
    enqueue(async () => {
      if (target && target === request) {
        await applyRequest(target, hasFrameOutput);
      }
    }).catch(() => target?.onStateChange({state: 'error'}));
  };

  return {
    /** A request that is superseded before its turn is skipped. */
    setRequest: (nextRequest: SessionRequest) => {
      request = nextRequest;
      scheduleRequest(true);
    },

    /** Closes the camera. The next request creates a new session. */
    release: () => {
      request = null;
      enqueue(releaseSession);
    },

    /** Calls `start` after the operations already queued. Captures may overlap one another. */
    startCapture: <Started extends Capture>(
      start: (config: SessionConfig) => Started | Promise<Started>,
    ): Promise<Started> => {
      const target = request;
      return enqueue(async () => {
        if (!target?.isActive || applied?.config !== target.config) {
          throw new Error('Cannot capture: the camera is not running');
        }
        const capture = await start(target.config);
        const removeCapture = () => captures.delete(capture);
        captures.add(capture);
        capture.finished.then(removeCapture, removeCapture);
        return capture;
      });
    },
  };
};

export type SessionManager = ReturnType<typeof createSessionManager>;
