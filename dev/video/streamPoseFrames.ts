import { PoseSourceError } from '../../src/services';
import type { PoseFrame } from '../../src/types';
import { MAX_FRAME_SIDE } from '../pose/poseEstimator';
import type { PoseRequest, PoseResponse } from './workerMessages';

const MIN_FRAME_INTERVAL_MS = 1000 / 30;

function captureImage(video: HTMLVideoElement, canvas: HTMLCanvasElement): ImageData {
  const scale = Math.min(MAX_FRAME_SIDE / Math.max(video.videoWidth, video.videoHeight), 1);
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

function requestPose(worker: Worker, request: PoseRequest): Promise<PoseResponse> {
  return new Promise(resolve => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = ({ message }) => resolve({ errorCode: 'MODEL_LOAD_FAILED', message });
    worker.postMessage(request, [request.image.data.buffer]);
  });
}

/** Yields the pose in the current image of `video`. Images shown during inference are dropped. */
export async function* streamPoseFrames(video: HTMLVideoElement): AsyncGenerator<PoseFrame> {
  const worker = new Worker(new URL('./workerEntry.ts', import.meta.url));
  const canvas = document.createElement('canvas');
  try {
    while (true) {
      const frameInterval = new Promise<void>(resolve =>
        setTimeout(resolve, MIN_FRAME_INTERVAL_MS),
      );
      const image = captureImage(video, canvas);
      const response = await requestPose(worker, { image, timestampMs: performance.now() });
      if ('errorCode' in response) {
        throw new PoseSourceError(response.errorCode, response.message);
      }
      yield response.frame;
      await frameInterval;
    }
  } finally {
    worker.terminate();
  }
}
