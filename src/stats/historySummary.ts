import type { Exercise, Session } from '../types';
import { getDayNumber, getDayStart, type DayNumber } from './dayNumber';
import { createRepTotals, type RepTotals } from './repTotals';

/** The earliest session with the most reps per exercise, or null if there is no rep. */
export type PersonalBests = Record<Exercise, Session | null>;

interface DaySummary {
  /** The start of the local day. */
  date: Date;
  /** Newest first. */
  sessions: Session[];
  totals: RepTotals;
}

export interface HistorySummary {
  bests: PersonalBests;
  lifetimeTotals: RepTotals;
  todayTotals: RepTotals;
  /** The start of the oldest session's day, or null if there is no session. */
  firstDay: Date | null;
  todayNumber: DayNumber;
  /** The days that have a session, newest first. */
  days: ReadonlyMap<DayNumber, DaySummary>;
}

/** Returns true if `reps` would replace `best`. A tie does not, and neither do 0 reps. */
export function isNewBest(reps: number, best: Session | null): boolean {
  return reps > (best?.reps ?? 0);
}

/** Summarizes `sessions`, which must be sorted newest first, in the current time zone. */
export function summarizeHistory(sessions: readonly Session[], today: Date): HistorySummary {
  const days = new Map<DayNumber, DaySummary>();
  const lifetimeTotals = createRepTotals();
  const bests: PersonalBests = { pushup: null, squat: null, jack: null };
  let day: DaySummary | null = null;
  let dayStart = '';
  for (const session of sessions) {
    if (day === null || session.startedAt < dayStart) {
      const dayNumber = getDayNumber(new Date(session.startedAt));
      day = { date: getDayStart(dayNumber), sessions: [], totals: createRepTotals() };
      dayStart = day.date.toISOString();
      days.set(dayNumber, day);
    }
    const { exercise, reps } = session;
    day.sessions.push(session);
    day.totals[exercise] += reps;
    lifetimeTotals[exercise] += reps;
    if (reps >= (bests[exercise]?.reps ?? 1)) {
      bests[exercise] = session;
    }
  }
  const todayNumber = getDayNumber(today);
  const todayTotals = days.get(todayNumber)?.totals ?? createRepTotals();
  return { bests, lifetimeTotals, todayTotals, firstDay: day?.date ?? null, todayNumber, days };
}
