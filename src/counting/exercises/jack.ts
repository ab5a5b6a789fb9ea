import { isWristOccluded } from '../corrections/occlusion';
import { estimateSpreadRatio, isCrouching, isLunge } from '../corrections/stance';
import { calculateProgress } from '../geometry';
import { isUpright, measureWidthRatio } from '../orientation';
import { areVisible, type BodySide, type LandmarkName, type Skeleton } from '../skeleton';
import { CLOSED_SPREAD_RATIO, THRESHOLDS } from '../thresholds';
import type { ExerciseRules, Signals } from './exerciseRules';

type SignalName = 'minArmProgress' | 'maxArmProgress' | 'spreadRatio';

const REQUIRED_LANDMARKS: readonly LandmarkName[] = ['nose', 'shoulder', 'wrist', 'ankle'];
/** A smaller `measureWidthRatio` means that the body is seen from the side. */
const MIN_WIDTH_RATIO = 0.05;
/** A fast jack of 0.55 s leaves the closed position for less than the minimum rep time. */
const CLOSED_ALLOWANCE_MS = 150;

/** Returns the height of the wrist: 0 at the shoulder and 1 at the nose. */
function measureArmProgress({ nose, shoulder, wrist }: BodySide): number {
  return (shoulder.image.y - wrist.image.y) / Math.abs(shoulder.image.y - nose.image.y);
}

function measureSignals(skeleton: Skeleton): Signals<SignalName> {
  const armProgress = [skeleton.measured, skeleton.opposite].map(measureArmProgress);
  return {
    minArmProgress: Math.min(...armProgress),
    maxArmProgress: Math.max(...armProgress),
    spreadRatio: estimateSpreadRatio(skeleton),
  };
}

function isClosed({ maxArmProgress, spreadRatio }: Signals<SignalName>): boolean {
  return maxArmProgress < 0 && spreadRatio <= CLOSED_SPREAD_RATIO;
}

function isVisible(skeleton: Skeleton, name: LandmarkName): boolean {
  return [skeleton.measured, skeleton.opposite].every(
    bodySide =>
      areVisible(bodySide, [name]) || (name === 'wrist' && isWristOccluded(skeleton, bodySide)),
  );
}

/**
 * Wrists against the thighs and ankles against each other lose confidence although their positions
 * are right. Such a frame may show the closed position, but never the open one.
 */
function isClosedWithLowConfidence(skeleton: Skeleton): boolean {
  const { measured, opposite, hasWorld } = skeleton;
  return (
    hasWorld &&
    isVisible(skeleton, 'shoulder') &&
    REQUIRED_LANDMARKS.every(
      name => measured[name].confidence > 0 && opposite[name].confidence > 0,
    ) &&
    isClosed(measureSignals(skeleton))
  );
}

function isSideways(skeleton: Skeleton): boolean {
  return measureWidthRatio(skeleton) < MIN_WIDTH_RATIO;
}

function isInPosture(skeleton: Skeleton): boolean {
  return (
    isUpright(skeleton, 'shoulder') &&
    !isSideways(skeleton) &&
    !isLunge(skeleton) &&
    !isCrouching(skeleton)
  );
}

export const JACK_RULES: ExerciseRules<SignalName> = {
  requiredLandmarks: REQUIRED_LANDMARKS,
  // Both end positions last only a few frames, and an average would cut them off.
  smoothingFrameCount: 1,
  lockoutCueDelayMs: 1000,
  isVisible,
  toleratesLowConfidence: isClosedWithLowConfidence,
  isWrongDirection: isSideways,
  isInPosture,
  getTopAllowanceMs: () => CLOSED_ALLOWANCE_MS,
  measureSignals,

  applyThresholds(signals, strictness) {
    const { minArmProgress, spreadRatio } = signals;
    const { openSpreadRatio } = THRESHOLDS[strictness].jack;
    const legProgress = calculateProgress(spreadRatio, CLOSED_SPREAD_RATIO, openSpreadRatio);
    return {
      isAtTop: isClosed(signals),
      depth: Math.min(minArmProgress, legProgress),
      excursion: Math.max(minArmProgress, legProgress),
      depthCue: minArmProgress < legProgress ? 'Raise arms higher' : 'Step out wider',
      lockoutCue: legProgress > 0 ? 'Feet together' : 'Arms down',
    };
  },
};
