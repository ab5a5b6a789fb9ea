import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';

import { createStore } from '../../storage/Store';
import type { Services } from '../Services';
import { createCameraPermission } from './createCameraPermission';
import { createSoundPlayer } from './createSoundPlayer';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { createPoseSource } from './poseSource/createPoseSource';

export function createDeviceServices(): Services {
  return {
    cameraPermission: createCameraPermission(),
    DateTimePicker: Platform.OS === 'ios' ? InlineDateTimePicker : DialogDateTimePicker,
    haptics: { triggerTick: () => HapticFeedback.trigger('impactMedium') },
    poseSource: createPoseSource(),
    soundPlayer: createSoundPlayer(),
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    store: createStore(AsyncStorage),
    wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
  };
}
