import type { PoseSourceErrorCode } from '../../src/services';
import type { PoseFrame } from '../../src/types';

export interface PoseRequest {
  image: ImageData;
  timestampMs: number;
}

export type PoseResponse =
  | { frame: PoseFrame }
  | { errorCode: PoseSourceErrorCode; message: string };
