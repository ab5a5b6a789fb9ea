import { createSkeletonPaths, EMPTY_PATH } from '../skeletonPaths';

const SHOULDER = { x: 0.1, y: 0.2, c: 0.9 };

function createArmPaths(leftElbow) {
  const frame = { t: 0, joints: { leftShoulder: SHOULDER, leftElbow } };
  return createSkeletonPaths(frame, ({ x, y }) => ({ x: x * 100, y: y * 100 }));
}

it('connects two visible joints at their projected positions', () => {
  expect(createArmPaths({ x: 0.3, y: 0.4, c: 0.5 }).bones).toBe('M10.0 20.0L30.0 40.0');
});

it.each([
  ['a low confidence', { x: 0.3, y: 0.4, c: 0.49 }],
  ['a NaN coordinate', { x: NaN, y: 0.4, c: 1 }],
])('omits a joint with %s, and its bone', (_description, elbow) => {
  expect(createArmPaths(elbow)).toEqual({ bones: EMPTY_PATH, joints: 'M10.0 20.0h0.1' });
});
