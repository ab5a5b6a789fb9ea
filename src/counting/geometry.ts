import type { Point3D } from '../types';
import { clamp } from '../utils/math';

export const STRAIGHT_ANGLE = 180;

/** The input values at which a linear ramp is 0 and 1. */
export type RampRange = readonly [start: number, end: number];

export function toDegrees(radians: number): number {
  return (radians * STRAIGHT_ANGLE) / Math.PI;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the position of `value` between `start` (0) and `end` (1), without clamping. */
export function calculateProgress(value: number, start: number, end: number): number {
  return (value - start) / (end - start);
}

/** Returns the position of `value` in the range, clamped to 0–1. */
export function calculateRamp(value: number, [start, end]: RampRange): number {
  return clamp(calculateProgress(value, start, end), 0, 1);
}

export function subtractPoints(first: Point3D, second: Point3D): Point3D {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

function calculateDotProduct(first: Point3D, second: Point3D): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function calculateLength({ x, y, z }: Point3D): number {
  return Math.hypot(x, y, z);
}

export function calculateDistance(first: Point3D, second: Point3D): number {
  return calculateLength(subtractPoints(first, second));
}

export function interpolatePoint(start: Point3D, end: Point3D, fraction: number): Point3D {
  return {
    x: interpolate(start.x, end.x, fraction),
    y: interpolate(start.y, end.y, fraction),
    z: interpolate(start.z, end.z, fraction),
  };
}

/** Returns the angle at `vertex` in degrees (0–180), or NaN if an end coincides with `vertex`. */
export function calculateAngle(first: Point3D, vertex: Point3D, second: Point3D): number {
  const cosine =
    calculateDotProduct(subtractPoints(first, vertex), subtractPoints(second, vertex)) /
    (calculateDistance(first, vertex) * calculateDistance(second, vertex));
  return toDegrees(Math.acos(clamp(cosine, -1, 1)));
}

/** Returns the angle of `to` above the horizontal plane through `from`, from −90 to 90 degrees. */
export function calculateElevation(from: Point3D, to: Point3D): number {
  const { x, y, z } = subtractPoints(to, from);
  return toDegrees(Math.atan2(-y, Math.hypot(x, z)));
}
