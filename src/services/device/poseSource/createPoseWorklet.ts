import type { Frame } from 'react-native-vision-camera';

import {
  type CameraImage,
  completeStep,
  createPoseTracker,
  type PoseTracker,
  prepareInput,
  startFrame,
} from '../../../pose';
import type { PoseFrame, QuarterTurnDegrees } from '../../../types';
import type { InferenceResources } from './inferenceResources';

/** One frame interval at 30 fps. A frame that waited longer has a newer frame queued behind it. */
const MAX_QUEUE_DELAY_MS = 34;
/** An upper bound for the native work between two frames, which the worklet cannot measure. */
const DISPATCH_OVERHEAD_MS = 2;

interface PoseWorkletOptions {
  sessionId: number;
  resources: InferenceResources;
  /** A worklets-core shared value with the clockwise rotation that makes a buffer upright. */
  bufferRotation: { value: QuarterTurnDegrees };
  isMirrored: boolean;
  timestampUnitsPerMs: number;
  /** Runs on the JavaScript thread. Receives a `PoseFrame` as JSON. */
  sendFrame: (json: string) => void;
  /** Runs on the JavaScript thread. */
  sendError: (message: string) => void;
}

interface TrackingState {
  key: string;
  tracker: PoseTracker;
  /** The estimated time at which the last inference ended, on the camera's clock. */
  inferenceEndMs: number;
}

/** The worklet runtime's global object. Captured objects are copies, so state is kept here. */
interface WorkletGlobal {
  performance: { now(): number };
  poseTrackingState?: TrackingState;
}

function getWorkletGlobal(): WorkletGlobal {
  'worklet';
  return globalThis as unknown as WorkletGlobal;
}

/** Returns a new state for a new session or rotation, since the tracked region is then invalid. */
function getTrackingState(sessionId: number, rotationDegrees: QuarterTurnDegrees): TrackingState {
  'worklet';
  const workletGlobal = getWorkletGlobal();
  const key = `${sessionId}/${rotationDegrees}`;
  if (workletGlobal.poseTrackingState?.key !== key) {
    workletGlobal.poseTrackingState = { key, tracker: createPoseTracker(), inferenceEndMs: 0 };
  }
  return workletGlobal.poseTrackingState;
}

function estimatePose(
  { models, resizers }: InferenceResources,
  tracker: PoseTracker,
  frame: Frame,
  image: CameraImage,
): PoseFrame {
  'worklet';
  let step = startFrame(tracker, image);
  while (!step.isDone) {
    const request = step.plan.resize;
    const { resize } = resizers[request.resizerIndex];
    const pixels = resize(frame, {
      crop: request.crop,
      scale: request.scale,
      rotation: `${request.rotationDegrees}deg`,
      mirror: request.isMirrored,
      pixelFormat: 'rgb',
      dataType: 'float32',
    });
    const outputs = models[step.model].runSync([prepareInput(tracker, step, pixels)]);
    step = completeStep(tracker, step, outputs as Float32Array[]);
  }
  return step.frame;
}

/** Returns the frame processor worklet, which sends one `PoseFrame` per frame that is not late. */
export function createPoseWorklet(options: PoseWorkletOptions): (frame: Frame) => void {
  return frame => {
    'worklet';
    try {
      const rotationDegrees = options.bufferRotation.value;
      const state = getTrackingState(options.sessionId, rotationDegrees);
      const timestampMs = frame.timestamp / options.timestampUnitsPerMs;
      // Android queues the frames that arrive during inference.
      const queueDelayMs = Math.max(state.inferenceEndMs - timestampMs, 0);
      if (queueDelayMs > MAX_QUEUE_DELAY_MS) {
        return;
      }

      const clock = getWorkletGlobal().performance;
      const startMs = clock.now();
      const poseFrame = estimatePose(options.resources, state.tracker, frame, {
        width: frame.width,
        height: frame.height,
        rotationDegrees,
        isMirrored: options.isMirrored,
        timestampMs,
      });
      options.sendFrame(JSON.stringify(poseFrame));
      const durationMs = clock.now() - startMs + DISPATCH_OVERHEAD_MS;
      state.inferenceEndMs = timestampMs + queueDelayMs + durationMs;
    } catch (error) {
      // VisionCamera treats an uncaught error as fatal.
      options.sendError(String(error));
    }
  };
}
