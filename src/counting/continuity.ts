import { calculateDistance } from './geometry';
import { locateCenter, type LandmarkName, type Skeleton } from './skeleton';

/** In shoulder-to-ankle lengths. */
const MAX_DISPLACEMENT = 0.35;
const BODY_ENDS: readonly LandmarkName[] = ['shoulder', 'ankle'];

/**
 * True if tracking moved to another person or position. In every exercise the midpoint of the feet
 * stays in place, so the two ends of one body never both move far between frames.
 */
export function hasTrackingJumped(previous: Skeleton, current: Skeleton): boolean {
  const bodyLength = calculateDistance(
    locateCenter(previous, 'shoulder'),
    locateCenter(previous, 'ankle'),
  );
  return BODY_ENDS.every(
    name =>
      calculateDistance(locateCenter(previous, name), locateCenter(current, name)) >
      MAX_DISPLACEMENT * bodyLength,
  );
}
