// The landmark model can follow a wrong pose indefinitely, such as a standing body fitted to a
// plank, while its presence stays above the limit. These rules check a track against the detector.

import type { Pose } from './landmarks';

/** A fraction of the region's size. Limbs move further between frames, but not most joints. */
const MAX_MEDIAN_DISPLACEMENT = 0.11;
/** A correct pose in good light scores above this; most wrong poses score below it. */
const CERTAIN_PRESENCE = 0.997;
/** From this presence upward, a track is never handed to another person. */
const PROBABLE_PRESENCE = 0.9;
/** The distance between two hip centers, as a fraction of the larger region's size. */
const MAX_SAME_BODY_DISTANCE = 0.25;

export function hasPoseJumped(previous: Pose, current: Pose): boolean {
  'worklet';
  const displacements = current.points
    .map(({ x, y }, index) =>
      Math.hypot(x - previous.points[index].x, y - previous.points[index].y),
    )
    .sort((first, second) => first - second);
  const median = displacements[Math.floor(displacements.length / 2)];
  return median > previous.region.size * MAX_MEDIAN_DISPLACEMENT;
}

export function isPoseUncertain(pose: Pose): boolean {
  'worklet';
  return pose.presence < CERTAIN_PRESENCE;
}

function isSameBody({ region: first }: Pose, { region: second }: Pose): boolean {
  'worklet';
  const distance = Math.hypot(first.center.x - second.center.x, first.center.y - second.center.y);
  return distance <= Math.max(first.size, second.size) * MAX_SAME_BODY_DISTANCE;
}

/** Chooses between two poses of one image: from the tracked region and from a new detection. */
export function selectPose(tracked: Pose | null, detected: Pose | null): Pose | null {
  'worklet';
  if (tracked === null || detected === null) {
    return tracked ?? detected;
  }
  const canReplace = tracked.presence < PROBABLE_PRESENCE || isSameBody(tracked, detected);
  return canReplace && detected.presence > tracked.presence ? detected : tracked;
}
