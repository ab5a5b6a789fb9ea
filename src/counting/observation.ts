import type { PoseFrame } from '../types';
import type { ExerciseRules, Signals } from './exercises';
import { createSkeleton, type Side, type Skeleton } from './skeleton';

/** The measurements of one frame that can be counted. */
export interface Observation {
  timeMs: number;
  skeleton: Skeleton;
  signals: Signals;
}

function isMeasurable(skeleton: Skeleton, rules: ExerciseRules): boolean {
  const isVisible = rules.requiredLandmarks.every(name => rules.isVisible(skeleton, name));
  return isVisible || (rules.toleratesLowConfidence?.(skeleton) ?? false);
}

/**
 * Returns null for a `frame` that is ignored: a required joint is not visible, the body is in
 * another posture, or the geometry is degenerate. `heldSide` is the side of the current attempt.
 */
export function observeFrame(
  frame: PoseFrame,
  rules: ExerciseRules,
  heldSide: Side | null,
): Observation | null {
  const skeleton = createSkeleton(frame, rules.requiredLandmarks, heldSide);
  if (!isMeasurable(skeleton, rules) || !rules.isInPosture(skeleton)) {
    return null;
  }
  const signals = rules.measureSignals(skeleton);
  const isValid = [frame.t, ...Object.values(signals)].every(Number.isFinite);
  return isValid ? { timeMs: frame.t, skeleton, signals } : null;
}
