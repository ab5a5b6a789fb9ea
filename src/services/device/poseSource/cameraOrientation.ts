import { Platform } from 'react-native';
import type { CameraDevice, Orientation } from 'react-native-vision-camera';

import type { PreviewTransform, QuarterTurnDegrees } from '../../../types';

/** Counterclockwise rotation from portrait. */
const ORIENTATION_DEGREES: Record<Orientation, QuarterTurnDegrees> = {
  portrait: 0,
  'landscape-right': 90,
  'portrait-upside-down': 180,
  'landscape-left': 270,
};

/** Applies to both cameras. VisionCamera reports `portrait` for every iOS sensor. */
const IOS_SENSOR_DEGREES = 90;

function normalizeDegrees(degrees: number): QuarterTurnDegrees {
  return (((degrees % 360) + 360) % 360) as QuarterTurnDegrees;
}

/** VisionCamera mirrors the front camera's buffers on iOS, and no buffers on Android. */
export function hasMirroredBuffers(device: CameraDevice): boolean {
  return Platform.OS === 'ios' && device.position === 'front';
}

/** Returns the clockwise rotation that makes a buffer of `device` upright relative to gravity. */
export function calculateBufferRotation(
  device: CameraDevice,
  phoneOrientation: Orientation,
): QuarterTurnDegrees {
  const sensorDegrees =
    Platform.OS === 'ios' ? IOS_SENSOR_DEGREES : -ORIENTATION_DEGREES[device.sensorOrientation];
  const phoneDegrees = ORIENTATION_DEGREES[phoneOrientation];
  // The front camera sees the phone's rotation reversed, and mirroring reverses it again.
  const isReversed = device.position === 'front' && !hasMirroredBuffers(device);
  return normalizeDegrees(isReversed ? sensorDegrees + phoneDegrees : sensorDegrees - phoneDegrees);
}

/** The preview follows the screen, which does not follow the phone under rotation lock. */
export function calculatePreviewTransform(
  device: CameraDevice,
  phoneOrientation: Orientation,
  screenOrientation: Orientation,
): PreviewTransform {
  return {
    isMirrored: device.position === 'front',
    rotationDegrees: normalizeDegrees(
      ORIENTATION_DEGREES[phoneOrientation] - ORIENTATION_DEGREES[screenOrientation],
    ),
  };
}
