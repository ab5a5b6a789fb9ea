import { addDays } from 'date-fns/addDays';

import { calculateStreak } from '..';
import { createSessionAt, formatDay, summarizeSessions } from './summaryHelpers';

const MONDAY = new Date(2026, 11, 21);

/** `pattern` has one character per day from a Monday to today, `x` if active. Spaces are ignored. */
function calculatePatternStreak(pattern, { restGrace }) {
  const marks = [...pattern.replaceAll(' ', '')];
  const days = marks.map((_, index) => formatDay(addDays(MONDAY, index)));
  const sessions = days.filter((_, index) => marks[index] === 'x').map(day => createSessionAt(day));
  return calculateStreak(summarizeSessions(sessions, days.at(-1)), restGrace);
}

describe('without rest grace', () => {
  it.each([
    ['is 0 without sessions', '---', 0, 0],
    ['counts consecutive days that end today', '-xxx', 3, 3],
    ['ends yesterday while today is inactive', 'xxx-', 3, 3],
    ['is broken by an inactive yesterday', 'xxx--', 0, 3],
    ['is 1 for Monday, Tuesday and Thursday', 'xx-x', 1, 2],
    ['continues across a week and a year', '-----xx xxxxxx', 8, 8],
  ])('%s', (_description, pattern, current, longest) => {
    const streak = calculatePatternStreak(pattern, { restGrace: false });

    expect(streak).toMatchObject({ current, longest });
  });
});

describe('with rest grace', () => {
  it.each([
    ['is 4 for Monday, Tuesday and Thursday', 'xx-x', 4, 4],
    ['adds nothing for a leading grace day', '-xx', 2, 2],
    ['survives a trailing grace day and adds nothing for it', 'xx--', 2, 2],
    ['uses no grace for today', 'x-x-', 3, 3],
    ['is broken by two consecutive inactive days in a week', 'xx--x', 1, 2],
    ['spans only one of two separate inactive days in a week', 'xxx-x-x', 3, 5],
    ['counts a trailing grace day as the grace of its week', 'x-x--', 1, 3],
    ['spans an inactive Sunday and Monday', 'xxxxxx- -x', 9, 9],
    ['survives a trailing Sunday and Monday', 'xxxxxx- --', 6, 6],
    ['is broken by an inactive Sunday, Monday and Tuesday', 'xxxxxx- --x', 1, 6],
    ['has one grace day in the week that spans a new year', '------- xxx--xx', 2, 3],
    ['applies to the longest streak of the past', 'xx-xxxx x-xx--- x', 1, 11],
  ])('%s', (_description, pattern, current, longest) => {
    const streak = calculatePatternStreak(pattern, { restGrace: true });

    expect(streak).toMatchObject({ current, longest });
  });

  it('marks only the inactive days inside the current streak as grace days', () => {
    const { recentDays } = calculatePatternStreak('--xx-x-', { restGrace: true });

    expect(recentDays.map(day => day.status).join(' ')).toBe(
      'inactive inactive active active grace active inactive',
    );
  });
});

describe('active days', () => {
  it('include today once it has a rep', () => {
    const summary = summarizeSessions([createSessionAt('2026-03-10', { reps: 1 })], '2026-03-10');

    expect(calculateStreak(summary, false)).toMatchObject({ current: 1, isTodayActive: true });
  });

  it('exclude a day with only a 0-rep session', () => {
    const summary = summarizeSessions([createSessionAt('2026-03-10', { reps: 0 })], '2026-03-10');

    expect(calculateStreak(summary, false)).toMatchObject({ current: 0, isTodayActive: false });
  });

  it('exclude the days after today', () => {
    const sessions = ['2026-03-10', '2026-03-11', '2026-03-12'].map(day => createSessionAt(day));

    const streak = calculateStreak(summarizeSessions(sessions, '2026-03-10'), false);

    expect(streak).toMatchObject({ current: 1, longest: 1 });
  });

  it('include days decades ago', () => {
    const sessions = ['1969-12-31', '1970-01-01', '2026-03-10'].map(day => createSessionAt(day));

    const streak = calculateStreak(summarizeSessions(sessions, '2026-03-10'), true);

    expect(streak).toMatchObject({ current: 1, longest: 2 });
  });
});
