import {
  concatenateFrames,
  createEmptyFrames,
  createJackFrames,
  createPushupFrames,
  createSquatFrames,
} from '..';
import { calculateAngle } from '../../../src/counting/geometry';

function measureAngleRange(frames, jointNames) {
  const angles = frames.map(({ joints }) =>
    calculateAngle(...jointNames.map(name => joints[name].world)),
  );
  return [Math.min(...angles), Math.max(...angles)].map(Math.round);
}

it('bends the elbow through the requested range', () => {
  const frames = createPushupFrames({ repCount: 1, minElbowAngle: 100, maxElbowAngle: 170 });

  expect(measureAngleRange(frames, ['leftShoulder', 'leftElbow', 'leftWrist'])).toEqual([100, 170]);
});

it('bends the knee through the requested range', () => {
  const frames = createSquatFrames({ repCount: 1, minKneeAngle: 115, maxKneeAngle: 172 });

  expect(measureAngleRange(frames, ['leftHip', 'leftKnee', 'leftAnkle'])).toEqual([115, 172]);
});

it.each([9 / 16, 3 / 4, 16 / 9])('stays inside an image with aspect ratio %f', aspectRatio => {
  const coordinates = [createPushupFrames, createSquatFrames, createJackFrames]
    .flatMap(createFrames => createFrames({ repCount: 1, aspectRatio }))
    .flatMap(frame => Object.values(frame.joints))
    .flatMap(({ x, y }) => [x, y]);

  expect(Math.min(...coordinates)).toBeGreaterThan(0);
  expect(Math.max(...coordinates)).toBeLessThan(1);
});

it('concatenates sequences on one clock', () => {
  const frames = concatenateFrames(
    createEmptyFrames({ durationMs: 200, fps: 10 }),
    [],
    createEmptyFrames({ durationMs: 100, fps: 20 }),
  );

  expect(frames.map(frame => frame.t)).toEqual([0, 100, 200, 250]);
});
