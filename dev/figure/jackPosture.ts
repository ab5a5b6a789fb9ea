import { toDegrees } from '../../src/counting/geometry';
import type { Point } from '../../src/types';
import { BODY, type BodyPoint, extendSegment, locateNose, type Posture } from './body';

/** Converts a point of the frontal plane, whose `x` is the lateral offset. */
function toBodyPoint({ x, y }: Point): BodyPoint {
  return { x: 0, y, lateral: x };
}

/** `armAngle` is 0 with the arms hanging and 180 overhead. `spreadRatio` is in shoulder widths. */
export function createJackPosture(armAngle: number, spreadRatio: number): Posture {
  const ankle = { x: spreadRatio * BODY.shoulderHalfWidth, y: BODY.ankleHeight };
  const legLength = BODY.thigh + BODY.shank;
  const legLean = toDegrees(Math.asin((BODY.hipHalfWidth - ankle.x) / legLength));
  const hip = extendSegment(ankle, legLength, legLean);
  const shoulder = { x: BODY.shoulderHalfWidth, y: hip.y + BODY.torso };
  const elbow = extendSegment(shoulder, BODY.upperArm, 180 - armAngle);
  return {
    nose: locateNose({ x: 0, y: shoulder.y }, 0),
    Shoulder: toBodyPoint(shoulder),
    Elbow: toBodyPoint(elbow),
    Wrist: toBodyPoint(extendSegment(elbow, BODY.forearm, 180 - armAngle * 1.15)),
    Hip: toBodyPoint(hip),
    Knee: toBodyPoint(extendSegment(ankle, BODY.shank, legLean)),
    Ankle: toBodyPoint(ankle),
  };
}
