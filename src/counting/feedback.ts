import type { Attempt, Cue, FormStatus } from '../types';
import type { Reading } from './exercises';
import type { Movement } from './movement';
import type { RepMachineState } from './repStateMachine';

export const REJECTION_DISPLAY_MS = 1500;
const MIN_CUE_DISPLAY_MS = 500;

/** Smaller excursions get no feedback, so that noise at the extension threshold cannot flicker. */
const MIN_FEEDBACK_EXCURSION = 0.2;
/** The time without progress after which the depth cue appears, without and with a reversal. */
const STALL_DURATION_MS = 700;
const REVERSAL_DURATION_MS = 150;
/** The loss of excursion that marks a reversal. */
const MIN_REVERSAL = 0.2;

export interface CueDisplay {
  lastCue: Cue | '';
  /** Only the end of an attempt replaces `lastCue` before this time. */
  cueHeldUntilMs: number;
}

function needsFeedback(movement: Movement | null): movement is Movement {
  return movement !== null && movement.peakExcursion >= MIN_FEEDBACK_EXCURSION;
}

export function getFormStatus({ movement }: RepMachineState): FormStatus {
  if (!needsFeedback(movement)) {
    return 'neutral';
  }
  return movement.bottom && !movement.hasFailedBodyLine ? 'valid' : 'insufficient';
}

function hasStoppedDescending(movement: Movement, reading: Reading, timeMs: number): boolean {
  const hasReversed = movement.peakExcursion - reading.excursion >= MIN_REVERSAL;
  const timeoutMs = hasReversed ? REVERSAL_DURATION_MS : STALL_DURATION_MS;
  return timeMs - movement.lastProgress.timeMs >= timeoutMs;
}

/** Returns the cue that fits the current `reading`, or an empty string. */
export function selectCue(
  { top, movement }: RepMachineState,
  reading: Reading,
  timeMs: number,
  lockoutCueDelayMs = 0,
): Cue | '' {
  if (!top) {
    return reading.lockoutCue;
  }
  if (!needsFeedback(movement)) {
    return '';
  }
  if (movement.hasFailedBodyLine) {
    return 'Keep body straight';
  }
  if (movement.bottom) {
    return timeMs - movement.bottom.enteredAtMs >= lockoutCueDelayMs ? reading.lockoutCue : '';
  }
  return hasStoppedDescending(movement, reading, timeMs) ? movement.depthCue : '';
}

/** Applies the minimum display times to `cue`, so that it can be read from a distance. */
export function updateCue(
  { lastCue, cueHeldUntilMs }: CueDisplay,
  cue: Cue | '',
  completedAttempt: Attempt | null,
  timeMs: number,
): CueDisplay {
  if (completedAttempt?.outcome === 'rejected') {
    return { lastCue: completedAttempt.reason, cueHeldUntilMs: timeMs + REJECTION_DISPLAY_MS };
  }
  const isHeld = timeMs < cueHeldUntilMs && completedAttempt?.outcome !== 'counted';
  if (isHeld || cue === lastCue) {
    return { lastCue, cueHeldUntilMs };
  }
  return { lastCue: cue, cueHeldUntilMs: cue ? timeMs + MIN_CUE_DISPLAY_MS : timeMs };
}
