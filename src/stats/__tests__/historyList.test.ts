import { buildHistoryList } from '..';
import { createSessionAt, summarizeSessions } from './summaryHelpers';

const pushups = createSessionAt('2026-03-10T18:00', { reps: 31 });
const squats = createSessionAt('2026-03-10T07:00', { exercise: 'squat', reps: 25 });
const emptySet = createSessionAt('2026-03-08T07:00', { reps: 0 });
const summary = summarizeSessions([emptySet, pushups, squats], '2026-03-10');

it('lists each day with its total and its sessions, newest first', () => {
  expect(buildHistoryList(summary, 'all')).toMatchObject({
    items: [
      { type: 'header', date: new Date(2026, 2, 10), totalReps: 56 },
      { type: 'session', session: pushups },
      { type: 'session', session: squats },
      { type: 'header', date: new Date(2026, 2, 8), totalReps: 0 },
      { type: 'session', session: emptySet },
    ],
    sessionCount: 3,
  });
});

it('applies the filter to days, totals and sessions', () => {
  expect(buildHistoryList(summary, 'squat')).toMatchObject({
    items: [{ totalReps: 25 }, { session: squats }],
    sessionCount: 1,
  });
});

it('is empty when no session matches the filter', () => {
  expect(buildHistoryList(summary, 'jack')).toEqual({ items: [], sessionCount: 0 });
});

it('gives each item a unique key', () => {
  const { items } = buildHistoryList(summary, 'all');

  expect(new Set(items.map(item => item.key)).size).toBe(5);
});

it('lists a session that is dated after today', () => {
  const { items } = buildHistoryList(summarizeSessions([pushups], '2020-01-01'), 'all');

  expect(items).toMatchObject([{ date: new Date(2026, 2, 10) }, { session: pushups }]);
});
