import type { Attempt, CountingConfig, PoseFrame } from '../types';
import { assessFraming } from './framing';
import { advanceRepCounter, createRepCounter, type RepCounter } from './repCounter';
import { describeFraming } from './session/framingHint';

const MIN_HINT_DURATION_MS = 1000;

export interface CountResult {
  reps: number;
  rejected: number;
  /** The `t` of the frame that completed each rep, in seconds. */
  repTimesSec: number[];
  attempts: Attempt[];
  /** The titles of the hints about visibility and direction that lasted at least one second. */
  hints: string[];
  steadyFraction: number;
}

function collectHints(frames: readonly PoseFrame[], config: CountingConfig): string[] {
  const hints = new Set<string>();
  let current = { title: '', sinceMs: 0 };
  for (const frame of frames) {
    const framing = assessFraming(frame, config);
    const { title } = describeFraming(framing, config.exercise);
    // Every rep leaves the start posture, so `wrongPosture` is no fault during a set.
    const isFault = framing.status !== 'ready' && framing.status !== 'wrongPosture';
    if (title !== current.title) {
      current = { title, sinceMs: frame.t };
    } else if (isFault && frame.t - current.sinceMs >= MIN_HINT_DURATION_MS) {
      hints.add(title);
    }
  }
  return Array.from(hints);
}

/** Returns the state of a new counter after each of `frames`. */
export function replayFrames(frames: readonly PoseFrame[], config: CountingConfig): RepCounter[] {
  let counter = createRepCounter();
  return frames.map(frame => {
    counter = advanceRepCounter(counter, frame, config);
    return counter;
  });
}

/** Counts a recorded sequence from its first frame, without the countdown. */
export function countReps(frames: readonly PoseFrame[], config: CountingConfig): CountResult {
  const states = replayFrames(frames, config);
  const { reps, rejected } = states[states.length - 1] ?? createRepCounter();
  const repFrames = frames.filter(
    (_, index) => states[index].completedAttempt?.outcome === 'counted',
  );
  const shakyFrameCount = states.filter(state => !state.stable).length;
  return {
    reps,
    rejected,
    repTimesSec: repFrames.map(frame => frame.t / 1000),
    attempts: states.flatMap(state => state.completedAttempt ?? []),
    hints: collectHints(frames, config),
    steadyFraction: 1 - shakyFrameCount / Math.max(frames.length, 1),
  };
}
