import { calculateRepError, calculateTotals } from '../scoring';

describe('calculateRepError', () => {
  it.each([
    [6, 1],
    [7, 0],
    [9, 0],
    [11, 2],
  ])('scores %i reps against 8 ± 1 as %i', (reps, expectedError) => {
    expect(calculateRepError({ entry: { expectedReps: 8, toleranceReps: 1 }, reps })).toBe(
      expectedError,
    );
  });

  it.each([{}, { group: 'advisory', expectedReps: 8 }, { group: 'headOn', expectedReps: 8 }])(
    'does not score %j',
    entry => {
      expect(calculateRepError({ entry, reps: 3 })).toBeNull();
    },
  );
});

describe('calculateTotals', () => {
  it('sums the errors of the scored cases', () => {
    const totals = calculateTotals([
      { entry: { exercise: 'squat', group: 'valid', expectedReps: 5 }, reps: 5 },
      { entry: { exercise: 'pushup', group: 'valid', expectedReps: 5 }, reps: 4 },
      { entry: { exercise: 'jack', group: 'unrelated', expectedReps: 0 }, reps: 2 },
      { entry: { exercise: 'squat', group: 'advisory', expectedReps: 0 }, reps: 9 },
    ]);

    expect(totals).toEqual({
      scoredCases: 3,
      correctCases: 1,
      wrongReps: 3,
      wrongPushupAndSquatReps: 1,
      falseReps: 2,
    });
  });
});
