import { Buffer } from 'node:buffer';

const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;

function encodeChunk(id: string, ...contents: Buffer[]): Buffer {
  const body = Buffer.concat(contents);
  const header = Buffer.alloc(8);
  header.write(id);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

/** Encodes `samples` (−1 to 1) as a mono, 16-bit PCM WAV file. */
export function encodeWav(samples: number[], sampleRateHz: number): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(PCM_FORMAT, 0);
  format.writeUInt16LE(CHANNEL_COUNT, 2);
  format.writeUInt32LE(sampleRateHz, 4);
  format.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);

  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  });

  const chunks = [encodeChunk('fmt ', format), encodeChunk('data', data)];
  return encodeChunk('RIFF', Buffer.from('WAVE'), ...chunks);
}
