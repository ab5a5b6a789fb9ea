import { createSceneHold, createSceneReps, type Scene } from '../../../dev/preview/scenarios';
import type { Exercise, PoseFrame } from '../../../src/types';
import { EXERCISE_LABELS } from '../../../src/utils/labels';
import type { AppDriver } from '../../preview/AppDriver';
import { isLandscape } from '../devices';
import type { ScreenState } from '../ScreenState';

const HELD_FRAME_COUNT = 90;
/** Framing, the countdown and a margin. */
const START_DURATION_MS = 4300;

interface CameraStateDefinition extends Pick<ScreenState, 'name' | 'options'> {
  exercise?: Exercise;
  createFrames?: (scene: Scene) => PoseFrame[];
  /** The buttons to press after the frames. */
  buttons?: (string | RegExp)[];
  finishState?: (app: AppDriver) => Promise<void>;
}

/** Returns the frames from framing through `repCount` clean reps. */
export function createSetFrames(scene: Scene, repCount: number): PoseFrame[] {
  return [...createSceneHold(scene, START_DURATION_MS), ...createSceneReps(scene, repCount)];
}

/** Returns a state that opens the camera, plays frames and holds the last one. */
export function defineCameraState({
  name,
  options,
  exercise = 'squat',
  createFrames,
  buttons = [],
  finishState,
}: CameraStateDefinition): ScreenState {
  return {
    name,
    options,
    supportsLandscape: true,
    async reachState(app, device) {
      await app.pressControl(new RegExp(`^Start ${EXERCISE_LABELS[exercise]}`));
      if (createFrames) {
        const frames = createFrames({ exercise, aspectRatio: isLandscape(device) ? 4 / 3 : 3 / 4 });
        await app.playFrames(frames, Array(HELD_FRAME_COUNT).fill(frames.at(-1)));
      }
      for (const button of buttons) {
        await app.pressControl(button);
      }
      await finishState?.(app);
    },
  };
}

interface TabStateDefinition extends Omit<ScreenState, 'reachState'> {
  tab: string;
  buttons?: (string | RegExp)[];
  finishState?: ScreenState['reachState'];
}

/** Returns a state that opens `tab` and presses `buttons`. */
export function defineTabState({
  tab,
  buttons = [],
  finishState,
  ...state
}: TabStateDefinition): ScreenState {
  return {
    ...state,
    async reachState(app, device) {
      await app.openTab(tab);
      for (const button of buttons) {
        await app.pressControl(button);
      }
      await finishState?.(app, device);
    },
  };
}
