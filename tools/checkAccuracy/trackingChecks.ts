import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assessFraming } from '../../src/counting/framing';
import { EXERCISES, type Exercise, type PoseFrame } from '../../src/types';
import { loadPoseFrames } from '../evaluate/loadPoseFrames';
import { checkAtMost, type Check } from './check';
import { reachesCountdown } from './setupChecks';

/** The first frame of a clip, optionally altered by an ffmpeg filter. */
interface Still {
  file: string;
  filter?: string;
  /** The exercise whose start posture the image shows. */
  exercise?: Exercise;
}

const PLANK: Still = { file: 'pushup-04.mp4', exercise: 'pushup' };
const STANDING: Still = { file: 'squat-03.mp4', exercise: 'squat' };
const COVERED_LENS: Still = { file: 'squat-03.mp4', filter: 'drawbox=color=black:t=fill' };

/** Cuts in both directions, a plank that turns around, and an occlusion of each posture. */
const RECOVERY_STILLS = [
  STANDING,
  PLANK,
  { ...PLANK, filter: 'hflip' },
  COVERED_LENS,
  PLANK,
  STANDING,
  COVERED_LENS,
  STANDING,
];
/** The parts of three furnished rooms in which nobody stands. */
const EMPTY_ROOM_STILLS: Still[] = [
  { file: 'squat-03.mp4', filter: 'crop=iw/3:ih:0:0' },
  { file: 'squat-23.mp4', filter: 'crop=iw/3:ih:0:0' },
  { file: 'jack-22.mp4', filter: 'crop=iw/3:ih:iw*2/3:0' },
];
const STILL_DURATION_MS = 1500;

/** Returns the poses of a 10 fps video that shows each of `stills` for `STILL_DURATION_MS`. */
async function estimateStillPoses(
  stills: readonly Still[],
  clipsDirectory: string,
): Promise<PoseFrame[]> {
  const inputs = stills.flatMap(({ file }) => ['-i', path.join(clipsDirectory, file)]);
  const fitFilter = 'scale=640:360:force_original_aspect_ratio=decrease,pad=640:360:-1:-1,setsar=1';
  const holdFilter = `loop=-1:1,setpts=N/10/TB,fps=10,trim=duration=${STILL_DURATION_MS}ms`;
  const chains = stills.map(
    ({ filter = 'null' }, index) =>
      `[${index}:v]${filter},${fitFilter},${holdFilter}[still${index}];`,
  );
  const labels = stills.map((_, index) => `[still${index}]`);
  const filterGraph = [...chains, ...labels, `concat=n=${stills.length}`].join('');

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fullrep-'));
  try {
    const videoPath = path.join(outputDirectory, 'stills.y4m');
    execFileSync('ffmpeg', [
      '-v',
      'error',
      ...inputs,
      '-filter_complex',
      filterGraph,
      '-r',
      '10',
      videoPath,
    ]);
    const [frames] = await loadPoseFrames([videoPath]);
    return frames;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the time from `startMs` until the start posture of `exercise` is recognized. */
function measureRecoveryMs(
  frames: readonly PoseFrame[],
  exercise: Exercise,
  startMs: number,
): number {
  const readyFrame = frames.find(
    frame =>
      frame.t >= startMs &&
      assessFraming(frame, { exercise, strictness: 'standard' }).status === 'ready',
  );
  return (readyFrame?.t ?? Infinity) - startMs;
}

export async function checkRecovery(clipsDirectory: string): Promise<Check> {
  const frames = await estimateStillPoses(RECOVERY_STILLS, clipsDirectory);
  const recoveryTimesMs = RECOVERY_STILLS.map(({ exercise }, index) =>
    exercise ? measureRecoveryMs(frames, exercise, index * STILL_DURATION_MS) : 0,
  );
  return checkAtMost(
    'Slowest recovery from a cut or an occlusion, ms',
    Math.max(...recoveryTimesMs),
    500,
  );
}

export async function checkEmptyRooms(clipsDirectory: string): Promise<Check> {
  // A person comes first, so that the tracker has a pose that it could wrongly keep.
  const allFrames = await estimateStillPoses([STANDING, ...EMPTY_ROOM_STILLS], clipsDirectory);
  const frames = allFrames.filter(frame => frame.t >= STILL_DURATION_MS);
  const startedExercises = EXERCISES.filter(exercise =>
    reachesCountdown(frames, { exercise, strictness: 'forgiving' }),
  );
  return checkAtMost('Exercises that reach ready in empty rooms', startedExercises.length, 0);
}
