import { statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EXERCISES, STRICTNESS_LEVELS } from '../../src/types';
import { readJsonFile } from './jsonFile';

const entrySchema = z.object({
  file: z.string().min(1),
  exercise: z.enum(EXERCISES),
  strictness: z.enum(STRICTNESS_LEVELS).nullish(),
  group: z.string().nullish(),
  expectedReps: z.int().nonnegative().nullish(),
  toleranceReps: z.int().nonnegative().nullish(),
  /** The number of movement cycles, whether or not they should count. */
  cycleCount: z.int().nonnegative().nullish(),
  form: z.string().nullish(),
});

export interface ManifestEntry extends z.infer<typeof entrySchema> {
  /** The absolute path of `file`. */
  filePath: string;
}

function assertFileExists(filePath: string): void {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`File not found: ${filePath}`);
  }
}

/** Reads and validates a manifest. Throws when it, or a file that it lists, is missing. */
export function readManifest(manifestPath: string): ManifestEntry[] {
  assertFileExists(manifestPath);
  return readJsonFile(manifestPath, z.array(entrySchema)).map(entry => {
    const filePath = path.resolve(path.dirname(manifestPath), entry.file);
    assertFileExists(filePath);
    return { ...entry, filePath };
  });
}
