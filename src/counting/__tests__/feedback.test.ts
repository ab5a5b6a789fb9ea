import {
  concatenateFrames,
  createEmptyFrames,
  createHoldFrames,
  createJackFrames,
  createPushupFrames,
  createSquatFrames,
} from '../../../dev/figure';
import { replayFrames } from '../countReps';
import {
  createJackJoints,
  createSquatJoints,
  createStepFrames,
  JACK,
  PUSHUP,
  SQUAT,
} from './frameFactories';

/** Returns the successive values of `field`, without repetitions. */
function listChanges(frames, config, field) {
  const values = replayFrames(frames, config).map(state => state[field]);
  return values.filter((value, index) => value !== values[index - 1]);
}

describe('formStatus', () => {
  it('is neutral at the top, insufficient on the descent and valid until the return', () => {
    const frames = createSquatFrames({ repCount: 1 });

    expect(listChanges(frames, SQUAT, 'formStatus')).toEqual([
      'neutral',
      'insufficient',
      'valid',
      'neutral',
    ]);
  });

  it('is never valid during a piked push-up', () => {
    const frames = createPushupFrames({ repCount: 1, bodyLineAngle: 140, repDurationMs: 3000 });

    expect(listChanges(frames, PUSHUP, 'formStatus')).toEqual([
      'neutral',
      'insufficient',
      'neutral',
    ]);
  });

  it('stays neutral while the angle oscillates around the extension threshold', () => {
    const frames = createSquatFrames({ repCount: 5, minKneeAngle: 157, hasWorld: false });

    expect(listChanges(frames, SQUAT, 'formStatus')).toEqual(['neutral']);
  });
});

describe('lastCue', () => {
  it.each([
    ['Lock out arms', PUSHUP, createPushupFrames],
    ['Stand tall', SQUAT, createSquatFrames],
  ])('shows only "%s" during a full rep', (cue, config, createFrames) => {
    expect(listChanges(createFrames({ repCount: 1 }), config, 'lastCue')).toEqual(['', cue, '']);
  });

  it('does not show "Go lower" during a slow descent', () => {
    const frames = createSquatFrames({ repCount: 1, repDurationMs: 15000 });

    expect(listChanges(frames, SQUAT, 'lastCue')).not.toContain('Go lower');
  });

  it('shows "Go lower" on a stall', () => {
    const frames = createStepFrames([createSquatJoints(178)], [createSquatJoints(125), 30]);

    expect(listChanges(frames, SQUAT, 'lastCue')).toEqual(['', 'Go lower']);
  });

  it('shows "Go lower" on a reversal', () => {
    const frames = createStepFrames(
      [createSquatJoints(178)],
      [createSquatJoints(120), 5],
      [createSquatJoints(145), 5],
    );

    expect(listChanges(frames, SQUAT, 'lastCue')).toEqual(['', 'Go lower']);
  });

  it('asks for the top position until it has been observed', () => {
    const frames = createStepFrames([createSquatJoints(140)]);

    expect(listChanges(frames, SQUAT, 'lastCue')).toEqual(['Stand tall']);
  });

  it('shows the reason of a rejection for 1.5 s', () => {
    const frames = concatenateFrames(
      createSquatFrames({ repCount: 1, minKneeAngle: 120 }),
      createHoldFrames({ exercise: 'squat', durationMs: 3000 }),
    );

    const cuedStates = replayFrames(frames, SQUAT).filter(
      state => state.rejected === 1 && state.lastCue === 'Go lower',
    );

    expect(cuedStates.length / 30).toBeCloseTo(1.5, 1);
  });

  it('clears when the body leaves during a rep', () => {
    const frames = concatenateFrames(
      createSquatFrames({ repCount: 0.5 }),
      createEmptyFrames({ durationMs: 1500 }),
    );

    expect(listChanges(frames, SQUAT, 'lastCue')).toEqual(['', 'Stand tall', '']);
  });

  it('stays empty during full jacks', () => {
    expect(listChanges(createJackFrames({ repCount: 3 }), JACK, 'lastCue')).toEqual(['']);
  });

  it.each([
    ['Feet together', createJackJoints(1.5, -2)],
    ['Arms down', createJackJoints(0.5, 2)],
  ])('shows "%s" when a jack does not close', (cue, joints) => {
    const frames = createStepFrames(
      [createJackJoints(0.5, -2)],
      [createJackJoints(2, 2)],
      [joints, 30],
    );

    expect(listChanges(frames, JACK, 'lastCue')).toEqual(['', cue]);
  });
});
