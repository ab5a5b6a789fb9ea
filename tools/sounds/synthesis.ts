export const SAMPLE_RATE_HZ = 44100;

/** −1 dBFS. */
const PEAK_AMPLITUDE = 0.89;
const ATTACK_MS = 4;
const RELEASE_MS = 30;

export interface Timbre {
  /** Relative amplitudes of the fundamental and its overtones. */
  harmonicAmplitudes: number[];
  /** The fundamental falls by a factor of e to this power during a note. Overtones fall faster. */
  decayPerNote: number;
}

export interface Note {
  timbre: Timbre;
  frequencyHz: number;
  startMs: number;
  durationMs: number;
}

function sampleNote({ timbre, frequencyHz, startMs, durationMs }: Note, timeMs: number): number {
  const elapsedMs = timeMs - startMs;
  const envelope = Math.min(elapsedMs / ATTACK_MS, (durationMs - elapsedMs) / RELEASE_MS, 1);
  if (envelope <= 0) {
    return 0;
  }
  const phase = (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
  const decay = (timbre.decayPerNote * elapsedMs) / durationMs;
  return timbre.harmonicAmplitudes.reduce((sum, amplitude, index) => {
    const harmonic = index + 1;
    const gain = envelope * amplitude * Math.exp(-decay * Math.sqrt(harmonic));
    return sum + gain * Math.sin(phase * harmonic);
  }, 0);
}

/** Mixes `notes` into mono samples that peak at −1 dBFS. */
export function synthesizeNotes(notes: Note[]): number[] {
  const durationMs = Math.max(...notes.map(note => note.startMs + note.durationMs));
  const samplesPerMs = SAMPLE_RATE_HZ / 1000;
  const samples = Array.from({ length: Math.ceil(durationMs * samplesPerMs) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / samplesPerMs), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map(sample => (sample * PEAK_AMPLITUDE) / peak);
}
