import type {
  BodyPart,
  CountingConfig,
  Exercise,
  Framing,
  FramingStatus,
  PoseFrame,
} from '../types';
import { EXERCISE_RULES } from './exercises';
import { createSkeleton, type LandmarkName, type Skeleton } from './skeleton';

const BODY_PARTS: Record<LandmarkName, BodyPart> = {
  nose: 'head',
  shoulder: 'shoulders',
  elbow: 'elbows',
  wrist: 'wrists',
  hip: 'hips',
  knee: 'knees',
  ankle: 'ankles',
};

export function getRequiredParts(exercise: Exercise): readonly BodyPart[] {
  return EXERCISE_RULES[exercise].requiredLandmarks.map(name => BODY_PARTS[name]);
}

function getStatus(
  skeleton: Skeleton,
  missingParts: readonly BodyPart[],
  { exercise, strictness }: CountingConfig,
): FramingStatus {
  const rules = EXERCISE_RULES[exercise];
  if (missingParts.length === rules.requiredLandmarks.length) {
    return 'lowConfidence';
  }
  // The direction comes first, because the wrong one hides joints that stepping back cannot reveal.
  if (!missingParts.includes('shoulders') && rules.isWrongDirection?.(skeleton)) {
    return 'wrongDirection';
  }
  if (missingParts.length > 0) {
    return 'partsMissing';
  }
  const { isAtTop } = rules.applyThresholds(rules.measureSignals(skeleton), strictness);
  return isAtTop && rules.isInPosture(skeleton) ? 'ready' : 'wrongPosture';
}

/** Checks one `frame` against the conditions for starting a set. */
export function assessFraming(frame: PoseFrame, config: CountingConfig): Framing {
  const rules = EXERCISE_RULES[config.exercise];
  const skeleton = createSkeleton(frame, rules.requiredLandmarks);
  const missingParts = rules.requiredLandmarks
    .filter(name => !rules.isVisible(skeleton, name))
    .map(name => BODY_PARTS[name]);
  const hasBody = Object.keys(frame.joints).length > 0;
  return { status: hasBody ? getStatus(skeleton, missingParts, config) : 'noBody', missingParts };
}
