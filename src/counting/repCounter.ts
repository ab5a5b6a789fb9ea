import type { Attempt, CountingConfig, FormStatus, LiveRepState, PoseFrame } from '../types';
import { clamp } from '../utils/math';
import { assessFraming, readFrame } from './framing';

export interface RepCounter extends LiveRepState {
  phase: 'up' | 'down';
  formStatus: FormStatus;
  completedAttempt: Attempt | null;
  internal: {
    topMs: number;
    peak: number;
    effort: number;
    isStraight: boolean;
    cueUntilMs: number;
  };
}

export function createRepCounter(): RepCounter {
  return {
    phase: 'up',
    reps: 0,
    rejected: 0,
    minAngle: 180,
    depthPct: 0,
    stable: true,
    lastCue: '',
    formStatus: 'neutral',
    completedAttempt: null,
    internal: { topMs: 0, peak: 0, effort: 0, isStraight: true, cueUntilMs: 0 },
  };
}

export function advanceRepCounter(
  counter: RepCounter,
  frame: PoseFrame,
  config: CountingConfig,
): RepCounter {
  const next: RepCounter = {
    ...counter,
    completedAttempt: null,
    lastCue: frame.t < counter.internal.cueUntilMs ? counter.lastCue : '',
  };
  if (assessFraming(frame, config).missingParts.length > 0) {
    return next;
  }
  const reading = readFrame(frame, config);
  const { internal } = counter;
  if (reading.effort > 0) {
    const peak = Math.max(internal.peak, reading.depth);
    return {
      ...next,
      phase: peak >= 1 ? 'down' : 'up',
      depthPct: clamp(reading.depth, 0, 1) * 100,
      formStatus: peak >= 1 && internal.isStraight ? 'valid' : 'insufficient',
      internal: {
        ...internal,
        peak,
        effort: Math.max(internal.effort, reading.effort),
        isStraight: internal.isStraight && reading.isStraight,
      },
    };
  }
  const top: RepCounter = {
    ...next,
    phase: 'up',
    depthPct: 0,
    formStatus: 'neutral',
    internal: { ...internal, topMs: frame.t, peak: 0, effort: 0, isStraight: true },
  };
  const measurements = { peakDepthPct: internal.peak * 100, durationMs: frame.t - internal.topMs };
  if (internal.effort < 0.5 || measurements.durationMs < 400) {
    return top;
  }
  if (internal.peak >= 1 && internal.isStraight) {
    return {
      ...top,
      reps: top.reps + 1,
      completedAttempt: { ...measurements, outcome: 'counted' },
    };
  }
  const reason = internal.isStraight ? reading.reason : 'Keep body straight';
  return {
    ...top,
    rejected: top.rejected + 1,
    lastCue: reason,
    internal: { ...top.internal, cueUntilMs: frame.t + 1500 },
    completedAttempt: { ...measurements, outcome: 'rejected', reason },
  };
}
