import type { PoseFrame } from '../types';
import { decodeDetection, DETECTOR_INPUT_SIZE } from './detection';
import { type InputPlan, planDetectorInput, planLandmarkInput } from './inputPlan';
import { convertToSignedRange, createTensor, type RgbImage, writeTensor } from './inputTensor';
import { decodeLandmarks, LANDMARK_INPUT_SIZE, type Pose } from './landmarks';
import { orientSize } from './orientation';
import type { CameraImage, PoseModelName } from './types';
import { hasPoseJumped, isPoseUncertain, selectPose } from './verification';

/** A verification costs two more inferences, so a dim scene must not cause one on every frame. */
const VERIFICATION_INTERVAL_MS = 1500;
const VERIFICATION_INTERVAL_AFTER_JUMP_MS = 200;

/** The mutable state for one sequence of images with the same size and orientation. */
export interface PoseTracker {
  previousPose: Pose | null;
  nextVerificationMs: number;
  tensors: Record<PoseModelName, RgbImage>;
}

/** A request to resize `image` by `plan.resize` and to run `model` on the result. */
interface InferenceStep {
  isDone: false;
  /** `track` follows the previous pose, `detect` finds a body, and `acquire` reads that body. */
  stage: 'track' | 'detect' | 'acquire';
  model: PoseModelName;
  plan: InputPlan;
  image: CameraImage;
  /** The result of the `track` stage, while the later stages verify it. */
  trackedPose: Pose | null;
}

type PoseStep = InferenceStep | { isDone: true; frame: PoseFrame };

export function createPoseTracker(): PoseTracker {
  'worklet';
  return {
    previousPose: null,
    nextVerificationMs: Number.NEGATIVE_INFINITY,
    tensors: {
      detector: createTensor(DETECTOR_INPUT_SIZE),
      landmarks: createTensor(LANDMARK_INPUT_SIZE),
    },
  };
}

function createDetectStep(image: CameraImage, trackedPose: Pose | null): InferenceStep {
  'worklet';
  const plan = planDetectorInput(image);
  return { isDone: false, stage: 'detect', model: 'detector', plan, image, trackedPose };
}

function finishFrame(tracker: PoseTracker, image: CameraImage, pose: Pose | null): PoseStep {
  'worklet';
  tracker.previousPose = pose;
  const { width, height } = orientSize(image, image);
  const frame = { t: image.timestampMs, aspectRatio: width / height, joints: pose?.joints ?? {} };
  return { isDone: true, frame };
}

function completeTrackStage(tracker: PoseTracker, image: CameraImage, pose: Pose | null): PoseStep {
  'worklet';
  if (pose === null) {
    return createDetectStep(image, null);
  }
  const hasJumped = tracker.previousPose !== null && hasPoseJumped(tracker.previousPose, pose);
  const isDue = image.timestampMs >= tracker.nextVerificationMs;
  if (hasJumped || (isDue && isPoseUncertain(pose))) {
    const intervalMs = hasJumped ? VERIFICATION_INTERVAL_AFTER_JUMP_MS : VERIFICATION_INTERVAL_MS;
    tracker.nextVerificationMs = image.timestampMs + intervalMs;
    return createDetectStep(image, pose);
  }
  return finishFrame(tracker, image, pose);
}

/**
 * Returns the first step for `image`. Until a step is done, the caller resizes the image, runs the
 * model on the result of `prepareInput` and passes the outputs to `completeStep`.
 */
export function startFrame(tracker: PoseTracker, image: CameraImage): PoseStep {
  'worklet';
  if (tracker.previousPose === null) {
    return createDetectStep(image, null);
  }
  const plan = planLandmarkInput(image, tracker.previousPose.region);
  return { isDone: false, stage: 'track', model: 'landmarks', plan, image, trackedPose: null };
}

/** Returns the model's input for `pixels`, the resizer's output. The array is reused. */
export function prepareInput(
  tracker: PoseTracker,
  step: InferenceStep,
  pixels: Float32Array,
): Float32Array {
  'worklet';
  const tensor = tracker.tensors[step.model];
  writeTensor(tensor, step.plan, pixels);
  if (step.model === 'detector') {
    convertToSignedRange(tensor.values);
  }
  return tensor.values;
}

/** Returns the step after `step`. `outputs` may be in any order and are not retained. */
export function completeStep(
  tracker: PoseTracker,
  step: InferenceStep,
  outputs: readonly Float32Array[],
): PoseStep {
  'worklet';
  const { stage, image, plan, trackedPose } = step;
  if (stage === 'detect') {
    const region = decodeDetection(outputs, plan.region);
    return region === null
      ? finishFrame(tracker, image, trackedPose)
      : { ...step, stage: 'acquire', model: 'landmarks', plan: planLandmarkInput(image, region) };
  }
  const pose = decodeLandmarks(outputs, plan.region, orientSize(image, image));
  return stage === 'track'
    ? completeTrackStage(tracker, image, pose)
    : finishFrame(tracker, image, selectPose(trackedPose, pose));
}
