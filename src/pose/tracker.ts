import type { PoseFrame } from '../types';
import { decodeDetection, DETECTOR_INPUT_SIZE } from './detection';
import { type InputPlan, planDetectorInput, planLandmarkInput } from './inputPlan';
import { convertToSignedRange, createTensor, type RgbImage, writeTensor } from './inputTensor';
import { decodeLandmarks, LANDMARK_INPUT_SIZE, type Pose } from './landmarks';
import { orientSize } from './orientation';
import type { CameraImage, PoseModelName, Region } from './types';

export interface PoseTracker {
  region: Region | null;
  tensors: Record<PoseModelName, RgbImage>;
}

export interface InferenceStep {
  isDone: false;
  model: PoseModelName;
  image: CameraImage;
  plan: InputPlan;
}

export type PoseStep = InferenceStep | { isDone: true; frame: PoseFrame };

export function createPoseTracker(): PoseTracker {
  'worklet';
  return {
    region: null,
    tensors: {
      detector: createTensor(DETECTOR_INPUT_SIZE),
      landmarks: createTensor(LANDMARK_INPUT_SIZE),
    },
  };
}

function finishFrame(tracker: PoseTracker, image: CameraImage, pose: Pose | null): PoseStep {
  'worklet';
  const { width, height } = orientSize(image, image);
  tracker.region = pose?.region ?? null;
  const frame = { t: image.timestampMs, aspectRatio: width / height, joints: pose?.joints ?? {} };
  return { isDone: true, frame };
}

export function startFrame(tracker: PoseTracker, image: CameraImage): PoseStep {
  'worklet';
  return tracker.region === null
    ? { isDone: false, model: 'detector', image, plan: planDetectorInput(image) }
    : { isDone: false, model: 'landmarks', image, plan: planLandmarkInput(image, tracker.region) };
}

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

export function completeStep(
  tracker: PoseTracker,
  step: InferenceStep,
  outputs: readonly Float32Array[],
): PoseStep {
  'worklet';
  const { image, plan } = step;
  if (step.model === 'detector') {
    const region = decodeDetection(outputs, plan.region);
    return region === null
      ? finishFrame(tracker, image, null)
      : { isDone: false, model: 'landmarks', image, plan: planLandmarkInput(image, region) };
  }
  const pose = decodeLandmarks(outputs, plan.region, orientSize(image, image));
  if (pose === null && tracker.region !== null) {
    tracker.region = null;
    return startFrame(tracker, image);
  }
  return finishFrame(tracker, image, pose);
}
