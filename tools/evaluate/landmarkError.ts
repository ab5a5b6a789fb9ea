import { z } from 'zod';

import { getLandmarkIndices } from '../../src/pose/landmarks';
import type { PoseFrame, Size } from '../../src/types';
import { readJsonFile } from './jsonFile';

/** Frames × landmarks × (x, y, z) in pixels. */
const referenceSchema = z.array(z.array(z.tuple([z.number(), z.number(), z.number()])));

/**
 * Returns the mean distance between the joints of `frames` and MediaPipe's landmarks in the file at
 * `referencePath`, as a fraction of the frame height. A missing joint has an error of 1.
 */
export function measureLandmarkError(
  frames: readonly PoseFrame[],
  referencePath: string,
  referenceSize: Size,
): number {
  const { width, height } = referenceSize;
  const errors = readJsonFile(referencePath, referenceSchema).flatMap((landmarks, frameIndex) =>
    getLandmarkIndices().map(([name, landmarkIndex]) => {
      const joint = frames.at(frameIndex)?.joints[name];
      const [x, y] = landmarks[landmarkIndex];
      return joint ? Math.hypot(joint.x * width - x, joint.y * height - y) / height : 1;
    }),
  );
  return errors.reduce((sum, error) => sum + error, 0) / errors.length;
}
