import type { Point } from '../types';
import type { Region } from './types';

/** The models are trained on the body's bounding circle with a margin of 25 %. */
const REGION_SIZE_PER_BODY_RADIUS = 2.5;

/** `scalePoint` is the point above the head on the body's bounding circle. */
export function createBodyRegion(hipCenter: Point, scalePoint: Point): Region {
  'worklet';
  const deltaX = scalePoint.x - hipCenter.x;
  const deltaY = scalePoint.y - hipCenter.y;
  return {
    center: hipCenter,
    size: Math.hypot(deltaX, deltaY) * REGION_SIZE_PER_BODY_RADIUS,
    angleRadians: Math.atan2(deltaX, -deltaY),
  };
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
