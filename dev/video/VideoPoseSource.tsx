import { type ReactElement, useEffect } from 'react';

import { type PosePreviewProps, type PoseSource, PoseSourceError } from '../../src/services';
import type { PoseFrame } from '../../src/types';
import { createEmitter } from '../../src/utils/emitter';
import { streamPoseFrames } from './streamPoseFrames';
import { openVideoInput, type VideoInput } from './videoInput';

/** Long enough for framing and the countdown. */
const FIRST_FRAME_HOLD_MS = 5000;
const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%' } as const;

function createVideoElement(isMirrored: boolean): HTMLVideoElement {
  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.preload = 'auto';
  Object.assign(video.style, FILL_PARENT, {
    objectFit: 'contain',
    scale: isMirrored ? '-1 1' : '1',
  });
  return video;
}

function convertError(error: unknown): PoseSourceError {
  return error instanceof PoseSourceError
    ? error
    : new PoseSourceError('CAMERA_UNAVAILABLE', String(error));
}

/** Runs the shipped models in the browser, on the webcam or on a video file. */
export function createVideoPoseSource(input: VideoInput): PoseSource {
  const isWebcam = input === 'webcam';
  const video = createVideoElement(isWebcam);
  const frames = createEmitter<PoseFrame>();
  const errors = createEmitter<PoseSourceError>();
  let controller = new AbortController();

  function attachVideo(container: HTMLDivElement | null): void {
    container?.append(video);
  }

  function Preview({ onTransformChange }: PosePreviewProps): ReactElement {
    useEffect(() => {
      onTransformChange({ isMirrored: isWebcam, rotationDegrees: 0 });
    }, [onTransformChange]);
    return <div ref={attachVideo} style={FILL_PARENT} />;
  }

  function schedulePlayback(signal: AbortSignal): void {
    const timeoutId = setTimeout(() => video.play(), FIRST_FRAME_HOLD_MS);
    signal.addEventListener('abort', () => clearTimeout(timeoutId));
  }

  async function emitFrames(signal: AbortSignal, onFrame: () => void): Promise<void> {
    await openVideoInput(video, input, signal);
    for await (const frame of streamPoseFrames(video)) {
      signal.throwIfAborted();
      onFrame();
      frames.emit(frame);
    }
  }

  function stop(): void {
    controller.abort();
  }

  function start(): Promise<void> {
    stop();
    controller = new AbortController();
    const { signal } = controller;
    let hasStarted = false;

    return new Promise((resolve, reject) => {
      emitFrames(signal, () => {
        if (!hasStarted && !isWebcam) {
          schedulePlayback(signal);
        }
        hasStarted = true;
        resolve();
      }).catch((error: unknown) => {
        if (signal.aborted) {
          resolve();
          return;
        }
        stop();
        const reportError = hasStarted ? errors.emit : reject;
        reportError(convertError(error));
      });
    });
  }

  return {
    Preview,
    getAvailableCameras: () => [isWebcam ? 'front' : 'rear'],
    start,
    stop,
    onFrame: frames.subscribe,
    onError: errors.subscribe,
  };
}
