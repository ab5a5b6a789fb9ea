import { calculateDistance, toDegrees } from '../geometry';
import { ELBOW, type BodySide, type Skeleton } from '../skeleton';
import { estimateHingeAngle, type HingeCalibration } from './hingeAngle';

const ELBOW_CALIBRATION: HingeCalibration = {
  hinge: ELBOW,
  extensionRange: [110, 145],
  lockoutBias: 16,
  lockoutRange: [130, 142],
};

/** Shorter than any real arm (about 0.4), in shoulder-to-ankle lengths. */
const MIN_ARM_LENGTH = 0.3;

/**
 * An elbow that flares toward the camera hides its bend, but the shoulder cannot approach the wrist
 * without one. Returns the largest elbow angle that their distance allows.
 */
function calculateMaxElbowAngle({ shoulder, wrist, ankle }: BodySide): number {
  const armLength = MIN_ARM_LENGTH * calculateDistance(shoulder.image, ankle.image);
  const reachFraction = Math.min(calculateDistance(shoulder.image, wrist.image) / armLength, 1);
  return 2 * toDegrees(Math.asin(reachFraction));
}

/** Returns the elbow angle of a push-up in degrees. */
export function estimateElbowAngle(skeleton: Skeleton): number {
  const angle = estimateHingeAngle(skeleton, ELBOW_CALIBRATION);
  return skeleton.hasWorld ? Math.min(angle, calculateMaxElbowAngle(skeleton.measured)) : angle;
}
