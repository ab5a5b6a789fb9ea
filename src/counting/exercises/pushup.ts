import { estimateBodyLineAngle } from '../corrections/bodyLine';
import { estimateElbowAngle } from '../corrections/elbowAngle';
import { STRAIGHT_ANGLE } from '../geometry';
import { isUpright, measureWidthRatio } from '../orientation';
import {
  areVisible,
  isVisibleOnMeasuredSide,
  KNEE,
  measureAngle,
  type Skeleton,
} from '../skeleton';
import { THRESHOLDS } from '../thresholds';
import { ANGLE_SMOOTHING_FRAME_COUNT, createAngleReading } from './angleReading';
import type { ExerciseRules } from './exerciseRules';

/** A larger `measureWidthRatio` means that the body points at the camera. */
const MAX_WIDTH_RATIO = 0.65;
/** A knee push-up can have a straight shoulder-hip-ankle line, but not a straight knee. */
const MIN_KNEE_ANGLE = 145;

function isOnHands(skeleton: Skeleton): boolean {
  const { shoulder, wrist } = skeleton.measured;
  return !isUpright(skeleton, 'shoulder') && wrist.image.y > shoulder.image.y;
}

/** The knee is not a required joint, so one that is not visible is taken as straight. */
function measureKneeAngle({ measured }: Skeleton): number {
  return areVisible(measured, KNEE) ? measureAngle(measured, KNEE, 'world') : STRAIGHT_ANGLE;
}

export const PUSHUP_RULES: ExerciseRules<'elbowAngle' | 'bodyLineAngle' | 'kneeAngle'> = {
  requiredLandmarks: ['shoulder', 'elbow', 'wrist', 'hip', 'ankle'],
  smoothingFrameCount: ANGLE_SMOOTHING_FRAME_COUNT,
  isVisible: isVisibleOnMeasuredSide,
  isWrongDirection: skeleton => measureWidthRatio(skeleton) > MAX_WIDTH_RATIO,
  isInPosture: isOnHands,

  measureSignals: skeleton => ({
    elbowAngle: estimateElbowAngle(skeleton),
    bodyLineAngle: estimateBodyLineAngle(skeleton),
    kneeAngle: measureKneeAngle(skeleton),
  }),

  applyThresholds({ elbowAngle, bodyLineAngle, kneeAngle }, strictness) {
    const thresholds = THRESHOLDS[strictness].pushup;
    return {
      ...createAngleReading(elbowAngle, thresholds, 'Lock out arms'),
      hasBodyLineFault: bodyLineAngle < thresholds.minBodyLineAngle || kneeAngle < MIN_KNEE_ANGLE,
    };
  },
};
