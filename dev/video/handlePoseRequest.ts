/// <reference types="vite/client" />

import { loadLiteRt } from '@litertjs/core';
import runtimeScriptUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import runtimeBinaryUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';

import detectorUrl from '../../assets/models/pose_detector.tflite?url';
import landmarksUrl from '../../assets/models/pose_landmarks.tflite?url';
import { compileModel } from '../pose/liteRtModel';
import { createPoseEstimator, type EstimatePose } from '../pose/poseEstimator';
import type { PoseRequest, PoseResponse } from './workerMessages';

let estimatePose: EstimatePose | undefined;

async function loadEstimator(): Promise<EstimatePose> {
  // Emscripten reads its options from this global. The runtime writes status lines to printErr.
  Object.assign(self, { Module: { locateFile: () => runtimeBinaryUrl, printErr: console.debug } });
  await loadLiteRt(runtimeScriptUrl);
  return createPoseEstimator({
    detector: await compileModel(detectorUrl),
    landmarks: await compileModel(landmarksUrl),
  });
}

/** Runs in the Web Worker. The first request loads the models. */
export async function handlePoseRequest({
  image,
  timestampMs,
}: PoseRequest): Promise<PoseResponse> {
  try {
    estimatePose ??= await loadEstimator();
    return { frame: await estimatePose(image, timestampMs) };
  } catch (error) {
    const errorCode = estimatePose === undefined ? 'MODEL_LOAD_FAILED' : 'INFERENCE_FAILED';
    return { errorCode, message: String(error) };
  }
}
