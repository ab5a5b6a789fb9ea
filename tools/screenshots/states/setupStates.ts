import { createEmptyFrames, createHoldFrames } from '../../../dev/figure';
import { lowerConfidence } from '../../../dev/frameEffects';
import { createSceneHold } from '../../../dev/preview/scenarios';
import { EXERCISES } from '../../../src/types';
import type { ScreenState } from '../ScreenState';
import { defineCameraState } from './stateDefinitions';

export const SETUP_STATES: ScreenState[] = [
  defineCameraState({
    name: 'camera-permission-explainer',
    options: { permission: 'undetermined' },
  }),
  defineCameraState({ name: 'camera-permission-denied', options: { permission: 'denied' } }),
  defineCameraState({ name: 'camera-unavailable', options: { failure: 'Camera' } }),
  defineCameraState({ name: 'camera-model-failed', options: { failure: 'Model' } }),
  {
    name: 'camera-model-loading',
    supportsLandscape: true,
    async reachState(app) {
      await app.page.evaluate(() => (window.services.poseSource.startResult = 'pending'));
      await app.pressControl(/^Start Squats/);
    },
  },
  ...EXERCISES.map(exercise =>
    defineCameraState({
      name: `camera-setup-${exercise}`,
      exercise,
      createFrames: scene => createEmptyFrames({ ...scene, durationMs: 500 }),
    }),
  ),
  defineCameraState({
    name: 'camera-parts-missing',
    createFrames: scene =>
      lowerConfidence(createHoldFrames({ ...scene, durationMs: 1000, yawDegrees: 0 }), [
        'leftAnkle',
        'rightAnkle',
      ]),
  }),
  defineCameraState({
    name: 'camera-wrong-direction',
    exercise: 'pushup',
    createFrames: scene => createHoldFrames({ ...scene, durationMs: 1500, yawDegrees: 0 }),
  }),
  defineCameraState({
    name: 'camera-low-light',
    createFrames: scene => lowerConfidence(createSceneHold(scene)),
  }),
  defineCameraState({
    name: 'camera-strictness-picker',
    createFrames: scene => createSceneHold(scene, 200),
    buttons: [/^Strictness/],
  }),
  defineCameraState({
    name: 'camera-countdown',
    exercise: 'jack',
    createFrames: scene => createSceneHold(scene, 2200),
  }),
];
