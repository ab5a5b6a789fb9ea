import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import {
  createFrameProcessor,
  type Orientation,
  type ReadonlyFrameProcessor,
} from 'react-native-vision-camera';
import { useSharedValue, Worklets } from 'react-native-worklets-core';

import { calculateBufferRotation, hasMirroredBuffers } from './cameraOrientation';
import type { CaptureSession } from './CaptureSession';
import { createPoseWorklet } from './createPoseWorklet';

const NANOSECONDS_PER_MS = 1e6;

/** Returns one frame processor per `session`, which follows changes of `phoneOrientation`. */
export function usePoseFrameProcessor(
  session: CaptureSession,
  phoneOrientation: Orientation,
): ReadonlyFrameProcessor {
  const rotationDegrees = calculateBufferRotation(session.device, phoneOrientation);
  const bufferRotation = useSharedValue(rotationDegrees);

  useEffect(() => {
    bufferRotation.value = rotationDegrees;
  }, [bufferRotation, rotationDegrees]);

  return useMemo(() => {
    const worklet = createPoseWorklet({
      sessionId: session.id,
      resources: session.resources,
      bufferRotation,
      isMirrored: hasMirroredBuffers(session.device),
      timestampUnitsPerMs: Platform.OS === 'android' ? NANOSECONDS_PER_MS : 1,
      sendFrame: Worklets.createRunOnJS((json: string) => session.onFrame(JSON.parse(json))),
      sendError: Worklets.createRunOnJS((message: string) =>
        session.onFailure('INFERENCE_FAILED', message),
      ),
    });
    return createFrameProcessor(worklet);
  }, [bufferRotation, session]);
}
