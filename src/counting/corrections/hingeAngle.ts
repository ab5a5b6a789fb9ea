import { calculateRamp, interpolate, STRAIGHT_ANGLE, type RampRange } from '../geometry';
import { areVisible, measureAngle, type BodySide, type Hinge, type Skeleton } from '../skeleton';

/** The estimator's systematic errors at one joint. All values are in degrees. */
export interface HingeCalibration {
  hinge: Hinge;
  /** The world angles over which the limb changes from bent to extended. */
  extensionRange: RampRange;
  /** The amount by which a locked joint reads too low. */
  lockoutBias: number;
  /** The angles over which `lockoutBias` fades in. Every depth threshold is below them. */
  lockoutRange: RampRange;
}

/** The two measurements of one joint angle, in degrees. */
export interface AnglePair {
  image: number;
  world: number;
}

/** The weight of the world angle in a bent limb, whose image angle exaggerates the bend. */
const BENT_WORLD_WEIGHT = 0.3;
/** A limb whose world angle is at least this is straight enough to carry the body. */
const MIN_SUPPORT_ANGLE = 150;

export function measureAnglePair(bodySide: BodySide, hinge: Hinge): AnglePair {
  return {
    image: measureAngle(bodySide, hinge, 'image'),
    world: measureAngle(bodySide, hinge, 'world'),
  };
}

/**
 * The image angle is precise, but a limb that bends toward the camera projects as straight. The
 * world angle detects that bend, but its depth error makes a straight limb read bent. So a bent
 * limb is never above its world angle, and an extended one takes its image angle.
 */
function fuseAngles({ image, world }: AnglePair, { extensionRange }: HingeCalibration): number {
  const bentAngle = Math.min(interpolate(image, world, BENT_WORLD_WEIGHT), world);
  return interpolate(bentAngle, image, calculateRamp(world, extensionRange));
}

/** The landmarks of a locked limb are not collinear, and any landmark error lowers the angle. */
function removeLockoutBias(angle: number, { lockoutBias, lockoutRange }: HingeCalibration): number {
  return Math.min(angle + lockoutBias * calculateRamp(angle, lockoutRange), STRAIGHT_ANGLE);
}

export function correctAngle(angles: AnglePair, calibration: HingeCalibration): number {
  return removeLockoutBias(fuseAngles(angles, calibration), calibration);
}

/** While one limb is straight the body has not descended: the other is stepping or lifted. */
function isSupporting(bodySide: BodySide, hinge: Hinge): boolean {
  return areVisible(bodySide, hinge) && measureAngle(bodySide, hinge, 'world') >= MIN_SUPPORT_ANGLE;
}

/** Returns the angle of `calibration.hinge` in degrees; uncorrected without world coordinates. */
export function estimateHingeAngle(skeleton: Skeleton, calibration: HingeCalibration): number {
  const { measured, opposite, hasWorld } = skeleton;
  const { hinge } = calibration;
  if (!hasWorld) {
    return measureAngle(measured, hinge, 'image');
  }
  const limbs = isSupporting(opposite, hinge) ? [measured, opposite] : [measured];
  return Math.max(...limbs.map(limb => correctAngle(measureAnglePair(limb, hinge), calibration)));
}
