import type { RejectionReason } from '../types';
import type { Reading } from './exercises';
import { STRAIGHT_ANGLE } from './geometry';

/** A body-line fault must last this long, so that one noisy frame rejects nothing. */
const BODY_LINE_FAULT_MS = 200;
const MAX_FAULT_GAP_MS = 300;
/** The smallest gain in excursion that is progress rather than noise. */
const MIN_PROGRESS_STEP = 0.05;

/** The first and the last time at which a position was observed. */
export interface Interval {
  enteredAtMs: number;
  lastSeenAtMs: number;
}

/** What has been observed since the body left the top position. */
export interface Movement {
  startedAtMs: number;
  /** The start of the current cycle: later than `startedAtMs` after a missed lock-out. */
  cycleStartedAtMs: number;
  /** Null until the depth threshold is met. */
  bottom: Interval | null;
  minAngle: number;
  peakDepth: number;
  peakExcursion: number;
  /** The minimum depth since the depth threshold was last met. */
  returnDepth: number;
  /** The `depthCue` of the deepest reading. */
  depthCue: RejectionReason;
  lastProgress: { timeMs: number; excursion: number };
  /** The current uninterrupted body-line fault. */
  fault: Interval | null;
  hasFailedBodyLine: boolean;
}

export function extendInterval(interval: Interval | null, timeMs: number): Interval {
  return { enteredAtMs: interval?.enteredAtMs ?? timeMs, lastSeenAtMs: timeMs };
}

/** Restarts `fault` after a gap, since the body line was not observed in it. */
function extendFault(fault: Interval | null, timeMs: number): Interval {
  const isContinuous = fault && timeMs - fault.lastSeenAtMs <= MAX_FAULT_GAP_MS;
  return extendInterval(isContinuous ? fault : null, timeMs);
}

export function createMovement(startedAtMs: number, reading: Reading): Movement {
  return {
    startedAtMs,
    cycleStartedAtMs: startedAtMs,
    bottom: null,
    minAngle: STRAIGHT_ANGLE,
    peakDepth: reading.depth,
    peakExcursion: reading.excursion,
    returnDepth: reading.depth,
    depthCue: reading.depthCue,
    lastProgress: { timeMs: startedAtMs, excursion: 0 },
    fault: null,
    hasFailedBodyLine: false,
  };
}

/** Returns `movement` including a `reading` below the top position. */
export function extendMovement(movement: Movement, reading: Reading, timeMs: number): Movement {
  const { depth, excursion, angle = STRAIGHT_ANGLE } = reading;
  const isAtDepth = depth >= 1;
  const hasProgressed = excursion >= movement.lastProgress.excursion + MIN_PROGRESS_STEP;
  const fault = reading.hasBodyLineFault ? extendFault(movement.fault, timeMs) : null;
  const faultDurationMs = fault ? Math.round(timeMs - fault.enteredAtMs) : 0;
  return {
    ...movement,
    bottom: isAtDepth ? extendInterval(movement.bottom, timeMs) : movement.bottom,
    minAngle: Math.min(movement.minAngle, angle),
    peakDepth: Math.max(movement.peakDepth, depth),
    peakExcursion: Math.max(movement.peakExcursion, excursion),
    returnDepth: isAtDepth ? depth : Math.min(movement.returnDepth, depth),
    depthCue: depth > movement.peakDepth ? reading.depthCue : movement.depthCue,
    lastProgress: hasProgressed ? { timeMs, excursion } : movement.lastProgress,
    fault,
    hasFailedBodyLine: movement.hasFailedBodyLine || faultDurationMs >= BODY_LINE_FAULT_MS,
  };
}
