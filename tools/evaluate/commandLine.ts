import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Strictness, STRICTNESS_LEVELS } from '../../src/types';
import type { EvaluationOptions } from './evaluateEntries';

export const USAGE =
  'Usage: npm run evaluate -- MANIFEST [--strictness LEVEL] [--fps N] [--mirror] [--output FILE]';

interface CommandLine extends EvaluationOptions {
  manifestPath: string;
  outputPath?: string;
}

function parseStrictness(text: string): Strictness {
  const strictness = STRICTNESS_LEVELS.find(level => level === text);
  if (strictness === undefined) {
    throw new Error(
      `--strictness must be one of ${STRICTNESS_LEVELS.join(', ')}; received "${text}".`,
    );
  }
  return strictness;
}

function parseFps(text: string): number {
  const fps = Number(text);
  if (!Number.isFinite(fps) || fps <= 0) {
    throw new Error(`--fps must be a positive number; received "${text}".`);
  }
  return fps;
}

/** Resolves relative paths in `args` against `workingDirectory`. */
export function parseCommandLine(args: string[], workingDirectory: string): CommandLine {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      strictness: { type: 'string' },
      fps: { type: 'string' },
      mirror: { type: 'boolean' },
      output: { type: 'string' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(`Expected one MANIFEST path; received ${positionals.length}.\n${USAGE}`);
  }
  const { strictness, fps, mirror, output } = values;
  return {
    manifestPath: path.resolve(workingDirectory, positionals[0]),
    outputPath: output === undefined ? undefined : path.resolve(workingDirectory, output),
    strictness: strictness === undefined ? undefined : parseStrictness(strictness),
    fps: fps === undefined ? undefined : parseFps(fps),
    isMirrored: mirror,
  };
}
