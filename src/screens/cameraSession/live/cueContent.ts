import {
  describeFraming,
  isCounting,
  isInFrame,
  type SessionState,
} from '../../../counting/session';
import type { Cue } from '../../../types';

export type CueTone = 'neutral' | 'valid' | 'warning' | 'best';

export interface CueContent {
  /** The smaller line that precedes `text`, or an empty string. */
  label: string;
  text: string;
  tone: CueTone;
}

/** Lock-out cues follow a rep that reached depth; the others name a fault. */
const CUE_TONES: Record<Cue, CueTone> = {
  'Lock out arms': 'valid',
  'Stand tall': 'valid',
  'Feet together': 'valid',
  'Arms down': 'valid',
  'Go lower': 'warning',
  'Keep body straight': 'warning',
  'Step out wider': 'warning',
  'Raise arms higher': 'warning',
};

function describeCounting({ rejection, lastCue, attempts }: SessionState): CueContent {
  if (rejection) {
    return { label: 'Not counted', text: rejection.reason, tone: 'warning' };
  }
  if (lastCue) {
    return { label: '', text: lastCue, tone: CUE_TONES[lastCue] };
  }
  return { label: '', text: attempts.length === 0 ? 'Go!' : 'Keep going', tone: 'neutral' };
}

/** Returns the one instruction to display after the set has started. */
export function describeCue(state: SessionState): CueContent {
  const { framing, hasPoorVisibility } = state.tracker;
  if (isCounting(state)) {
    return describeCounting(state);
  }
  if (state.phase === 'paused' && state.pauseReason !== 'auto') {
    return { label: '', text: 'Paused', tone: 'neutral' };
  }
  if (state.phase === 'paused' && !isInFrame(framing)) {
    return { label: 'Paused', text: 'Step back into frame', tone: 'warning' };
  }
  const { title, detail } = describeFraming(framing, state.exercise, hasPoorVisibility);
  return { label: detail, text: title, tone: framing.status === 'ready' ? 'valid' : 'warning' };
}
