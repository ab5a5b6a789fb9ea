import { type ReactElement, useSyncExternalStore } from 'react';

import { CAMERA_POSITIONS, type CameraPosition, type PoseFrame } from '../../../types';
import { createEmitter } from '../../../utils/emitter';
import {
  type PosePreviewProps,
  type PoseSource,
  PoseSourceError,
  type PoseSourceErrorCode,
} from '../../PoseSource';
import { findCameraDevice } from './cameraDevices';
import type { CaptureSession } from './CaptureSession';
import { CaptureView } from './CaptureView';
import { type InferenceResources, loadInferenceResources } from './inferenceResources';

/** iOS reports no error when another app holds the camera; it delivers no frames. */
const FIRST_FRAME_TIMEOUT_MS = 8000;

/** Shared by all sources, because they share the frame processor runtime and its state. */
let nextSessionId = 1;

interface PendingStart {
  resolve: () => void;
  reject: (error: PoseSourceError) => void;
}

export function createPoseSource(): PoseSource {
  const frames = createEmitter<PoseFrame>();
  const errors = createEmitter<PoseSourceError>();
  const sessionChanges = createEmitter<void>();
  let resourcesPromise: Promise<InferenceResources> | null = null;
  let session: CaptureSession | null = null;
  /** Replaced by `stop`, which invalidates the callbacks of every earlier session. */
  let currentSessionId = 0;
  let pendingStart: PendingStart | null = null;
  let firstFrameTimer: ReturnType<typeof setTimeout>;

  function setSession(nextSession: CaptureSession | null): void {
    session = nextSession;
    sessionChanges.emit();
  }

  function resolvePendingStart(): void {
    clearTimeout(firstFrameTimer);
    pendingStart?.resolve();
    pendingStart = null;
  }

  function stop(): void {
    currentSessionId = nextSessionId++;
    resolvePendingStart();
    setSession(null);
  }

  function handleFrame(sessionId: number, frame: PoseFrame): void {
    if (sessionId === currentSessionId) {
      resolvePendingStart();
      frames.emit(frame);
    }
  }

  function handleFailure(sessionId: number, code: PoseSourceErrorCode, message: string): void {
    if (sessionId === currentSessionId) {
      const reportError = pendingStart?.reject ?? errors.emit;
      pendingStart = null;
      stop();
      reportError(new PoseSourceError(code, message));
    }
  }

  function openCamera(id: number, camera: CameraPosition, resources: InferenceResources): void {
    if (id !== currentSessionId) {
      return;
    }
    const device = findCameraDevice(camera);
    if (device === undefined) {
      handleFailure(id, 'CAMERA_UNAVAILABLE', `The device has no ${camera} camera.`);
      return;
    }
    firstFrameTimer = setTimeout(() => {
      handleFailure(id, 'CAMERA_UNAVAILABLE', `No frame within ${FIRST_FRAME_TIMEOUT_MS} ms.`);
    }, FIRST_FRAME_TIMEOUT_MS);
    setSession({
      id,
      device,
      resources,
      onFrame: frame => handleFrame(id, frame),
      onFailure: (code, message) => handleFailure(id, code, message),
    });
  }

  function start(camera: CameraPosition): Promise<void> {
    stop();
    const sessionId = currentSessionId;
    resourcesPromise ??= loadInferenceResources();
    resourcesPromise.then(
      resources => openCamera(sessionId, camera, resources),
      (error: unknown) => {
        resourcesPromise = null;
        handleFailure(sessionId, 'MODEL_LOAD_FAILED', String(error));
      },
    );
    return new Promise((resolve, reject) => {
      pendingStart = { resolve, reject };
    });
  }

  function Preview(props: PosePreviewProps): ReactElement | null {
    const activeSession = useSyncExternalStore(sessionChanges.subscribe, () => session);
    // A native view per session keeps the previous camera's frames out of the new frame processor.
    return (
      activeSession && <CaptureView key={activeSession.id} session={activeSession} {...props} />
    );
  }

  return {
    Preview,
    getAvailableCameras: () =>
      CAMERA_POSITIONS.filter(camera => findCameraDevice(camera) !== undefined),
    start,
    stop,
    onFrame: frames.subscribe,
    onError: errors.subscribe,
  };
}
