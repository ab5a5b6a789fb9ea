import {
  Camera,
  type CameraDevice,
  type CameraProps,
  getCameraDevice,
  getCameraFormat,
} from 'react-native-vision-camera';

import type { CameraPosition } from '../../../types';
import { clamp } from '../../../utils/math';

/** 4:3 uses the whole sensor. The resize plugin converts every pixel on every call. */
const VIDEO_SIZE = { width: 640, height: 480 };
const MAX_FPS = 30;
/** Lets auto-exposure lengthen the exposure in low light. */
const MIN_FPS = 15;

export function findCameraDevice(camera: CameraPosition): CameraDevice | undefined {
  return getCameraDevice(Camera.getAvailableCameraDevices(), camera === 'rear' ? 'back' : 'front');
}

/** Returns the format and the frame rate range of `device` that are closest to the targets. */
export function selectCaptureSettings(device: CameraDevice): Pick<CameraProps, 'format' | 'fps'> {
  const format = getCameraFormat(device, [
    { videoResolution: VIDEO_SIZE },
    { videoAspectRatio: VIDEO_SIZE.width / VIDEO_SIZE.height },
    { fps: MAX_FPS },
  ]);
  const { minFps, maxFps } = format;
  return { format, fps: [clamp(MIN_FPS, minFps, maxFps), clamp(MAX_FPS, minFps, maxFps)] };
}
