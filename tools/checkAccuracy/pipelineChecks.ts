import path from 'node:path';

import { measureLandmarkError } from '../evaluate/landmarkError';
import { loadPoseFrames } from '../evaluate/loadPoseFrames';
import type { ManifestEntry } from '../evaluate/manifest';
import type { PlaybackOptions } from '../evaluate/playback';
import { checkAtLeast, checkAtMost, type Check } from './check';
import { loadClipCases } from './clipCases';

/** One short clip of five reps for each exercise. */
const SHORT_CLIP_FILES = ['pushup-04.mp4', 'squat-18.mp4', 'jack-02.mp4'];
const PLAYBACK_VARIANTS: Record<string, PlaybackOptions> = {
  'as recorded': {},
  mirrored: { isMirrored: true },
  'at 15 fps': { fps: 15 },
};
const LANDMARK_REFERENCE_SIZE = { width: 720, height: 1280 };

export async function checkShortClips(videoEntries: readonly ManifestEntry[]): Promise<Check[]> {
  const entries = videoEntries.filter(entry => SHORT_CLIP_FILES.includes(entry.file));
  const checks: Check[] = [];
  for (const [variant, options] of Object.entries(PLAYBACK_VARIANTS)) {
    const cases = await loadClipCases(entries, options);
    const exactCases = cases.filter(({ entry, reps }) => reps === entry.expectedReps);
    checks.push(
      checkAtLeast(
        `Short clips counted exactly from pixels, ${variant}`,
        exactCases.length,
        SHORT_CLIP_FILES.length,
      ),
    );
  }
  return checks;
}

export async function checkLandmarks(clipsDirectory: string): Promise<Check> {
  const [frames] = await loadPoseFrames([path.join(clipsDirectory, 'squat-01.mp4')]);
  const referencePath = path.join(clipsDirectory, 'squat-01.mediapipe-landmarks.json');
  const error = measureLandmarkError(frames, referencePath, LANDMARK_REFERENCE_SIZE);
  return checkAtMost("Mean distance to MediaPipe's landmarks, % of frame height", 100 * error, 1);
}
