import { createJackFrames } from '../../../../dev/figure';
import {
  createCycleFrames,
  createJackJoints,
  createStepFrames,
  JACK,
  updateJoints,
} from '../../__tests__/frameFactories';
import { countReps } from '../../countReps';

const CLOSED = createJackJoints(0.5, -2);
const OPEN = createJackJoints(2, 2);

describe.each([
  { strictness: 'forgiving', spreadRatio: 1.2 },
  { strictness: 'standard', spreadRatio: 1.4 },
  { strictness: 'strict', spreadRatio: 1.6 },
])('jack thresholds at $strictness', ({ strictness, spreadRatio }) => {
  const config = { ...JACK, strictness };

  it(`counts a spread of ${spreadRatio} shoulder widths`, () => {
    const frames = createCycleFrames(CLOSED, createJackJoints(spreadRatio, 2));

    expect(countReps(frames, config)).toMatchObject({ reps: 1, rejected: 0 });
  });

  it('rejects a slightly narrower spread', () => {
    const frames = createCycleFrames(CLOSED, createJackJoints(spreadRatio - 0.01, 2));

    expect(countReps(frames, config).attempts).toMatchObject([
      { outcome: 'rejected', reason: 'Step out wider' },
    ]);
  });
});

describe('the open position', () => {
  it('counts wrists just above the nose', () => {
    expect(countReps(createCycleFrames(CLOSED, createJackJoints(2, 1.01)), JACK).reps).toBe(1);
  });

  it.each([
    ['wrists just below the nose', 'Raise arms higher', createJackJoints(2, 0.99)],
    ['one wrist below the nose', 'Raise arms higher', createJackJoints(2, 2, 0.5)],
    ['half the spread without the arms', 'Raise arms higher', createJackJoints(1.21, -2)],
    ['half the arm range without the legs', 'Step out wider', createJackJoints(0.5, 0.51)],
  ])('rejects %s with "%s"', (_description, reason, joints) => {
    const frames = createCycleFrames(CLOSED, joints);

    expect(countReps(frames, JACK).attempts).toMatchObject([{ outcome: 'rejected', reason }]);
  });

  it('ignores a movement below half of both ranges', () => {
    const frames = createCycleFrames(CLOSED, createJackJoints(1.19, 0.49));

    expect(countReps(frames, JACK).attempts).toEqual([]);
  });
});

describe('the closed position', () => {
  it.each([
    [1, 'a spread of 1.0', createJackJoints(1, -2)],
    [0, 'a spread of 1.01', createJackJoints(1.01, -2)],
    [1, 'wrists just below the shoulders', createJackJoints(0.5, -0.01)],
    [0, 'one wrist just above its shoulder', createJackJoints(0.5, -2, 0.01)],
  ])('counts %d on a return to %s', (expectedReps, _description, joints) => {
    expect(countReps(createCycleFrames(CLOSED, OPEN, joints), JACK).reps).toBe(expectedReps);
  });
});

describe('jack timing', () => {
  it('counts cycles of 0.55 s', () => {
    expect(countReps(createJackFrames({ repCount: 10, repDurationMs: 550 }), JACK).reps).toBe(10);
  });

  it('ignores cycles of 0.3 s', () => {
    expect(
      countReps(createJackFrames({ repCount: 10, repDurationMs: 300 }), JACK).attempts,
    ).toEqual([]);
  });

  it('ignores an opening of 5 frames after a long closed position', () => {
    const frames = createStepFrames([CLOSED, 90], [OPEN, 5], [CLOSED]);

    expect(countReps(frames, JACK).attempts).toEqual([]);
  });
});

describe('ankles with a low confidence', () => {
  function createFrames(isUncertain, hasWorld) {
    return updateJoints(
      createJackFrames({ repCount: 3, hasWorld }),
      /Ankle/,
      ({ c }, { joints }) => ({
        c: isUncertain(joints) ? 0.3 : c,
      }),
    );
  }
  const areArmsDown = joints => joints.leftWrist.y > joints.nose.y;
  const areArmsUp = joints => !areArmsDown(joints);

  it('can show the closed position', () => {
    expect(countReps(createFrames(areArmsDown, true), JACK).reps).toBe(3);
  });

  it('cannot show the open position', () => {
    expect(countReps(createFrames(areArmsUp, true), JACK).reps).toBe(0);
  });

  it('show nothing without world coordinates', () => {
    expect(countReps(createFrames(areArmsDown, false), JACK).reps).toBe(0);
  });
});

it.each([0, 45, -60])('counts jacks at a yaw of %d degrees', yawDegrees => {
  expect(countReps(createJackFrames({ repCount: 3, yawDegrees }), JACK).reps).toBe(3);
});
