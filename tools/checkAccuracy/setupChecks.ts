import { createEmptyFrames } from '../../dev/figure';
import { createSessionState, reduceSession } from '../../src/counting/session';
import type { CountingConfig, PoseFrame } from '../../src/types';
import { checkAtLeast, checkAtMost, type Check } from './check';
import { filterByGroup, type ClipCase } from './clipCases';

/** The session's 1 s, and one more frame to observe its end. */
const HOLD_DURATION_MS = 1040;

/** True if a new session that receives `frames` starts its countdown. */
export function reachesCountdown(frames: readonly PoseFrame[], config: CountingConfig): boolean {
  let state = createSessionState({ ...config, id: 'accuracy-check', camera: 'front' });
  return frames.some(frame => {
    state = reduceSession(
      state,
      { type: 'frame', frame },
      { monotonicMs: frame.t, epochMs: frame.t },
    );
    return state.phase === 'countdown';
  });
}

function holdFrame(frame: PoseFrame): PoseFrame[] {
  return createEmptyFrames({ durationMs: HOLD_DURATION_MS }).map(({ t }) => ({ ...frame, t }));
}

/** True if holding one of the clip's frames starts the countdown. */
function canStartSession({ frames, config }: ClipCase): boolean {
  return frames.some(frame => reachesCountdown(holdFrame(frame), config));
}

function asksToTurnSideways({ hints }: ClipCase): boolean {
  return hints.includes('Turn sideways');
}

export function checkSetup(cases: readonly ClipCase[]): Check[] {
  const validCases = filterByGroup(cases, 'valid');
  const headOnCases = filterByGroup(cases, 'headOn');
  return [
    checkAtLeast(
      'Valid clips that reach ready',
      validCases.filter(canStartSession).length,
      validCases.length,
    ),
    checkAtLeast(
      'Head-on clips with "Turn sideways"',
      headOnCases.filter(asksToTurnSideways).length,
      headOnCases.length,
    ),
    checkAtMost(
      'Valid clips with "Turn sideways"',
      validCases.filter(asksToTurnSideways).length,
      0,
    ),
  ];
}
