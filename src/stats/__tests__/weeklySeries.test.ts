import { getWeeklySeries } from '..';
import { createSessionAt, formatDay, summarizeSessions } from './summaryHelpers';

const TODAY = '2027-01-05';
const summary = summarizeSessions(
  [
    createSessionAt('2027-01-06', { reps: 999 }),
    createSessionAt(TODAY, { reps: 10 }),
    createSessionAt(TODAY, { exercise: 'squat', reps: 5 }),
    createSessionAt('2026-12-30', { exercise: 'jack', reps: 40 }),
    createSessionAt('2026-12-29', { reps: 8 }),
    createSessionAt('2026-12-23', { exercise: 'squat', reps: 3 }),
  ],
  TODAY,
);

it.each([
  [0, '2026-12-30', '2027-01-05'],
  [1, '2026-12-23', '2026-12-29'],
])('spans page %i from %s to %s', (pageOffset, firstDay, lastDay) => {
  const { days } = getWeeklySeries(summary, pageOffset, 'all');

  expect([days[0].date, days[6].date].map(formatDay)).toEqual([firstDay, lastDay]);
});

it('totals each day, with 0 for a day without sessions', () => {
  const { days } = getWeeklySeries(summary, 0, 'all');

  expect(days.map(day => day.totalReps)).toEqual([40, 0, 0, 0, 0, 0, 15]);
});

it.each([
  ['all', 55, 11],
  ['squat', 5, 3],
])(
  'totals the page and the previous week for filter %s',
  (filter, totalReps, previousTotalReps) => {
    expect(getWeeklySeries(summary, 0, filter)).toMatchObject({ totalReps, previousTotalReps });
  },
);

it('sets the exercises that the filter excludes to 0', () => {
  const { days } = getWeeklySeries(summary, 0, 'squat');

  expect(days[6].totals).toEqual({ pushup: 0, squat: 5, jack: 0 });
});

it('has an older page until it shows the oldest session of any exercise', () => {
  const pages = [0, 1].map(pageOffset => getWeeklySeries(summary, pageOffset, 'jack'));

  expect(pages.map(page => page.hasOlderPage)).toEqual([true, false]);
});

it('has no older page without sessions', () => {
  expect(getWeeklySeries(summarizeSessions([], TODAY), 0, 'all').hasOlderPage).toBe(false);
});
