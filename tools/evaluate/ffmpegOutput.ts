import type { RgbaImage } from '../../dev/pose/resizePixels';
import type { Size } from '../../src/types';

const FRAME_LOG_PATTERN = /showinfo.* pts_time:(\S+) .* s:(\d+)x(\d+) /;
const BYTES_PER_PIXEL = 4;

export interface VideoFrame {
  image: RgbaImage;
  timestampMs: number;
}

interface FrameHeader extends Size {
  timeSec: number;
}

async function* parseHeaders(logLines: AsyncIterable<string>): AsyncGenerator<FrameHeader, never> {
  for await (const line of logLines) {
    const match = FRAME_LOG_PATTERN.exec(line);
    if (match !== null) {
      const [timeSec, width, height] = match.slice(1).map(Number);
      yield { timeSec, width, height };
    }
  }
  throw new Error('ffmpeg wrote pixels without a showinfo log line.');
}

/**
 * Splits raw RGBA video into frames by the log lines of ffmpeg's showinfo filter. Timestamps
 * start at 0. Returns the number of frames.
 */
export async function* parseFrames(
  logLines: AsyncIterable<string>,
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<VideoFrame, number> {
  const headers = parseHeaders(logLines);
  let firstHeader: FrameHeader | undefined;
  let pendingBytes = Buffer.alloc(0);
  let frameCount = 0;
  for await (const chunk of chunks) {
    // ffmpeg scales every frame to the size of the first.
    firstHeader ??= (await headers.next()).value;
    const { width, height } = firstHeader;
    const frameLength = width * height * BYTES_PER_PIXEL;
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    while (pendingBytes.length >= frameLength) {
      const { timeSec } = frameCount === 0 ? firstHeader : (await headers.next()).value;
      const image = { width, height, data: pendingBytes.subarray(0, frameLength) };
      yield { image, timestampMs: (timeSec - firstHeader.timeSec) * 1000 };
      pendingBytes = pendingBytes.subarray(frameLength);
      frameCount++;
    }
  }
  return frameCount;
}
