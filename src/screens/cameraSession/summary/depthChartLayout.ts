import type { Attempt, Rectangle, Size } from '../../../types';
import { clamp } from '../../../utils/math';

/** The depth, as a percentage of the required range, at the bottom of the chart. */
const MAX_DEPTH_PCT = 145;
const MIN_BAR_HEIGHT = 4;
const MAX_SLOT_WIDTH = 28;
/** Narrower slots have no gap, so the bars merge into one profile. */
const MIN_SLOT_WIDTH_WITH_GAP = 4;
const BAR_WIDTH_FRACTION = 0.7;
/** Keeps a single failed attempt visible among hundreds of reps. */
const MIN_FAILED_BAR_WIDTH = 2.5;

interface DepthChartLayout {
  countedBars: Rectangle[];
  failedBars: Rectangle[];
  /** The y coordinate of 100 % depth. */
  requiredY: number;
}

/** Returns one bar per attempt, extending down from the top edge of a chart of `size`. */
export function layOutDepthChart(attempts: readonly Attempt[], size: Size): DepthChartLayout {
  const slotWidth = Math.min(size.width / attempts.length, MAX_SLOT_WIDTH);
  const barWidth = slotWidth < MIN_SLOT_WIDTH_WITH_GAP ? slotWidth : slotWidth * BAR_WIDTH_FRACTION;
  const layout: DepthChartLayout = {
    countedBars: [],
    failedBars: [],
    requiredY: (size.height * 100) / MAX_DEPTH_PCT,
  };

  attempts.forEach(({ outcome, peakDepthPct }, index) => {
    const height = clamp((size.height * peakDepthPct) / MAX_DEPTH_PCT, MIN_BAR_HEIGHT, size.height);
    const isCounted = outcome === 'counted';
    const width = isCounted ? barWidth : Math.max(barWidth, MIN_FAILED_BAR_WIDTH);
    const x = Math.min(index * slotWidth, size.width - width);
    (isCounted ? layout.countedBars : layout.failedBars).push({ x, y: 0, width, height });
  });
  return layout;
}
