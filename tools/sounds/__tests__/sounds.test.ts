import { readFileSync } from 'node:fs';

import { SOUND_NAMES } from '../../../src/services/SoundPlayer';
import { encodeWav } from '../encodeWav';
import { SCORES } from '../scores';
import { SAMPLE_RATE_HZ, synthesizeNotes } from '../synthesis';

describe.each(SOUND_NAMES)('the %s sound', name => {
  const samples = synthesizeNotes(SCORES[name]);

  it('equals the committed file', () => {
    const committedFile = readFileSync(`assets/sounds/${name}.wav`);

    expect(encodeWav(samples, SAMPLE_RATE_HZ).equals(committedFile)).toBe(true);
  });

  it('starts and ends at zero amplitude', () => {
    expect(samples[0]).toBeCloseTo(0);
    expect(samples.at(-1)).toBeCloseTo(0);
  });
});

it.each(['counted', 'rejected'])('ends the %s sound within the minimum rep time', name => {
  const durationSec = synthesizeNotes(SCORES[name]).length / SAMPLE_RATE_HZ;

  expect(durationSec).toBeLessThan(0.4);
});
