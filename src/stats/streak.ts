import {
  getDayNumber,
  getDayStart,
  getWeekNumber,
  listSevenDays,
  type DayNumber,
} from './dayNumber';
import type { HistorySummary } from './historySummary';
import { sumReps } from './repTotals';

/** `grace` is an inactive day that the current streak survived. */
type DayStatus = 'active' | 'grace' | 'inactive';

export interface Streak {
  /** Length in days. */
  current: number;
  /** Length in days. */
  longest: number;
  isTodayActive: boolean;
  /** The last seven days, ending today. */
  recentDays: readonly { date: Date; status: DayStatus }[];
}

interface StreakScan {
  /** The first day of the current streak, or null if there is none. */
  startDay: DayNumber | null;
  current: number;
  longest: number;
}

function isActiveDay({ days }: HistorySummary, day: DayNumber): boolean {
  const totals = days.get(day)?.totals;
  return totals !== undefined && sumReps(totals, 'all') > 0;
}

function scanDays(summary: HistorySummary, restGrace: boolean): StreakScan {
  const { firstDay, todayNumber } = summary;
  const firstDayNumber = firstDay === null ? todayNumber : getDayNumber(firstDay);
  let startDay: DayNumber | null = null;
  let lastActiveDay = firstDayNumber;
  let lastInactiveDay = firstDayNumber - 1;
  let longest = 0;
  for (let day = firstDayNumber; day <= todayNumber; day++) {
    if (isActiveDay(summary, day)) {
      startDay ??= day;
      lastActiveDay = day;
      longest = Math.max(longest, day - startDay + 1);
    } else if (day < todayNumber) {
      if (!restGrace) {
        startDay = null;
      } else if (getWeekNumber(day) === getWeekNumber(lastInactiveDay)) {
        // The week's grace moves to `day`, so only the active days since its last use remain.
        startDay = lastInactiveDay + 1 < day ? lastInactiveDay + 1 : null;
      }
      lastInactiveDay = day;
    }
  }
  return { startDay, current: startDay === null ? 0 : lastActiveDay - startDay + 1, longest };
}

/**
 * A streak spans from one active day to another. It contains no inactive day, or with `restGrace`
 * at most one per Monday–Sunday week. Today never breaks it, and later days are ignored.
 */
export function calculateStreak(summary: HistorySummary, restGrace: boolean): Streak {
  const { todayNumber } = summary;
  const { startDay, current, longest } = scanDays(summary, restGrace);

  function getDayStatus(day: DayNumber): DayStatus {
    if (isActiveDay(summary, day)) {
      return 'active';
    }
    return startDay !== null && startDay < day && day < todayNumber ? 'grace' : 'inactive';
  }

  const recentDays = listSevenDays(todayNumber).map(day => ({
    date: getDayStart(day),
    status: getDayStatus(day),
  }));
  return { current, longest, isTodayActive: isActiveDay(summary, todayNumber), recentDays };
}
