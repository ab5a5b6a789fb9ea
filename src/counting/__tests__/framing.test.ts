import { createHoldFrames, createPushupFrames } from '../../../dev/figure';
import { countReps } from '../countReps';
import { assessFraming, getRequiredParts } from '../framing';
import {
  createJackJoints,
  createPushupJoints,
  createSquatJoints,
  JACK,
  PUSHUP,
  setConfidence,
  SQUAT,
} from './frameFactories';

function createStartFrames(config, options = {}) {
  return createHoldFrames({ ...config, durationMs: 100, ...options });
}

describe.each([
  [PUSHUP, ['shoulders', 'elbows', 'wrists', 'hips', 'ankles']],
  [SQUAT, ['shoulders', 'hips', 'knees', 'ankles']],
  [JACK, ['head', 'shoulders', 'wrists', 'ankles']],
])('%j', (config, requiredParts) => {
  it('lists the required parts', () => {
    expect(getRequiredParts(config.exercise)).toEqual(requiredParts);
  });

  it.each([true, false])('is ready in the start posture with hasWorld %s', hasWorld => {
    const [frame] = createStartFrames(config, { hasWorld });

    expect(assessFraming(frame, config)).toEqual({ status: 'ready', missingParts: [] });
  });

  it('reports an empty frame', () => {
    expect(assessFraming({ t: 0, joints: {} }, config)).toEqual({
      status: 'noBody',
      missingParts: requiredParts,
    });
  });

  it('reports a low confidence in all joints', () => {
    const [frame] = setConfidence(createStartFrames(config), /./, 0.3);

    expect(assessFraming(frame, config)).toEqual({
      status: 'lowConfidence',
      missingParts: requiredParts,
    });
  });

  it.each([0, 0.49])('names ankles with confidence %f as missing', confidence => {
    const [frame] = setConfidence(createStartFrames(config), /Ankle/, confidence);

    expect(assessFraming(frame, config)).toEqual({
      status: 'partsMissing',
      missingParts: ['ankles'],
    });
  });
});

it.each([PUSHUP, SQUAT])('needs only one side for a $exercise', config => {
  const [frame] = setConfidence(createStartFrames(config), /left/, 0.1);

  expect(assessFraming(frame, config).status).toBe('ready');
});

it('ignores the position of a hidden joint without world coordinates', () => {
  const joints = { ...createPushupJoints(175), rightShoulder: { x: 0, y: 0, c: 0.1 } };

  expect(assessFraming({ t: 0, joints }, PUSHUP).status).toBe('ready');
});

it('needs both wrists for a jack that faces the camera', () => {
  const [frame] = setConfidence(createStartFrames(JACK), /leftWrist/, 0.1);

  expect(assessFraming(frame, JACK).missingParts).toEqual(['wrists']);
});

it.each([
  ['bent arms', PUSHUP, createPushupJoints(120)],
  ['standing before push-ups', PUSHUP, createStartFrames(JACK)[0].joints],
  ['bent knees', SQUAT, createSquatJoints(130)],
  ['a plank before squats', SQUAT, createStartFrames(PUSHUP)[0].joints],
  ['an open jack', JACK, createJackJoints(2, 2)],
])('reports %s as the wrong posture', (_description, config, joints) => {
  expect(assessFraming({ t: 0, joints }, config).status).toBe('wrongPosture');
});

describe('direction', () => {
  it.each([
    [PUSHUP, 40, 'ready'],
    [PUSHUP, 0, 'wrongDirection'],
    [JACK, 55, 'ready'],
    [JACK, 90, 'wrongDirection'],
    [SQUAT, 0, 'ready'],
  ])('reports %j at a yaw of %d degrees as %s', (config, yawDegrees, expectedStatus) => {
    const [frame] = createStartFrames(config, { yawDegrees });

    expect(assessFraming(frame, config).status).toBe(expectedStatus);
  });

  it('takes precedence over the ankles that a head-on plank hides', () => {
    const [frame] = setConfidence(createStartFrames(PUSHUP, { yawDegrees: 0 }), /Ankle/, 0.1);

    expect(assessFraming(frame, PUSHUP).status).toBe('wrongDirection');
  });
});

describe('hints of a recording', () => {
  it.each([
    [1500, ['Turn sideways']],
    [500, []],
  ])('lists a head-on plank of %d ms as %j', (durationMs, expectedHints) => {
    const frames = createStartFrames(PUSHUP, { yawDegrees: 0, durationMs });

    expect(countReps(frames, PUSHUP).hints).toEqual(expectedHints);
  });

  it('lists nothing for slow reps', () => {
    expect(
      countReps(createPushupFrames({ repCount: 1, repDurationMs: 6000 }), PUSHUP).hints,
    ).toEqual([]);
  });
});
