import type { Exercise, PoseFrame } from '../../src/types';
import {
  createEmptyFrames,
  createHoldFrames,
  createJackFrames,
  createPushupFrames,
  createSquatFrames,
} from '../figure';
import { lowerConfidence } from '../frameEffects';

/** Long enough for framing and the countdown. */
const START_HOLD_MS = 5000;
const SQUAT_YAW_DEGREES = 55;

export interface Scene {
  exercise: Exercise;
  aspectRatio: number;
}

/** Returns the figure in the start posture, from the viewpoint that shows `exercise` best. */
export function createSceneHold(scene: Scene, durationMs = START_HOLD_MS): PoseFrame[] {
  const yawDegrees = scene.exercise === 'squat' ? SQUAT_YAW_DEGREES : undefined;
  return createHoldFrames({ ...scene, durationMs, yawDegrees });
}

/** `shallow` lacks depth. `faulty` has the exercise's other typical fault. */
export function createSceneReps(
  { exercise, aspectRatio }: Scene,
  repCount: number,
  form: 'clean' | 'shallow' | 'faulty' = 'clean',
): PoseFrame[] {
  const options = { aspectRatio, repCount };
  switch (exercise) {
    case 'pushup': {
      const faults = { clean: {}, shallow: { minElbowAngle: 118 }, faulty: { bodyLineAngle: 140 } };
      return createPushupFrames({ ...options, ...faults[form] });
    }
    case 'squat': {
      const faults = { clean: {}, shallow: { minKneeAngle: 118 }, faulty: { minKneeAngle: 126 } };
      return createSquatFrames({ ...options, ...faults[form], yawDegrees: SQUAT_YAW_DEGREES });
    }
    case 'jack': {
      const faults = { clean: {}, shallow: { maxSpreadRatio: 1.1 }, faulty: { maxArmAngle: 85 } };
      return createJackFrames({ ...options, ...faults[form] });
    }
  }
}

/** The scripts that the preview repeats, by label. The first is the default. */
export const SCENARIOS = {
  'Set with a few bad reps': scene =>
    [
      createEmptyFrames({ ...scene, durationMs: 1500 }),
      createSceneHold(scene),
      createSceneReps(scene, 3),
      createSceneReps(scene, 1, 'shallow'),
      createSceneReps(scene, 4),
      createSceneReps(scene, 1, 'faulty'),
      createSceneReps(scene, 1, 'shallow'),
      createSceneReps(scene, 4),
      createSceneHold(scene),
    ].flat(),
  'Clean set': scene => [createSceneHold(scene), createSceneReps(scene, 20)].flat(),
  'Only shallow reps': scene =>
    [createSceneHold(scene), createSceneReps(scene, 5, 'shallow')].flat(),
  'Leaves and returns': scene =>
    [
      createSceneHold(scene),
      createSceneReps(scene, 3),
      createEmptyFrames({ ...scene, durationMs: 6000 }),
    ].flat(),
  'Feet out of frame': scene =>
    lowerConfidence(createSceneHold(scene), ['leftAnkle', 'rightAnkle']),
  'Low light': scene => lowerConfidence(createSceneHold(scene)),
  'Stalled camera': () => [],
} satisfies Record<string, (scene: Scene) => PoseFrame[]>;
