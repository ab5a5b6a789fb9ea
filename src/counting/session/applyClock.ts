import { trackStall } from './framingTracker';
import { enterPause, enterPhase, type Clock, type SessionState } from './sessionState';

export const COUNTDOWN_SEC = 3;
const AUTO_PAUSE_TIMEOUT_MS = 3000;
const INACTIVITY_TIMEOUT_MS = 5 * 60 * 1000;

function advanceCountdown(state: SessionState, { monotonicMs, epochMs }: Clock): SessionState {
  const countdownSec = COUNTDOWN_SEC - Math.floor((monotonicMs - state.phaseStartedAtMs) / 1000);
  if (state.tracker.readySinceMs === null) {
    return enterPhase(state, 'framing', monotonicMs);
  }
  if (countdownSec > 0) {
    return { ...state, countdownSec };
  }
  const startedAt = state.startedAt ?? new Date(epochMs).toISOString();
  return { ...enterPhase(state, 'up', monotonicMs), startedAt };
}

function advanceCounting(state: SessionState, monotonicMs: number): SessionState {
  const autoPauseAtMs = state.tracker.lastInFrameAtMs + AUTO_PAUSE_TIMEOUT_MS;
  const durationMs = state.durationMs + Math.min(monotonicMs, autoPauseAtMs) - state.updatedAtMs;
  if (monotonicMs > autoPauseAtMs) {
    return enterPause({ ...state, durationMs }, 'auto', monotonicMs);
  }
  const isRejectionVisible = state.rejection !== null && monotonicMs < state.rejection.expiresAtMs;
  return { ...state, durationMs, rejection: isRejectionVisible ? state.rejection : null };
}

function applyInactivityTimeout(
  state: SessionState,
  inactiveSinceMs: number,
  monotonicMs: number,
): SessionState {
  return monotonicMs - inactiveSinceMs >= INACTIVITY_TIMEOUT_MS
    ? enterPause(state, 'inactivity', monotonicMs)
    : state;
}

function advancePhase(state: SessionState, clock: Clock): SessionState {
  const { phaseStartedAtMs, tracker } = state;
  switch (state.phase) {
    case 'framing':
      return applyInactivityTimeout(
        state,
        Math.max(phaseStartedAtMs, tracker.lastPersonAtMs),
        clock.monotonicMs,
      );
    case 'countdown':
      return advanceCountdown(state, clock);
    case 'up':
    case 'down':
      return advanceCounting(state, clock.monotonicMs);
    case 'paused':
      return applyInactivityTimeout(state, phaseStartedAtMs, clock.monotonicMs);
    case 'idle':
    case 'finished':
      return state;
  }
}

/** Applies the transitions that depend only on time: countdown, duration, auto-pause, inactivity. */
export function applyClock(state: SessionState, clock: Clock): SessionState {
  const tracker = trackStall(state.tracker, state.exercise, clock.monotonicMs);
  return { ...advancePhase({ ...state, tracker }, clock), updatedAtMs: clock.monotonicMs };
}
