import {
  calculateAngle,
  calculateElevation,
  calculateRamp,
  STRAIGHT_ANGLE,
  subtractPoints,
  type RampRange,
} from '../geometry';
import { locateCenter, measureAngle, type Hinge, type Skeleton } from '../skeleton';

const BODY_LINE: Hinge = ['shoulder', 'hip', 'ankle'];

const SAG_GAIN = 1.2;
/** Degrees of pike that a straight plank reads on extended arms. */
const PLANK_PIKE_BIAS = 8;
/** The elbow angles over which `PLANK_PIKE_BIAS` fades in. */
const PLANK_ELBOW_RANGE: RampRange = [130, 160];

/** Returns the fraction of the body's length that the image shows: 1 from the side. */
function measureForeshortening({ measured }: Skeleton): number {
  const { x, y, z } = subtractPoints(measured.shoulder.world, measured.ankle.world);
  return Math.hypot(x, y) / Math.hypot(x, y, z);
}

/** A sag bends the lumbar spine, which has no landmark, so the hip shows only part of it. */
function correctSag(bend: number): number {
  return bend * SAG_GAIN;
}

/** Extended arms push the shoulder joints toward the floor, which reads as raised hips. */
function correctPike(bend: number, elbowAngle: number): number {
  return Math.max(bend - PLANK_PIKE_BIAS * calculateRamp(elbowAngle, PLANK_ELBOW_RANGE), 0);
}

/** Returns the shoulder-hip-ankle angle of a push-up in degrees. */
export function estimateBodyLineAngle(skeleton: Skeleton, elbowAngle: number): number {
  if (!skeleton.hasWorld) {
    return measureAngle(skeleton.measured, BODY_LINE, 'image');
  }
  // The shoulders are wider than the hips, so only the midline is straight in a diagonal view.
  const [shoulder, hip, ankle] = BODY_LINE.map(name => locateCenter(skeleton, name));
  const imageBend = STRAIGHT_ANGLE - calculateAngle(shoulder, hip, ankle);
  const bend = imageBend * measureForeshortening(skeleton);
  const isSagging = calculateElevation(ankle, hip) < calculateElevation(ankle, shoulder);
  return STRAIGHT_ANGLE - (isSagging ? correctSag(bend) : correctPike(bend, elbowAngle));
}
