import type { Attempt } from '../types';
import type { Reading } from './exercises';
import {
  createMovement,
  extendInterval,
  extendMovement,
  type Interval,
  type Movement,
} from './movement';

const MIN_REP_DURATION_MS = 400;
/** A movement with a smaller excursion is neither counted nor rejected. */
const MIN_ATTEMPT_EXCURSION = 0.5;
/** A rise to this depth followed by another descent is a cycle without a lock-out. */
const MAX_RETURN_DEPTH = 0.65;
/** A shorter rise is a tracking error. */
const MIN_RETURN_DURATION_MS = 250;

export interface RepMachineState {
  /** The latest stay at the top. Null until the top is observed, and no rep can start before. */
  top: Interval | null;
  /** Null at the top. */
  movement: Movement | null;
}

interface Transition {
  machine: RepMachineState;
  completedAttempt: Attempt | null;
}

export const INITIAL_MACHINE_STATE: RepMachineState = { top: null, movement: null };

export function getPhase({ movement }: RepMachineState): 'up' | 'down' {
  return movement?.bottom ? 'down' : 'up';
}

function measureCycle(
  movement: Movement,
  timeMs: number,
): Pick<Attempt, 'peakDepthPct' | 'durationMs'> {
  return {
    peakDepthPct: Math.max(movement.peakDepth, 0) * 100,
    durationMs: timeMs - movement.cycleStartedAtMs,
  };
}

/** Returns the outcome of a `movement` that returned to the top, or null if it was only jitter. */
function judgeMovement(movement: Movement, timeMs: number): Attempt | null {
  const isTooFast = Math.round(timeMs - movement.startedAtMs) < MIN_REP_DURATION_MS;
  if (isTooFast || movement.peakExcursion < MIN_ATTEMPT_EXCURSION) {
    return null;
  }
  const measurements = measureCycle(movement, timeMs);
  if (movement.hasFailedBodyLine) {
    return { ...measurements, outcome: 'rejected', reason: 'Keep body straight' };
  }
  if (!movement.bottom) {
    return { ...measurements, outcome: 'rejected', reason: movement.depthCue };
  }
  return { ...measurements, outcome: 'counted' };
}

function hasMissedLockout(
  { bottom, returnDepth }: Movement,
  reading: Reading,
  timeMs: number,
): boolean {
  const hasRisen =
    bottom !== null &&
    returnDepth <= MAX_RETURN_DEPTH &&
    timeMs - bottom.lastSeenAtMs >= MIN_RETURN_DURATION_MS;
  return hasRisen && reading.depth >= 1;
}

function enterTop({ top, movement }: RepMachineState, timeMs: number): Transition {
  return {
    machine: { top: extendInterval(movement ? null : top, timeMs), movement: null },
    completedAttempt: movement && judgeMovement(movement, timeMs),
  };
}

/** `topAllowanceMs` is the maximum time at the top that counts toward the next rep's duration. */
export function advanceRepMachine(
  machine: RepMachineState,
  reading: Reading,
  timeMs: number,
  topAllowanceMs: number,
): Transition {
  const { top } = machine;
  if (reading.isAtTop) {
    return enterTop(machine, timeMs);
  }
  if (!top) {
    return { machine, completedAttempt: null };
  }

  const startedAtMs = Math.max(top.enteredAtMs, top.lastSeenAtMs - topAllowanceMs);
  const previous = machine.movement ?? createMovement(startedAtMs, reading);
  const movement = extendMovement(previous, reading, timeMs);
  if (!hasMissedLockout(previous, reading, timeMs)) {
    return { machine: { top, movement }, completedAttempt: null };
  }
  return {
    machine: { top, movement: { ...movement, cycleStartedAtMs: timeMs, peakDepth: reading.depth } },
    completedAttempt: {
      ...measureCycle(previous, timeMs),
      outcome: 'noLockout',
      reason: reading.lockoutCue,
    },
  };
}
