import { createSquatFrames } from '../../../../dev/figure';
import {
  createCycleFrames,
  createSquatJoints,
  rotateFrames,
  SQUAT,
  updateJoints,
} from '../../__tests__/frameFactories';
import { countReps } from '../../countReps';

const TOP = createSquatJoints(178);
const BOTTOM = createSquatJoints(70);

describe.each([
  { strictness: 'forgiving', downAngle: 120, topAngle: 155 },
  { strictness: 'standard', downAngle: 100, topAngle: 165 },
  { strictness: 'strict', downAngle: 90, topAngle: 170 },
])('squat thresholds at $strictness', ({ strictness, downAngle, topAngle }) => {
  const config = { ...SQUAT, strictness };

  it(`counts a knee angle of ${downAngle} degrees`, () => {
    const frames = createCycleFrames(TOP, createSquatJoints(downAngle));

    expect(countReps(frames, config)).toMatchObject({ reps: 1, rejected: 0 });
  });

  it(`rejects a knee angle of ${downAngle + 1} degrees`, () => {
    const frames = createCycleFrames(TOP, createSquatJoints(downAngle + 1));

    expect(countReps(frames, config).attempts).toMatchObject([
      { outcome: 'rejected', reason: 'Go lower' },
    ]);
  });

  it(`counts a return to ${topAngle} degrees`, () => {
    const frames = createCycleFrames(TOP, BOTTOM, createSquatJoints(topAngle));

    expect(countReps(frames, config).reps).toBe(1);
  });

  it(`changes neither total on a return to ${topAngle - 1} degrees`, () => {
    const frames = createCycleFrames(TOP, BOTTOM, createSquatJoints(topAngle - 1));

    expect(countReps(frames, config)).toMatchObject({ reps: 0, rejected: 0 });
  });
});

describe.each([true, false])('a 115 degree squat with hasWorld %s', hasWorld => {
  const frames = createSquatFrames({ repCount: 1, minKneeAngle: 115, hasWorld });

  it('counts at forgiving', () => {
    expect(countReps(frames, { ...SQUAT, strictness: 'forgiving' }).reps).toBe(1);
  });

  it('is rejected at strict', () => {
    expect(countReps(frames, { ...SQUAT, strictness: 'strict' })).toMatchObject({
      reps: 0,
      rejected: 1,
    });
  });
});

describe.each([0, 45, 90, 180, 270])('squats at a yaw of %d degrees', yawDegrees => {
  it('counts full reps', () => {
    const frames = createSquatFrames({ repCount: 2, yawDegrees });

    expect(countReps(frames, SQUAT)).toMatchObject({ reps: 2, rejected: 0 });
  });

  it('rejects shallow reps', () => {
    const frames = createSquatFrames({ repCount: 2, minKneeAngle: 110, yawDegrees });

    expect(countReps(frames, SQUAT)).toMatchObject({ reps: 0, rejected: 2 });
  });
});

it('rejects a quick, shallow squat that faces the camera', () => {
  const frames = createSquatFrames({
    repCount: 3,
    minKneeAngle: 120,
    repDurationMs: 750,
    yawDegrees: 0,
  });

  expect(countReps(frames, SQUAT).rejected).toBe(3);
});

it('ignores bending the knees while lying down', () => {
  const frames = rotateFrames(createCycleFrames(TOP, BOTTOM));

  expect(countReps(frames, SQUAT).attempts).toEqual([]);
});

it('ignores an estimated pose whose trunk is upside down', () => {
  const frames = updateJoints(createSquatFrames({ repCount: 1 }), /Shoulder/, () => ({ y: 0.85 }));

  expect(countReps(frames, SQUAT).attempts).toEqual([]);
});
