import {
  completeStep,
  createPoseTracker,
  type PoseModelName,
  prepareInput,
  startFrame,
} from '../../src/pose';
import type { PoseFrame } from '../../src/types';
import { resizePixels, type RgbaImage } from './resizePixels';

/** The long side of the phone's camera frames, to which callers reduce a larger image. */
export const MAX_FRAME_SIDE = 640;

export type RunModel = (input: Float32Array) => Promise<Float32Array[]>;
export type PoseModels = Record<PoseModelName, RunModel>;

/** `image` is upright and unmirrored. Calls must not overlap. */
export type EstimatePose = (image: RgbaImage, timestampMs: number) => Promise<PoseFrame>;

/** The asynchronous counterpart of the phone's frame processor, for one sequence of images. */
export function createPoseEstimator(models: PoseModels): EstimatePose {
  const tracker = createPoseTracker();
  return async (image, timestampMs) => {
    const { width, height } = image;
    let step = startFrame(tracker, {
      width,
      height,
      rotationDegrees: 0,
      isMirrored: false,
      timestampMs,
    });
    while (!step.isDone) {
      const pixels = resizePixels(image, step.plan.resize);
      const outputs = await models[step.model](prepareInput(tracker, step, pixels));
      step = completeStep(tracker, step, outputs);
    }
    return step.frame;
  };
}
