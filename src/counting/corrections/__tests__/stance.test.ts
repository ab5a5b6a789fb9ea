import { createJackFrames, createSquatFrames } from '../../../../dev/figure';
import { JACK, SQUAT, updateJoints } from '../../__tests__/frameFactories';
import { countReps } from '../../countReps';
import { createSkeleton, KNEE } from '../../skeleton';
import { estimateSpreadRatio, isCrouching } from '../stance';

const NARROW_JACK_FRAMES = createJackFrames({
  repCount: 1,
  minSpreadRatio: 0.6,
  maxSpreadRatio: 0.6,
});

function estimateFirstSpread([frame]) {
  return estimateSpreadRatio(createSkeleton(frame, KNEE));
}

describe('estimateSpreadRatio', () => {
  it('returns the spread in shoulder widths', () => {
    expect(estimateFirstSpread(NARROW_JACK_FRAMES)).toBeCloseTo(0.6);
  });

  it('stays closed when the shoulders collapse in the image', () => {
    const frames = updateJoints(NARROW_JACK_FRAMES, /Shoulder/, () => ({ x: 0.5 }));

    expect(estimateFirstSpread(frames)).toBeLessThan(1);
  });

  it('stays closed during a step toward the camera', () => {
    const frames = updateJoints(NARROW_JACK_FRAMES, /leftAnkle/, ({ y, world }) => ({
      y: y + 0.2,
      world: { ...world, z: -0.6 },
    }));

    expect(estimateFirstSpread(frames)).toBeLessThan(1);
  });
});

describe('a lunge', () => {
  it.each([
    [SQUAT, createSquatFrames],
    [JACK, createJackFrames],
  ])('is ignored by %j', (config, createFrames) => {
    const frames = updateJoints(
      createFrames({ repCount: 2, yawDegrees: 0 }),
      /rightAnkle/,
      ({ world }) => ({ world: { ...world, z: world.z + 0.8 } }),
    );

    expect(countReps(frames, config).attempts).toEqual([]);
  });
});

describe('isCrouching', () => {
  it.each([
    [100, true],
    [140, false],
  ])('with knees at %d degrees is %s', (maxKneeAngle, expected) => {
    const [frame] = createSquatFrames({ repCount: 1, maxKneeAngle });

    expect(isCrouching(createSkeleton(frame, KNEE))).toBe(expected);
  });
});
