import type { Session } from '../types';
import { getDayNumber, getDayStart, type DayNumber } from './dayNumber';
import { createRepTotals, type RepTotals } from './repTotals';

export interface DayGroup {
  /** The start of the local day. */
  date: Date;
  /** Newest first. */
  sessions: Session[];
  totals: RepTotals;
}

/** Groups `sortedSessions` by local day in the current time zone, newest first. */
export function groupByDay(sortedSessions: readonly Session[]): Map<DayNumber, DayGroup> {
  const groups = new Map<DayNumber, DayGroup>();
  let group: DayGroup | undefined;
  let groupStartedAt = '';
  sortedSessions.forEach(session => {
    // Dates are slow on Hermes, so they are converted once per day and not once per session.
    if (group === undefined || session.startedAt < groupStartedAt) {
      const day = getDayNumber(new Date(session.startedAt));
      group = groups.get(day) ?? {
        date: getDayStart(day),
        sessions: [],
        totals: createRepTotals(),
      };
      groupStartedAt = group.date.toISOString();
      groups.set(day, group);
    }
    group.sessions.push(session);
    group.totals[session.exercise] += session.reps;
  });
  return groups;
}
