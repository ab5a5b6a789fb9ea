import type { Exercise, Framing, FramingStatus } from '../../types';
import { getRequiredParts } from '../framing';

/** The displayed framing changes only after it has not been observed for this long. */
const HINT_DEBOUNCE_MS = 600;
const LOW_CONFIDENCE_DELAY_MS = 3000;
/** Readiness survives frames that are not ready for this long, since confidence is noisy. */
const DROPOUT_TOLERANCE_MS = 300;
/** An interval without frames of this length is treated as a frame without a body. */
const STALL_TIMEOUT_MS = 1000;

const IN_FRAME_STATUSES: readonly FramingStatus[] = ['wrongDirection', 'wrongPosture', 'ready'];
const LOW_CONFIDENCE_STATUSES: readonly FramingStatus[] = ['noBody', 'lowConfidence'];

/** The history of per-frame `Framing` values that the session needs. Times are monotonic. */
export interface FramingTracker {
  /** The debounced framing to display. */
  framing: Framing;
  /** True after `LOW_CONFIDENCE_DELAY_MS` in which no frame was recognizable. */
  hasPoorVisibility: boolean;
  framingSeenAtMs: number;
  lastFrameAtMs: number;
  lastPersonAtMs: number;
  /** The last frame with every required joint. */
  lastInFrameAtMs: number;
  lastReadyAtMs: number;
  readySinceMs: number | null;
  lowConfidenceSinceMs: number | null;
}

function createEmptyFraming(exercise: Exercise): Framing {
  return { status: 'noBody', missingParts: getRequiredParts(exercise) };
}

export function createFramingTracker(exercise: Exercise): FramingTracker {
  return {
    framing: createEmptyFraming(exercise),
    hasPoorVisibility: false,
    framingSeenAtMs: -Infinity,
    lastFrameAtMs: -Infinity,
    lastPersonAtMs: -Infinity,
    lastInFrameAtMs: -Infinity,
    lastReadyAtMs: -Infinity,
    readySinceMs: null,
    lowConfidenceSinceMs: null,
  };
}

/** Returns true if every required joint is visible, in any posture. */
export function isInFrame({ status }: Framing): boolean {
  return IN_FRAME_STATUSES.includes(status);
}

function isSameFraming(first: Framing, second: Framing): boolean {
  return first.status === second.status && first.missingParts.join() === second.missingParts.join();
}

function debounceFraming(
  tracker: FramingTracker,
  framing: Framing,
  nowMs: number,
): Partial<FramingTracker> {
  if (isSameFraming(tracker.framing, framing)) {
    return { framingSeenAtMs: nowMs };
  }
  return nowMs - tracker.framingSeenAtMs >= HINT_DEBOUNCE_MS
    ? { framing, framingSeenAtMs: nowMs }
    : {};
}

function trackReadiness(
  tracker: FramingTracker,
  status: FramingStatus,
  nowMs: number,
): Partial<FramingTracker> {
  if (status === 'ready') {
    return { lastReadyAtMs: nowMs, readySinceMs: tracker.readySinceMs ?? nowMs };
  }
  return nowMs - tracker.lastReadyAtMs > DROPOUT_TOLERANCE_MS ? { readySinceMs: null } : {};
}

function trackVisibility(
  tracker: FramingTracker,
  status: FramingStatus,
  nowMs: number,
): Partial<FramingTracker> {
  if (!LOW_CONFIDENCE_STATUSES.includes(status)) {
    return { lowConfidenceSinceMs: null, hasPoorVisibility: false };
  }
  const lowConfidenceSinceMs = tracker.lowConfidenceSinceMs ?? nowMs;
  return {
    lowConfidenceSinceMs,
    hasPoorVisibility: nowMs - lowConfidenceSinceMs >= LOW_CONFIDENCE_DELAY_MS,
  };
}

/** Returns `tracker` after a frame with `framing` arrived at `nowMs`. */
export function trackFraming(
  tracker: FramingTracker,
  framing: Framing,
  nowMs: number,
): FramingTracker {
  const { status } = framing;
  return {
    ...tracker,
    ...debounceFraming(tracker, framing, nowMs),
    ...trackReadiness(tracker, status, nowMs),
    ...trackVisibility(tracker, status, nowMs),
    lastFrameAtMs: nowMs,
    lastPersonAtMs: status === 'noBody' ? tracker.lastPersonAtMs : nowMs,
    lastInFrameAtMs: isInFrame(framing) ? nowMs : tracker.lastInFrameAtMs,
  };
}

/** Returns `tracker` after a frame without a body if the camera has stalled, and unchanged otherwise. */
export function trackStall(
  tracker: FramingTracker,
  exercise: Exercise,
  nowMs: number,
): FramingTracker {
  return nowMs - tracker.lastFrameAtMs > STALL_TIMEOUT_MS
    ? trackFraming(tracker, createEmptyFraming(exercise), nowMs)
    : tracker;
}
