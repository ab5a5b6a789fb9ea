import type { Strictness } from '../types';

/** Joint angles in degrees. */
export interface AngleThresholds {
  downThreshold: number;
  topAngle: number;
}

interface Thresholds {
  pushup: AngleThresholds & { minBodyLineAngle: number };
  squat: AngleThresholds;
  /** Ankle spread in shoulder widths. */
  jack: { openSpreadRatio: number };
}

/** The maximum ankle spread of a closed jack at every strictness, in shoulder widths. */
export const CLOSED_SPREAD_RATIO = 1;

export const THRESHOLDS: Record<Strictness, Thresholds> = {
  forgiving: {
    pushup: { downThreshold: 110, topAngle: 150, minBodyLineAngle: 150 },
    squat: { downThreshold: 120, topAngle: 155 },
    jack: { openSpreadRatio: 1.2 },
  },
  standard: {
    pushup: { downThreshold: 95, topAngle: 160, minBodyLineAngle: 160 },
    squat: { downThreshold: 100, topAngle: 165 },
    jack: { openSpreadRatio: 1.4 },
  },
  strict: {
    pushup: { downThreshold: 85, topAngle: 165, minBodyLineAngle: 165 },
    squat: { downThreshold: 90, topAngle: 170 },
    jack: { openSpreadRatio: 1.6 },
  },
};
