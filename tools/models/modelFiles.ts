import path from 'node:path';

import type { PoseModelName } from '../../src/pose';
import { getHeatmapLandmarkIndices } from '../../src/pose/landmarks';

export interface ModelFile {
  sourcePath: string;
  sourceSha256: string;
  outputPath: string;
  /** The outputs that the app reads. */
  outputNames: string[];
  /** An output of which the app reads only `channels`. */
  partialOutput?: { name: string; channels: number[] };
}

const SOURCE_DIRECTORY = path.dirname(require.resolve('@mediapipe/pose'));
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/models');

export const MODEL_FILES: Record<PoseModelName, ModelFile> = {
  detector: {
    sourcePath: path.join(SOURCE_DIRECTORY, 'pose_solution_packed_assets.data'),
    sourceSha256: 'a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85',
    outputPath: path.join(OUTPUT_DIRECTORY, 'pose_detector.tflite'),
    // Boxes and scores: every output.
    outputNames: ['Identity', 'Identity_1'],
  },
  landmarks: {
    sourcePath: path.join(SOURCE_DIRECTORY, 'pose_landmark_full.tflite'),
    sourceSha256: 'e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f',
    outputPath: path.join(OUTPUT_DIRECTORY, 'pose_landmarks.tflite'),
    // Landmarks, presence, heatmap and world points, without the segmentation mask.
    outputNames: ['Identity', 'Identity_1', 'Identity_3', 'Identity_4'],
    partialOutput: { name: 'Identity_3', channels: getHeatmapLandmarkIndices() },
  },
};
