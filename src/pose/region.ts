import type { Point } from '../types';
import type { BodyRegion, Region } from './types';

/** The models are trained on the body's bounding circle with a margin of 25 %. */
const REGION_SIZE_PER_BODY_RADIUS = 2.5;
/** A fraction of the region's size: about 40 cm for an adult. */
const BOUNDS_MARGIN = 0.15;

/** `scalePoint` is the point above the head on the body's bounding circle. */
export function createBodyRegion(hipCenter: Point, scalePoint: Point): BodyRegion {
  'worklet';
  const deltaX = scalePoint.x - hipCenter.x;
  const deltaY = scalePoint.y - hipCenter.y;
  const size = Math.hypot(deltaX, deltaY) * REGION_SIZE_PER_BODY_RADIUS;
  return {
    center: hipCenter,
    size,
    angleRadians: Math.atan2(deltaX, -deltaY),
    bounds: { x: hipCenter.x - size / 2, y: hipCenter.y - size / 2, width: size, height: size },
  };
}

/** Limits `region.bounds` to the area around `points`, which halves the pixels to sample. */
export function fitBounds(region: BodyRegion, points: readonly Point[]): BodyRegion {
  'worklet';
  const margin = region.size * BOUNDS_MARGIN;
  const columns = points.map(point => point.x);
  const rows = points.map(point => point.y);
  const x = Math.min(...columns) - margin;
  const y = Math.min(...rows) - margin;
  const width = Math.max(...columns) + margin - x;
  const height = Math.max(...rows) + margin - y;
  return { ...region, bounds: { x, y, width, height } };
}

/** Rotates (`x`, `y`) clockwise about the origin, with y pointing down. */
export function rotatePoint(x: number, y: number, angleRadians: number): Point {
  'worklet';
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Converts (`x`, `y`), in fractions of `region` from its top-left corner, to image pixels. */
export function mapPointToImage(x: number, y: number, region: Region): Point {
  'worklet';
  const offset = rotatePoint(x - 0.5, y - 0.5, region.angleRadians);
  return {
    x: region.center.x + offset.x * region.size,
    y: region.center.y + offset.y * region.size,
  };
}
