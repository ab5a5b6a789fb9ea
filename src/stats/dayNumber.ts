/**
 * A local calendar day, as the number of days since 1 January 1970. Consecutive days differ by
 * exactly 1, whatever their length in hours.
 */
export type DayNumber = number;

export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 24 * 60 * 60 * 1000;
/** 5 January 1970. */
const FIRST_MONDAY: DayNumber = 4;

/** Returns the day that contains `date` in the current time zone. */
export function getDayNumber(date: Date): DayNumber {
  return Math.floor((date.getTime() - date.getTimezoneOffset() * 60_000) / MS_PER_DAY);
}

/** Returns the first instant of `day` in the current time zone. */
export function getDayStart(day: DayNumber): Date {
  return new Date(1970, 0, 1 + day);
}

/** Returns a number that identifies the Monday–Sunday week of `day`. */
export function getWeekNumber(day: DayNumber): number {
  return Math.floor((day - FIRST_MONDAY) / DAYS_PER_WEEK);
}

/** Returns the seven days that end with `lastDay`, oldest first. */
export function listSevenDays(lastDay: DayNumber): DayNumber[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => lastDay - DAYS_PER_WEEK + 1 + index);
}
