import type { SeriesDay } from '../../stats';
import { EXERCISES, type Exercise } from '../../types';

const SEGMENT_GAP = 2;
/** Keeps one rep visible beside thousands. */
const MIN_SEGMENT_HEIGHT = 3;

interface StackedBar {
  /** The distance from the top of the plot to the top of the bar. */
  y: number;
  segments: { exercise: Exercise; y: number; height: number }[];
}

/** Returns one bar per day, scaled so that the largest total fits `plotHeight`. */
export function layOutWeeklyBars(days: readonly SeriesDay[], plotHeight: number): StackedBar[] {
  const maxTotalReps = Math.max(1, ...days.map(day => day.totalReps));
  const reservedHeight = (EXERCISES.length - 1) * (SEGMENT_GAP + MIN_SEGMENT_HEIGHT);
  const heightPerRep = (plotHeight - reservedHeight) / maxTotalReps;

  return days.map(({ totals }) => {
    const bar: StackedBar = { y: plotHeight, segments: [] };
    for (const exercise of EXERCISES.filter(candidate => totals[candidate] > 0)) {
      const height = Math.max(totals[exercise] * heightPerRep, MIN_SEGMENT_HEIGHT);
      bar.y -= height + (bar.segments.length > 0 ? SEGMENT_GAP : 0);
      bar.segments.push({ exercise, y: bar.y, height });
    }
    return bar;
  });
}
