import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { PoseFrame } from '../../src/types';
import type { PlaybackOptions } from './playback';
import { getCachePath, hashPipeline, WORKER_PATH, writeCacheFile } from './poseCache';
import type { PoseTask } from './poseWorker';
import { isTraceFile, readTrace } from './trace';

/** Runs `tasksByCachePath` in parallel, with progress on standard error. */
async function fillCache(tasksByCachePath: Map<string, PoseTask>): Promise<void> {
  const taskCount = tasksByCachePath.size;
  const { Tinypool } = await import('tinypool');
  const pool = new Tinypool({
    filename: pathToFileURL(WORKER_PATH).href,
    name: 'estimateVideoPoses',
    // The TypeScript loader is not inherited by worker threads.
    runtime: 'child_process',
    // Without this, a worker has no PATH in which to find ffmpeg.
    env: process.env as Record<string, string>,
    minThreads: 1,
    maxThreads: availableParallelism(),
  });

  console.error(
    `Estimating poses in ${taskCount} uncached ${taskCount === 1 ? 'video' : 'videos'}`,
  );
  let completedCount = 0;
  const runTask = async ([cachePath, task]: [string, PoseTask]): Promise<void> => {
    const frames: PoseFrame[] = await pool.run(task);
    writeCacheFile(cachePath, frames);
    completedCount++;
    console.error(
      `[${completedCount}/${taskCount}] ${path.basename(task.videoPath)}: ${frames.length} frames`,
    );
  };
  try {
    await Promise.all([...tasksByCachePath].map(runTask));
  } finally {
    await pool.destroy();
  }
}

/** Returns the frames of each trace or video in `filePaths`. A video's poses are cached. */
export async function loadPoseFrames(
  filePaths: readonly string[],
  { fps, isMirrored }: PlaybackOptions = {},
): Promise<PoseFrame[][]> {
  const pipelineHash = await hashPipeline();
  const cachePathsByVideo = new Map<string, string>();
  const uncachedTasks = new Map<string, PoseTask>();
  for (const videoPath of filePaths.filter(filePath => !isTraceFile(filePath))) {
    const task = { videoPath, fps, isMirrored };
    const cachePath = await getCachePath(task, pipelineHash);
    cachePathsByVideo.set(videoPath, cachePath);
    if (!existsSync(cachePath)) {
      uncachedTasks.set(cachePath, task);
    }
  }
  if (uncachedTasks.size > 0) {
    await fillCache(uncachedTasks);
  }

  return filePaths.map(filePath => {
    const cachePath = cachePathsByVideo.get(filePath);
    return cachePath === undefined
      ? readTrace(filePath, { fps, isMirrored })
      : readTrace(cachePath);
  });
}
