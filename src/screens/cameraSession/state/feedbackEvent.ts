import { isCounting, type SessionState } from '../../../counting/session';
import type { SoundName } from '../../../services';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import type { SessionTransition } from './sessionController';

const MILESTONE_INTERVAL = 10;

/** Something that the trainee must notice without looking. Each event has its own sound. */
type FeedbackEvent = SoundName;

function detectRepEvent(reps: number, bestReps: number | null): FeedbackEvent {
  if (bestReps !== null && reps === bestReps + 1) {
    return 'best';
  }
  return reps % MILESTONE_INTERVAL === 0 ? 'milestone' : 'counted';
}

/** Returns the event of a transition, or null. `bestReps` is null without an earlier set. */
export function detectFeedbackEvent(
  { previous, current }: SessionTransition,
  bestReps: number | null,
): FeedbackEvent | null {
  if (current.reps > previous.reps) {
    return detectRepEvent(current.reps, bestReps);
  }
  if (current.rejected > previous.rejected) {
    return 'rejected';
  }
  if (current.phase === 'countdown' && current.countdownSec !== previous.countdownSec) {
    return previous.phase === 'countdown' ? 'countdown' : 'ready';
  }
  if (isCounting(current) && !isCounting(previous)) {
    return 'start';
  }
  // A cancelled countdown sounds like a pause, so that nobody starts a set that is not counted.
  const wasActive = isCounting(previous) || previous.phase === 'countdown';
  const isWaiting = current.phase === 'paused' || current.phase === 'framing';
  return wasActive && isWaiting ? 'paused' : null;
}

/** Returns the screen reader's announcement of `event`. */
export function describeFeedbackEvent(event: FeedbackEvent, state: SessionState): string {
  switch (event) {
    case 'ready':
      return `Ready. ${formatInteger(state.countdownSec)}`;
    case 'countdown':
      return formatInteger(state.countdownSec);
    case 'start':
      return 'Go';
    case 'counted':
    case 'milestone':
      return formatCount(state.reps, 'rep');
    case 'best':
      return `${formatCount(state.reps, 'rep')}. New best`;
    case 'rejected':
      return `Not counted. ${state.rejection?.reason}`;
    case 'paused':
      return 'Paused';
  }
}
