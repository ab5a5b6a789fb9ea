import { countReps, type CountResult } from '../../src/counting/countReps';
import type { Strictness } from '../../src/types';
import { loadPoseFrames } from './loadPoseFrames';
import type { ManifestEntry } from './manifest';
import type { PlaybackOptions } from './playback';

export interface EvaluationOptions extends PlaybackOptions {
  /** Overrides the strictness of every entry. */
  strictness?: Strictness;
}

export interface CaseResult extends CountResult {
  entry: ManifestEntry;
  strictness: Strictness;
}

export async function evaluateEntries(
  entries: readonly ManifestEntry[],
  options: EvaluationOptions,
): Promise<CaseResult[]> {
  const framesByEntry = await loadPoseFrames(
    entries.map(entry => entry.filePath),
    options,
  );
  return entries.map((entry, index) => {
    const strictness = options.strictness ?? entry.strictness ?? 'standard';
    const result = countReps(framesByEntry[index], { exercise: entry.exercise, strictness });
    return { entry, strictness, ...result };
  });
}
