import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '../command';
import { readManifest } from '../evaluate/manifest';
import { formatChecks, type Check } from './check';
import { loadClipCases, toTraceEntry } from './clipCases';
import { checkCounts, checkFrameRate, checkStrictness, checkWalking } from './countChecks';
import { checkFeedback } from './feedbackChecks';
import { checkLandmarks, checkShortClips } from './pipelineChecks';
import { checkSetup } from './setupChecks';
import { checkEmptyRooms, checkRecovery } from './trackingChecks';

const DEFAULT_CLIPS_DIRECTORY = '../shared/clips';

/** The counter's checks use the reference traces, or with `isFromPixels` the app's own poses. */
async function runChecks(manifestPath: string, isFromPixels: boolean): Promise<Check[]> {
  const clipsDirectory = path.dirname(manifestPath);
  const videoEntries = readManifest(manifestPath);
  const entries = isFromPixels ? videoEntries : videoEntries.map(toTraceEntry);
  const cases = await loadClipCases(entries);
  return [
    ...checkCounts(cases),
    await checkFrameRate(entries, 15),
    await checkFrameRate(entries, 10),
    ...checkStrictness(cases),
    checkWalking(cases),
    ...checkFeedback(cases),
    ...checkSetup(cases),
    ...(await checkShortClips(videoEntries)),
    await checkLandmarks(clipsDirectory),
    await checkRecovery(clipsDirectory),
    await checkEmptyRooms(clipsDirectory),
  ];
}

async function checkAccuracy(): Promise<void> {
  const { values } = parseArgs({ options: { 'from-pixels': { type: 'boolean', default: false } } });
  const manifestPath = path.resolve(
    process.env.CLIPS_DIRECTORY || DEFAULT_CLIPS_DIRECTORY,
    'manifest.json',
  );
  if (!existsSync(manifestPath)) {
    console.log(
      `Skipped the accuracy checks: ${manifestPath} does not exist. Set CLIPS_DIRECTORY.`,
    );
    return;
  }
  const checks = await runChecks(manifestPath, values['from-pixels']);
  console.log(formatChecks(checks));
  process.exitCode = checks.every(check => check.hasPassed) ? 0 : 1;
}

runCommand(checkAccuracy);
