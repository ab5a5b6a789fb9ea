import { clamp } from '../../utils/math';
import { calculateAngle, calculateElevation, STRAIGHT_ANGLE, subtractPoints } from '../geometry';
import {
  isVisibleOnMeasuredSide,
  locateCenter,
  measureAngle,
  type Hinge,
  type LandmarkName,
  type Skeleton,
} from '../skeleton';

const BODY_LINE: Hinge = ['shoulder', 'hip', 'ankle'];

/** The spine bends too and has no landmark, so the hip shows only part of a sag or a pike. */
const BEND_GAIN = { sag: 1.15, pike: 1.1 };
/** Bounds the knee's evidence of a sag, so that soft knees under level hips are no fault. */
const MAX_SAG_GAIN = 1.6;

/** Returns the fraction of the body's length that the image shows: 1 from the side. */
function measureForeshortening({ measured }: Skeleton): number {
  const { x, y, z } = subtractPoints(measured.shoulder.world, measured.ankle.world);
  return Math.hypot(x, y) / Math.hypot(x, y, z);
}

/**
 * Returns the bend of the shoulder-to-ankle line at `name` in degrees, positive when it is raised.
 * The shoulders are wider than the hips, so only the midline is straight in a diagonal view.
 */
function measureBend(skeleton: Skeleton, name: LandmarkName): number {
  const shoulder = locateCenter(skeleton, 'shoulder');
  const vertex = locateCenter(skeleton, name);
  const ankle = locateCenter(skeleton, 'ankle');
  const imageBend = STRAIGHT_ANGLE - calculateAngle(shoulder, vertex, ankle);
  const sign = Math.sign(calculateElevation(ankle, vertex) - calculateElevation(ankle, shoulder));
  return sign * imageBend * measureForeshortening(skeleton);
}

/** In a sag the estimator places the hip too high, while the knee shows the full drop. */
function estimateSag(skeleton: Skeleton, hipSag: number): number {
  const kneeSag = isVisibleOnMeasuredSide(skeleton, 'knee') ? -measureBend(skeleton, 'knee') : 0;
  return clamp(kneeSag, hipSag * BEND_GAIN.sag, hipSag * MAX_SAG_GAIN);
}

/** Returns the shoulder-hip-ankle angle of a push-up in degrees. */
export function estimateBodyLineAngle(skeleton: Skeleton): number {
  if (!skeleton.hasWorld) {
    return measureAngle(skeleton.measured, BODY_LINE, 'image');
  }
  const hipBend = measureBend(skeleton, 'hip');
  return (
    STRAIGHT_ANGLE - (hipBend < 0 ? estimateSag(skeleton, -hipBend) : hipBend * BEND_GAIN.pike)
  );
}
