import { Readable } from 'node:stream';

import { parseFrames } from '../ffmpegOutput';

const BYTES = Buffer.from(Array.from({ length: 16 }, (_, index) => index));

function createFrameLine(timeSec) {
  return `[Parsed_showinfo_2 @ 0x1] [info] n: 0 pts: 0 pts_time:${timeSec} fmt:rgba sar:1/1 s:2x1 i:P `;
}

const LOG_LINES = ['[info] Stream mapping:', createFrameLine(1.5), createFrameLine(1.75)];

async function collectFrames(logLines, chunks) {
  const frames = [];
  for await (const frame of parseFrames(Readable.from(logLines), Readable.from(chunks))) {
    frames.push(frame);
  }
  return frames;
}

describe('parseFrames', () => {
  it.each([
    ['one chunk', [BYTES]],
    [
      'chunks that end inside a frame',
      [BYTES.subarray(0, 3), BYTES.subarray(3, 11), BYTES.subarray(11)],
    ],
  ])('splits %s into images of the logged size', async (_, chunks) => {
    const frames = await collectFrames(LOG_LINES, chunks);

    expect(frames.map(frame => frame.image)).toEqual([
      { width: 2, height: 1, data: BYTES.subarray(0, 8) },
      { width: 2, height: 1, data: BYTES.subarray(8) },
    ]);
  });

  it('measures timestamps from the first frame', async () => {
    const frames = await collectFrames(LOG_LINES, [BYTES]);

    expect(frames.map(frame => frame.timestampMs)).toEqual([0, 250]);
  });

  it('rejects pixels without a log line', async () => {
    await expect(collectFrames([createFrameLine(0)], [BYTES])).rejects.toThrow(
      'without a showinfo',
    );
  });
});
