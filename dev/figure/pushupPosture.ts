import { toDegrees } from '../../src/counting/geometry';
import type { Point } from '../../src/types';
import { BODY, extendSegment, locateNose, type Posture, toRadians } from './body';

const PLANTED_ANKLE = { x: 0, y: 0.13 };
const PLANTED_KNEE = { x: 0.45, y: 0.06 };
const PLANTED_WRIST = { x: 1.22, y: 0.04 };
const RAISED_SHANK_LEAN = -55;

interface PushupAngles {
  elbowAngle: number;
  bodyLineAngle: number;
  isOnKnees: boolean;
}

type Trunk = Record<'shoulder' | 'hip' | 'knee' | 'ankle', Point>;

/** Returns the distance between the ends of two segments that meet at `angle` degrees. */
function calculateSpan(first: number, second: number, angle: number): number {
  return Math.sqrt(first ** 2 + second ** 2 - 2 * first * second * Math.cos(toRadians(angle)));
}

function calculateLean(from: Point, to: Point): number {
  return toDegrees(Math.atan2(to.x - from.x, to.y - from.y));
}

/** Returns the point at the given distances from `start` and `end`, left of that direction. */
function locateApex(start: Point, startDistance: number, end: Point, endDistance: number): Point {
  const base = Math.hypot(end.x - start.x, end.y - start.y);
  const cosine = (startDistance ** 2 + base ** 2 - endDistance ** 2) / (2 * startDistance * base);
  const deflection = toDegrees(Math.acos(Math.min(cosine, 1)));
  return extendSegment(start, startDistance, calculateLean(start, end) - deflection);
}

function createPlankTrunk(armSpan: number, bodyLineAngle: number): Trunk {
  const legLength = BODY.thigh + BODY.shank;
  const bodySpan = calculateSpan(BODY.torso, legLength, bodyLineAngle);
  const shoulder = locateApex(PLANTED_ANKLE, bodySpan, PLANTED_WRIST, armSpan);
  const hip =
    bodyLineAngle > 180
      ? locateApex(shoulder, BODY.torso, PLANTED_ANKLE, legLength)
      : locateApex(PLANTED_ANKLE, legLength, shoulder, BODY.torso);
  const knee = extendSegment(PLANTED_ANKLE, BODY.shank, calculateLean(PLANTED_ANKLE, hip));
  return { shoulder, hip, knee, ankle: PLANTED_ANKLE };
}

function createKneelingTrunk(armSpan: number): Trunk {
  const shoulder = locateApex(PLANTED_KNEE, BODY.thigh + BODY.torso, PLANTED_WRIST, armSpan);
  return {
    shoulder,
    hip: extendSegment(PLANTED_KNEE, BODY.thigh, calculateLean(PLANTED_KNEE, shoulder)),
    knee: PLANTED_KNEE,
    ankle: extendSegment(PLANTED_KNEE, BODY.shank, RAISED_SHANK_LEAN),
  };
}

export function createPushupPosture(angles: PushupAngles): Posture {
  const armSpan = calculateSpan(BODY.upperArm, BODY.forearm, angles.elbowAngle);
  const { shoulder, hip, knee, ankle } = angles.isOnKnees
    ? createKneelingTrunk(armSpan)
    : createPlankTrunk(armSpan, angles.bodyLineAngle);
  const elbow = locateApex(PLANTED_WRIST, BODY.forearm, shoulder, BODY.upperArm);
  return {
    nose: locateNose(shoulder, calculateLean(ankle, shoulder) - 15),
    Shoulder: { ...shoulder, lateral: BODY.shoulderHalfWidth },
    Elbow: { ...elbow, lateral: BODY.shoulderHalfWidth },
    Wrist: { ...PLANTED_WRIST, lateral: BODY.shoulderHalfWidth },
    Hip: { ...hip, lateral: BODY.hipHalfWidth },
    Knee: { ...knee, lateral: 0.08 },
    Ankle: { ...ankle, lateral: 0.06 },
  };
}
