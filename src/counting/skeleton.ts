import { MIN_JOINT_CONFIDENCE, type Joint, type Point3D, type PoseFrame } from '../types';
import { calculateAngle, interpolatePoint, subtractPoints } from './geometry';

export type Side = 'left' | 'right';
export type LandmarkName = 'nose' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';
type CoordinateSpace = 'image' | 'world';

/** Three landmarks whose angle is measured at the middle one. */
export type Hinge = readonly [LandmarkName, LandmarkName, LandmarkName];
export const ELBOW: Hinge = ['shoulder', 'elbow', 'wrist'];
export const KNEE: Hinge = ['hip', 'knee', 'ankle'];

interface Landmark {
  /** In image heights on both axes, with `z` = 0. */
  image: Point3D;
  /** In meters. Equals `image` in a frame without world coordinates. */
  world: Point3D;
  confidence: number;
}

/** The landmarks of one side of the body. Both sides share the nose. */
export type BodySide = Record<LandmarkName, Landmark>;

/** A validated `PoseFrame`, arranged around the side on which angles are measured. */
export interface Skeleton {
  side: Side;
  measured: BodySide;
  opposite: BodySide;
  hasWorld: boolean;
}

const ORIGIN = { x: 0, y: 0, z: 0 };
const ABSENT_LANDMARK: Landmark = { image: ORIGIN, world: ORIGIN, confidence: 0 };

function isValidJoint(joint: Joint | undefined): joint is Joint {
  if (!joint) {
    return false;
  }
  const { x, y, c, world = ORIGIN } = joint;
  return Number.isFinite(x + y + c + world.x + world.y + world.z);
}

function createBodySide(frame: PoseFrame, side: Side, hasWorld: boolean): BodySide {
  const { joints, aspectRatio = 1 } = frame;

  function createLandmark(joint: Joint | undefined): Landmark {
    if (!isValidJoint(joint)) {
      return ABSENT_LANDMARK;
    }
    const image = { x: joint.x * aspectRatio, y: joint.y, z: 0 };
    return { image, world: hasWorld && joint.world ? joint.world : image, confidence: joint.c };
  }

  return {
    nose: createLandmark(joints.nose),
    shoulder: createLandmark(joints[`${side}Shoulder`]),
    elbow: createLandmark(joints[`${side}Elbow`]),
    wrist: createLandmark(joints[`${side}Wrist`]),
    hip: createLandmark(joints[`${side}Hip`]),
    knee: createLandmark(joints[`${side}Knee`]),
    ankle: createLandmark(joints[`${side}Ankle`]),
  };
}

export function areVisible(bodySide: BodySide, names: readonly LandmarkName[]): boolean {
  return names.every(name => bodySide[name].confidence >= MIN_JOINT_CONFIDENCE);
}

export function isVisibleOnMeasuredSide({ measured }: Skeleton, name: LandmarkName): boolean {
  return areVisible(measured, [name]);
}

function sumConfidence(bodySide: BodySide, names: readonly LandmarkName[]): number {
  return names.reduce((sum, name) => sum + bodySide[name].confidence, 0);
}

/** Prefers the only side with all `required` landmarks, then `heldSide`, then higher confidence. */
function selectSide(
  { left, right }: Record<Side, BodySide>,
  required: readonly LandmarkName[],
  heldSide: Side | null,
): Side {
  const isLeftUsable = areVisible(left, required);
  if (isLeftUsable !== areVisible(right, required)) {
    return isLeftUsable ? 'left' : 'right';
  }
  const isLeftMoreConfident = sumConfidence(left, required) >= sumConfidence(right, required);
  return heldSide ?? (isLeftMoreConfident ? 'left' : 'right');
}

/** A joint that is absent from `frame` or has a non-finite value gets confidence 0. */
export function createSkeleton(
  frame: PoseFrame,
  required: readonly LandmarkName[],
  heldSide: Side | null = null,
): Skeleton {
  const hasWorld = Object.values(frame.joints).every(joint => !joint || joint.world);
  const sides = {
    left: createBodySide(frame, 'left', hasWorld),
    right: createBodySide(frame, 'right', hasWorld),
  };
  const side = selectSide(sides, required, heldSide);
  const opposite = side === 'left' ? sides.right : sides.left;
  return { side, measured: sides[side], opposite, hasWorld };
}

export function measureAngle(bodySide: BodySide, hinge: Hinge, space: CoordinateSpace): number {
  const [first, vertex, second] = hinge;
  return calculateAngle(bodySide[first][space], bodySide[vertex][space], bodySide[second][space]);
}

/** Returns the vector to the measured `name` from the opposite one. */
export function measureLateralVector(
  { measured, opposite }: Skeleton,
  name: LandmarkName,
  space: CoordinateSpace,
): Point3D {
  return subtractPoints(measured[name][space], opposite[name][space]);
}

/**
 * Returns the image midpoint of the left and the right `name`, or the measured one if the other has
 * no position. The estimator, unlike a plain 2D source, also locates the joints that are hidden.
 */
export function locateCenter(
  { measured, opposite, hasWorld }: Skeleton,
  name: LandmarkName,
): Point3D {
  const hasOpposite = hasWorld ? opposite[name].confidence > 0 : areVisible(opposite, [name]);
  return interpolatePoint(measured[name].image, opposite[name].image, hasOpposite ? 0.5 : 0);
}
