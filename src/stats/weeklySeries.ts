import type { ExerciseFilter } from '../types';
import { DAYS_PER_WEEK, getDayStart, listSevenDays } from './dayNumber';
import type { HistorySummary } from './historySummary';
import { createRepTotals, filterRepTotals, sumReps, type RepTotals } from './repTotals';

export interface SeriesDay {
  /** The start of the local day. */
  date: Date;
  /** An exercise that the filter excludes is 0. */
  totals: RepTotals;
  totalReps: number;
}

export interface WeeklySeries {
  /** Seven days, oldest first. */
  days: readonly SeriesDay[];
  totalReps: number;
  /** The total of the seven days before `days`. */
  previousTotalReps: number;
  /** True if a session of any exercise precedes `days`. */
  hasOlderPage: boolean;
}

function listDays(
  summary: HistorySummary,
  pageOffset: number,
  filter: ExerciseFilter,
): SeriesDay[] {
  return listSevenDays(summary.todayNumber - pageOffset * DAYS_PER_WEEK).map(day => {
    const totals = filterRepTotals(summary.days.get(day)?.totals ?? createRepTotals(), filter);
    return { date: getDayStart(day), totals, totalReps: sumReps(totals, filter) };
  });
}

function sumDays(days: readonly SeriesDay[]): number {
  return days.reduce((sum, day) => sum + day.totalReps, 0);
}

/** Returns the seven days that end `pageOffset` weeks before today. Runs in constant time. */
export function getWeeklySeries(
  summary: HistorySummary,
  pageOffset: number,
  filter: ExerciseFilter,
): WeeklySeries {
  const days = listDays(summary, pageOffset, filter);
  return {
    days,
    totalReps: sumDays(days),
    previousTotalReps: sumDays(listDays(summary, pageOffset + 1, filter)),
    hasOlderPage: summary.firstDay !== null && summary.firstDay < days[0].date,
  };
}
