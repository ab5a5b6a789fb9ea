import { isNewBest } from '..';
import { createSessionAt, summarizeSessions } from './summaryHelpers';

const TODAY = '2026-03-10';

it('has zero totals, no bests and no first day without sessions', () => {
  expect(summarizeSessions([], TODAY)).toMatchObject({
    bests: { pushup: null, squat: null, jack: null },
    lifetimeTotals: { pushup: 0, squat: 0, jack: 0 },
    todayTotals: { pushup: 0, squat: 0, jack: 0 },
    firstDay: null,
  });
});

describe('totals', () => {
  const sessions = [
    createSessionAt('2026-03-09T23:59:59.999', { reps: 1 }),
    createSessionAt('2026-03-10T00:00:00.000', { reps: 20 }),
    createSessionAt('2026-03-10T23:59:59.999', { reps: 300 }),
    createSessionAt('2026-03-11T00:00:00.000', { reps: 4000 }),
    createSessionAt('2026-03-10T12:00', { exercise: 'squat', reps: 7 }),
  ];

  it('count today from midnight to midnight', () => {
    const { todayTotals } = summarizeSessions(sessions, TODAY);

    expect(todayTotals).toEqual({ pushup: 320, squat: 7, jack: 0 });
  });

  it('count every session for the lifetime, including one dated after today', () => {
    const { lifetimeTotals } = summarizeSessions(sessions, TODAY);

    expect(lifetimeTotals).toEqual({ pushup: 4321, squat: 7, jack: 0 });
  });
});

it("starts on the oldest session's day", () => {
  const sessions = [createSessionAt(TODAY), createSessionAt('1985-07-04T15:30')];

  expect(summarizeSessions(sessions, TODAY).firstDay).toEqual(new Date(1985, 6, 4));
});

describe('bests', () => {
  const earlier = createSessionAt('2026-03-01T08:00', { reps: 20 });

  it.each([
    ['a manual', { source: 'manual' }],
    ['an edited', { edited: true }],
  ])('include %s session', (_description, overrides) => {
    const later = createSessionAt(TODAY, { reps: 21, ...overrides });

    expect(summarizeSessions([earlier, later], TODAY).bests.pushup).toBe(later);
  });

  it('keep the earliest session in a tie', () => {
    const later = createSessionAt('2026-03-01T09:00', { reps: 20 });

    expect(summarizeSessions([later, earlier], TODAY).bests.pushup).toBe(earlier);
  });

  it('exclude a 0-rep session', () => {
    const sessions = [createSessionAt(TODAY, { reps: 0 })];

    expect(summarizeSessions(sessions, TODAY).bests.pushup).toBeNull();
  });

  it.each([
    [20, false],
    [21, true],
  ])('compare %i reps with a best of 20 as isNewBest = %s', (reps, expected) => {
    expect(isNewBest(reps, earlier)).toBe(expected);
  });
});
