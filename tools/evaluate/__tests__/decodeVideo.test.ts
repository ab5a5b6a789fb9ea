import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { PassThrough, Readable } from 'node:stream';

import { decodeVideo } from '../decodeVideo';

jest.mock('node:child_process');

/** Like the real process, the stand-in exits only after its log has been read. */
function mockFfmpeg(logLines, exitCode) {
  const ffmpeg = Object.assign(new EventEmitter(), {
    stderr: Readable.from(logLines.map(line => `${line}\n`)),
    stdout: new PassThrough(),
    kill: jest.fn(),
  });
  ffmpeg.stderr.on('end', () => {
    ffmpeg.stdout.end();
    ffmpeg.emit('close', exitCode);
  });
  spawn.mockReturnValue(ffmpeg);
  process.nextTick(() => ffmpeg.emit('spawn'));
}

describe('decodeVideo', () => {
  it('reports the error of a corrupt video that logs thousands of lines', async () => {
    mockFfmpeg(Array(3000).fill('[h264 @ 0x1] [error] Invalid NAL unit size'), 1);

    await expect(decodeVideo('clip.mp4').next()).rejects.toThrow(
      'Cannot decode clip.mp4: Invalid NAL unit size',
    );
  });

  it('rejects a file without frames', async () => {
    mockFfmpeg([], 0);

    await expect(decodeVideo('clip.mp4').next()).rejects.toThrow('no video frames');
  });
});
