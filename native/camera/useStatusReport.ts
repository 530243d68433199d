import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {toPortraitSize} from '../../domain/lenses';
import type {CameraFeedProps, CameraStatus} from '../../services/camera';
import type {Lens} from './lenses';
import type {SessionState} from './sessionManager';
import {TARGET_VIDEO_SIZE} from './useSessionConfig';

/** Calls `onStatusChange` when the status changes, and `onLiveFrameError` when frames are needed but not attached. */
export const useStatusReport = (
  session: SessionState,
  props: CameraFeedProps & {lens: Lens; canFlip: boolean},
) => {
  const {lens, canFlip, mode, liveFrame} = props;
  const {state} = session;
  const targetSize = mode === 'photo' ? lens.photoSize : TARGET_VIDEO_SIZE;
  const {width, height} = toPortraitSize(
    (state === 'ready' && session.resolution) || targetSize,
  );
  const status = useMemo((): CameraStatus => {
    if (state !== 'ready') {
      return {state};
    }
    const {hasFlash, hasTorch} = lens.device;
    const frameSize = {width, height};
    return {
      state,
      lens: {lensFocalMm: lens.focalMm, frameSize, hasFlash, hasTorch, canFlip},
    };
  }, [state, lens, width, height, canFlip]);

  const [reportedStatus, setReportedStatus] = useState<CameraStatus>();
  const reportStatus = useEffectEvent(props.onStatusChange);
  useEffect(() => {
    reportStatus(status);
    setReportedStatus(status);
  }, [status]);

  // One render after the status, so that the parent attributes the error to the new lens.
  const isFrameOutputMissing =
    liveFrame !== null &&
    reportedStatus === status &&
    state === 'ready' &&
    !session.hasFrameOutput;
  const reportLiveFrameError = useEffectEvent(props.onLiveFrameError);
  useEffect(() => {
    if (isFrameOutputMissing) {
      reportLiveFrameError();
    }
  }, [isFrameOutputMissing]);
};
