import type { Exercise, PoseFrame } from '../../src/types';
import { EXERCISE_LABELS } from '../../src/utils/labels';
import { createHoldFrames, createSquatFrames } from '../figure';
import { renderApp, type TestApp } from './renderApp';
import { advanceTime, pressControl } from './userActions';

/** Framing, the countdown and a margin. */
const START_DURATION_MS = 4300;

export function openCamera(exercise: Exercise): Promise<void> {
  return pressControl(new RegExp(`^Start ${EXERCISE_LABELS[exercise]}`));
}

/** Emits `frames` and advances the timers past them. */
export function playFrames({ poseSource }: TestApp, frames: readonly PoseFrame[]): Promise<void> {
  poseSource.playFrames(frames);
  return advanceTime(frames.length * poseSource.frameIntervalMs);
}

/** Holds the start posture until counting has started. */
export function holdStartPosture(app: TestApp, exercise: Exercise, hasWorld = true): Promise<void> {
  return playFrames(app, createHoldFrames({ exercise, hasWorld, durationMs: START_DURATION_MS }));
}

/** Renders the app and counts `repCount` squats. */
export async function renderSquatSet(
  repCount: number,
  options?: Parameters<typeof renderApp>[0],
): Promise<TestApp> {
  const app = await renderApp(options);
  await openCamera('squat');
  await holdStartPosture(app, 'squat');
  await playFrames(app, createSquatFrames({ repCount }));
  return app;
}
