import { BODY, extendSegment, locateNose, type Posture } from './body';

/** Degrees of segment rotation per degree of knee flexion; they keep the weight over the feet. */
const SHANK_LEAN_RATIO = 0.3;
const TORSO_LEAN_RATIO = 0.36;
const ARM_RAISE_RATIO = 0.82;

export function createSquatPosture(kneeAngle: number): Posture {
  const flexion = 180 - kneeAngle;
  const shankLean = flexion * SHANK_LEAN_RATIO;
  const torsoLean = flexion * TORSO_LEAN_RATIO;
  const armLean = 180 - flexion * ARM_RAISE_RATIO;

  const ankle = { x: 0, y: BODY.ankleHeight };
  const knee = extendSegment(ankle, BODY.shank, shankLean);
  const hip = extendSegment(knee, BODY.thigh, shankLean - flexion);
  const shoulder = extendSegment(hip, BODY.torso, torsoLean);
  const elbow = extendSegment(shoulder, BODY.upperArm, armLean);
  const wrist = extendSegment(elbow, BODY.forearm, armLean - 14);
  return {
    nose: locateNose(shoulder, torsoLean / 3),
    Shoulder: { ...shoulder, lateral: BODY.shoulderHalfWidth },
    Elbow: { ...elbow, lateral: BODY.shoulderHalfWidth + 0.04 },
    Wrist: { ...wrist, lateral: BODY.shoulderHalfWidth + 0.04 },
    Hip: { ...hip, lateral: BODY.hipHalfWidth },
    Knee: { ...knee, lateral: BODY.hipHalfWidth },
    Ankle: { ...ankle, lateral: BODY.hipHalfWidth },
  };
}
