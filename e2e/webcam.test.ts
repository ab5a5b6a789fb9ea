import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { AppDriver } from '../tools/preview/AppDriver';
import { startPreviewHost } from '../tools/preview/previewHost';
import { startDevelopmentServer } from '../tools/preview/previewServer';

const CLIP_PATH = path.resolve(process.env.CLIPS_DIRECTORY || '../shared/clips', 'squat-18.mp4');
/** Covers model loading, framing and the countdown on a slow machine. */
const FRAME_HOLD_SEC = 20;
const SET_TIMEOUT_MS = 120_000;

/** Writes the clip in the format of Chromium's fake camera, holding its first and last frames. */
function writeCameraFile(outputPath) {
  const padding = `start_mode=clone:start_duration=${FRAME_HOLD_SEC}:stop_mode=clone:stop_duration=${FRAME_HOLD_SEC}`;
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    CLIP_PATH,
    '-vf',
    `fps=15,tpad=${padding},format=yuv420p`,
    outputPath,
  ]);
}

const skip = !existsSync(CLIP_PATH) && `${CLIP_PATH} does not exist. Set CLIPS_DIRECTORY.`;

test('the real model counts and saves five squats from the webcam', { skip }, async context => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'fullrep-webcam-'));
  context.after(() => rmSync(temporaryDirectory, { recursive: true }));
  const cameraPath = path.join(temporaryDirectory, 'camera.y4m');
  writeCameraFile(cameraPath);
  const host = await startPreviewHost(startDevelopmentServer, [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraPath}`,
  ]);
  context.after(() => host.close());
  const app = new AppDriver(await host.browser.newPage({ viewport: { width: 390, height: 844 } }));
  app.page.setDefaultTimeout(SET_TIMEOUT_MS);

  await app.page.goto(host.getAppUrl({ source: 'Real model' }));
  await app.getControl(/^Start Squats/).click();
  await app.page.getByLabel('5 reps').waitFor();
  await app.getControl('Finish').click();
  await app.getControl('Save').click();
  await app.getControl('Go again').waitFor();

  const [session] = JSON.parse(await app.page.evaluate('localStorage.sessions'));
  assert.deepEqual([session.exercise, session.source, session.reps], ['squat', 'camera', 5]);
  assert.deepEqual(app.problems, []);
});
