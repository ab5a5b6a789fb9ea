import { createEmptyFrames, createHoldFrames, createSquatFrames } from '../../../../dev/figure';
import { createSessionState, reduceSession } from '..';

const FRAME_INTERVAL_MS = 25;
const TICK_INTERVAL_MS = 100;

export const FPS = 1000 / FRAME_INTERVAL_MS;
export const START_TIME = Date.parse('2027-01-14T19:00:00Z');

/** Drives the reducer through a squat session on a simulated clock. */
export class SessionSimulator {
  clock = { monotonicMs: 0, epochMs: START_TIME };

  constructor(
    state = createSessionState({
      id: 'session-id',
      exercise: 'squat',
      strictness: 'standard',
      camera: 'front',
    }),
  ) {
    this.state = state;
  }

  dispatch(action, delayMs = 0) {
    this.clock = {
      monotonicMs: this.clock.monotonicMs + delayMs,
      epochMs: this.clock.epochMs + delayMs,
    };
    this.state = reduceSession(this.state, action, this.clock);
    return this;
  }

  playFrames(frames) {
    frames.forEach(frame =>
      this.dispatch(
        { type: 'frame', frame: { ...frame, t: this.clock.monotonicMs } },
        FRAME_INTERVAL_MS,
      ),
    );
    return this;
  }

  holdPosture(durationMs) {
    return this.playFrames(createHoldFrames({ exercise: 'squat', durationMs, fps: FPS }));
  }

  leaveFrame(durationMs) {
    return this.playFrames(createEmptyFrames({ durationMs, fps: FPS }));
  }

  performSquats(repCount, options = {}) {
    return this.playFrames(createSquatFrames({ repCount, fps: FPS, ...options }));
  }

  advanceWithoutFrames(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
      this.dispatch({ type: 'tick' }, TICK_INTERVAL_MS);
    }
    return this;
  }

  /** Ends on the frame at which counting starts. */
  startCounting() {
    return this.holdPosture(4000 + FRAME_INTERVAL_MS);
  }
}
