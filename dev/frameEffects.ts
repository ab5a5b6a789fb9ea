import type { Joint, JointName, PoseFrame } from '../src/types';

const LOW_CONFIDENCE = 0.2;
/** As a fraction of the frame height. */
const JITTER_AMPLITUDE = 0.045;

function mapJoints(
  frames: readonly PoseFrame[],
  mapJoint: (joint: Joint, name: string, frameIndex: number) => Joint,
): PoseFrame[] {
  return frames.map((frame, frameIndex) => ({
    ...frame,
    joints: Object.fromEntries(
      Object.entries(frame.joints).map(([name, joint]) => [
        name,
        mapJoint(joint, name, frameIndex),
      ]),
    ),
  }));
}

/** Returns `frames` with a low confidence for `jointNames`, or by default for every joint. */
export function lowerConfidence(
  frames: readonly PoseFrame[],
  jointNames?: readonly JointName[],
): PoseFrame[] {
  return mapJoints(frames, (joint, name) =>
    !jointNames || jointNames.some(candidate => candidate === name)
      ? { ...joint, c: LOW_CONFIDENCE }
      : joint,
  );
}

/** Returns `frames` with the whole body shifted up and down on alternate frames. */
export function addJitter(frames: readonly PoseFrame[]): PoseFrame[] {
  return mapJoints(frames, (joint, _name, frameIndex) => ({
    ...joint,
    y: joint.y + (frameIndex % 2 === 0 ? JITTER_AMPLITUDE : -JITTER_AMPLITUDE),
  }));
}
