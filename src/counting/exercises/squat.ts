import { estimateKneeAngle } from '../corrections/kneeAngle';
import { isLunge } from '../corrections/stance';
import { isFrontal, isUpright } from '../orientation';
import { isVisibleOnMeasuredSide, type Skeleton } from '../skeleton';
import { THRESHOLDS } from '../thresholds';
import { ANGLE_SMOOTHING_FRAME_COUNT, createAngleReading } from './angleReading';
import type { ExerciseRules } from './exerciseRules';

/** A knee that bends toward the camera reads straight at first, which shortens the measured rep. */
const FRONTAL_DETECTION_DELAY_MS = 200;

/** A deep squat can tilt either the trunk or the shank far forward, but never both. */
function isOnFeet(skeleton: Skeleton): boolean {
  return isUpright(skeleton, 'shoulder') || isUpright(skeleton, 'knee');
}

/** With the head out of frame, the estimator can fit an upside-down body to the legs. */
function isInverted({ measured: { shoulder, hip }, hasWorld }: Skeleton): boolean {
  return hasWorld && shoulder.image.y > hip.image.y;
}

export const SQUAT_RULES: ExerciseRules<'kneeAngle'> = {
  requiredLandmarks: ['shoulder', 'hip', 'knee', 'ankle'],
  smoothingFrameCount: ANGLE_SMOOTHING_FRAME_COUNT,
  isVisible: isVisibleOnMeasuredSide,
  isInPosture: skeleton => isOnFeet(skeleton) && !isInverted(skeleton) && !isLunge(skeleton),
  getTopAllowanceMs: skeleton => (isFrontal(skeleton) ? FRONTAL_DETECTION_DELAY_MS : 0),
  measureSignals: skeleton => ({ kneeAngle: estimateKneeAngle(skeleton) }),
  applyThresholds: ({ kneeAngle }, strictness) =>
    createAngleReading(kneeAngle, THRESHOLDS[strictness].squat, 'Stand tall'),
};
