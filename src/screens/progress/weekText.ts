import type { SeriesDay, WeeklySeries } from '../../stats';
import { EXERCISES, type ExerciseFilter } from '../../types';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { EXERCISE_LABELS } from '../../utils/labels';

/** Returns the comparison with the previous seven days, or an empty string if both are empty. */
export function describeComparison(
  { totalReps, previousTotalReps }: WeeklySeries,
  pageOffset: number,
): string {
  const previousWeek = pageOffset === 0 ? 'last week' : 'the week before';
  const difference = totalReps - previousTotalReps;
  if (difference === 0) {
    return totalReps === 0 ? '' : `same as ${previousWeek}`;
  }
  return `${formatInteger(Math.abs(difference))} ${
    difference > 0 ? 'more' : 'fewer'
  } than ${previousWeek}`;
}

export function describeEmptyWeek(
  hasHistory: boolean,
  filter: ExerciseFilter,
  pageOffset: number,
): string {
  if (!hasHistory) {
    return 'Your chart fills as you train';
  }
  const subject = filter === 'all' ? 'reps' : EXERCISE_LABELS[filter].toLowerCase();
  return `No ${subject} ${pageOffset === 0 ? 'in the last 7 days' : 'that week'}`;
}

/** Returns the text equivalent of one bar. */
export function describeDay({ date, totals, totalReps }: SeriesDay, today: Date): string {
  const breakdown = EXERCISES.filter(exercise => totals[exercise] > 0).map(
    exercise => `${EXERCISE_LABELS[exercise]} ${formatInteger(totals[exercise])}`,
  );
  return [
    `${formatRelativeDay(date, 'longWeekdayDate', today)}: ${formatCount(totalReps, 'rep')}`,
    ...breakdown,
  ].join(', ');
}
