const FRAME_INTERVAL_MS = 1000 / 30;

export const PUSHUP = { exercise: 'pushup', strictness: 'standard' } as const;
export const SQUAT = { exercise: 'squat', strictness: 'standard' } as const;
export const JACK = { exercise: 'jack', strictness: 'standard' } as const;

function createJoint(x, y) {
  return { x, y, c: 0.9 };
}

/** `degrees` is clockwise from straight up. */
function offsetJoint(origin, length, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return createJoint(origin.x + length * Math.sin(radians), origin.y - length * Math.cos(radians));
}

/** The required joints of one side, without world coordinates. */
export function createPushupJoints(elbowAngle, bodyLineAngle = 180) {
  const leftElbow = createJoint(0.25, 0.62);
  const leftHip = createJoint(0.5, 0.5);
  return {
    leftShoulder: createJoint(0.25, 0.5),
    leftElbow,
    leftWrist: offsetJoint(leftElbow, 0.12, elbowAngle),
    leftHip,
    leftAnkle: offsetJoint(leftHip, 0.35, bodyLineAngle - 90),
  };
}

/** The required joints of one side, without world coordinates. */
export function createSquatJoints(kneeAngle, side = 'left', confidence = 0.9) {
  const knee = createJoint(0.5, 0.7);
  const hip = offsetJoint(knee, 0.2, 180 + kneeAngle);
  return {
    [`${side}Shoulder`]: { ...offsetJoint(hip, 0.25, 0), c: confidence },
    [`${side}Hip`]: { ...hip, c: confidence },
    [`${side}Knee`]: { ...knee, c: confidence },
    [`${side}Ankle`]: { ...createJoint(0.5, 0.9), c: confidence },
  };
}

/** An arm's progress is 0 at the shoulder and 1 at the nose. */
export function createJackJoints(spreadRatio, armProgress, rightArmProgress = armProgress) {
  return {
    nose: createJoint(0.5, 0.2),
    leftShoulder: createJoint(0.58, 0.3),
    rightShoulder: createJoint(0.42, 0.3),
    leftWrist: createJoint(0.65, 0.3 - 0.1 * armProgress),
    rightWrist: createJoint(0.35, 0.3 - 0.1 * rightArmProgress),
    leftAnkle: createJoint(0.5 + 0.08 * spreadRatio, 0.9),
    rightAnkle: createJoint(0.5 - 0.08 * spreadRatio, 0.9),
  };
}

/** Holds each `[joints, frameCount]` step at 30 fps. A step lasts 15 frames by default. */
export function createStepFrames(...steps) {
  return steps
    .flatMap(([joints, frameCount = 15]) => Array(frameCount).fill(joints))
    .map((joints, index) => ({ t: index * FRAME_INTERVAL_MS, joints }));
}

/** One cycle of step changes from `top` to `bottom` to `end`. */
export function createCycleFrames(top, bottom, end = top) {
  return createStepFrames([top], [bottom], [end]);
}

/** Merges `getChanges(joint, frame, frameIndex)` into each joint whose name matches `pattern`. */
export function updateJoints(frames, pattern, getChanges) {
  return frames.map((frame, frameIndex) => {
    const entries = Object.entries(frame.joints).map(([name, joint]) => [
      name,
      pattern.test(name) ? { ...joint, ...getChanges(joint, frame, frameIndex) } : joint,
    ]);
    return { ...frame, joints: Object.fromEntries(entries) };
  });
}

export function setConfidence(frames, pattern, confidence) {
  return updateJoints(frames, pattern, () => ({ c: confidence }));
}

/** Turns square `frames` without world coordinates a quarter turn counterclockwise. */
export function rotateFrames(frames) {
  return updateJoints(frames, /./, ({ x, y }) => ({ x: y, y: 1 - x }));
}
