import { describeComparison, describeEmptyWeek } from '../weekText';

it.each([
  [523, 459, 0, '64 more than last week'],
  [10, 30, 1, '20 fewer than the week before'],
  [30, 30, 0, 'same as last week'],
  [0, 0, 0, ''],
])('compares %d reps with %d on page %d', (totalReps, previousTotalReps, pageOffset, expected) => {
  expect(describeComparison({ totalReps, previousTotalReps }, pageOffset)).toBe(expected);
});

it.each([
  [false, 'all', 0, 'Your chart fills as you train'],
  [true, 'all', 2, 'No reps that week'],
  [true, 'jack', 0, 'No jumping jacks in the last 7 days'],
])(
  'describes an empty week with hasHistory %s, filter %s and page %d',
  (hasHistory, filter, pageOffset, expected) => {
    expect(describeEmptyWeek(hasHistory, filter, pageOffset)).toBe(expected);
  },
);
