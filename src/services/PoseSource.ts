import type { ComponentType } from 'react';

import type { CameraPosition, PoseFrame, PreviewTransform } from '../types';
import type { Unsubscribe } from '../utils/emitter';

export type PoseSourceErrorCode = 'CAMERA_UNAVAILABLE' | 'MODEL_LOAD_FAILED' | 'INFERENCE_FAILED';

export class PoseSourceError extends Error {
  readonly code: PoseSourceErrorCode;

  constructor(code: PoseSourceErrorCode, message: string) {
    super(`${code}: ${message}`);
    this.name = 'PoseSourceError';
    this.code = code;
  }
}

export interface PosePreviewProps {
  /** Called after mount and whenever the mapping from `PoseFrame` to preview coordinates changes. */
  onTransformChange: (transform: PreviewTransform) => void;
}

/** A camera with a pose estimator. Frames that arrive during inference are dropped. */
export interface PoseSource {
  /**
   * The live image, scaled to fit entirely inside the parent view and centered.
   * It must be mounted while the source is started.
   */
  Preview: ComponentType<PosePreviewProps>;
  getAvailableCameras(): readonly CameraPosition[];
  /**
   * Loads the models, opens `camera` and resolves on the first frame. Rejects with a
   * `PoseSourceError`. A call that is superseded by `start` or `stop` resolves without a frame.
   */
  start(camera: CameraPosition): Promise<void>;
  /** Releases the camera. No frame or error is emitted until the next `start`. */
  stop(): void;
  onFrame(listener: (frame: PoseFrame) => void): Unsubscribe;
  /** Reports a failure after `start` resolved. The source is stopped when `listener` is called. */
  onError(listener: (error: PoseSourceError) => void): Unsubscribe;
}
