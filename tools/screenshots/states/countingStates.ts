import { createEmptyFrames } from '../../../dev/figure';
import { addJitter } from '../../../dev/frameEffects';
import { createSceneHold, createSceneReps, type Scene } from '../../../dev/preview/scenarios';
import type { PoseFrame } from '../../../src/types';
import { isLandscape } from '../devices';
import type { ScreenState } from '../ScreenState';
import { createSetFrames, defineCameraState } from './stateDefinitions';

const INACTIVITY_DURATION_MS = 301_000;

/** Returns `repCount` reps and then `repFraction` of another. */
function createPartialSet(scene: Scene, repCount: number, repFraction: number): PoseFrame[] {
  const rep = createSceneReps(scene, 1);
  return [...createSetFrames(scene, repCount), ...rep.slice(0, rep.length * repFraction)];
}

export const COUNTING_STATES: ScreenState[] = [
  defineCameraState({
    name: 'counting-top',
    exercise: 'jack',
    createFrames: scene => createSetFrames(scene, 3),
  }),
  defineCameraState({
    name: 'counting-amber',
    exercise: 'pushup',
    createFrames: scene => createPartialSet(scene, 7, 0.3),
  }),
  ...(['Dark', 'Bright'] as const).flatMap(room => [
    defineCameraState({
      name: `counting-green-${room.toLowerCase()}`,
      options: { room },
      createFrames: scene => createPartialSet(scene, 14, 0.5),
    }),
    defineCameraState({
      name: `counting-not-counted-${room.toLowerCase()}`,
      options: { room },
      exercise: 'pushup',
      createFrames: scene => [
        ...createSetFrames(scene, 7),
        ...createSceneReps(scene, 1, room === 'Dark' ? 'shallow' : 'faulty'),
      ],
    }),
  ]),
  defineCameraState({
    name: 'counting-shaky',
    createFrames: scene => [
      ...createSetFrames(scene, 2),
      ...addJitter(createSceneHold(scene, 1500)),
    ],
  }),
  defineCameraState({
    name: 'counting-best-passed',
    exercise: 'pushup',
    createFrames: scene => createSetFrames(scene, 32),
  }),
  defineCameraState({
    name: 'counting-no-reps-advice',
    exercise: 'pushup',
    createFrames: scene => [...createSetFrames(scene, 0), ...createSceneReps(scene, 3, 'shallow')],
  }),
  defineCameraState({
    name: 'counting-draft-failed',
    options: { failure: 'Storage write' },
    createFrames: scene => createSetFrames(scene, 2),
  }),
  {
    name: 'counting-largest-count',
    options: { data: 'Largest draft' },
    supportsLandscape: true,
    async reachState(app, device) {
      const scene: Scene = { exercise: 'jack', aspectRatio: isLandscape(device) ? 4 / 3 : 3 / 4 };
      await app.pressControl('Resume');
      await app.playFrames(createSetFrames(scene, 0), createSceneHold(scene));
    },
  },
  defineCameraState({
    name: 'paused',
    createFrames: scene => createSetFrames(scene, 3),
    buttons: ['Pause'],
  }),
  defineCameraState({
    name: 'paused-automatically',
    createFrames: scene => [
      ...createSetFrames(scene, 3),
      ...createEmptyFrames({ ...scene, durationMs: 3500 }),
    ],
  }),
  defineCameraState({
    name: 'paused-resuming',
    createFrames: scene => [
      ...createSetFrames(scene, 5),
      ...createEmptyFrames({ ...scene, durationMs: 3500 }),
      ...createSceneHold(scene, 2200),
    ],
  }),
  defineCameraState({
    name: 'paused-camera-off',
    createFrames: scene => createSetFrames(scene, 3),
    buttons: ['Pause'],
    finishState: app => app.page.clock.fastForward(INACTIVITY_DURATION_MS),
  }),
  defineCameraState({
    name: 'paused-camera-lost',
    createFrames: scene => createSetFrames(scene, 3),
    finishState: app =>
      app.page.evaluate(() => window.services.poseSource.emitError('CAMERA_UNAVAILABLE')),
  }),
  defineCameraState({
    name: 'paused-leave-confirmation',
    createFrames: scene => createSetFrames(scene, 3),
    buttons: ['Pause', 'Close'],
  }),
];
