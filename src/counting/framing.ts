import {
  type BodyPart,
  type CountingConfig,
  type Exercise,
  type Framing,
  type JointName,
  type PoseFrame,
  type RejectionReason,
} from '../types';
import { THRESHOLDS } from './thresholds';

const PARTS: Record<Exercise, readonly BodyPart[]> = {
  pushup: ['shoulders', 'elbows', 'wrists', 'hips', 'ankles'],
  squat: ['shoulders', 'hips', 'knees', 'ankles'],
  jack: ['head', 'shoulders', 'wrists', 'ankles'],
};
const JOINTS: Record<BodyPart, JointName> = {
  head: 'nose',
  shoulders: 'leftShoulder',
  elbows: 'leftElbow',
  wrists: 'leftWrist',
  hips: 'leftHip',
  knees: 'leftKnee',
  ankles: 'leftAnkle',
};

export function getRequiredParts(exercise: Exercise): readonly BodyPart[] {
  return PARTS[exercise];
}

export function readFrame(
  frame: PoseFrame,
  { exercise, strictness }: CountingConfig,
): { depth: number; effort: number; isStraight: boolean; reason: RejectionReason } {
  const at = (name: JointName): { x: number; y: number } => ({
    x: (frame.joints[name]?.x ?? 0) * (frame.aspectRatio ?? 1),
    y: frame.joints[name]?.y ?? 0,
  });
  const angle = (a: JointName, b: JointName, c: JointName): number => {
    const d =
      (Math.abs(
        Math.atan2(at(a).y - at(b).y, at(a).x - at(b).x) -
          Math.atan2(at(c).y - at(b).y, at(c).x - at(b).x),
      ) *
        180) /
      Math.PI;
    return Math.min(d, 360 - d);
  };
  const all = THRESHOLDS[strictness];
  if (exercise === 'jack') {
    const arms = (at('leftShoulder').y - at('leftWrist').y) / (at('leftShoulder').y - at('nose').y);
    const legs =
      ((at('leftAnkle').x - at('rightAnkle').x) / (at('leftShoulder').x - at('rightShoulder').x) -
        1) /
      (all.jack.openSpreadRatio - 1);
    return {
      depth: Math.min(arms, legs),
      effort: Math.max(arms, legs),
      isStraight: true,
      reason: 'Step out wider',
    };
  }
  const value =
    exercise === 'pushup'
      ? angle('leftShoulder', 'leftElbow', 'leftWrist')
      : angle('leftHip', 'leftKnee', 'leftAnkle');
  const depth =
    (all[exercise].topAngle - value) / (all[exercise].topAngle - all[exercise].downThreshold);
  return {
    depth,
    effort: depth,
    isStraight:
      exercise === 'squat' ||
      angle('leftShoulder', 'leftHip', 'leftAnkle') >= all.pushup.minBodyLineAngle,
    reason: 'Go lower',
  };
}

export function assessFraming(frame: PoseFrame, config: CountingConfig): Framing {
  const missingParts = PARTS[config.exercise].filter(
    part => (frame.joints[JOINTS[part]]?.c ?? 0) < 0.5,
  );
  if (Object.keys(frame.joints).length === 0) {
    return { status: 'noBody', missingParts };
  }
  if (missingParts.length === PARTS[config.exercise].length) {
    return { status: 'lowConfidence', missingParts };
  }
  if (missingParts.length > 0) {
    return { status: 'partsMissing', missingParts };
  }
  return { status: readFrame(frame, config).effort <= 0 ? 'ready' : 'wrongPosture', missingParts };
}
