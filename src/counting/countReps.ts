import type { Attempt, CountingConfig, PoseFrame } from '../types';
import { advanceRepCounter, createRepCounter } from './repCounter';

export interface CountResult {
  reps: number;
  rejected: number;
  repTimesSec: number[];
  attempts: Attempt[];
  hints: string[];
  steadyFraction: number;
}

/** Counts a recorded sequence from its first frame, without the countdown. */
export function countReps(frames: readonly PoseFrame[], config: CountingConfig): CountResult {
  let counter = createRepCounter();
  let steadyCount = 0;
  const attempts: Attempt[] = [];
  const repTimesSec: number[] = [];
  for (const frame of frames) {
    counter = advanceRepCounter(counter, frame, config);
    steadyCount += Number(counter.stable);
    if (counter.completedAttempt) {
      attempts.push(counter.completedAttempt);
    }
    if (counter.completedAttempt?.outcome === 'counted') {
      repTimesSec.push(frame.t / 1000);
    }
  }
  return {
    reps: counter.reps,
    rejected: counter.rejected,
    repTimesSec,
    attempts,
    hints: [],
    steadyFraction: frames.length > 0 ? steadyCount / frames.length : 1,
  };
}
