import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PoseSource, Services, SoundName } from '../../src/services';
import type { KeyValueStorage } from '../../src/storage/KeyValueStorage';
import { createStore } from '../../src/storage/Store';
import { FakeCameraPermission } from '../FakeCameraPermission';
import { MemoryStorage } from '../MemoryStorage';
import { createVideoPoseSource } from '../video/VideoPoseSource';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { DATASETS } from './datasets';
import type { PreviewOptions } from './previewOptions';
import { SCENARIOS } from './scenarios';
import { createScriptedPoseSource } from './scriptedPoseSource';

function createStorage({ data, failure }: PreviewOptions): KeyValueStorage {
  const isPersistent = data === 'Saved in this browser';
  if (isPersistent && !failure.startsWith('Storage')) {
    return AsyncStorage;
  }
  const storage = new MemoryStorage(isPersistent ? {} : DATASETS[data](new Date()));
  storage.shouldFailReads = failure === 'Storage read';
  storage.shouldFailWrites = failure === 'Storage write';
  return storage;
}

function createPoseSource({ source, room, failure }: PreviewOptions, videoFile?: Blob): PoseSource {
  if (source === 'Real model') {
    return createVideoPoseSource(videoFile ?? 'webcam');
  }
  const poseSource = createScriptedPoseSource(SCENARIOS[source], room);
  if (failure === 'Camera' || failure === 'Model') {
    poseSource.startResult = failure === 'Camera' ? 'CAMERA_UNAVAILABLE' : 'MODEL_LOAD_FAILED';
  }
  return poseSource;
}

function playSound(name: SoundName): void {
  new Audio(new URL(`../../assets/sounds/${name}.wav`, import.meta.url).href).play();
}

async function hideSplash(): Promise<void> {
  document.getElementById('splash')?.setAttribute('hidden', '');
  performance.measure('launch', 'launchStart');
}

/** The real model reads `videoFile`, or the webcam without one. */
export function createPreviewServices(options: PreviewOptions, videoFile?: Blob): Services {
  return {
    cameraPermission: new FakeCameraPermission(options.permission),
    DateTimePicker: BrowserDateTimePicker,
    haptics: { triggerTick: () => {} },
    poseSource: createPoseSource(options, videoFile),
    soundPlayer: { playSound },
    splashScreen: { hide: hideSplash },
    store: createStore(createStorage(options)),
    wakeLock: { acquire: () => {}, release: () => {} },
  };
}
