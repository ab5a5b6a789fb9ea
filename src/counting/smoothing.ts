import type { Signals } from './exercises';
import type { Observation } from './observation';

/** Limits the window at low frame rates, where five frames would flatten the peaks of a rep. */
const MAX_FRAME_AGE_MS = 170;
/** Averages are rounded to 6 decimals, so that floating-point error cannot miss a threshold. */
const ROUNDING_FACTOR = 1e6;

/** Returns the mean of each signal over the last `frameCount` frames of a non-empty `history`. */
export function smoothSignals(history: readonly Observation[], frameCount: number): Signals {
  const latest = history[history.length - 1];
  const samples = history
    .slice(-frameCount)
    .filter(({ timeMs }) => latest.timeMs - timeMs <= MAX_FRAME_AGE_MS);

  const averages: Signals = {};
  for (const name of Object.keys(latest.signals)) {
    const sum = samples.reduce((total, { signals }) => total + signals[name], 0);
    averages[name] = Math.round((sum / samples.length) * ROUNDING_FACTOR) / ROUNDING_FACTOR;
  }
  return averages;
}
