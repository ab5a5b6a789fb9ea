import { createJackFrames } from '../../../../dev/figure';
import { JACK, setConfidence } from '../../__tests__/frameFactories';
import { countReps } from '../../countReps';

// At a positive yaw, the left side is farther from the camera.
it.each([
  ['counts a diagonal jack with an uncertain far wrist', /leftWrist/, { yawDegrees: 45 }, 1],
  ['ignores a diagonal jack with an uncertain near wrist', /rightWrist/, { yawDegrees: 45 }, 0],
  ['ignores a frontal jack with an uncertain wrist', /leftWrist/, { yawDegrees: 0 }, 0],
  [
    'needs both wrists without world coordinates',
    /leftWrist/,
    { yawDegrees: 45, hasWorld: false },
    0,
  ],
])('%s', (_description, wristPattern, options, expectedReps) => {
  const frames = setConfidence(createJackFrames({ repCount: 1, ...options }), wristPattern, 0.2);

  expect(countReps(frames, JACK).reps).toBe(expectedReps);
});
