import { MAX_REPS, type Attempt, type PoseFrame } from '../../types';
import { REJECTION_DISPLAY_MS } from '../feedback';
import { assessFraming } from '../framing';
import { advanceRepCounter, createRepCounter } from '../repCounter';
import { COUNTDOWN_SEC } from './applyClock';
import { createFramingTracker, trackFraming } from './framingTracker';
import { enterPhase, isCounting, type SessionState } from './sessionState';

const READY_HOLD_MS = 1000;

function recordAttempt(state: SessionState, attempt: Attempt, monotonicMs: number): SessionState {
  const next = {
    ...state,
    attempts: [...state.attempts, { ...attempt, endOffsetMs: state.durationMs }],
  };
  switch (attempt.outcome) {
    case 'counted':
      return { ...next, reps: Math.min(state.reps + 1, MAX_REPS), rejection: null };
    case 'rejected':
      return {
        ...next,
        rejected: state.rejected + 1,
        rejection: { reason: attempt.reason, expiresAtMs: monotonicMs + REJECTION_DISPLAY_MS },
      };
    case 'noLockout':
      return next;
  }
}

function countFrame(state: SessionState, frame: PoseFrame, monotonicMs: number): SessionState {
  const counter = advanceRepCounter(state.counter, frame, state);
  const { phase, minAngle, depthPct, stable, lastCue, formStatus, completedAttempt } = counter;
  const next = { ...state, counter, phase, minAngle, depthPct, stable, lastCue, formStatus };
  return completedAttempt ? recordAttempt(next, completedAttempt, monotonicMs) : next;
}

function canStartCountdown({ phase, pauseReason, isPickerOpen, tracker }: SessionState): boolean {
  const isWaiting = (phase === 'framing' && !isPickerOpen) || pauseReason === 'auto';
  const { readySinceMs, lastReadyAtMs } = tracker;
  return isWaiting && readySinceMs !== null && lastReadyAtMs - readySinceMs >= READY_HOLD_MS;
}

/** Returns `state` in the `framing` phase, without any earlier readiness. */
export function startFraming(state: SessionState, monotonicMs: number): SessionState {
  return {
    ...enterPhase(state, 'framing', monotonicMs),
    tracker: createFramingTracker(state.exercise),
  };
}

/** Applies the transitions that a `frame` causes: framing, the start of the countdown, and reps. */
export function applyFrame(
  previous: SessionState,
  frame: PoseFrame,
  monotonicMs: number,
): SessionState {
  const active = previous.phase === 'idle' ? startFraming(previous, monotonicMs) : previous;
  const tracker = trackFraming(active.tracker, assessFraming(frame, active), monotonicMs);
  const state = { ...active, tracker };

  if (isCounting(state)) {
    return countFrame(state, frame, monotonicMs);
  }
  if (state.phase === 'countdown') {
    // The counter observes the top position now, so a rep that starts with the last beep counts.
    return { ...state, counter: advanceRepCounter(state.counter, frame, state) };
  }
  if (canStartCountdown(state)) {
    return {
      ...enterPhase(state, 'countdown', monotonicMs),
      countdownSec: COUNTDOWN_SEC,
      counter: createRepCounter(),
    };
  }
  return state;
}
