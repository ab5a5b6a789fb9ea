import { ELBOW, type Skeleton } from '../skeleton';
import { estimateHingeAngle, type HingeCalibration } from './hingeAngle';

const ELBOW_CALIBRATION: HingeCalibration = {
  hinge: ELBOW,
  extensionRange: [110, 145],
  lockoutBias: 15,
  lockoutRange: [125, 145],
};

/** Returns the elbow angle of a push-up in degrees. */
export function estimateElbowAngle(skeleton: Skeleton): number {
  return estimateHingeAngle(skeleton, ELBOW_CALIBRATION);
}
