import { createHash } from 'node:crypto';
import { createReadStream, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import type { PoseFrame } from '../../src/types';
import { MODEL_FILES } from '../models/modelFiles';
import type { PoseTask } from './poseWorker';

export const WORKER_PATH = path.join(__dirname, 'poseWorker.ts');

const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/poses');

async function hashInputs(parameters: unknown[], filePaths: string[]): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(parameters));
  for (const filePath of filePaths) {
    for await (const chunk of createReadStream(filePath)) {
      hash.update(chunk);
    }
  }
  return hash.digest('hex');
}

/** Hashes the models and the code that the worker runs, without comments, types or formatting. */
export function hashPipeline(): Promise<string> {
  const { outputFiles } = buildSync({
    entryPoints: [WORKER_PATH],
    bundle: true,
    platform: 'node',
    packages: 'external',
    minifyWhitespace: true,
    write: false,
  });
  const modelPaths = Object.values(MODEL_FILES).map(model => model.outputPath);
  return hashInputs([outputFiles[0].text], modelPaths);
}

/** Returns the path of the trace that holds the result of `task`. The file may not exist yet. */
export async function getCachePath(task: PoseTask, pipelineHash: string): Promise<string> {
  const { videoPath, fps, isMirrored = false } = task;
  const key = await hashInputs([pipelineHash, fps, isMirrored], [videoPath]);
  return path.join(CACHE_DIRECTORY, `${key}.json.gz`);
}

/** Writes atomically, so that an interrupted or concurrent run never reads a partial file. */
export function writeCacheFile(cachePath: string, frames: readonly PoseFrame[]): void {
  const temporaryPath = `${cachePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(cachePath), { recursive: true });
  writeFileSync(temporaryPath, gzipSync(JSON.stringify(frames)));
  renameSync(temporaryPath, cachePath);
}
