import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';
import { createResizePlugin, type ResizePlugin } from 'vision-camera-resize-plugin';

import { type PoseModelName, RESIZER_COUNT } from '../../../pose';

/** The native objects that the frame processor calls. Android never frees a resizer's buffers. */
export interface InferenceResources {
  models: Record<PoseModelName, Pick<TensorflowModel, 'runSync'>>;
  /** One instance per output size, because an instance reallocates whenever its size changes. */
  resizers: ResizePlugin[];
}

export async function loadInferenceResources(): Promise<InferenceResources> {
  const [detector, landmarks] = await Promise.all([
    loadTensorflowModel(require('../../../../assets/models/pose_detector.tflite')),
    loadTensorflowModel(require('../../../../assets/models/pose_landmarks.tflite')),
  ]);
  return {
    models: { detector, landmarks },
    resizers: Array.from({ length: RESIZER_COUNT }, () => createResizePlugin()),
  };
}
