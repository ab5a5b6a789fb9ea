import type { Attempt, Cue } from '../../types';
import type { RecordedAttempt } from './sessionState';

/** The number of failed attempts after which a set without reps gets advice. */
const MIN_FAILED_ATTEMPT_COUNT = 3;

interface ReasonCount {
  reason: Cue;
  count: number;
}

/** Returns the reasons of the attempts that did not count, the most frequent first. */
export function countReasons(attempts: readonly Attempt[]): ReasonCount[] {
  const counts = new Map<Cue, number>();
  for (const attempt of attempts) {
    if (attempt.outcome !== 'counted') {
      counts.set(attempt.reason, (counts.get(attempt.reason) ?? 0) + 1);
    }
  }
  return Array.from(counts, ([reason, count]) => ({ reason, count })).sort(
    (first, second) => second.count - first.count,
  );
}

/** Returns the most frequent reason of a set that has repeated attempts and no reps, or null. */
export function findBlockingReason(reps: number, attempts: readonly Attempt[]): Cue | null {
  if (reps > 0) {
    return null;
  }
  const failedAttempts = attempts.filter(attempt => attempt.outcome !== 'counted');
  return failedAttempts.length >= MIN_FAILED_ATTEMPT_COUNT
    ? countReasons(failedAttempts)[0].reason
    : null;
}

/** Returns the mean time per attempt, without the time before the first and after the last. */
export function calculateMeanRepDuration(attempts: readonly RecordedAttempt[]): number | null {
  if (attempts.length === 0) {
    return null;
  }
  const startOffsetMs = attempts[0].endOffsetMs - attempts[0].durationMs;
  return (attempts[attempts.length - 1].endOffsetMs - startOffsetMs) / attempts.length;
}
