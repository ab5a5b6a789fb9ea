import { replayFrames } from '../../src/counting/countReps';
import { assessFraming } from '../../src/counting/framing';
import type { RejectionReason } from '../../src/types';
import { checkAtLeast, checkAtMost, type Check } from './check';
import { filterByGroup, sumCases, type ClipCase } from './clipCases';

const MAX_LATENCY_MS = 150;

/** The fitting rejection for each `form` label of the manifest. */
const REASONS_BY_FORM: Record<string, RejectionReason> = {
  shallow: 'Go lower',
  sagging: 'Keep body straight',
  piked: 'Keep body straight',
  knees: 'Keep body straight',
  'low-arms': 'Raise arms higher',
  'narrow-feet': 'Step out wider',
};

/** Returns the number of cycles that got the fitting rejection or were reported as not locked out. */
export function countExplainedCycles({ entry, attempts }: ClipCase): number {
  const expectedReason = REASONS_BY_FORM[entry.form ?? ''];
  const explainedAttempts = attempts.filter(
    attempt =>
      attempt.outcome === 'noLockout' ||
      (attempt.outcome === 'rejected' && attempt.reason === expectedReason),
  );
  return Math.min(explainedAttempts.length, entry.cycleCount ?? 0);
}

/** Returns, for each rep, the time from the first unsmoothed frame at the top to the count. */
export function measureLatenciesMs({ frames, config }: ClipCase): number[] {
  const latenciesMs: number[] = [];
  let extendedAtMs: number | null = null;
  replayFrames(frames, config).forEach(({ depthPct, completedAttempt }, index) => {
    const frame = frames[index];
    if (assessFraming(frame, config).status === 'ready') {
      extendedAtMs ??= frame.t;
    } else if (depthPct === 100) {
      extendedAtMs = null;
    }
    if (completedAttempt?.outcome === 'counted') {
      latenciesMs.push(frame.t - (extendedAtMs ?? frame.t));
    }
  });
  return latenciesMs;
}

export function checkFeedback(cases: readonly ClipCase[]): Check[] {
  const validCases = filterByGroup(cases, 'valid');
  const invalidCases = filterByGroup(cases, 'invalid');
  const cycleCount = sumCases(invalidCases, ({ entry }) => entry.cycleCount ?? 0);
  const explainedFraction = sumCases(invalidCases, countExplainedCycles) / cycleCount;
  const rejectionRate =
    sumCases(validCases, ({ rejected }) => rejected) / sumCases(validCases, ({ reps }) => reps);
  const minSteadyFraction = Math.min(...validCases.map(({ steadyFraction }) => steadyFraction));
  const latenciesMs = validCases.flatMap(measureLatenciesMs);
  const timelyFraction =
    latenciesMs.filter(latencyMs => latencyMs <= MAX_LATENCY_MS).length / latenciesMs.length;
  return [
    checkAtLeast(`Invalid cycles explained, % of ${cycleCount}`, 100 * explainedFraction, 85),
    checkAtMost('Rejections per 100 valid reps', 100 * rejectionRate, 2),
    checkAtLeast('Steady frames in the worst valid clip, %', 100 * minSteadyFraction, 95),
    // A noisy frame can touch the threshold early, which makes a few reps one frame late.
    checkAtLeast(
      `Reps counted within ${MAX_LATENCY_MS} ms of extension, %`,
      100 * timelyFraction,
      98,
    ),
  ];
}
