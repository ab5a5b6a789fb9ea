import { createHoldFrames, createSquatFrames } from '../../../../dev/figure';
import { lowerConfidence } from '../../../../dev/frameEffects';
import { FPS, SessionSimulator, START_TIME } from './SessionSimulator';

function createFramesWithout(jointNames, durationMs) {
  return lowerConfidence(createHoldFrames({ exercise: 'squat', durationMs, fps: FPS }), jointNames);
}

const ANKLES = ['leftAnkle', 'rightAnkle'];

describe('readiness', () => {
  it('stays in framing before the start posture is held for 1 s', () => {
    expect(new SessionSimulator().holdPosture(1000).state.phase).toBe('framing');
  });

  it('starts the countdown once the start posture is held for 1 s', () => {
    expect(new SessionSimulator().holdPosture(1025).state).toMatchObject({
      phase: 'countdown',
      countdownSec: 3,
    });
  });

  it('never starts in an empty room', () => {
    expect(new SessionSimulator().leaveFrame(10_000).state.phase).toBe('framing');
  });

  it('never starts while a required joint is missing', () => {
    const { state } = new SessionSimulator().playFrames(createFramesWithout(ANKLES, 5000));

    expect(state.phase).toBe('framing');
  });

  it('never starts from the bottom of a squat', () => {
    const bottomFrame = createSquatFrames({ repCount: 1 })[30];

    const { state } = new SessionSimulator().playFrames(Array(5 * FPS).fill(bottomFrame));

    expect(state.phase).toBe('framing');
  });

  it('tolerates a dropout of 100 ms', () => {
    const { state } = new SessionSimulator().holdPosture(500).leaveFrame(100).holdPosture(500);

    expect(state.phase).toBe('countdown');
  });

  it('restarts the hold after a dropout of 500 ms', () => {
    const { state } = new SessionSimulator().holdPosture(900).leaveFrame(500).holdPosture(900);

    expect(state.phase).toBe('framing');
  });
});

describe('countdown', () => {
  it('is at 1 just before 3 s have passed', () => {
    expect(new SessionSimulator().holdPosture(4000).state.countdownSec).toBe(1);
  });

  it('sets startedAt to its end', () => {
    const { state } = new SessionSimulator().startCounting();

    expect(state).toMatchObject({
      phase: 'up',
      startedAt: new Date(START_TIME + 4025).toISOString(),
    });
  });

  it('is cancelled when the body leaves', () => {
    expect(new SessionSimulator().holdPosture(2000).leaveFrame(500).state.phase).toBe('framing');
  });

  it('is cancelled when the camera stalls', () => {
    expect(new SessionSimulator().holdPosture(1500).advanceWithoutFrames(4000).state.phase).toBe(
      'framing',
    );
  });

  it('is cancelled by an interruption', () => {
    expect(
      new SessionSimulator().holdPosture(2000).dispatch({ type: 'interrupt' }).state.phase,
    ).toBe('idle');
  });

  it('counts a rep that starts just before it ends', () => {
    expect(new SessionSimulator().holdPosture(3700).performSquats(1).state.reps).toBe(1);
  });
});

describe('configuration', () => {
  const CHANGES = [
    ['strictness', { type: 'setStrictness', strictness: 'strict' }],
    ['camera', { type: 'setCamera', camera: 'rear' }],
  ];

  it.each(CHANGES)('changes the %s during framing', (field, action) => {
    expect(new SessionSimulator().holdPosture(500).dispatch(action).state[field]).toBe(
      action[field],
    );
  });

  it.each(CHANGES)('locks the %s during the countdown', (field, action) => {
    expect(new SessionSimulator().holdPosture(1500).dispatch(action).state[field]).not.toBe(
      action[field],
    );
  });

  it.each(CHANGES)('keeps the %s locked during a pause', (field, action) => {
    const { state } = new SessionSimulator()
      .startCounting()
      .dispatch({ type: 'pause' })
      .dispatch(action);

    expect(state[field]).not.toBe(action[field]);
  });

  it('postpones the countdown while the strictness picker is open', () => {
    expect(
      new SessionSimulator().dispatch({ type: 'openPicker' }).holdPosture(5000).state.phase,
    ).toBe('framing');
  });
});

describe('displayed framing', () => {
  it('ignores a change that lasts 300 ms', () => {
    const { state } = new SessionSimulator()
      .playFrames(createFramesWithout(ANKLES, 1000))
      .leaveFrame(300);

    expect(state.tracker.framing).toEqual({ status: 'partsMissing', missingParts: ['ankles'] });
  });

  it('follows a change that lasts 700 ms', () => {
    const { state } = new SessionSimulator()
      .playFrames(createFramesWithout(ANKLES, 1000))
      .leaveFrame(700);

    expect(state.tracker.framing.status).toBe('noBody');
  });

  it.each([
    [2900, false],
    [3100, true],
  ])('after %d ms of low confidence has hasPoorVisibility %s', (durationMs, expected) => {
    const { state } = new SessionSimulator().playFrames(createFramesWithout(undefined, durationMs));

    expect(state.tracker.hasPoorVisibility).toBe(expected);
  });
});
