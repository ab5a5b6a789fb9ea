import { writeFileSync } from 'node:fs';

import { SOUND_NAMES } from '../../src/services/SoundPlayer';
import { encodeWav } from './encodeWav';
import { SCORES } from './scores';
import { SAMPLE_RATE_HZ, synthesizeNotes } from './synthesis';

for (const name of SOUND_NAMES) {
  const outputPath = `assets/sounds/${name}.wav`;
  writeFileSync(outputPath, encodeWav(synthesizeNotes(SCORES[name]), SAMPLE_RATE_HZ));
  console.log(outputPath);
}
