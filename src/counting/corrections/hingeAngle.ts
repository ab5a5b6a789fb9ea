import { calculateRamp, interpolate, STRAIGHT_ANGLE, type RampRange } from '../geometry';
import {
  areVisible,
  ELBOW,
  KNEE,
  measureAngle,
  type BodySide,
  type Hinge,
  type Skeleton,
} from '../skeleton';

/** The estimator's systematic errors at one joint. All values are in degrees. */
interface HingeCalibration {
  hinge: Hinge;
  /** The world angles over which the limb changes from bent to extended. */
  extensionRange: RampRange;
  /** The amount by which a locked joint reads too low. */
  lockoutBias: number;
  /** The angles over which `lockoutBias` fades in. Every depth threshold is below them. */
  lockoutRange: RampRange;
}

const ELBOW_CALIBRATION: HingeCalibration = {
  hinge: ELBOW,
  extensionRange: [110, 145],
  lockoutBias: 15,
  lockoutRange: [125, 145],
};
const KNEE_CALIBRATION: HingeCalibration = {
  hinge: KNEE,
  extensionRange: [140, 152],
  lockoutBias: 4,
  lockoutRange: [145, 160],
};

/** The weight of the world angle in a bent limb. */
const BENT_WORLD_WEIGHT = 0.3;
/** A limb whose world angle is at least this is straight enough to carry the body. */
const MIN_SUPPORT_ANGLE = 150;

/**
 * Combines the two estimates of an angle. The image angle is precise, but a limb that bends toward
 * the camera projects as straight. The world angle detects that bend, but its depth error makes a
 * straight limb read bent. So a bent limb takes the lower estimate and an extended one the higher.
 */
function fuseAngles(imageAngle: number, worldAngle: number, extensionRange: RampRange): number {
  const bentAngle = Math.min(interpolate(imageAngle, worldAngle, BENT_WORLD_WEIGHT), worldAngle);
  const extendedAngle = Math.max(imageAngle, worldAngle);
  return interpolate(bentAngle, extendedAngle, calculateRamp(worldAngle, extensionRange));
}

/** The landmarks of a locked limb are not collinear, and any landmark error lowers the angle. */
function removeLockoutBias(angle: number, { lockoutBias, lockoutRange }: HingeCalibration): number {
  return Math.min(angle + lockoutBias * calculateRamp(angle, lockoutRange), STRAIGHT_ANGLE);
}

function estimateSideAngle(bodySide: BodySide, calibration: HingeCalibration): number {
  const { hinge, extensionRange } = calibration;
  const imageAngle = measureAngle(bodySide, hinge, 'image');
  const worldAngle = measureAngle(bodySide, hinge, 'world');
  return removeLockoutBias(fuseAngles(imageAngle, worldAngle, extensionRange), calibration);
}

/** While one limb is straight the body has not descended: the other is stepping or lifted. */
function isSupporting(bodySide: BodySide, hinge: Hinge): boolean {
  return areVisible(bodySide, hinge) && measureAngle(bodySide, hinge, 'world') >= MIN_SUPPORT_ANGLE;
}

function estimateHingeAngle(skeleton: Skeleton, calibration: HingeCalibration): number {
  const { measured, opposite, hasWorld } = skeleton;
  if (!hasWorld) {
    return measureAngle(measured, calibration.hinge, 'image');
  }
  const angle = estimateSideAngle(measured, calibration);
  return isSupporting(opposite, calibration.hinge)
    ? Math.max(angle, estimateSideAngle(opposite, calibration))
    : angle;
}

export function estimateElbowAngle(skeleton: Skeleton): number {
  return estimateHingeAngle(skeleton, ELBOW_CALIBRATION);
}

export function estimateKneeAngle(skeleton: Skeleton): number {
  return estimateHingeAngle(skeleton, KNEE_CALIBRATION);
}
