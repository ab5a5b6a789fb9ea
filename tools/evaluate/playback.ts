/** How a recording is altered before pose estimation. */
export interface PlaybackOptions {
  /** The maximum frame rate. Undefined keeps every frame. */
  fps?: number;
  isMirrored?: boolean;
}

/** Absorbs the rounding of timestamps to whole milliseconds. */
const TIMESTAMP_TOLERANCE_MS = 1;

/** Returns a predicate over ascending timestamps that accepts the first in each 1 / `fps` s. */
export function createFrameRateFilter(fps: number | undefined): (timestampMs: number) => boolean {
  if (fps === undefined) {
    return () => true;
  }
  let previousIntervalIndex = -Infinity;
  return timestampMs => {
    const intervalIndex = Math.floor(((timestampMs + TIMESTAMP_TOLERANCE_MS) * fps) / 1000);
    const isAccepted = intervalIndex !== previousIntervalIndex;
    previousIntervalIndex = intervalIndex;
    return isAccepted;
  };
}
