import {
  concatenateFrames,
  createHoldFrames,
  createJackFrames,
  createPushupFrames,
  createSquatFrames,
} from '../../../dev/figure';
import { countReps, replayFrames } from '../countReps';
import { advanceRepCounter } from '../repCounter';
import {
  createCycleFrames,
  createSquatJoints,
  createStepFrames,
  JACK,
  PUSHUP,
  setConfidence,
  SQUAT,
  updateJoints,
} from './frameFactories';

const TOP = createSquatJoints(178);
const BOTTOM = createSquatJoints(70);
const NO_BODY = {};

function getFinalState(...steps) {
  return replayFrames(createStepFrames(...steps), SQUAT).at(-1);
}

describe.each([
  [PUSHUP, createPushupFrames],
  [SQUAT, createSquatFrames],
  [JACK, createJackFrames],
])('%j', (config, createFrames) => {
  it.each([10, 15, 30])('counts every fast rep at %d fps', fps => {
    const frames = concatenateFrames(
      createFrames({ repCount: 6, repDurationMs: 900, fps }),
      createHoldFrames({ ...config, durationMs: 200, fps }),
    );

    expect(countReps(frames, config)).toMatchObject({ reps: 6, rejected: 0 });
  });

  it('counts nothing for a motionless body with landmark noise', () => {
    const holdFrames = createHoldFrames({ ...config, durationMs: 5000 });
    const frames = updateJoints(holdFrames, /Elbow|Knee|leftAnkle/, ({ x }, _frame, index) => ({
      x: x + 0.02 * Math.sin(index * index),
    }));

    expect(countReps(frames, config).attempts).toEqual([]);
  });
});

describe('the rep state machine', () => {
  it('stays up while short of depth', () => {
    expect(getFinalState([TOP], [createSquatJoints(110)]).phase).toBe('up');
  });

  it('stays down until the extension threshold is met', () => {
    expect(getFinalState([TOP], [BOTTOM], [createSquatJoints(150)])).toMatchObject({
      phase: 'down',
      reps: 0,
    });
  });

  it('rejects an attempt at 50 % of the depth', () => {
    expect(getFinalState([TOP], [createSquatJoints(132.5)], [TOP]).rejected).toBe(1);
  });

  it('ignores an attempt below 50 % of the depth', () => {
    expect(getFinalState([TOP], [createSquatJoints(133)], [TOP]).rejected).toBe(0);
  });

  it('requires an observed top before a rep', () => {
    expect(getFinalState([BOTTOM], [TOP])).toMatchObject({ reps: 0, rejected: 0 });
  });

  it('reports a reversal before the top as a cycle without a lock-out', () => {
    const frames = createStepFrames([TOP], [BOTTOM], [createSquatJoints(150)], [BOTTOM], [TOP]);

    expect(countReps(frames, SQUAT)).toMatchObject({
      reps: 1,
      rejected: 0,
      attempts: [{ outcome: 'noLockout', reason: 'Stand tall' }, { outcome: 'counted' }],
    });
  });

  it('treats a small bounce at the bottom as part of one rep', () => {
    const frames = createStepFrames([TOP], [BOTTOM], [createSquatJoints(110)], [BOTTOM], [TOP]);

    expect(countReps(frames, SQUAT).attempts).toMatchObject([{ outcome: 'counted' }]);
  });

  // The moving average returns to the top 5 frames after the last bottom frame.
  it('counts a cycle of 400 ms', () => {
    const frames = createStepFrames([TOP], [BOTTOM, 7], [TOP]);

    expect(countReps(frames, SQUAT).attempts).toMatchObject([
      { outcome: 'counted', durationMs: expect.closeTo(400) },
    ]);
  });

  it('ignores a cycle of 367 ms', () => {
    expect(getFinalState([TOP], [BOTTOM, 6], [TOP])).toMatchObject({ reps: 0, rejected: 0 });
  });

  it('does not modify the previous state', () => {
    const state = getFinalState([TOP], [BOTTOM]);
    const snapshot = JSON.stringify(state);

    advanceRepCounter(state, { t: 1000, joints: TOP }, SQUAT);

    expect(JSON.stringify(state)).toBe(snapshot);
  });

  it('keeps only the last 10 frames', () => {
    expect(getFinalState([TOP, 100]).history).toHaveLength(10);
  });
});

describe('depth', () => {
  it.each([
    [178, 0],
    [165, 0],
    [132.5, 50],
    [100, 100],
    [70, 100],
  ])('converts %d degrees to %d percent', (angle, expectedPercent) => {
    expect(getFinalState([TOP], [createSquatJoints(angle)]).depthPct).toBeCloseTo(expectedPercent);
  });

  it('keeps the minimum angle during the return', () => {
    expect(getFinalState([TOP], [BOTTOM], [createSquatJoints(150)]).minAngle).toBe(70);
  });

  it('reports a peak beyond the threshold as more than 100 percent', () => {
    const { attempts } = countReps(createCycleFrames(TOP, createSquatJoints(87)), SQUAT);

    expect(attempts[0].peakDepthPct).toBeCloseTo(120);
  });
});

describe('smoothing', () => {
  const frames = createStepFrames([createSquatJoints(170)], [BOTTOM, 1]);

  it('averages 5 frames at 30 fps', () => {
    expect(replayFrames(frames, SQUAT).at(-1).minAngle).toBe(150);
  });

  it('averages 2 frames at 10 fps', () => {
    const slowFrames = frames.map(frame => ({ ...frame, t: frame.t * 3 }));

    expect(replayFrames(slowFrames, SQUAT).at(-1).minAngle).toBe(120);
  });
});

describe('side selection', () => {
  function createBothSides(leftAngle, leftConfidence, rightAngle) {
    return {
      ...createSquatJoints(leftAngle, 'left', leftConfidence),
      ...createSquatJoints(rightAngle, 'right', 0.8),
    };
  }

  it.each([
    [0.9, 1],
    [0.7, 0],
  ])('measures the more confident side when the moving side has %f', (confidence, expectedReps) => {
    const frames = createCycleFrames(
      createBothSides(178, confidence, 178),
      createBothSides(70, confidence, 178),
    );

    expect(countReps(frames, SQUAT).reps).toBe(expectedReps);
  });

  it('holds the side during an attempt', () => {
    const state = getFinalState([TOP], [BOTTOM], [createBothSides(70, 0.6, 178)]);

    expect(state).toMatchObject({ phase: 'down', reps: 0 });
  });

  it('changes the side when the held one is no longer usable', () => {
    expect(getFinalState([TOP], [BOTTOM], [createBothSides(70, 0.4, 178)]).reps).toBe(1);
  });
});

describe('gaps', () => {
  it.each([
    [0.5, 1],
    [0.49, 0],
  ])('counts with a required joint at confidence %f: %d', (confidence, expectedReps) => {
    const frames = setConfidence(createCycleFrames(TOP, BOTTOM), /Ankle/, confidence);

    expect(countReps(frames, SQUAT).reps).toBe(expectedReps);
  });

  it('continues an attempt after 0.9 s of ignored frames', () => {
    expect(getFinalState([TOP], [BOTTOM], [NO_BODY, 27], [TOP]).reps).toBe(1);
  });

  it('cancels an attempt after 1.1 s of ignored frames', () => {
    expect(getFinalState([TOP], [BOTTOM], [NO_BODY, 33], [TOP])).toMatchObject({
      reps: 0,
      rejected: 0,
    });
  });

  it('keeps the totals when it cancels an attempt', () => {
    expect(getFinalState([TOP], [BOTTOM], [TOP], [NO_BODY, 60]).reps).toBe(1);
  });

  it('does not infer depth from ignored frames', () => {
    expect(getFinalState([TOP], [createSquatJoints(110)], [NO_BODY], [TOP]).reps).toBe(0);
  });

  it('cancels an attempt when tracking jumps to another person', () => {
    const frames = updateJoints(createCycleFrames(TOP, BOTTOM), /./, ({ x }, _frame, index) => ({
      x: index < 30 ? x : x + 0.35,
    }));

    expect(countReps(frames, SQUAT).attempts).toEqual([]);
  });
});
