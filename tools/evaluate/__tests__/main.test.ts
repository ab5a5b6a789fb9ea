import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSquatFrames } from '../../../dev/figure';

const MAIN_PATH = path.join(__dirname, '../main.ts');
const directory = mkdtempSync(path.join(tmpdir(), 'fullrep-evaluate-'));

function writeJson(name, value) {
  writeFileSync(path.join(directory, name), JSON.stringify(value));
}

/** Runs the command with a PATH that does not contain ffmpeg. */
function runCommand(manifest, ...args) {
  writeJson('manifest.json', manifest);
  return spawnSync(process.execPath, ['--import', 'tsx', MAIN_PATH, 'manifest.json', ...args], {
    env: { ...process.env, INIT_CWD: directory, PATH: directory },
    encoding: 'utf8',
  });
}

function countManifestReps(manifest, ...args) {
  runCommand(manifest, '--output', 'results/counts.json', ...args);
  const results = JSON.parse(readFileSync(path.join(directory, 'results/counts.json'), 'utf8'));
  return results.map(result => result.reps);
}

beforeAll(() => {
  writeJson('shallow.json', createSquatFrames({ repCount: 2, minKneeAngle: 112 }));
  writeFileSync(path.join(directory, 'clip.mp4'), '');
});
afterAll(() => rmSync(directory, { recursive: true }));

describe('the evaluate command', () => {
  const entry = { file: 'shallow.json', exercise: 'squat' };

  it("counts at each entry's strictness, or at standard", () => {
    expect(countManifestReps([{ ...entry, strictness: 'forgiving' }, entry])).toEqual([2, 0]);
  });

  it("overrides an entry's strictness with --strictness", () => {
    expect(
      countManifestReps([{ ...entry, strictness: 'strict' }], '--strictness', 'forgiving'),
    ).toEqual([2]);
  });

  it('exits with one error when ffmpeg is missing', () => {
    expect(runCommand([{ ...entry, file: 'clip.mp4' }])).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/\nError: Cannot run ffmpeg\. .*PATH\.\n$/),
    });
  });
});
