import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_CHECKS } from './androidChecks';
import { createBundleChecks } from './bundleChecks';
import { type Check, PLATFORMS } from './Check';
import { FRAME_PROCESSOR_CHECKS } from './frameProcessor/frameProcessorChecks';
import { IOS_CHECKS } from './iosChecks';
import { createLinkingChecks } from './linkingChecks';
import { SOURCE_CHECKS } from './sourceChecks';

/** Runs `checks` in order, prints each result and returns the number of failures. */
async function runChecks(checks: Check[]): Promise<number> {
  let failureCount = 0;
  for (const { description, run } of checks) {
    try {
      const detail = await run();
      console.log(`pass  ${description}${detail ? ` (${detail})` : ''}`);
    } catch (error) {
      failureCount += 1;
      console.log(`FAIL  ${description}\n${String(error)}`);
    }
  }
  return failureCount;
}

async function checkPhone(): Promise<void> {
  // Reanimated's Babel plugin reads this variable to select its release output.
  process.env.BABEL_ENV = 'production';
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fullrep-check-'));
  const concurrentGroups = [
    [
      ...SOURCE_CHECKS,
      ...ANDROID_CHECKS,
      ...IOS_CHECKS,
      ...createLinkingChecks(path.join(outputDirectory, 'codegen')),
      ...FRAME_PROCESSOR_CHECKS,
    ],
    ...PLATFORMS.map(name => createBundleChecks(name, path.join(outputDirectory, name))),
  ];
  const failureCounts = await Promise.all(concurrentGroups.map(runChecks));
  rmSync(outputDirectory, { recursive: true });

  const failureCount = failureCounts.reduce((sum, count) => sum + count);
  console.log(`${concurrentGroups.flat().length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

checkPhone();
