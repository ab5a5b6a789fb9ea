import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { ModelFile } from './modelFiles';
import { pruneModel } from './pruneModel';
import { selectChannels } from './selectChannels';

/** Returns the bytes of the shipped model. Throws when the source is not the pinned file. */
export function buildModel({
  sourcePath,
  sourceSha256,
  outputNames,
  partialOutput,
}: ModelFile): Uint8Array {
  const source = readFileSync(sourcePath);
  const actualSha256 = createHash('sha256').update(source).digest('hex');
  if (actualSha256 !== sourceSha256) {
    throw new Error(`${sourcePath} has SHA-256 ${actualSha256}; expected ${sourceSha256}.`);
  }
  const model = pruneModel(source, outputNames);
  return partialOutput ? selectChannels(model, partialOutput.name, partialOutput.channels) : model;
}
