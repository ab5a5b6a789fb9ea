import type { CameraDevice } from 'react-native-vision-camera';

import type { PoseFrame } from '../../../types';
import type { PoseSourceErrorCode } from '../../PoseSource';
import type { InferenceResources } from './inferenceResources';

/** One run of one camera, from `start` to `stop`. Its callbacks do nothing after it ends. */
export interface CaptureSession {
  id: number;
  device: CameraDevice;
  resources: InferenceResources;
  onFrame: (frame: PoseFrame) => void;
  onFailure: (code: PoseSourceErrorCode, message: string) => void;
}
