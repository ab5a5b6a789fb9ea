import type { LockoutCue, RejectionReason, Strictness } from '../../types';
import type { LandmarkName, Skeleton } from '../skeleton';

/** The numeric signals of one frame, which are smoothed before thresholds apply. */
export type Signals<Name extends string = string> = Record<Name, number>;

/** The position within a rep, in terms that are common to all exercises. */
export interface Reading {
  isAtTop: boolean;
  /** 0 at the extension threshold and 1 at the depth threshold; not clamped. */
  depth: number;
  /** The progress of the limb that has moved farthest, on the scale of `depth`. */
  excursion: number;
  /** The measured joint angle in degrees, if the exercise has one. */
  angle?: number;
  hasBodyLineFault?: boolean;
  /** The instruction that leads to the depth threshold. */
  depthCue: RejectionReason;
  /** The instruction that leads back to the top. */
  lockoutCue: LockoutCue;
}

export interface ExerciseRules<SignalName extends string = string> {
  requiredLandmarks: readonly LandmarkName[];
  /** The length of the moving average; 1 disables smoothing. */
  smoothingFrameCount: number;
  /** The time in the `down` phase after which the lock-out cue appears. */
  lockoutCueDelayMs?: number;
  isVisible(skeleton: Skeleton, name: LandmarkName): boolean;
  /** True if the frame can be counted although a required landmark is not visible. */
  toleratesLowConfidence?(skeleton: Skeleton): boolean;
  isWrongDirection?(skeleton: Skeleton): boolean;
  /** True in every position of a rep, and false during other activities. */
  isInPosture(skeleton: Skeleton): boolean;
  /** Returns the maximum time at the top that counts toward the duration of the next rep. */
  getTopAllowanceMs?(skeleton: Skeleton): number;
  measureSignals(skeleton: Skeleton): Signals<SignalName>;
  applyThresholds(signals: Signals<SignalName>, strictness: Strictness): Reading;
}
