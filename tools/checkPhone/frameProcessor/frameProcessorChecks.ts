import assert from 'node:assert/strict';
import path from 'node:path';
import { mock } from 'node:test';

import { bundleForHermes } from '../../hermes/bundleForHermes';
import { runOnHermes, runScriptOnHermes } from '../../hermes/runOnHermes';
import type { Check } from '../Check';
import { EXPECTED_BODY_PRESENCE, runScenarios, type ScenarioOutput } from './runScenarios';

const ENTRY_PATH = path.join(__dirname, 'hermesEntry.ts');
const MUTATED_FILE_PATH = path.resolve('src/pose/tracker.ts');

/** Rounds every number, because the engines' trigonometric functions differ in the last bit. */
function parseOutput(json: string): ScenarioOutput {
  return JSON.parse(json, (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value,
  );
}

function runInNode(): ScenarioOutput {
  const stoppedClock = mock.method(performance, 'now', () => 0);
  const output = runScenarios(worklet => worklet);
  stoppedClock.mock.restore();
  return parseOutput(JSON.stringify(output));
}

export const FRAME_PROCESSOR_CHECKS: Check[] = [
  {
    description: 'The isolated frame processor returns the same frames on Hermes as in Node',
    async run() {
      const { frames, errors } = parseOutput(await runOnHermes(ENTRY_PATH));
      const bodyPresence = frames.map(frame => frame.joints.nose !== undefined);
      assert.deepEqual(errors, []);
      assert.deepEqual(bodyPresence, EXPECTED_BODY_PRESENCE);
      assert.deepEqual(frames, runInNode().frames);
      return `${frames.length} frames`;
    },
  },
  {
    description: "The isolated frame processor fails on Hermes without one 'worklet' directive",
    async run() {
      const script = await bundleForHermes(ENTRY_PATH, (source, filePath) =>
        filePath === MUTATED_FILE_PATH ? source.replace("'worklet';", '') : source,
      );
      assert.throws(() => runScriptOnHermes(script), /has no 'worklet' directive/);
    },
  },
];
