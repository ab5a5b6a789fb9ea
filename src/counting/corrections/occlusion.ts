import type { BodySide, Skeleton } from '../skeleton';

/** The depth between the shoulders from which the trunk can hide the far wrist, in meters. */
const MIN_OCCLUDING_DEPTH = 0.1;

/**
 * In a diagonal view the trunk and the head hide the far wrist. The estimator still locates it from
 * the rest of the arm, but reports a low confidence.
 */
export function isWristOccluded(
  { measured, opposite }: Skeleton,
  { shoulder, wrist }: BodySide,
): boolean {
  const nearDepth = Math.min(measured.shoulder.world.z, opposite.shoulder.world.z);
  return wrist.confidence > 0 && shoulder.world.z - nearDepth >= MIN_OCCLUDING_DEPTH;
}
