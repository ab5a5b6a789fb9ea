import type { ComponentType } from 'react';

import type { Store } from '../storage/Store';
import type { CameraPermission } from './CameraPermission';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Haptics } from './Haptics';
import type { PoseSource } from './PoseSource';
import type { SoundPlayer } from './SoundPlayer';
import type { SplashScreen } from './SplashScreen';
import type { WakeLock } from './WakeLock';

/** Every platform dependency of the app. The entry point passes an implementation to `App`. */
export interface Services {
  cameraPermission: CameraPermission;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  poseSource: PoseSource;
  soundPlayer: SoundPlayer;
  splashScreen: SplashScreen;
  store: Store;
  wakeLock: WakeLock;
}
