import type { Point } from '../types';
import { calculateSigmoid, selectOutput } from './modelOutputs';
import { createBodyRegion, mapPointToImage } from './region';
import type { BodyRegion, Region } from './types';

export const DETECTOR_INPUT_SIZE = 224;

export const ANCHOR_COUNT = 2254;
export const VALUES_PER_ANCHOR = 12;
export const HIP_CENTER_OFFSET = 4;
export const SCALE_POINT_OFFSET = 6;
const MIN_DETECTION_SCORE = 0.5;

/** Returns the anchor's position in fractions of the input. Anchors are row-major cell centers. */
export function getAnchorCenter(anchorIndex: number): Point {
  'worklet';
  const layers = [
    { gridSize: 28, anchorsPerCell: 2 },
    { gridSize: 14, anchorsPerCell: 2 },
    { gridSize: 7, anchorsPerCell: 6 },
  ];
  let indexInLayer = anchorIndex;
  for (const { gridSize, anchorsPerCell } of layers) {
    const cellIndex = Math.floor(indexInLayer / anchorsPerCell);
    const row = Math.floor(cellIndex / gridSize);
    if (row < gridSize) {
      return { x: ((cellIndex % gridSize) + 0.5) / gridSize, y: (row + 0.5) / gridSize };
    }
    indexInLayer -= gridSize * gridSize * anchorsPerCell;
  }
  throw new Error(`anchorIndex ${anchorIndex} is not below ${ANCHOR_COUNT}.`);
}

function findMaxIndex(values: Float32Array): number {
  'worklet';
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Returns the region of the highest-scoring body in `inputRegion`, or null when there is none. */
export function decodeDetection(
  outputs: readonly Float32Array[],
  inputRegion: Region,
): BodyRegion | null {
  'worklet';
  const scoreLogits = selectOutput(outputs, ANCHOR_COUNT);
  const anchorIndex = findMaxIndex(scoreLogits);
  if (calculateSigmoid(scoreLogits[anchorIndex]) <= MIN_DETECTION_SCORE) {
    return null;
  }

  const boxes = selectOutput(outputs, ANCHOR_COUNT * VALUES_PER_ANCHOR);
  const anchor = getAnchorCenter(anchorIndex);
  const readKeypoint = (offset: number): Point => {
    const valueIndex = anchorIndex * VALUES_PER_ANCHOR + offset;
    return mapPointToImage(
      anchor.x + boxes[valueIndex] / DETECTOR_INPUT_SIZE,
      anchor.y + boxes[valueIndex + 1] / DETECTOR_INPUT_SIZE,
      inputRegion,
    );
  };
  return createBodyRegion(readKeypoint(HIP_CENTER_OFFSET), readKeypoint(SCALE_POINT_OFFSET));
}
