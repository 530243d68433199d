import {useEffect, useState} from 'react';
import type {SessionConfig} from './connection';
import type {SessionManager, SessionState} from './sessionManager';

const STARTING: SessionState = {state: 'starting'};

/** Runs the session with `config` while `isActive`, and releases the camera on unmount. */
export const useSessionState = (
  sessionManager: SessionManager,
  config: SessionConfig,
  isActive: boolean,
): SessionState => {
  const [report, setReport] = useState<{
    config: SessionConfig;
    state: SessionState;
  }>({config, state: STARTING});
  if (report.config !== config) {
    setReport({config, state: STARTING});
  }

  useEffect(() => {
    sessionManager.setRequest({
      config,
      isActive,
      onStateChange: state =>
        setReport(last => (last.config === config ? {config, state} : last)),
    });
  }, [sessionManager, config, isActive]);

  useEffect(() => sessionManager.release, [sessionManager]);

  return report.state;
};
