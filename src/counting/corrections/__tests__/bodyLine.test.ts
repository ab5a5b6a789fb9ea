import { createPushupFrames } from '../../../../dev/figure';
import { updateJoints } from '../../__tests__/frameFactories';
import { createSkeleton, ELBOW } from '../../skeleton';
import { estimateBodyLineAngle } from '../bodyLine';

/** `kneeDrop` lowers both knees, in image heights. */
function estimateAngle(options, kneeDrop = 0) {
  const frames = createPushupFrames({ repCount: 1, ...options });
  const [frame] = updateJoints(frames, /Knee/, ({ y }) => ({ y: y + kneeDrop }));
  return estimateBodyLineAngle(createSkeleton(frame, ELBOW));
}

it.each([
  [160, 158],
  [200, 157],
])('adds the bend of the spine to a hip angle of %d degrees', (bodyLineAngle, expectedAngle) => {
  expect(estimateAngle({ bodyLineAngle })).toBeCloseTo(expectedAngle, 0);
});

it('is the plain image angle without world coordinates', () => {
  expect(estimateAngle({ bodyLineAngle: 200, hasWorld: false }, 0.03)).toBeCloseTo(160);
});

it('reads a diagonal view within 3 degrees of the side view', () => {
  const sideAngle = estimateAngle({ bodyLineAngle: 165 });
  const diagonalAngle = estimateAngle({ bodyLineAngle: 165, yawDegrees: 40 });

  expect(Math.abs(diagonalAngle - sideAngle)).toBeLessThan(3);
});

it('takes dropped knees under slightly low hips as a sag', () => {
  expect(estimateAngle({ bodyLineAngle: 194 })).toBeGreaterThan(160);
  expect(estimateAngle({ bodyLineAngle: 194 }, 0.03)).toBeLessThan(160);
});

it('ignores dropped knees under level hips', () => {
  expect(estimateAngle({ bodyLineAngle: 183 }, 0.04)).toBeGreaterThan(170);
});
