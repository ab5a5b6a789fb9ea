import type { Point } from '../../src/types';

/** Segment lengths and joint offsets of a 1.75 m adult, in meters. */
export const BODY = {
  upperArm: 0.3,
  forearm: 0.27,
  torso: 0.52,
  thigh: 0.43,
  shank: 0.42,
  neck: 0.2,
  noseOffset: 0.07,
  shoulderHalfWidth: 0.18,
  hipHalfWidth: 0.1,
  ankleHeight: 0.08,
};

export const PAIRED_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;

/** Meters: `x` forward, `y` above the floor, `lateral` outward from the body's midplane. */
export interface BodyPoint extends Point {
  lateral: number;
}

/** A left-right symmetric posture. */
export type Posture = Record<(typeof PAIRED_JOINTS)[number] | 'nose', BodyPoint>;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the point `length` meters from `origin`, at `lean` degrees from straight up toward +x. */
export function extendSegment(origin: Point, length: number, lean: number): Point {
  return {
    x: origin.x + length * Math.sin(toRadians(lean)),
    y: origin.y + length * Math.cos(toRadians(lean)),
  };
}

/** Returns the nose position for a torso at `torsoLean` degrees from upright. */
export function locateNose(shoulder: Point, torsoLean: number): BodyPoint {
  const headCenter = extendSegment(shoulder, BODY.neck, torsoLean);
  return { ...extendSegment(headCenter, BODY.noseOffset, torsoLean + 90), lateral: 0 };
}
