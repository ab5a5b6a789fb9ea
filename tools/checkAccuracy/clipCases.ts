import path from 'node:path';

import { countReps, type CountResult } from '../../src/counting/countReps';
import type { CountingConfig, PoseFrame } from '../../src/types';
import { loadPoseFrames } from '../evaluate/loadPoseFrames';
import type { ManifestEntry } from '../evaluate/manifest';
import type { PlaybackOptions } from '../evaluate/playback';

/** A manifest entry with its poses and its result at Standard. */
export interface ClipCase extends CountResult {
  entry: ManifestEntry;
  frames: PoseFrame[];
  config: CountingConfig;
}

export function createClipCase(entry: ManifestEntry, frames: PoseFrame[]): ClipCase {
  const config: CountingConfig = { exercise: entry.exercise, strictness: 'standard' };
  return { entry, frames, config, ...countReps(frames, config) };
}

export async function loadClipCases(
  entries: readonly ManifestEntry[],
  options: PlaybackOptions = {},
): Promise<ClipCase[]> {
  const filePaths = entries.map(entry => entry.filePath);
  const framesByEntry = await loadPoseFrames(filePaths, options);
  return entries.map((entry, index) => createClipCase(entry, framesByEntry[index]));
}

/** Points `entry` at the reference trace of its video. */
export function toTraceEntry(entry: ManifestEntry): ManifestEntry {
  const { dir, name } = path.parse(entry.filePath);
  return { ...entry, filePath: path.join(dir, 'traces', `${name}.json.gz`) };
}

export function filterByGroup(cases: readonly ClipCase[], group: string): ClipCase[] {
  return cases.filter(({ entry }) => entry.group === group);
}

export function sumCases(
  cases: readonly ClipCase[],
  getValue: (clipCase: ClipCase) => number,
): number {
  return cases.reduce((sum, clipCase) => sum + getValue(clipCase), 0);
}
