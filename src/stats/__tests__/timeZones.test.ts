/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { startOfDay } from 'date-fns/startOfDay';
import fc from 'fast-check';

import {
  buildHistoryList,
  calculateStreak,
  getWeeklySeries,
  sortSessions,
  summarizeHistory,
} from '..';
import { createSession } from '../../../dev/testing/sessionFactory';
import { EXERCISES } from '../../types';
import { createReference, getLocalDay } from './referenceStatistics';

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const QUARTER_HOURS_PER_DAY = 96;

/** Each case is a zone, a date near which sessions are generated, and what happens on that date. */
const CASES = [
  ['Pacific/Pago_Pago', '2027-01-01', 'a new year at UTC−11'],
  ['America/Los_Angeles', '2026-03-08', 'a 23-hour day'],
  ['America/New_York', '2026-11-01', 'a 25-hour day'],
  ['America/Chicago', '1970-01-01', 'the Unix epoch'],
  ['America/Havana', '2023-11-05', 'a repeated midnight'],
  ['America/Santiago', '2023-09-03', 'a skipped midnight'],
  ['America/Sao_Paulo', '2018-02-18', 'a repeated last hour'],
  ['Europe/London', '2024-01-01', 'a year that starts on a Monday'],
  ['Asia/Kathmandu', '2028-02-29', 'a leap day at UTC+5:45'],
  ['Australia/Lord_Howe', '2026-04-05', 'a 30-minute clock change'],
  ['Pacific/Kiritimati', '2027-01-01', 'a new year at UTC+14'],
];

/** Generates times within a week of `centerDate`, on a quarter hour or 1 ms before it. */
function createTimeArbitrary(centerDate) {
  const quarterHourRange = 7 * QUARTER_HOURS_PER_DAY;
  return fc
    .tuple(fc.integer({ min: -quarterHourRange, max: quarterHourRange }), fc.constantFrom(0, -1))
    .map(
      ([quarterHours, offsetMs]) =>
        Date.parse(`${centerDate}T00:00`) + quarterHours * QUARTER_HOUR_MS + offsetMs,
    )
    .map(timeMs => new Date(timeMs).toISOString());
}

function createInputArbitrary(centerDate) {
  const sessionArbitrary = fc
    .record({
      startedAt: createTimeArbitrary(centerDate),
      exercise: fc.constantFrom(...EXERCISES),
      reps: fc.nat(6),
    })
    .map(createSession);
  return fc.record({
    sessions: fc.uniqueArray(sessionArbitrary, {
      maxLength: 25,
      size: 'max',
      selector: session => session.startedAt,
    }),
    now: createTimeArbitrary(centerDate),
    filter: fc.constantFrom('all', ...EXERCISES),
    pageOffset: fc.nat(1),
    restGrace: fc.boolean(),
  });
}

it.each([
  ['Pacific/Pago_Pago', 11 * 60],
  ['Pacific/Kiritimati', -14 * 60],
])('switches Date to %s', (timeZone, expectedOffset) => {
  setTimeZone(timeZone);

  expect(new Date('2027-01-01').getTimezoneOffset()).toBe(expectedOffset);
});

describe.each(CASES)('in %s around %s, %s', (timeZone, centerDate) => {
  function assertProperty(predicate) {
    setTimeZone(timeZone);
    const property = fc.property(createInputArbitrary(centerDate), input => {
      const summary = summarizeHistory(sortSessions(input.sessions), startOfDay(input.now));
      predicate(summary, createReference({ ...input, timeZone }), input);
    });
    fc.assert(property, { seed: Date.parse(centerDate), numRuns: 40 });
  }

  it('matches the reference for streaks', () => {
    assertProperty((summary, reference, { restGrace }) => {
      expect(calculateStreak(summary, restGrace)).toMatchObject(reference.getStreak(restGrace));
    });
  });

  it('matches the reference for bests and totals', () => {
    assertProperty((summary, reference) => {
      const figures = EXERCISES.map(exercise => ({
        bestId: summary.bests[exercise]?.id,
        lifetimeReps: summary.lifetimeTotals[exercise],
        todayReps: summary.todayTotals[exercise],
      }));

      expect(figures).toEqual(EXERCISES.map(reference.getExerciseFigures));
    });
  });

  it('matches the reference for the weekly series', () => {
    assertProperty((summary, reference, { pageOffset, filter }) => {
      const { days } = getWeeklySeries(summary, pageOffset, filter);

      expect(days.map(day => [getLocalDay(day.date, timeZone), day.totalReps])).toEqual(
        reference.getWeek(pageOffset, filter),
      );
    });
  });

  it('matches the reference for the History list', () => {
    assertProperty((summary, reference, { filter }) => {
      const items = buildHistoryList(summary, filter).items.map(item =>
        item.type === 'header'
          ? [getLocalDay(item.date, timeZone), item.totalReps]
          : item.session.id,
      );

      expect(items).toEqual(reference.getHistoryItems(filter));
    });
  });
});
