import { formatCount, formatDuration, formatSeconds } from '../formatNumber';

it.each([
  [0, '0 reps'],
  [1, '1 rep'],
  [1200, '1,200 reps'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'rep')).toBe(expected);
});

it.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [21_599, '5:59:59'],
])('formats a duration of %d s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it('formats milliseconds as seconds with one decimal', () => {
  expect(formatSeconds(2080)).toBe('2.1 s');
});
