import type { Exercise, Strictness } from './exercise';

export interface CountingConfig {
  exercise: Exercise;
  strictness: Strictness;
}

export type RejectionReason =
  | 'Go lower'
  | 'Keep body straight'
  | 'Step out wider'
  | 'Raise arms higher';

/** Asks for the return to the top or closed position. */
export type LockoutCue = 'Lock out arms' | 'Stand tall' | 'Feet together' | 'Arms down';

export type Cue = RejectionReason | LockoutCue;

/** `neutral` at the top, `insufficient` while short of depth or form, `valid` from depth to the return. */
export type FormStatus = 'neutral' | 'insufficient' | 'valid';

interface AttemptMeasurements {
  /** Maximum depth as a percentage of the required range. Exceeds 100 beyond the threshold. */
  peakDepthPct: number;
  durationMs: number;
}

/**
 * One completed movement cycle. `noLockout` is a cycle that reached depth and reversed before
 * the extension threshold; it changes neither `reps` nor `rejected`.
 */
export type Attempt = AttemptMeasurements &
  (
    | { outcome: 'counted' }
    | { outcome: 'rejected'; reason: RejectionReason }
    | { outcome: 'noLockout'; reason: LockoutCue }
  );

type SessionPhase = 'idle' | 'framing' | 'countdown' | 'up' | 'down' | 'paused' | 'finished';

/** The state of a set in progress. Held in memory only. */
export interface LiveRepState {
  phase: SessionPhase;
  reps: number;
  rejected: number;
  /** Minimum joint angle of the current attempt, in degrees. */
  minAngle: number;
  /** Progress toward the required depth, 0–100. */
  depthPct: number;
  stable: boolean;
  /** The cue to display, or an empty string. */
  lastCue: Cue | '';
}

export type BodyPart = 'head' | 'shoulders' | 'elbows' | 'wrists' | 'hips' | 'knees' | 'ankles';

/** `ready`, or the first condition that prevents a set from starting. */
export type FramingStatus =
  | 'noBody'
  | 'lowConfidence'
  | 'partsMissing'
  | 'wrongDirection'
  | 'wrongPosture'
  | 'ready';

/** The assessment of a single frame against an exercise's start requirements. */
export interface Framing {
  status: FramingStatus;
  missingParts: readonly BodyPart[];
}
