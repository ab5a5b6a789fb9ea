import { calculateStreak, getWeeklySeries, sortSessions, summarizeHistory } from '../../src/stats';
import { openStore } from '../../src/storage/__tests__/storeHelpers';
import { createLongHistory, createStorageEntries, createTypicalHistory } from '../sampleData';

const now = new Date(2027, 0, 14, 0, 5);

describe.each([
  ['createTypicalHistory', createTypicalHistory(now)],
  ['createLongHistory', createLongHistory(now, 2500)],
])('%s', (_name, sessions) => {
  it('returns sessions that the store loads', async () => {
    const { data } = await openStore(createStorageEntries({ sessions }));

    expect(data.sessions).toHaveLength(sessions.length);
  });

  it('returns no session that starts in the future', () => {
    expect(sessions.filter(session => new Date(session.startedAt) > now)).toEqual([]);
  });
});

describe('the typical history', () => {
  const summary = summarizeHistory(sortSessions(createTypicalHistory(now)), now);

  it('has a current streak of 12 days and a longest of 19', () => {
    expect(calculateStreak(summary, false)).toMatchObject({ current: 12, longest: 19 });
  });

  it('has bests of 31, 48 and 120', () => {
    expect(Object.values(summary.bests).map(best => best.reps)).toEqual([31, 48, 120]);
  });

  it('has an empty past week', () => {
    expect(getWeeklySeries(summary, 5, 'all')).toMatchObject({ totalReps: 0, hasOlderPage: true });
  });
});
