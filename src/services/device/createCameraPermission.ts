import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { CameraPermission } from '../CameraPermission';

export function createCameraPermission(): CameraPermission {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  // On Android, `check` returns DENIED ("can be requested") even after a permanent refusal.
  let wasRequestRefused = false;

  return {
    async getStatus() {
      const result = await check(permission);
      if (result === RESULTS.GRANTED) {
        return 'granted';
      }
      return result === RESULTS.DENIED && !wasRequestRefused ? 'undetermined' : 'denied';
    },
    async requestAccess() {
      wasRequestRefused = (await request(permission)) !== RESULTS.GRANTED;
      return wasRequestRefused ? 'denied' : 'granted';
    },
    openSettings() {
      // Android's "Ask every time" option makes the permission requestable again.
      wasRequestRefused = false;
      return openSettings('application');
    },
  };
}
