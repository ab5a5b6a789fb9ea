import { calculateLength } from '../geometry';
import { areVisible, measureLateralVector, type Skeleton } from '../skeleton';

/** The factor by which the image spread may exceed the world spread before it is an artifact. */
const MAX_SPREAD_DISAGREEMENT = 1.2;
/** In shoulder widths. */
const MIN_LUNGE_STRIDE = 1.5;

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
