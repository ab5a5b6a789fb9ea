import { useEffect, useState } from 'react';

import { useServices } from '../../../context';
import type { PoseSourceError } from '../../../services';
import { useSessionController, useSessionValue } from './SessionContext';

const TICK_INTERVAL_MS = 100;

/**
 * While `isEnabled`, runs the pose source, the session timer and the wake lock.
 * Returns true once the source has started. `onError` must be stable.
 */
export function useCamera(isEnabled: boolean, onError: (error: PoseSourceError) => void): boolean {
  const { poseSource, wakeLock } = useServices();
  const { dispatch } = useSessionController();
  const camera = useSessionValue(state => state.camera);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    function handleError(error: PoseSourceError): void {
      if (isCurrent) {
        dispatch({ type: 'interrupt' });
        onError(error);
      }
    }
    const unsubscribeFrames = poseSource.onFrame(frame => dispatch({ type: 'frame', frame }));
    const unsubscribeErrors = poseSource.onError(handleError);
    const intervalId = setInterval(() => dispatch({ type: 'tick' }), TICK_INTERVAL_MS);
    wakeLock.acquire();
    poseSource.start(camera).then(() => isCurrent && setIsRunning(true), handleError);

    return () => {
      isCurrent = false;
      unsubscribeFrames();
      unsubscribeErrors();
      clearInterval(intervalId);
      wakeLock.release();
      poseSource.stop();
      setIsRunning(false);
    };
  }, [camera, dispatch, isEnabled, onError, poseSource, wakeLock]);

  return isRunning;
}
