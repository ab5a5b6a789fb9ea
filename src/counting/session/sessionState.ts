import type {
  Attempt,
  CameraPosition,
  CountingConfig,
  FormStatus,
  LiveRepState,
  RejectionReason,
  Session,
} from '../../types';
import { createRepCounter, type RepCounter } from '../repCounter';
import { createFramingTracker, type FramingTracker } from './framingTracker';

/** The time of an action, on both clocks. */
export interface Clock {
  /** Measures every interval, since the user or the network can change the wall clock mid-set. */
  monotonicMs: number;
  epochMs: number;
}

/** Only `auto` ends without a tap. `inactivity` releases the camera. */
type PauseReason = 'auto' | 'manual' | 'interruption' | 'inactivity';

export type RecordedAttempt = Attempt & {
  /** The session's `durationMs` when the attempt ended. */
  endOffsetMs: number;
};

/** The state of a Camera Session. Fields that end in `AtMs` are on the monotonic clock. */
export interface SessionState extends LiveRepState, CountingConfig {
  id: string;
  camera: CameraPosition;
  /** True while the user chooses a strictness, which postpones the countdown. */
  isPickerOpen: boolean;
  phaseStartedAtMs: number;
  /** Non-null only in the `paused` phase. */
  pauseReason: PauseReason | null;
  /** Seconds left in the `countdown` phase; 0 otherwise. */
  countdownSec: number;
  /** ISO 8601 end of the first countdown; null until then. */
  startedAt: string | null;
  /** Time spent in the counting phases. */
  durationMs: number;
  updatedAtMs: number;
  tracker: FramingTracker;
  counter: RepCounter;
  formStatus: FormStatus;
  /** Excludes the attempts that precede a restored draft. */
  attempts: readonly RecordedAttempt[];
  /** The rejection to display, if any. */
  rejection: { reason: RejectionReason; expiresAtMs: number } | null;
  /** The count that the user entered on the summary, if any. */
  correctedReps: number | null;
  /** True if a restored draft already had a corrected count. */
  wasEdited: boolean;
}

type SessionOptions = Pick<SessionState, 'id' | 'exercise' | 'strictness' | 'camera'>;

/** The feedback fields outside the counting phases. */
const NEUTRAL_FEEDBACK = {
  minAngle: 180,
  depthPct: 0,
  stable: true,
  lastCue: '',
  formStatus: 'neutral',
  rejection: null,
} satisfies Partial<SessionState>;

export function createSessionState(options: SessionOptions): SessionState {
  return {
    ...options,
    ...NEUTRAL_FEEDBACK,
    phase: 'idle',
    reps: 0,
    rejected: 0,
    isPickerOpen: false,
    phaseStartedAtMs: 0,
    pauseReason: null,
    countdownSec: 0,
    startedAt: null,
    durationMs: 0,
    updatedAtMs: 0,
    tracker: createFramingTracker(options.exercise),
    counter: createRepCounter(),
    attempts: [],
    correctedReps: null,
    wasEdited: false,
  };
}

/** Returns the `idle` state that continues `draftSession`. */
export function restoreSessionState(draftSession: Session): SessionState {
  const { id, exercise, strictness, camera, reps, rejected, startedAt } = draftSession;
  return {
    ...createSessionState({
      id,
      exercise,
      strictness: strictness ?? 'standard',
      camera: camera ?? 'front',
    }),
    reps,
    rejected,
    startedAt,
    durationMs: (draftSession.durationSec ?? 0) * 1000,
    wasEdited: draftSession.edited,
  };
}

export function isCounting({ phase }: SessionState): boolean {
  return phase === 'up' || phase === 'down';
}

/** Returns true while the strictness and the camera can be changed. */
export function isConfigurable({ phase, startedAt }: SessionState): boolean {
  return startedAt === null && phase !== 'countdown';
}

/** Returns the count to save: the user's correction, or else the camera's count. */
export function getFinalReps({ correctedReps, reps }: SessionState): number {
  return correctedReps ?? reps;
}

export function getDurationSec({ durationMs }: SessionState): number {
  return Math.floor(Math.round(durationMs) / 1000);
}

/** Returns `state` in `phase`, without the transient fields of the previous phase. */
export function enterPhase(
  state: SessionState,
  phase: SessionState['phase'],
  monotonicMs: number,
): SessionState {
  return {
    ...state,
    ...NEUTRAL_FEEDBACK,
    phase,
    phaseStartedAtMs: monotonicMs,
    pauseReason: null,
    countdownSec: 0,
  };
}

export function enterPause(
  state: SessionState,
  pauseReason: PauseReason,
  monotonicMs: number,
): SessionState {
  return { ...enterPhase(state, 'paused', monotonicMs), pauseReason };
}
