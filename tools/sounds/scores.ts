import type { SoundName } from '../../src/services/SoundPlayer';
import type { Note, Timbre } from './synthesis';

// Phone speakers reproduce little below 500 Hz, and music masks least above 1 kHz.
const B4 = 493.88;
const F5 = 698.46;
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;
const E6 = 1318.51;
const G6 = 1567.98;
const A6 = 1760;
const C7 = 2093;
const E7 = 2637.02;

const BELL: Timbre = { harmonicAmplitudes: [1, 0.45, 0.16, 0.06], decayPerNote: 2.6 };
const BEEP: Timbre = { harmonicAmplitudes: [1, 0.2, 0.12], decayPerNote: 0.9 };
const BUZZ: Timbre = { harmonicAmplitudes: [0.8, 1, 0.8, 0.45, 0.3, 0.15], decayPerNote: 0.7 };

/** Returns one note of `durationMs` per frequency, starting `intervalMs` apart. */
function createSequence(
  timbre: Timbre,
  frequenciesHz: number[],
  { intervalMs, durationMs }: { intervalMs: number; durationMs: number },
): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    timbre,
    frequencyHz,
    startMs: index * intervalMs,
    durationMs,
  }));
}

/** Rising figures report success and falling ones an interruption; only `rejected` buzzes. */
export const SCORES: Record<SoundName, Note[]> = {
  ready: createSequence(BELL, [G5, C6], { intervalMs: 130, durationMs: 260 }),
  countdown: [{ timbre: BEEP, frequencyHz: A5, startMs: 0, durationMs: 140 }],
  start: [{ timbre: BEEP, frequencyHz: A6, startMs: 0, durationMs: 450 }],
  counted: [{ timbre: BELL, frequencyHz: E6, startMs: 0, durationMs: 220 }],
  milestone: createSequence(BELL, [E6, G6, C7], { intervalMs: 85, durationMs: 260 }),
  rejected: createSequence(BUZZ, [F5, B4], { intervalMs: 170, durationMs: 160 }),
  paused: createSequence(BELL, [E6, C6, G5], { intervalMs: 180, durationMs: 320 }),
  best: createSequence(BELL, [C6, E6, G6, C7, G6, C7, E7], { intervalMs: 90, durationMs: 380 }),
};
