import type { Exercise, Session } from '../types';
import { groupByDay, type DayGroup } from './dayGroups';
import { getDayNumber, type DayNumber } from './dayNumber';
import { createRepTotals, type RepTotals } from './repTotals';

interface LifetimeSummary {
  /** The earliest session with the most reps per exercise, or null if there is no rep. */
  bests: Record<Exercise, Session | null>;
  lifetimeTotals: RepTotals;
}

export interface HistorySummary extends LifetimeSummary {
  /** The days that have a session, newest first. */
  days: ReadonlyMap<DayNumber, DayGroup>;
  /** The start of the oldest session's day, or null if there is no session. */
  firstDay: Date | null;
  todayNumber: DayNumber;
  todayTotals: RepTotals;
}

/** Returns true if `reps` would replace `best`. A tie does not, and neither do 0 reps. */
export function isNewBest(reps: number, best: Session | null): boolean {
  return reps > (best?.reps ?? 0);
}

function summarizeLifetime(sortedSessions: readonly Session[]): LifetimeSummary {
  const bests: LifetimeSummary['bests'] = { pushup: null, squat: null, jack: null };
  const lifetimeTotals = createRepTotals();
  // Oldest first, so that a tie keeps the earliest session.
  for (let index = sortedSessions.length - 1; index >= 0; index--) {
    const session = sortedSessions[index];
    const { exercise, reps } = session;
    lifetimeTotals[exercise] += reps;
    if (isNewBest(reps, bests[exercise])) {
      bests[exercise] = session;
    }
  }
  return { bests, lifetimeTotals };
}

/**
 * Summarizes `sortedSessions`, which must be in the order of `sortSessions`. The streak, the
 * weekly series and the History list are derived from the result.
 */
export function summarizeHistory(sortedSessions: readonly Session[], today: Date): HistorySummary {
  const days = groupByDay(sortedSessions);
  const todayNumber = getDayNumber(today);
  return {
    ...summarizeLifetime(sortedSessions),
    days,
    firstDay: Array.from(days.values()).pop()?.date ?? null,
    todayNumber,
    todayTotals: days.get(todayNumber)?.totals ?? createRepTotals(),
  };
}
