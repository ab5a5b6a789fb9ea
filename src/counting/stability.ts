import { calculateDistance, calculateProgress, interpolatePoint } from './geometry';
import type { Observation } from './observation';
import { isVisibleOnMeasuredSide, locateCenter } from './skeleton';

export const STABILITY_FRAME_COUNT = 10;
/** In image heights. */
const MAX_JITTER = 0.03;
/** A single step, such as a bumped phone, displaces two samples and is not jitter. */
const MIN_OUTLIER_COUNT = 3;

/**
 * True if the hip midpoint in `history` repeatedly deviates from a smooth path by over `MAX_JITTER`.
 * That path runs halfway between each sample and the line joining its neighbors, so travel is not
 * jitter at any frame rate.
 */
export function hasHipJitter(history: readonly Observation[]): boolean {
  const path = history
    .filter(({ skeleton }) => isVisibleOnMeasuredSide(skeleton, 'hip'))
    .map(({ timeMs, skeleton }) => ({ timeMs, hip: locateCenter(skeleton, 'hip') }));

  const outliers = path.slice(1, -1).filter((sample, index) => {
    const [previous, next] = [path[index], path[index + 2]];
    const fraction = calculateProgress(sample.timeMs, previous.timeMs, next.timeMs);
    const interpolatedHip = interpolatePoint(previous.hip, next.hip, fraction);
    return calculateDistance(sample.hip, interpolatedHip) / 2 > MAX_JITTER;
  });
  return outliers.length >= MIN_OUTLIER_COUNT;
}
