import {
  ANCHOR_COUNT,
  DETECTOR_INPUT_SIZE,
  HIP_CENTER_OFFSET,
  SCALE_POINT_OFFSET,
  VALUES_PER_ANCHOR,
  getAnchorCenter,
} from '../../src/pose/detection';
import { HEATMAP_CELL_COUNT } from '../../src/pose/heatmap';
import {
  getHeatmapLandmarkIndices,
  HIP_CENTER_INDEX,
  LANDMARK_COUNT,
  LANDMARK_INPUT_SIZE,
  SCALE_POINT_INDEX,
} from '../../src/pose/landmarks';
import type { Point } from '../../src/types';

const HIGH_LOGIT = 5;

/** Points are in fractions of the model's input. */
interface SyntheticBody {
  hipCenter: Point;
  scalePoint: Point;
}

interface SyntheticPose extends SyntheticBody {
  /** The position of every joint. Defaults to `hipCenter`. */
  joint?: Point;
  presence?: number;
  visibilityLogit?: number;
}

/** Returns the detector's outputs for `body`, or for an empty image when `body` is null. */
export function createDetectorOutputs(body: SyntheticBody | null): Float32Array[] {
  const boxes = new Float32Array(ANCHOR_COUNT * VALUES_PER_ANCHOR);
  const scoreLogits = new Float32Array(ANCHOR_COUNT).fill(-HIGH_LOGIT);
  if (body !== null) {
    const anchor = getAnchorCenter(0);
    const encodePoint = ({ x, y }: Point): number[] =>
      [x - anchor.x, y - anchor.y].map(value => value * DETECTOR_INPUT_SIZE);
    scoreLogits[0] = HIGH_LOGIT;
    boxes.set(encodePoint(body.hipCenter), HIP_CENTER_OFFSET);
    boxes.set(encodePoint(body.scalePoint), SCALE_POINT_OFFSET);
  }
  return [boxes, scoreLogits];
}

/**
 * Returns the landmark model's outputs. The heatmap has no peak, and a world point is the offset
 * from `hipCenter`.
 */
export function createLandmarkOutputs({
  hipCenter,
  scalePoint,
  joint = hipCenter,
  presence = 1,
  visibilityLogit = HIGH_LOGIT,
}: SyntheticPose): Float32Array[] {
  const points = new Array<Point>(LANDMARK_COUNT).fill(joint);
  points[HIP_CENTER_INDEX] = hipCenter;
  points[SCALE_POINT_INDEX] = scalePoint;
  const landmarks = points.flatMap(({ x, y }) => [
    x * LANDMARK_INPUT_SIZE,
    y * LANDMARK_INPUT_SIZE,
    0,
    visibilityLogit,
    HIGH_LOGIT,
  ]);
  const worldPoints = points.flatMap(({ x, y }) => [x - hipCenter.x, y - hipCenter.y, 0]);
  const heatmap = new Float32Array(HEATMAP_CELL_COUNT * getHeatmapLandmarkIndices().length).fill(
    -HIGH_LOGIT,
  );
  return [
    Float32Array.from(landmarks),
    Float32Array.of(presence),
    heatmap,
    Float32Array.from(worldPoints),
  ];
}
