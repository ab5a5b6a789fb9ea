import type { Session } from '../../types';
import { getDurationSec, getFinalReps, type SessionState } from './sessionState';

/** Returns the record of `state` at the wall-clock time `now`, for a draft or for the history. */
export function createSessionRecord(state: SessionState, now: Date): Session {
  const timestamp = now.toISOString();
  const reps = getFinalReps(state);
  // A wall clock that was set back mid-set must not leave the session in the future.
  const startedAt =
    state.startedAt !== null && state.startedAt < timestamp ? state.startedAt : timestamp;
  return {
    id: state.id,
    exercise: state.exercise,
    source: 'camera',
    reps,
    rejected: state.rejected,
    startedAt,
    durationSec: getDurationSec(state),
    strictness: state.strictness,
    camera: state.camera,
    note: '',
    edited: state.wasEdited || reps !== state.reps,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
