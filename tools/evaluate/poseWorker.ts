import { createPoseEstimator, type PoseModels } from '../../dev/pose/poseEstimator';
import type { PoseFrame } from '../../src/types';
import { MODEL_FILES } from '../models/modelFiles';
import { decodeVideo } from './decodeVideo';
import { loadModel } from './nodeRuntime';
import { createFrameRateFilter, type PlaybackOptions } from './playback';

export interface PoseTask extends PlaybackOptions {
  videoPath: string;
}

let models: PoseModels | undefined;

/** The worker pool's task: runs the pose pipeline over one video. */
export async function estimateVideoPoses({
  videoPath,
  fps,
  isMirrored,
}: PoseTask): Promise<PoseFrame[]> {
  models ??= {
    detector: await loadModel(MODEL_FILES.detector.outputPath),
    landmarks: await loadModel(MODEL_FILES.landmarks.outputPath),
  };
  const estimatePose = createPoseEstimator(models);
  const acceptFrame = createFrameRateFilter(fps);
  const frames: PoseFrame[] = [];
  for await (const { image, timestampMs } of decodeVideo(videoPath, isMirrored)) {
    if (acceptFrame(timestampMs)) {
      frames.push(await estimatePose(image, timestampMs));
    }
  }
  return frames;
}
