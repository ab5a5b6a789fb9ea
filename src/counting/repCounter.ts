import type { Attempt, CountingConfig, FormStatus, LiveRepState, PoseFrame } from '../types';
import { clamp } from '../utils/math';
import { hasTrackingJumped } from './continuity';
import { EXERCISE_RULES } from './exercises';
import { getFormStatus, selectCue, updateCue, type CueDisplay } from './feedback';
import { STRAIGHT_ANGLE } from './geometry';
import { observeFrame, type Observation } from './observation';
import {
  advanceRepMachine,
  getPhase,
  INITIAL_MACHINE_STATE,
  type RepMachineState,
} from './repStateMachine';
import { smoothSignals } from './smoothing';
import { hasHipJitter, STABILITY_FRAME_COUNT } from './stability';

/** An attempt is cancelled after this long without a usable frame. */
const MAX_GAP_MS = 1000;
/** `stable` stays false for this long after the last jitter, so that it does not flicker. */
const SHAKY_HOLD_MS = 300;

export interface RepCounter extends LiveRepState, CueDisplay {
  phase: 'up' | 'down';
  formStatus: FormStatus;
  /** Non-null only on the frame that ends a cycle. */
  completedAttempt: Attempt | null;
  machine: RepMachineState;
  /** The latest usable frames, oldest first. */
  history: readonly Observation[];
  shakyUntilMs: number;
}

export function createRepCounter(): RepCounter {
  return {
    phase: 'up',
    reps: 0,
    rejected: 0,
    minAngle: STRAIGHT_ANGLE,
    depthPct: 0,
    stable: true,
    lastCue: '',
    cueHeldUntilMs: -Infinity,
    formStatus: 'neutral',
    completedAttempt: null,
    machine: INITIAL_MACHINE_STATE,
    history: [],
    shakyUntilMs: -Infinity,
  };
}

function cancelAttempt({ reps, rejected }: RepCounter): RepCounter {
  return { ...createRepCounter(), reps, rejected };
}

function applyObservation(
  counter: RepCounter,
  observation: Observation,
  { exercise, strictness }: CountingConfig,
): RepCounter {
  const rules = EXERCISE_RULES[exercise];
  const { timeMs, skeleton } = observation;
  const history = [...counter.history, observation].slice(-STABILITY_FRAME_COUNT);
  const reading = rules.applyThresholds(
    smoothSignals(history, rules.smoothingFrameCount),
    strictness,
  );
  const topAllowanceMs = rules.getTopAllowanceMs?.(skeleton) ?? 0;
  const { machine, completedAttempt } = advanceRepMachine(
    counter.machine,
    reading,
    timeMs,
    topAllowanceMs,
  );
  const cue = selectCue(machine, reading, timeMs, rules.lockoutCueDelayMs);
  const shakyUntilMs = hasHipJitter(history) ? timeMs + SHAKY_HOLD_MS : counter.shakyUntilMs;

  return {
    ...updateCue(counter, cue, completedAttempt, timeMs),
    phase: getPhase(machine),
    reps: counter.reps + (completedAttempt?.outcome === 'counted' ? 1 : 0),
    rejected: counter.rejected + (completedAttempt?.outcome === 'rejected' ? 1 : 0),
    minAngle: machine.movement?.minAngle ?? STRAIGHT_ANGLE,
    depthPct: clamp(reading.depth, 0, 1) * 100,
    stable: timeMs >= shakyUntilMs,
    formStatus: getFormStatus(machine),
    completedAttempt,
    machine,
    history,
    shakyUntilMs,
  };
}

/** Returns the state after `frame`. Time comes from `frame.t`, and `counter` is not modified. */
export function advanceRepCounter(
  counter: RepCounter,
  frame: PoseFrame,
  config: CountingConfig,
): RepCounter {
  const previous: Observation | undefined = counter.history[counter.history.length - 1];
  if (previous && Math.abs(frame.t - previous.timeMs) > MAX_GAP_MS) {
    return advanceRepCounter(cancelAttempt(counter), frame, config);
  }

  const heldSide = previous && counter.machine.movement ? previous.skeleton.side : null;
  const observation = observeFrame(frame, EXERCISE_RULES[config.exercise], heldSide);
  const isOutOfOrder = previous && frame.t <= previous.timeMs;
  if (!observation || isOutOfOrder) {
    return { ...counter, completedAttempt: null };
  }

  const hasJumped = previous && hasTrackingJumped(previous.skeleton, observation.skeleton);
  return applyObservation(hasJumped ? cancelAttempt(counter) : counter, observation, config);
}
