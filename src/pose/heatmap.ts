import type { Point } from '../types';

const HEATMAP_SIZE = 64;
const WINDOW_RADIUS = 3;
const MIN_PEAK_PROBABILITY = 0.5;

export const HEATMAP_CELL_COUNT = HEATMAP_SIZE * HEATMAP_SIZE;

/**
 * Returns the centroid of `channel` around `point`, or `point` itself when that channel has no
 * peak there. Points are in fractions of the input. `logits` is rows × columns × channels.
 */
export function refinePoint(point: Point, logits: Float32Array, channel: number): Point {
  'worklet';
  const channelCount = logits.length / HEATMAP_CELL_COUNT;
  const centerColumn = Math.floor(point.x * HEATMAP_SIZE);
  const centerRow = Math.floor(point.y * HEATMAP_SIZE);
  const firstColumn = Math.max(centerColumn - WINDOW_RADIUS, 0);
  const lastColumn = Math.min(centerColumn + WINDOW_RADIUS, HEATMAP_SIZE - 1);
  const firstRow = Math.max(centerRow - WINDOW_RADIUS, 0);
  const lastRow = Math.min(centerRow + WINDOW_RADIUS, HEATMAP_SIZE - 1);

  let hasPeak = false;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const logit = logits[(row * HEATMAP_SIZE + column) * channelCount + channel];
      // The sigmoid is inline because each call between worklets passes through C++.
      const weight = 1 / (1 + Math.exp(-logit));
      hasPeak = hasPeak || weight >= MIN_PEAK_PROBABILITY;
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  const divisor = weightSum * HEATMAP_SIZE;
  return hasPeak ? { x: columnSum / divisor, y: rowSum / divisor } : point;
}
