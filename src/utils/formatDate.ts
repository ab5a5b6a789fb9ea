import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  longDate: { day: 'numeric', month: 'long' },
  shortWeekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  longWeekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a formatter is slow on Hermes, so each one is reused. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(style: DateStyle, hasYear: boolean): Intl.DateTimeFormat {
  // A formatter keeps the time zone of its construction, so the key includes the current offset.
  const cacheKey = `${style}/${hasYear}/${new Date().getTimezoneOffset()}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const options: Intl.DateTimeFormatOptions = hasYear
      ? { ...DATE_STYLES[style], year: 'numeric' }
      : DATE_STYLES[style];
    formatter = new Intl.DateTimeFormat(undefined, options);
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** Formats `date` in the device locale, with the year when it differs from the year of `today`. */
export function formatDate(date: Date, style: DateStyle, today: Date = date): string {
  return getFormatter(style, date.getFullYear() !== today.getFullYear()).format(date);
}

/** Like `formatDate`, but returns "Today" or "Yesterday" where they apply. */
export function formatRelativeDay(date: Date, style: DateStyle, today: Date): string {
  switch (differenceInCalendarDays(today, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return formatDate(date, style, today);
  }
}
