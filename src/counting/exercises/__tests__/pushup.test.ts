import { concatenateFrames, createHoldFrames, createPushupFrames } from '../../../../dev/figure';
import {
  createCycleFrames,
  createPushupJoints,
  createStepFrames,
  PUSHUP,
  rotateFrames,
  setConfidence,
  updateJoints,
} from '../../__tests__/frameFactories';
import { countReps } from '../../countReps';

const TOP = createPushupJoints(175);
const BOTTOM = createPushupJoints(70);
const BODY_LINE_REJECTION = { outcome: 'rejected', reason: 'Keep body straight' };

describe.each([
  { strictness: 'forgiving', downAngle: 110, topAngle: 150, bodyLineAngle: 150 },
  { strictness: 'standard', downAngle: 95, topAngle: 160, bodyLineAngle: 160 },
  { strictness: 'strict', downAngle: 85, topAngle: 165, bodyLineAngle: 165 },
])('push-up thresholds at $strictness', ({ strictness, downAngle, topAngle, bodyLineAngle }) => {
  const config = { ...PUSHUP, strictness };

  it(`counts an elbow angle of ${downAngle} degrees`, () => {
    const frames = createCycleFrames(TOP, createPushupJoints(downAngle));

    expect(countReps(frames, config)).toMatchObject({ reps: 1, rejected: 0 });
  });

  it(`rejects an elbow angle of ${downAngle + 1} degrees`, () => {
    const frames = createCycleFrames(TOP, createPushupJoints(downAngle + 1));

    expect(countReps(frames, config).attempts).toMatchObject([
      { outcome: 'rejected', reason: 'Go lower' },
    ]);
  });

  it(`counts a return to ${topAngle} degrees`, () => {
    const frames = createCycleFrames(TOP, BOTTOM, createPushupJoints(topAngle));

    expect(countReps(frames, config).reps).toBe(1);
  });

  it(`changes neither total on a return to ${topAngle - 1} degrees`, () => {
    const frames = createCycleFrames(TOP, BOTTOM, createPushupJoints(topAngle - 1));

    expect(countReps(frames, config)).toMatchObject({ reps: 0, rejected: 0 });
  });

  it(`counts a body line of ${bodyLineAngle} degrees`, () => {
    const frames = createCycleFrames(TOP, createPushupJoints(70, bodyLineAngle));

    expect(countReps(frames, config).reps).toBe(1);
  });

  it(`rejects a body line of ${bodyLineAngle - 1} degrees`, () => {
    const frames = createCycleFrames(TOP, createPushupJoints(70, bodyLineAngle - 1));

    expect(countReps(frames, config).attempts).toMatchObject([BODY_LINE_REJECTION]);
  });
});

describe.each([true, false])('push-ups with hasWorld %s', hasWorld => {
  it('counts 5 full reps', () => {
    const frames = createPushupFrames({ repCount: 5, hasWorld });

    expect(countReps(frames, PUSHUP)).toMatchObject({ reps: 5, rejected: 0 });
  });

  it.each([9 / 16, 1, 16 / 9])('rejects 120 degree reps at aspect ratio %f', aspectRatio => {
    const frames = createPushupFrames({ repCount: 3, minElbowAngle: 120, aspectRatio, hasWorld });

    expect(countReps(frames, PUSHUP)).toMatchObject({ reps: 0, rejected: 3 });
  });

  it.each([
    ['piked', { bodyLineAngle: 150 }],
    ['sagging', { bodyLineAngle: 205 }],
    ['on the knees', { isOnKnees: true }],
    ['both piked and shallow', { bodyLineAngle: 150, minElbowAngle: 120 }],
  ])('rejects a rep that is %s once, for its body line', (_description, form) => {
    const frames = createPushupFrames({ repCount: 1, hasWorld, ...form });

    expect(countReps(frames, PUSHUP).attempts).toMatchObject([BODY_LINE_REJECTION]);
  });
});

describe('push-up body line', () => {
  const leftKnee = { x: 0.68, y: 0.6, c: 0.9 };
  const kneelingFrames = createCycleFrames({ ...TOP, leftKnee }, { ...BOTTOM, leftKnee });

  it('ignores a fault of 100 ms', () => {
    const frames = createStepFrames(
      [TOP],
      [BOTTOM],
      [createPushupJoints(70, 120), 3],
      [BOTTOM],
      [TOP],
    );

    expect(countReps(frames, PUSHUP).reps).toBe(1);
  });

  it('does not join two faulty frames across a gap', () => {
    const faultyStep = [createPushupJoints(70, 120), 1];
    const frames = createStepFrames([TOP], [BOTTOM], [{}], faultyStep, [{}], faultyStep, [TOP]);

    expect(countReps(frames, PUSHUP).reps).toBe(1);
  });

  it('ignores raised hips during a rest at the top', () => {
    const frames = createStepFrames([createPushupJoints(175, 130), 60], [TOP], [BOTTOM], [TOP]);

    expect(countReps(frames, PUSHUP)).toMatchObject({ reps: 1, rejected: 0 });
  });

  it('fails on a bent knee although shoulder, hip and ankle are collinear', () => {
    expect(countReps(kneelingFrames, PUSHUP).attempts).toMatchObject([BODY_LINE_REJECTION]);
  });

  it('ignores a knee that is not visible', () => {
    expect(countReps(setConfidence(kneelingFrames, /Knee/, 0.3), PUSHUP).reps).toBe(1);
  });
});

describe('push-up posture', () => {
  const capture = { aspectRatio: 1, hasWorld: false };
  const repFrames = createPushupFrames({ repCount: 1, ...capture });
  const standingFrames = createHoldFrames({ exercise: 'squat', durationMs: 1500, ...capture });

  it('ignores a standing person who swings a bent arm', () => {
    expect(countReps(rotateFrames(repFrames), PUSHUP).attempts).toEqual([]);
  });

  it('ignores a press while lying on the back', () => {
    const frames = updateJoints(repFrames, /./, ({ y }) => ({ y: 1 - y }));

    expect(countReps(frames, PUSHUP).attempts).toEqual([]);
  });

  it('ignores getting into position from standing', () => {
    const frames = concatenateFrames(standingFrames, repFrames.slice(repFrames.length / 2));

    expect(countReps(frames, PUSHUP).attempts).toEqual([]);
  });

  it('ignores standing up from the bottom position', () => {
    const frames = concatenateFrames(repFrames.slice(0, repFrames.length / 2), standingFrames);

    expect(countReps(frames, PUSHUP).attempts).toEqual([]);
  });
});
