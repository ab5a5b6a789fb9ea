import { MIN_JOINT_CONFIDENCE, type JointName, type Point, type PoseFrame } from '../../../types';

/** Valid path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';

const BONES: readonly (readonly [JointName, JointName])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ['leftShoulder', 'leftElbow'],
  ['leftElbow', 'leftWrist'],
  ['leftShoulder', 'leftHip'],
  ['leftHip', 'leftKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightShoulder', 'rightElbow'],
  ['rightElbow', 'rightWrist'],
  ['rightShoulder', 'rightHip'],
  ['rightHip', 'rightKnee'],
  ['rightKnee', 'rightAnkle'],
];
const DRAWN_JOINTS = [...new Set(BONES.flat())];

export interface SkeletonPaths {
  bones: string;
  /** One minimal segment per joint, which a round line cap draws as a dot. */
  joints: string;
}

/** Returns SVG path data for the visible joints of `frame`, mapped by `projectPoint`. */
export function createSkeletonPaths(
  frame: PoseFrame,
  projectPoint: (point: Point) => Point,
): SkeletonPaths {
  const coordinates = new Map<JointName, string>();
  for (const name of DRAWN_JOINTS) {
    const joint = frame.joints[name];
    if (joint && joint.c >= MIN_JOINT_CONFIDENCE && Number.isFinite(joint.x + joint.y)) {
      const { x, y } = projectPoint(joint);
      coordinates.set(name, `${x.toFixed(1)} ${y.toFixed(1)}`);
    }
  }
  const bones = BONES.filter(bone => bone.every(name => coordinates.has(name))).map(
    ([start, end]) => `M${coordinates.get(start)}L${coordinates.get(end)}`,
  );
  const joints = Array.from(coordinates.values(), position => `M${position}h0.1`);
  return { bones: bones.join('') || EMPTY_PATH, joints: joints.join('') || EMPTY_PATH };
}
