import type { JointName, Point, Point3D, PoseFrame, Size } from '../types';
import { HEATMAP_CELL_COUNT, refinePoint } from './heatmap';
import { calculateSigmoid, selectOutput } from './modelOutputs';
import { createBodyRegion, fitBounds, mapPointToImage, rotatePoint } from './region';
import type { BodyRegion, Region } from './types';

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
  /** The positions of `joints` in image pixels. */
  points: Point[];
  /** The probability that the input contains a body. */
  presence: number;
  /** The region that fits the body, for the next inference. */
  region: BodyRegion;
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

/** Returns the landmark of each channel in the shipped model's heatmap. */
export function getHeatmapLandmarkIndices(): number[] {
  'worklet';
  const jointIndices = getLandmarkIndices().map(entry => entry[1]);
  return jointIndices.concat(HIP_CENTER_INDEX, SCALE_POINT_INDEX);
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
  const presence = selectOutput(outputs, 1)[0];
  if (presence < MIN_POSE_PRESENCE) {
    return null;
  }

  const landmarks = selectOutput(outputs, LANDMARK_COUNT * VALUES_PER_LANDMARK);
  const heatmapLandmarks = getHeatmapLandmarkIndices();
  const heatmap = selectOutput(outputs, heatmapLandmarks.length * HEATMAP_CELL_COUNT);
  const worldPoints = selectOutput(outputs, LANDMARK_COUNT * VALUES_PER_WORLD_POINT);
  const readImagePoint = (landmarkIndex: number): Point => {
    const offset = landmarkIndex * VALUES_PER_LANDMARK;
    const regressed = {
      x: landmarks[offset] / LANDMARK_INPUT_SIZE,
      y: landmarks[offset + 1] / LANDMARK_INPUT_SIZE,
    };
    const { x, y } = refinePoint(regressed, heatmap, heatmapLandmarks.indexOf(landmarkIndex));
    return mapPointToImage(x, y, inputRegion);
  };

  const joints: PoseFrame['joints'] = {};
  const points: Point[] = [];
  for (const [name, index] of getLandmarkIndices()) {
    const point = readImagePoint(index);
    points.push(point);
    joints[name] = {
      x: point.x / imageSize.width,
      y: point.y / imageSize.height,
      c: calculateSigmoid(landmarks[index * VALUES_PER_LANDMARK + VISIBILITY_OFFSET]),
      world: readWorldPoint(worldPoints, index, inputRegion),
    };
  }
  const region = createBodyRegion(
    readImagePoint(HIP_CENTER_INDEX),
    readImagePoint(SCALE_POINT_INDEX),
  );
  return { joints, points, presence, region: fitBounds(region, points) };
}
