import { createSession } from '../../../../dev/testing/sessionFactory';
import { createSessionRecord, getDurationSec, restoreSessionState } from '..';
import { SessionSimulator, START_TIME } from './SessionSimulator';

const FIVE_MINUTES_MS = 5 * 60 * 1000;
const HOUR_MS = 60 * 60 * 1000;

let session;

beforeEach(() => {
  session = new SessionSimulator().startCounting();
});

describe('totals', () => {
  it('counts reps and rejections separately', () => {
    session.performSquats(2).performSquats(1, { minKneeAngle: 120 });

    expect(session.state).toMatchObject({ reps: 2, rejected: 1 });
  });

  it('displays a rejection 1 s after the attempt', () => {
    session.performSquats(1, { minKneeAngle: 120 }).holdPosture(600);

    expect(session.state.rejection.reason).toBe('Go lower');
  });

  it('clears a rejection after 1.5 s', () => {
    session.performSquats(1, { minKneeAngle: 120 }).holdPosture(1500);

    expect(session.state.rejection).toBeNull();
  });

  it('stops at 9,999 reps', () => {
    const restored = new SessionSimulator(
      restoreSessionState(createSession({ exercise: 'squat', reps: 9999 })),
    );

    expect(restored.startCounting().performSquats(1).state.reps).toBe(9999);
  });

  it.each(['pause', 'finish'])('ignores reps after the %s action', type => {
    expect(session.dispatch({ type }).performSquats(2).state.reps).toBe(0);
  });

  it('resets on restart', () => {
    session.performSquats(1).dispatch({ type: 'restart' });

    expect(session.state).toMatchObject({
      phase: 'idle',
      reps: 0,
      attempts: [],
      durationMs: 0,
      startedAt: null,
    });
  });
});

describe('auto-pause', () => {
  it('does not pause after exactly 3 s out of frame', () => {
    expect(session.leaveFrame(3000).state.phase).toBe('up');
  });

  it('pauses after more than 3 s out of frame', () => {
    expect(session.leaveFrame(3025).state).toMatchObject({ phase: 'paused', pauseReason: 'auto' });
  });

  it('pauses when the camera stalls', () => {
    expect(session.advanceWithoutFrames(3100).state.pauseReason).toBe('auto');
  });

  it('resumes through the countdown when the start posture returns', () => {
    expect(session.leaveFrame(4000).holdPosture(1100).state.phase).toBe('countdown');
  });

  it('keeps the first startedAt after resuming', () => {
    const { startedAt } = session.state;

    expect(session.leaveFrame(4000).startCounting().state).toMatchObject({
      phase: 'up',
      startedAt,
    });
  });
});

describe.each(['pause', 'interrupt'])('after the %s action', type => {
  it('does not resume without the resume action', () => {
    expect(session.dispatch({ type }).holdPosture(6000).state.phase).toBe('paused');
  });

  it('requires a new 1 s hold after the resume action', () => {
    session.dispatch({ type }).holdPosture(6000).dispatch({ type: 'resume' }).holdPosture(900);

    expect(session.state.phase).toBe('framing');
  });
});

describe('duration', () => {
  it('runs from the end of the countdown to finish', () => {
    session.holdPosture(5000).dispatch({ type: 'finish' }).advanceWithoutFrames(9000);

    expect(getDurationSec(session.state)).toBe(5);
  });

  it('includes the 3 s before an auto-pause', () => {
    expect(getDurationSec(session.holdPosture(2000).leaveFrame(20_000).state)).toBe(5);
  });

  it('excludes a pause and the countdown after it', () => {
    session.holdPosture(2000).dispatch({ type: 'pause' }).holdPosture(9000);

    session.dispatch({ type: 'resume' }).startCounting().holdPosture(2000);

    expect(getDurationSec(session.state)).toBe(4);
  });

  it.each([HOUR_MS, -HOUR_MS])('ignores a wall clock change of %d ms', offsetMs => {
    session.holdPosture(2000);

    session.clock.epochMs += offsetMs;

    expect(getDurationSec(session.holdPosture(2000).state)).toBe(4);
  });
});

describe('inactivity', () => {
  it.each([
    [FIVE_MINUTES_MS - 100, 'manual'],
    [FIVE_MINUTES_MS, 'inactivity'],
  ])('after %d ms paused has pauseReason %s', (durationMs, expected) => {
    expect(
      session.dispatch({ type: 'pause' }).advanceWithoutFrames(durationMs).state.pauseReason,
    ).toBe(expected);
  });

  it('ends a setup with nobody in frame for 5 minutes', () => {
    const { state } = new SessionSimulator().leaveFrame(100).advanceWithoutFrames(FIVE_MINUTES_MS);

    expect(state.pauseReason).toBe('inactivity');
  });

  it('restarts the timeout of a setup when a person is seen', () => {
    const setup = new SessionSimulator()
      .leaveFrame(100)
      .advanceWithoutFrames(FIVE_MINUTES_MS - 1000);

    expect(setup.holdPosture(100).advanceWithoutFrames(60_000).state.phase).toBe('framing');
  });
});

describe('createSessionRecord', () => {
  const now = new Date(START_TIME + HOUR_MS);

  beforeEach(() => {
    session.performSquats(2).dispatch({ type: 'finish' });
  });

  it('marks a corrected count as edited', () => {
    session.dispatch({ type: 'correctReps', reps: 3 });

    expect(createSessionRecord(session.state, now)).toMatchObject({ reps: 3, edited: true });
  });

  it('does not mark a reverted correction as edited', () => {
    session.dispatch({ type: 'correctReps', reps: 3 }).dispatch({ type: 'correctReps', reps: 2 });

    expect(createSessionRecord(session.state, now).edited).toBe(false);
  });

  it('does not date a session in the future after the clock was set back', () => {
    const earlier = new Date(START_TIME - HOUR_MS);

    expect(createSessionRecord(session.state, earlier).startedAt).toBe(earlier.toISOString());
  });

  it('is unchanged by a restore', () => {
    const record = createSessionRecord(
      session.dispatch({ type: 'correctReps', reps: 3 }).state,
      now,
    );

    expect(createSessionRecord(restoreSessionState(record), now)).toEqual(record);
  });
});
