import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';

import { MAX_FRAME_SIDE } from '../../dev/pose/poseEstimator';
import { parseFrames, type VideoFrame } from './ffmpegOutput';

function createFfmpegArguments(videoPath: string, isMirrored: boolean): string[] {
  const filters = [
    'scale=iw*sar:ih',
    `scale='min(iw,${MAX_FRAME_SIDE})':'min(ih,${MAX_FRAME_SIDE})':force_original_aspect_ratio=decrease`,
    ...(isMirrored ? ['hflip'] : []),
    'showinfo=checksum=0',
  ];
  return [
    ...['-nostdin', '-nostats', '-loglevel', 'level+info'],
    ...['-i', `file:${videoPath}`],
    ...['-vf', filters.join(), '-fps_mode', 'passthrough'],
    ...['-f', 'rawvideo', '-pix_fmt', 'rgba', 'pipe:1'],
  ];
}

/** Yields every frame of a video, upright, with square pixels and its own timestamp. */
export async function* decodeVideo(
  videoPath: string,
  isMirrored = false,
): AsyncGenerator<VideoFrame> {
  const ffmpeg = spawn('ffmpeg', createFfmpegArguments(videoPath, isMirrored));
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('Cannot run ffmpeg. Install ffmpeg 5.1 or later and add it to PATH.');
  });
  const closed = once(ffmpeg, 'close');
  const log = createInterface({ input: ffmpeg.stderr });
  // Written without backpressure: a corrupt video can log thousands of lines and no frame.
  const logLines = new PassThrough({ objectMode: true });
  let firstError: string | undefined;
  log.on('line', line => {
    firstError ??= /\[(?:error|fatal)\] (.+)/.exec(line)?.[1];
    logLines.write(line);
  });
  log.on('close', () => logLines.end());

  try {
    const frameCount = yield* parseFrames(logLines, ffmpeg.stdout);
    const [exitCode] = await closed;
    if (exitCode !== 0 || frameCount === 0) {
      throw new Error(`Cannot decode ${videoPath}: ${firstError ?? 'no video frames'}`);
    }
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
