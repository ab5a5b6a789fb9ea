import { createHoldFrames, createJackFrames, createSquatFrames } from '../../../dev/figure';
import { countReps, replayFrames } from '../countReps';
import { JACK, SQUAT, updateJoints } from './frameFactories';

const STANDING_FRAMES = createHoldFrames({ exercise: 'squat', durationMs: 2000 });

function addHipJitter(frames, amplitude, frameCount = frames.length) {
  return updateJoints(frames, /Hip/, ({ y }, _frame, index) => ({
    y: index < frameCount ? y + amplitude * (-1) ** index : y,
  }));
}

it.each([
  [0.029, true],
  [0.031, false],
])('reads a hip jitter of %f as stable: %s', (amplitude, expected) => {
  expect(replayFrames(addHipJitter(STANDING_FRAMES, amplitude), SQUAT).at(-1).stable).toBe(
    expected,
  );
});

it('returns to stable after the jitter ends', () => {
  expect(replayFrames(addHipJitter(STANDING_FRAMES, 0.05, 30), SQUAT).at(-1).stable).toBe(true);
});

it.each([10, 30])('reads fast squats as steady at %d fps', fps => {
  const frames = createSquatFrames({ repCount: 3, repDurationMs: 1200, fps });

  expect(countReps(frames, SQUAT).steadyFraction).toBe(1);
});

it('reads fast jacks as steady', () => {
  expect(
    countReps(createJackFrames({ repCount: 5, repDurationMs: 550 }), JACK).steadyFraction,
  ).toBe(1);
});

it('counts shaky reps', () => {
  const result = countReps(addHipJitter(createSquatFrames({ repCount: 2 }), 0.04), SQUAT);

  expect(result.steadyFraction).toBeLessThan(0.1);
  expect(result.reps).toBe(2);
});
