import { MAX_REPS, type CameraPosition, type PoseFrame, type Strictness } from '../../types';
import { clamp } from '../../utils/math';
import { applyClock } from './applyClock';
import { applyFrame, startFraming } from './applyFrame';
import {
  createSessionState,
  enterPause,
  enterPhase,
  isConfigurable,
  type Clock,
  type SessionState,
} from './sessionState';

export type SessionAction =
  /** Only advances time, so that timeouts also fire without frames. */
  | { type: 'tick' }
  | { type: 'frame'; frame: PoseFrame }
  | { type: 'openPicker' }
  /** Also closes the picker. */
  | { type: 'setStrictness'; strictness: Strictness }
  | { type: 'setCamera'; camera: CameraPosition }
  | { type: 'pause' }
  /** The app left the foreground, or the camera failed. */
  | { type: 'interrupt' }
  | { type: 'resume' }
  | { type: 'finish' }
  | { type: 'correctReps'; reps: number }
  /** Discards the set and returns to setup. */
  | { type: 'restart' };

function interruptSession(state: SessionState, monotonicMs: number): SessionState {
  if (state.phase === 'finished' || state.pauseReason === 'inactivity') {
    return state;
  }
  return state.startedAt === null
    ? enterPhase(state, 'idle', monotonicMs)
    : enterPause(state, 'interruption', monotonicMs);
}

/** Returns the state after `action` at `clock`. An action that does not apply only advances time. */
export function reduceSession(
  previous: SessionState,
  action: SessionAction,
  clock: Clock,
): SessionState {
  const state = applyClock(previous, clock);
  const { monotonicMs } = clock;
  const isInProgress = state.startedAt !== null && state.phase !== 'finished';

  switch (action.type) {
    case 'tick':
      return state;
    case 'frame':
      return applyFrame(state, action.frame, monotonicMs);
    case 'openPicker':
      return { ...state, isPickerOpen: isConfigurable(state) };
    case 'setStrictness':
      return isConfigurable(state)
        ? { ...state, strictness: action.strictness, isPickerOpen: false }
        : state;
    case 'setCamera':
      return isConfigurable(state)
        ? { ...enterPhase(state, 'idle', monotonicMs), camera: action.camera }
        : state;
    case 'pause':
      return isInProgress && state.pauseReason !== 'inactivity'
        ? enterPause(state, 'manual', monotonicMs)
        : state;
    case 'interrupt':
      return interruptSession(state, monotonicMs);
    case 'resume':
      return state.phase === 'paused' ? startFraming(state, monotonicMs) : state;
    case 'finish':
      return isInProgress ? enterPhase(state, 'finished', monotonicMs) : state;
    case 'correctReps':
      return state.phase === 'finished'
        ? { ...state, correctedReps: clamp(action.reps, 0, MAX_REPS) }
        : state;
    case 'restart': {
      const { id, exercise, strictness, camera } = state;
      return createSessionState({ id, exercise, strictness, camera });
    }
  }
}
