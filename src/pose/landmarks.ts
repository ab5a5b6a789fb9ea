import type { JointName, Point, Point3D, PoseFrame, Size } from '../types';
import { calculateSigmoid, selectOutput } from './modelOutputs';
import { createBodyRegion, mapPointToImage, rotatePoint } from './region';
import type { Region } from './types';

export const LANDMARK_INPUT_SIZE = 256;

export const LANDMARK_COUNT = 39;
/** x, y and z in input pixels, the visibility logit and the presence logit. */
const VALUES_PER_LANDMARK = 5;
const VISIBILITY_OFFSET = 3;
const VALUES_PER_WORLD_POINT = 3;
export const HIP_CENTER_INDEX = 33;
export const SCALE_POINT_INDEX = 34;
const MIN_POSE_PRESENCE = 0.5;

export interface Pose {
  joints: PoseFrame['joints'];
  /** The region that fits the body, for the next inference. */
  region: Region;
}

/** A function rather than a constant, because a worklet reads captured objects through a proxy. */
export function getLandmarkIndices(): [JointName, number][] {
  'worklet';
  return [
    ['nose', 0],
    ['leftShoulder', 11],
    ['rightShoulder', 12],
    ['leftElbow', 13],
    ['rightElbow', 14],
    ['leftWrist', 15],
    ['rightWrist', 16],
    ['leftHip', 23],
    ['rightHip', 24],
    ['leftKnee', 25],
    ['rightKnee', 26],
    ['leftAnkle', 27],
    ['rightAnkle', 28],
  ];
}

function readImagePoint(landmarks: Float32Array, index: number, inputRegion: Region): Point {
  'worklet';
  const offset = index * VALUES_PER_LANDMARK;
  return mapPointToImage(
    landmarks[offset] / LANDMARK_INPUT_SIZE,
    landmarks[offset + 1] / LANDMARK_INPUT_SIZE,
    inputRegion,
  );
}

function readWorldPoint(worldPoints: Float32Array, index: number, inputRegion: Region): Point3D {
  'worklet';
  const offset = index * VALUES_PER_WORLD_POINT;
  const { x, y } = rotatePoint(
    worldPoints[offset],
    worldPoints[offset + 1],
    inputRegion.angleRadians,
  );
  return { x, y, z: worldPoints[offset + 2] };
}

/** Returns the pose in `inputRegion`, or null when the region contains no body. */
export function decodeLandmarks(
  outputs: readonly Float32Array[],
  inputRegion: Region,
  imageSize: Size,
): Pose | null {
  'worklet';
  if (selectOutput(outputs, 1)[0] < MIN_POSE_PRESENCE) {
    return null;
  }

  const landmarks = selectOutput(outputs, LANDMARK_COUNT * VALUES_PER_LANDMARK);
  const worldPoints = selectOutput(outputs, LANDMARK_COUNT * VALUES_PER_WORLD_POINT);
  const joints: PoseFrame['joints'] = {};
  for (const [name, index] of getLandmarkIndices()) {
    const point = readImagePoint(landmarks, index, inputRegion);
    joints[name] = {
      x: point.x / imageSize.width,
      y: point.y / imageSize.height,
      c: calculateSigmoid(landmarks[index * VALUES_PER_LANDMARK + VISIBILITY_OFFSET]),
      world: readWorldPoint(worldPoints, index, inputRegion),
    };
  }
  const region = createBodyRegion(
    readImagePoint(landmarks, HIP_CENTER_INDEX, inputRegion),
    readImagePoint(landmarks, SCALE_POINT_INDEX, inputRegion),
  );
  return { joints, region };
}
