import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { SOUND_NAMES, type SoundPlayer } from '../SoundPlayer';

/** Preloads every sound from the native resources. A sound that fails to load stays silent. */
export function createSoundPlayer(): SoundPlayer {
  // Both categories mix with other apps' audio. On Android, 'Ambient' is the notification stream.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Ambient', false);
  } else {
    Sound.setCategory('Playback', true);
  }
  const sounds = new Map(
    SOUND_NAMES.map(name => [name, new Sound(`${name}.wav`, Sound.MAIN_BUNDLE)]),
  );

  return {
    playSound(name) {
      sounds.get(name)?.play();
    },
  };
}
