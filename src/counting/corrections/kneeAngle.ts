import { calculateDistance } from '../geometry';
import { isFrontal } from '../orientation';
import { areVisible, KNEE, locateCenter, type Skeleton } from '../skeleton';
import {
  correctAngle,
  estimateHingeAngle,
  measureAnglePair,
  type AnglePair,
  type HingeCalibration,
} from './hingeAngle';

const KNEE_CALIBRATION: HingeCalibration = {
  hinge: KNEE,
  extensionRange: [137, 145],
  lockoutBias: 4,
  lockoutRange: [145, 160],
};

/** Knees that differ by more degrees than this are not making the same movement. */
const MAX_KNEE_ASYMMETRY = 35;
/** The smallest knee angle that is plausible with steep thighs, in degrees. */
const MIN_STEEP_THIGH_ANGLE = 110;

/**
 * From the front both legs are equally visible, and each world angle depends on a noisy depth
 * estimate, so their mean is more precise. Returns null in other views and for unequal knees.
 */
function combineFrontalKnees(skeleton: Skeleton): AnglePair | null {
  if (!isFrontal(skeleton) || !areVisible(skeleton.opposite, KNEE)) {
    return null;
  }
  const measured = measureAnglePair(skeleton.measured, KNEE);
  const opposite = measureAnglePair(skeleton.opposite, KNEE);
  return Math.abs(measured.world - opposite.world) <= MAX_KNEE_ASYMMETRY
    ? {
        image: Math.max(measured.image, opposite.image),
        world: (measured.world + opposite.world) / 2,
      }
    : null;
}

/**
 * From the front, the estimator mistakes a forward bow for bent knees. The image tells them apart:
 * in a bow the hips stay a shank's length above the knees.
 */
function hasSteepThighs(skeleton: Skeleton): boolean {
  const [hip, knee, ankle] = KNEE.map(name => locateCenter(skeleton, name));
  return isFrontal(skeleton) && knee.y - hip.y >= calculateDistance(knee, ankle);
}

/** Returns the knee angle of a squat in degrees. */
export function estimateKneeAngle(skeleton: Skeleton): number {
  const frontalAngles = combineFrontalKnees(skeleton);
  const angle = frontalAngles
    ? correctAngle(frontalAngles, KNEE_CALIBRATION)
    : estimateHingeAngle(skeleton, KNEE_CALIBRATION);
  return hasSteepThighs(skeleton) ? Math.max(angle, MIN_STEEP_THIGH_ANGLE) : angle;
}
