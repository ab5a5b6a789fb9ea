import type { ExerciseFilter, Session } from '../types';
import type { HistorySummary } from './historySummary';
import { sumReps } from './repTotals';

export type HistoryItem =
  | { type: 'header'; key: string; date: Date; totalReps: number }
  | { type: 'session'; key: string; session: Session };

interface HistoryList {
  /** Each day's header followed by its sessions, newest first. */
  items: readonly HistoryItem[];
  sessionCount: number;
}

/** Lists the sessions that match `filter`. Day totals count only those sessions. */
export function buildHistoryList({ days }: HistorySummary, filter: ExerciseFilter): HistoryList {
  const items: HistoryItem[] = [];
  let sessionCount = 0;
  days.forEach(({ date, sessions, totals }, day) => {
    const matchingSessions =
      filter === 'all' ? sessions : sessions.filter(session => session.exercise === filter);
    if (matchingSessions.length > 0) {
      items.push({ type: 'header', key: `day-${day}`, date, totalReps: sumReps(totals, filter) });
      matchingSessions.forEach(session =>
        items.push({ type: 'session', key: session.id, session }),
      );
      sessionCount += matchingSessions.length;
    }
  });
  return { items, sessionCount };
}
