import { calculateLength } from '../geometry';
import { areVisible, KNEE, measureAngle, measureLateralVector, type Skeleton } from '../skeleton';

/** The factor by which the image spread may exceed the world spread before it is an artifact. */
const MAX_SPREAD_DISAGREEMENT = 1.2;
/** In shoulder widths. */
const MIN_LUNGE_STRIDE = 1.5;
/** The knee angle below which a stance is a crouch, in degrees. */
const MAX_CROUCH_ANGLE = 110;

/** Returns the world distance between the ankles in shoulder widths: sideways and front to back. */
function measureStance(skeleton: Skeleton): { spread: number; stride: number } {
  const shoulders = measureLateralVector(skeleton, 'shoulder', 'world');
  const ankles = measureLateralVector(skeleton, 'ankle', 'world');
  const squaredWidth = shoulders.x ** 2 + shoulders.z ** 2;
  return {
    spread: Math.abs(ankles.x * shoulders.x + ankles.z * shoulders.z) / squaredWidth,
    stride: Math.abs(ankles.x * shoulders.z - ankles.z * shoulders.x) / squaredWidth,
  };
}

/**
 * Returns the ankle spread in shoulder widths. The image ratio is precise, but it grows without
 * bound when the shoulders overlap, and a forward step adds to it. The world spread limits both.
 */
export function estimateSpreadRatio(skeleton: Skeleton): number {
  const imageRatio =
    calculateLength(measureLateralVector(skeleton, 'ankle', 'image')) /
    calculateLength(measureLateralVector(skeleton, 'shoulder', 'image'));
  return skeleton.hasWorld
    ? Math.min(imageRatio, measureStance(skeleton).spread * MAX_SPREAD_DISAGREEMENT)
    : imageRatio;
}

/** A lunge bends both knees as far as a squat does, with one foot far ahead of the other. */
export function isLunge(skeleton: Skeleton): boolean {
  return (
    skeleton.hasWorld &&
    areVisible(skeleton.opposite, ['shoulder', 'ankle']) &&
    measureStance(skeleton).stride >= MIN_LUNGE_STRIDE
  );
}

/** A wide squat with the arms held forward has the wrists above the nose and the feet apart. */
export function isCrouching({ measured, opposite, hasWorld }: Skeleton): boolean {
  return (
    hasWorld &&
    [measured, opposite].every(
      bodySide =>
        areVisible(bodySide, KNEE) && measureAngle(bodySide, KNEE, 'world') < MAX_CROUCH_ANGLE,
    )
  );
}
