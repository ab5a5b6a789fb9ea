import { createJackFrames, createPushupFrames } from '../../../dev/figure';
import { createSceneReps, type Scene } from '../../../dev/preview/scenarios';
import type { PoseFrame } from '../../../src/types';
import type { ScreenState } from '../ScreenState';
import { createSetFrames, defineCameraState } from './stateDefinitions';

/** Returns push-ups that become shallower, with three rejections before the last two. */
function createTiringPushups(scene: Scene, repCount: number): PoseFrame[] {
  const reps = Array.from({ length: repCount }, (_, index) =>
    createPushupFrames({
      ...scene,
      repCount: 1,
      repDurationMs: 1400,
      minElbowAngle: 68 + (16 * index) / repCount + (index % 3) * 2,
    }),
  );
  reps.splice(-2, 0, createSceneReps(scene, 2, 'shallow'), createSceneReps(scene, 1, 'faulty'));
  return [...createSetFrames(scene, 0), ...reps.flat()];
}

/** Returns 300 jumping jacks with a rejection after every 50. */
function createLongJackSet(scene: Scene): PoseFrame[] {
  const block = [
    ...createJackFrames({ ...scene, repCount: 50, repDurationMs: 660, hasWorld: false }),
    ...createSceneReps(scene, 1, 'shallow'),
  ];
  return [...createSetFrames(scene, 0), ...Array<PoseFrame[]>(6).fill(block).flat()];
}

export const SUMMARY_STATES: ScreenState[] = [
  defineCameraState({
    name: 'summary',
    exercise: 'pushup',
    createFrames: scene => createTiringPushups(scene, 12),
    buttons: ['Finish'],
  }),
  defineCameraState({
    name: 'summary-new-best',
    exercise: 'pushup',
    createFrames: scene => createTiringPushups(scene, 34),
    buttons: ['Finish'],
  }),
  defineCameraState({
    name: 'summary-1-rep',
    options: { data: 'Empty' },
    createFrames: scene => createSetFrames(scene, 1),
    buttons: ['Finish'],
  }),
  defineCameraState({
    name: 'summary-300-reps',
    exercise: 'jack',
    createFrames: createLongJackSet,
    buttons: ['Finish'],
  }),
  defineCameraState({
    name: 'summary-corrected',
    createFrames: scene => createSetFrames(scene, 3),
    buttons: ['Finish', 'One rep more'],
  }),
  defineCameraState({
    name: 'summary-0-reps',
    createFrames: scene => [...createSetFrames(scene, 0), ...createSceneReps(scene, 3, 'shallow')],
    buttons: ['Finish'],
  }),
  defineCameraState({
    name: 'summary-0-rep-confirmation',
    createFrames: scene => createSetFrames(scene, 0),
    buttons: ['Finish', 'Save'],
  }),
  defineCameraState({
    name: 'summary-discard-confirmation',
    createFrames: scene => createSetFrames(scene, 3),
    buttons: ['Finish', 'Discard'],
  }),
  defineCameraState({
    name: 'summary-save-failed',
    options: { failure: 'Storage write' },
    createFrames: scene => createSetFrames(scene, 3),
    buttons: ['Finish', 'Save'],
  }),
];
