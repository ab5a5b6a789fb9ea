import { createEmptyFrames, createHoldFrames, createPushupFrames } from '../../../dev/figure';
import { checkAtLeast, checkAtMost, formatChecks } from '../check';
import { createClipCase } from '../clipCases';
import { countExplainedCycles, measureLatenciesMs } from '../feedbackChecks';
import { reachesCountdown } from '../setupChecks';

const CONFIG = { exercise: 'pushup', strictness: 'standard' };

it('prints each check and the totals', () => {
  const report = formatChecks([
    checkAtLeast('Correct cases', 53, 53),
    checkAtMost('False reps', 1, 0),
  ]);

  expect(report.split('\n')).toEqual([
    'PASS  Correct cases: 53 (at least 53)',
    'FAIL  False reps: 1 (at most 0)',
    '1 passed, 1 failed',
  ]);
});

it.each([checkAtLeast, checkAtMost])('fails a value that could not be measured (%#)', check => {
  expect(check('Rate', NaN, 1).hasPassed).toBe(false);
});

it.each([
  ['shallow', 2],
  ['sagging', 0],
])('takes "Go lower" for a %s clip as %d explained cycles', (form, expectedCount) => {
  const frames = createPushupFrames({ repCount: 2, minElbowAngle: 120 });

  expect(countExplainedCycles(createClipCase({ ...CONFIG, form, cycleCount: 2 }, frames))).toBe(
    expectedCount,
  );
});

it('measures the two-frame delay of the moving average as latency', () => {
  const clipCase = createClipCase(CONFIG, createPushupFrames({ repCount: 2 }));

  expect(measureLatenciesMs(clipCase).map(Math.round)).toEqual([67, 67]);
});

it.each([
  ['a plank of 1.1 s', true, createHoldFrames({ ...CONFIG, durationMs: 1100 })],
  ['a plank of 0.9 s', false, createHoldFrames({ ...CONFIG, durationMs: 900 })],
  ['an empty room', false, createEmptyFrames({ durationMs: 2000 })],
])('reaches the countdown with %s: %s', (_description, expected, frames) => {
  expect(reachesCountdown(frames, CONFIG)).toBe(expected);
});
