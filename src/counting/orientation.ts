import { calculateDistance, calculateElevation } from './geometry';
import { locateCenter, measureLateralVector, type LandmarkName, type Skeleton } from './skeleton';

/** In degrees above the horizontal. */
const MIN_UPRIGHT_ELEVATION = 45;

/** True if the line from the ankle to `name` is nearer to vertical than to horizontal. */
export function isUpright({ measured }: Skeleton, name: LandmarkName): boolean {
  return calculateElevation(measured.ankle.world, measured[name].world) >= MIN_UPRIGHT_ELEVATION;
}

/** True if the world coordinates show the body nearer to a front view than to a side view. */
export function isFrontal(skeleton: Skeleton): boolean {
  const { x, z } = measureLateralVector(skeleton, 'shoulder', 'world');
  return skeleton.hasWorld && Math.abs(x) > Math.abs(z);
}

/** Returns shoulder width over shoulder-to-ankle length in the image, which depends on the view. */
export function measureWidthRatio(skeleton: Skeleton): number {
  const shoulderCenter = locateCenter(skeleton, 'shoulder');
  const shoulderWidth = 2 * calculateDistance(skeleton.measured.shoulder.image, shoulderCenter);
  return shoulderWidth / calculateDistance(shoulderCenter, locateCenter(skeleton, 'ankle'));
}
