import type { LockoutCue } from '../../types';
import { calculateProgress } from '../geometry';
import type { AngleThresholds } from '../thresholds';
import type { Reading } from './exerciseRules';

export const ANGLE_SMOOTHING_FRAME_COUNT = 5;

/** Returns the `Reading` of an exercise that is measured by one joint `angle`, in degrees. */
export function createAngleReading(
  angle: number,
  { topAngle, downThreshold }: AngleThresholds,
  lockoutCue: LockoutCue,
): Reading {
  const depth = calculateProgress(angle, topAngle, downThreshold);
  return {
    isAtTop: angle >= topAngle,
    depth,
    excursion: depth,
    angle,
    depthCue: 'Go lower',
    lockoutCue,
  };
}
